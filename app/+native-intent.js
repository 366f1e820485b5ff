export { redirectSystemPath } from '../src/features/shell/systemLinks.js';
