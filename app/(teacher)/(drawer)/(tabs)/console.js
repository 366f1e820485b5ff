export { TeacherConsoleScreen as default } from '../../../../src/features/dashboards/TeacherConsoleScreen.js';
