export { SwitchProfileScreen as default } from '../../src/features/accounts/family/SwitchProfileScreen.js';
