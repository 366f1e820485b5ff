export { AuthStack as default } from '../../src/features/accounts/AuthStack.js';
