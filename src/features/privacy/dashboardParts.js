export { DeletionRequestsTab } from './DeletionRequestsTab.js';
export { PrivacySection } from './PrivacySection.js';
