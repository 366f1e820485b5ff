export { MaterialFormScreen as default } from '../../src/features/materials/MaterialFormScreen.js';
