export { AdminHomeScreen as default } from '../../../../src/features/dashboards/AdminHomeScreen.js';
