export { ResultScreen as default } from '../../../src/features/exams/result/ResultScreen.js';
