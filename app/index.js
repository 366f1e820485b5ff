export { HomeRedirect as default } from '../src/features/shell/RootNavigator.js';
