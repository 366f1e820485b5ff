export { AddFamilyProfileScreen as default } from '../../src/features/accounts/family/AddFamilyProfileScreen.js';
