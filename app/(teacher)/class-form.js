export { ClassFormScreen as default } from '../../src/features/liveClasses/schedule/ClassFormScreen.js';
