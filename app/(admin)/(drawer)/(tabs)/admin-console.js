export { AdminConsoleScreen as default } from '../../../../src/features/dashboards/AdminConsoleScreen.js';
