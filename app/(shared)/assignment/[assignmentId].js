export { AssignmentScreen as default } from '../../../src/features/assignments/AssignmentScreen.js';
