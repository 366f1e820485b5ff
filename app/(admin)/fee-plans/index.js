export { FeePlansScreen as default } from '../../../src/features/fees/admin/FeePlansScreen.js';
