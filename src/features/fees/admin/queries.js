import { getInstant, getMonthStart } from '../../../../functions/domain/calendar.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { mapQuery, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregate, useAggregates } from '../../../hooks/useAggregates.js';
import { useNow } from '../../../hooks/useNow.js';
import { useInstitute } from '../../../services/institute.js';
import { getInstituteDate } from '../../../utils/formatDate.js';

const COLLECTION_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];
const PENDING_REVIEWS = { path: 'paymentReviews', where: [['status', '==', 'pending']] };

function useToday() {
  return getInstituteDate(useNow());
}

/** `data` is `[{ firstDate, amount }]` for the last six months, net of refunds. */
export function useMonthlyCollections() {
  const today = useToday();
  const timeZone = useInstitute((institute) => institute.timeZone);
  const firstDates = COLLECTION_MONTH_OFFSETS.map((monthOffset) => getMonthStart(today, monthOffset));

  const query = useAggregates(
    firstDates.map((firstDate) => ({
      path: 'invoices',
      where: [
        ['paidAt', '>=', getInstant(firstDate, '00:00', timeZone)],
        ['paidAt', '<', getInstant(getMonthStart(firstDate, 1), '00:00', timeZone)],
      ],
      sum: 'collectedAmount',
    })),
  );
  return mapQuery(query, (amounts) => firstDates.map((firstDate, index) => ({ firstDate, amount: amounts[index] })));
}

function buildOverdueSource(today) {
  return {
    path: 'invoices',
    where: [
      ['status', '==', 'due'],
      ['isEnrolmentPending', '==', false],
      ['dueDate', '<', today],
    ],
  };
}

export function useOverdueInvoices() {
  const today = useToday();
  return usePagedCollection({
    ...buildOverdueSource(today),
    orderBy: [['dueDate', 'asc']],
    cacheKey: 'overdueInvoices',
  });
}

/** `data` is `{ amount, studentCount }`. */
export function useOverdueTotals() {
  const today = useToday();
  const oldestOverdueFilters = [
    ['isOldestDue', '==', true],
    ['dueDate', '<', today],
  ];
  const query = useAggregates([
    { ...buildOverdueSource(today), sum: 'amount', cacheKey: 'overdueAmount' },
    { path: 'invoices', where: oldestOverdueFilters, cacheKey: 'overdueStudentCount' },
  ]);
  return mapQuery(query, ([amount, studentCount]) => ({ amount, studentCount }));
}

export function usePendingReviews() {
  return usePagedCollection({ ...PENDING_REVIEWS, orderBy: [['queuedAt', 'asc']] });
}

export function usePendingReviewCount() {
  return useAggregate(PENDING_REVIEWS);
}

export function usePendingEnrolments() {
  return usePagedCollection({
    path: 'enrolments',
    where: [['status', '==', 'pending_payment']],
    orderBy: [['createdAt', 'desc']],
  });
}

export function useFeeAdminActions() {
  const { callFunction } = useBackend();
  return {
    saveFeePlan: (feePlan) => callFunction('saveFeePlan', feePlan),
    confirmUpiClaim: (confirmation) => callFunction('confirmUpiClaim', confirmation),
    rejectUpiClaim: (rejection) => callFunction('rejectUpiClaim', rejection),
    resolveUnmatchedPayment: (reviewId, status) => callFunction('resolveUnmatchedPayment', { reviewId, status }),
    recordPayment: (payment) => callFunction('recordPayment', payment),
    grantDiscount: (discount) => callFunction('grantDiscount', discount),
    addCharge: (charge) => callFunction('addCharge', charge),
    recordRefund: (refund) => callFunction('recordRefund', refund),
    setEnrolmentStatus: (change) => callFunction('setEnrolmentStatus', change),
    endEnrolment: (enrolmentKey) => callFunction('endEnrolment', enrolmentKey),
    transferEnrolment: (transfer) => callFunction('transferEnrolment', transfer),
  };
}
