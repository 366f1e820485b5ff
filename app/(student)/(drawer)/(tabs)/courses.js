export { CoursesScreen as default } from '../../../../src/features/dashboards/CoursesScreen.js';
