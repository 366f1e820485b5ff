export { RosterImportScreen as default } from '../../src/features/roster/RosterImportScreen.js';
