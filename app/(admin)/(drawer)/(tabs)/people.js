export { PeopleScreen as default } from '../../../../src/features/accounts/people/PeopleScreen.js';
