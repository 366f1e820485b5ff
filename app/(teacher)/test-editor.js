export { TestEditorScreen as default } from '../../src/features/exams/authoring/editor/TestEditorScreen.js';
