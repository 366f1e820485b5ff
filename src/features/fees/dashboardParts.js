export { CollectionsCard } from './admin/CollectionsCard.js';
export { PaymentApprovalsTab } from './admin/PaymentApprovalsTab.js';
export { StudentFeesSection } from './admin/StudentFeesSection.js';
export { EnrolButton } from './EnrolButton.js';
export { FeeDueBanner } from './FeeDueBanner.js';
export { InvoicesSkeleton } from './FeeSkeletons.js';
export { FeeStatCard } from './FeeStatCard.js';
export { InvoiceList } from './InvoiceList.js';
