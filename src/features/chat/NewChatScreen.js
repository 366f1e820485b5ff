import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, FilterPills, ListRow, MenuSheet, QueryList, Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { showToast } from '../../services/toast.js';
import { useBatchStudents, useMyBatches } from '../courses/queries.js';
import { useListStudentParents, useOpenChannel } from './queries.js';

export function NewChatScreen() {
  const { t } = useTranslation();
  const teacherId = useUser().id;
  const batchesQuery = useMyBatches();
  const batchOptions = (batchesQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const [chosenBatchId, setChosenBatchId] = useState(null);
  const batchId = chosenBatchId ?? batchOptions[0]?.value;
  const studentsQuery = useBatchStudents(batchId);
  const listStudentParents = useListStudentParents();
  const openAction = useAction(useOpenChannel());
  const [parentItems, setParentItems] = useState(null);

  async function chooseStudent({ studentId, studentName }) {
    const parents = await listStudentParents({ batchId, studentId });
    const items = parents.map(({ id: parentId, name }) => ({
      icon: 'account-outline',
      title: name,
      onPress: () => openAction.run({ batchId, studentId, parentId, teacherId }),
    }));

    if (items.length === 0) {
      showToast(t('chat.noParent', { name: studentName }), 'info');
    } else if (items.length === 1) {
      await items[0].onPress();
    } else {
      setParentItems(items);
    }
  }

  const chooseAction = useAction(chooseStudent);

  return (
    <Screen title={t('chat.newChat')} subtitle={t('chat.pickStudent')}>
      <QueryList
        query={batchId ? studentsQuery : batchesQuery}
        header={<FilterPills options={batchOptions} value={batchId} onChange={setChosenBatchId} />}
        renderItem={(enrolment) => (
          <ListRow
            leading={<Avatar name={enrolment.studentName} />}
            title={enrolment.studentName}
            onPress={() => chooseAction.run(enrolment)}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('courses.noStudentsTitle')}
            message={t('courses.noStudentsMessage')}
          />
        }
      />
      {parentItems ? (
        <MenuSheet title={t('chat.pickParent')} items={parentItems} onClose={() => setParentItems(null)} />
      ) : null}
    </Screen>
  );
}
