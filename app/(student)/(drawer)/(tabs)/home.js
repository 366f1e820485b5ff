export { StudentHomeScreen as default } from '../../../../src/features/dashboards/StudentHomeScreen.js';
