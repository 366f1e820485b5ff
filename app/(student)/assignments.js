export { AssignmentListScreen as default } from '../../src/features/assignments/student/AssignmentListScreen.js';
