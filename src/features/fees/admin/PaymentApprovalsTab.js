import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { EmptyState, QueryList, RowGroup } from '../../../components/index.js';
import { combineQueries, mapQuery } from '../../../hooks/queries.js';
import { formatAge } from '../../../utils/formatDate.js';
import { ConfirmClaimSheet, RejectClaimSheet } from './ClaimSheets.js';
import { usePendingEnrolments, usePendingReviews } from './queries.js';
import { ClaimsCard, UnmatchedPaymentCard } from './ReviewCards.js';
import { StudentRow } from './StudentRow.js';

function groupReviews(reviews) {
  const groups = groupByKey(reviews, (review) => (review.kind === 'upiClaim' ? review.reference : review.id));
  return [...groups].map(([id, groupedReviews]) => ({
    id,
    reviews: groupedReviews.sort((first, second) => first.createdAt - second.createdAt),
  }));
}

/** One paged list of `{ id, reviews }` items, followed by `{ id, enrolment }` items once every review has loaded. */
function useApprovalItems() {
  const reviewsQuery = usePendingReviews();
  const enrolmentsQuery = usePendingEnrolments();
  const query = combineQueries({ reviews: reviewsQuery, enrolments: enrolmentsQuery });

  return {
    ...mapQuery(query, ({ reviews, enrolments }) => [
      ...groupReviews(reviews),
      ...(reviewsQuery.hasMore ? [] : enrolments.map((enrolment) => ({ id: enrolment.id, enrolment }))),
    ]),
    loadMore: reviewsQuery.hasMore ? reviewsQuery.loadMore : enrolmentsQuery.loadMore,
  };
}

export function PaymentApprovalsTab() {
  const { t } = useTranslation();
  const itemsQuery = useApprovalItems();
  const [claimToConfirm, setClaimToConfirm] = useState(null);
  const [claimToReject, setClaimToReject] = useState(null);

  function renderItem({ reviews, enrolment }) {
    if (enrolment) {
      return (
        <RowGroup>
          <StudentRow record={enrolment} subtitle={`${enrolment.batchName} · ${formatAge(enrolment.createdAt)}`} />
        </RowGroup>
      );
    }
    if (reviews[0].kind === 'upiClaim') {
      return <ClaimsCard claims={reviews} onConfirm={setClaimToConfirm} onReject={setClaimToReject} />;
    }
    return <UnmatchedPaymentCard review={reviews[0]} />;
  }

  return (
    <>
      <QueryList
        query={itemsQuery}
        variant="cards"
        renderItem={renderItem}
        getSectionTitle={({ enrolment }) => t(enrolment ? 'fees.approvals.enrolments' : 'fees.approvals.payments')}
        emptyState={
          <EmptyState
            icon="cash-check"
            title={t('fees.approvals.emptyTitle')}
            message={t('fees.approvals.emptyMessage')}
          />
        }
      />
      {claimToConfirm ? <ConfirmClaimSheet claim={claimToConfirm} onClose={() => setClaimToConfirm(null)} /> : null}
      {claimToReject ? <RejectClaimSheet claim={claimToReject} onClose={() => setClaimToReject(null)} /> : null}
    </>
  );
}
