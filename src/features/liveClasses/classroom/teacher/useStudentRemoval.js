import { useTranslation } from 'react-i18next';
import { useAction } from '../../../../hooks/useAction.js';
import { requestConfirmation } from '../../../../services/confirmation.js';
import { useTeacherActions } from '../queries.js';

/** Returns `confirmRemoval(studentId, studentName)`, which asks the teacher and then removes the student. */
export function useStudentRemoval(sessionId) {
  const { t } = useTranslation();
  const { removeStudent } = useTeacherActions(sessionId);
  const removeAction = useAction(removeStudent, { successMessage: t('liveClasses.people.removeDone') });

  return async function confirmRemoval(studentId, studentName) {
    const isConfirmed = await requestConfirmation({
      scheme: 'dark',
      title: t('liveClasses.people.removeTitle', { studentName }),
      message: t('liveClasses.people.removeMessage'),
      confirmLabel: t('liveClasses.people.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAction.run(studentId);
    }
  };
}
