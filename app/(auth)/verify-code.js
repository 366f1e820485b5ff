export { VerifyCodeScreen as default } from '../../src/features/accounts/VerifyCodeScreen.js';
