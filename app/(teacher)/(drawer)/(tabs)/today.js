export { TeacherTodayScreen as default } from '../../../../src/features/dashboards/TeacherTodayScreen.js';
