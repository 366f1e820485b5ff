export { GradingScreen as default } from '../../../src/features/assignments/staff/GradingScreen.js';
