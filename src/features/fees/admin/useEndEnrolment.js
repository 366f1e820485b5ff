import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { useFeeAdminActions } from './queries.js';

/** Returns a function that asks for confirmation and then ends an enrolment, which includes its `batch`. */
export function useEndEnrolment() {
  const { t } = useTranslation();
  const endAction = useAction(useFeeAdminActions().endEnrolment, { successMessage: t('fees.end.done') });

  return async ({ batchId, studentId, studentName, batch }) => {
    const isConfirmed = await requestConfirmation({
      title: t('fees.end.title', { name: studentName, batchName: batch.name }),
      message: t('fees.end.message'),
      confirmLabel: t('fees.end.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endAction.run({ batchId, studentId });
    }
  };
}
