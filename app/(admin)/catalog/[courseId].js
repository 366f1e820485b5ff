export { CourseDetailScreen as default } from '../../../src/features/courses/CourseDetailScreen.js';
