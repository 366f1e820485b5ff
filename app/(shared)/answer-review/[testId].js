export { AnswerReviewScreen as default } from '../../../src/features/exams/result/AnswerReviewScreen.js';
