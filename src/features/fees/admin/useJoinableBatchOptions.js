import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../functions/domain/money.js';
import { combineQueries } from '../../../hooks/queries.js';
import { getErrorMessage } from '../../../services/errors.js';
import { useEnrolments, useMyBatches } from '../../courses/queries.js';

/** Returns the props for a picker of the open batches in which the student has no enrolment. */
export function useJoinableBatchOptions(studentId) {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();
  const { data, error } = combineQueries({ batches: batchesQuery, enrolments: useEnrolments(studentId) });
  if (!data) {
    return { options: [], emptyMessage: error ? getErrorMessage(error) : t('common.loading') };
  }

  const options = data.batches
    .filter((batch) => batch.courseActive && !data.enrolments.some(({ batchId }) => batchId === batch.id))
    .map((batch) => ({
      value: batch.id,
      label: batch.name,
      subtitle: `${batch.courseTitle} · ${formatAmount(batch.feeAmount, batch.currency)}`,
    }));
  return { options, pagedQuery: batchesQuery, emptyMessage: t('fees.student.noOtherBatches') };
}
