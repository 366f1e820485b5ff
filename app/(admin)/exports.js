export { ExportsScreen as default } from '../../src/features/exports/ExportsScreen.js';
