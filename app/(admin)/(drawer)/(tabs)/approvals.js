export { ApprovalsScreen as default } from '../../../../src/features/dashboards/ApprovalsScreen.js';
