export { ScreenStack as default } from '../../src/components/navigation/ScreenStack.js';
