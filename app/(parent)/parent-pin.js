export { ParentPinScreen as default } from '../../src/features/accounts/family/ParentPinScreen.js';
