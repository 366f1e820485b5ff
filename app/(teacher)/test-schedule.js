export { TestScheduleScreen as default } from '../../src/features/exams/authoring/TestScheduleScreen.js';
