export { DoubtInboxScreen as default } from '../../../../src/features/doubts/DoubtInboxScreen.js';
