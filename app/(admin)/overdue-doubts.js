export { OverdueDoubtsScreen as default } from '../../src/features/doubts/OverdueDoubtsScreen.js';
