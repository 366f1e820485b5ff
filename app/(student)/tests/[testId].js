export { TestScreen as default } from '../../../src/features/exams/TestScreen.js';
