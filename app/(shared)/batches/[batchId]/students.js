export { BatchStudentsScreen as default } from '../../../../src/features/courses/BatchStudentsScreen.js';
