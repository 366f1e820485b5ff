export { CourseFormScreen as default } from '../../src/features/courses/CourseFormScreen.js';
