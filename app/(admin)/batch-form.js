export { BatchFormScreen as default } from '../../src/features/courses/BatchFormScreen.js';
