export { QuestionScreen as default } from '../../src/features/exams/authoring/question/QuestionScreen.js';
