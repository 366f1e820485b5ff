export { PracticeScreen as default } from '../../src/features/performance/notebook/PracticeScreen.js';
