import { useTranslation } from 'react-i18next';
import { Avatar, OptionSheet } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useBatch } from '../courses/queries.js';
import { useDoubtActions } from './queries.js';

/** Lets an admin assign `doubt` to a teacher of its batch. */
export function AssignTeacherSheet({ doubt, onClose }) {
  const { t } = useTranslation();
  const batch = useBatch(doubt.batchId).data;
  const assignAction = useAction(useDoubtActions().assignDoubt, { successMessage: t('doubts.assigned') });
  const options = (batch?.teacherIds ?? []).map((teacherId) => ({
    value: teacherId,
    label: batch.teacherNames[teacherId],
    leading: <Avatar name={batch.teacherNames[teacherId]} />,
  }));

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t('doubts.assignTitle', { subject: doubt.subject })}
      options={options}
      value={doubt.assignedTeacherId}
      onChange={(teacherId) => assignAction.run(doubt.id, teacherId)}
      emptyMessage={t(batch ? 'doubts.batchHasNoTeachers' : 'common.loading')}
    />
  );
}
