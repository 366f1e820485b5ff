export { ProfileScreen as default } from '../../src/features/dashboards/ProfileScreen.js';
