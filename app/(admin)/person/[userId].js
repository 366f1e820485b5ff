export { PersonScreen as default } from '../../../src/features/dashboards/PersonScreen.js';
