import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../components/index.js';
import { formatAge } from '../../../utils/formatDate.js';
import { useTestDrafts } from './queries.js';

function openEditor(testId) {
  router.push({ pathname: '/test-editor', params: { testId } });
}

/** The signed-in teacher's drafts for `batchId`, or for every batch. It renders nothing if there are none. */
export function TestDraftList({ batchId, onOpen = openEditor }) {
  const { t } = useTranslation();
  const drafts = useTestDrafts(batchId);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('authoring.drafts')}>
      <RowGroup>
        {drafts.map(({ id, title, questions, editedAt }) => (
          <ListRow
            key={id}
            icon="timer-edit-outline"
            tone="highlight"
            title={title}
            subtitle={`${t('exams.questionCount', { count: questions.length })} · ${formatAge(editedAt)}`}
            onPress={() => onOpen(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
