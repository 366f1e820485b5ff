import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { usePayerActions } from './queries.js';

/** Returns a function that asks for confirmation and then removes a pending enrolment. */
export function useCancelEnrolment() {
  const { t } = useTranslation();
  const cancelAction = useAction(usePayerActions().cancelEnrolment, { successMessage: t('fees.cancel.done') });

  return async ({ batchId, batchName, studentId }) => {
    const isConfirmed = await requestConfirmation({
      title: t('fees.cancel.title', { batchName }),
      message: t('fees.cancel.message'),
      confirmLabel: t('fees.cancel.confirm'),
      cancelLabel: t('fees.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAction.run(batchId, studentId);
    }
  };
}
