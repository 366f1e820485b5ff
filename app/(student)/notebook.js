export { NotebookScreen as default } from '../../src/features/performance/notebook/NotebookScreen.js';
