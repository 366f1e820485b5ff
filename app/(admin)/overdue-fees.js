export { OverdueFeesScreen as default } from '../../src/features/fees/admin/OverdueFeesScreen.js';
