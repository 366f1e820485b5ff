export { FeePlanFormScreen as default } from '../../../src/features/fees/admin/FeePlanFormScreen.js';
