export { RoleDrawer as default } from '../../../src/components/navigation/RoleDrawer.js';
