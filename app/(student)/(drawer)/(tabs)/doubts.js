export { DoubtListScreen as default } from '../../../../src/features/doubts/DoubtListScreen.js';
