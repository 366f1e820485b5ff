export { DeletionRequestsRow } from '../privacy/DeletionRequestsRow.js';
export { DeletionRequestsTab } from '../privacy/DeletionRequestsTab.js';
export { PrivacySection } from '../privacy/PrivacySection.js';
export { FamilySection } from './family/FamilySection.js';
export { PersonAccountSection } from './people/PersonAccountSection.js';
