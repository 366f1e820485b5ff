export { EditProfileScreen as default } from '../../src/features/accounts/EditProfileScreen.js';
