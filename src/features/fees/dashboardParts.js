export { CollectionsCard } from './admin/CollectionsCard.js';
export { PaymentApprovalsTab } from './admin/PaymentApprovalsTab.js';
export { PendingPaymentsRow } from './admin/PendingPaymentsRow.js';
export { StudentFeesSection } from './admin/StudentFeesSection.js';
export { EnrolButton } from './EnrolButton.js';
export { FeeDueBanner } from './FeeDueBanner.js';
export { FeeStatCard } from './FeeStatCard.js';
export { InvoiceList } from './InvoiceList.js';
