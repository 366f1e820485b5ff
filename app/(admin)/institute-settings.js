export { InstituteSettingsScreen as default } from '../../src/features/institute/InstituteSettingsScreen.js';
