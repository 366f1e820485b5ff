export { AddPersonScreen as default } from '../../src/features/roster/AddPersonScreen.js';
