export { RoleTabs as default } from '../../../../src/components/navigation/RoleTabs.js';
