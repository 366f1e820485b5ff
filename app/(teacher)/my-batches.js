export { TeacherBatchesScreen as default } from '../../src/features/courses/TeacherBatchesScreen.js';
