export { ImportScreen as default } from '../../src/features/exams/authoring/import/ImportScreen.js';
