export { DoubtScreen as default } from '../../../src/features/doubts/thread/DoubtScreen.js';
