export { LinkChildScreen as default } from '../../src/features/parents/LinkChildScreen.js';
