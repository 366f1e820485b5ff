export { CatalogScreen as default } from '../../../src/features/courses/CatalogScreen.js';
