export { DeletionRequestsRow } from './DeletionRequestsRow.js';
export { DeletionRequestsTab } from './DeletionRequestsTab.js';
export { PrivacySection } from './PrivacySection.js';
