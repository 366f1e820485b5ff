export { LiveClassScreen as default } from '../../../src/features/liveClasses/classroom/LiveClassScreen.js';
