export { PeopleScreen as default } from '../../../../src/features/accounts/PeopleScreen.js';
