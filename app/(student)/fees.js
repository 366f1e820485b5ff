export { FeesScreen as default } from '../../src/features/fees/FeesScreen.js';
