export { GradingQueueScreen as default } from '../../../src/features/assignments/staff/GradingQueueScreen.js';
