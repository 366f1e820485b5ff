export { FamilySection } from './family/FamilySection.js';
export { PersonAccountSection } from './people/PersonAccountSection.js';
