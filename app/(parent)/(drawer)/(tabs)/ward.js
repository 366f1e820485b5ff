export { ParentHomeScreen as default } from '../../../../src/features/dashboards/ParentHomeScreen.js';
