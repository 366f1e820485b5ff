export { NewDoubtScreen as default } from '../../src/features/doubts/NewDoubtScreen.js';
