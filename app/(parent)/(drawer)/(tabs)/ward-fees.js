export { ParentFeesScreen as default } from '../../../../src/features/dashboards/ParentFeesScreen.js';
