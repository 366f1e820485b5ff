export { TestPreviewScreen as default } from '../../src/features/exams/authoring/TestPreviewScreen.js';
