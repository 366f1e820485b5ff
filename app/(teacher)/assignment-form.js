export { AssignmentFormScreen as default } from '../../src/features/assignments/staff/AssignmentFormScreen.js';
