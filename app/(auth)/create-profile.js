export { CreateProfileScreen as default } from '../../src/features/accounts/CreateProfileScreen.js';
