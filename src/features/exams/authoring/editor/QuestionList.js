import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, QueryList, RowGroup, Section } from '../../../../components/index.js';
import { useDraftActions } from '../queries.js';
import { QuestionCard } from '../QuestionCard.js';

const SOURCE_ICONS = { text: 'content-paste', file: 'file-table-outline', typing: 'pencil-outline' };

/** Returns the `ListRow` props of the three ways to add questions. */
export function useQuestionSources(testId) {
  const { t } = useTranslation();
  const { generateQuestionId } = useDraftActions();

  function openSource(source) {
    router.push(
      source === 'typing'
        ? { pathname: '/test-question', params: { testId, questionId: generateQuestionId() } }
        : { pathname: '/test-import', params: { testId, source } },
    );
  }

  return Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    tone: 'highlight',
    title: t(`authoring.sources.${source}Title`),
    subtitle: t(`authoring.sources.${source}Hint`),
    onPress: () => openSource(source),
  }));
}

export function QuestionMenuButton({ questionNumber, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon="dots-vertical"
      label={t('authoring.editor.questionMenu', { questionNumber })}
      onPress={onPress}
    />
  );
}

export function QuestionList({ draft, isLocked, header, onOpenQuestion, onOpenMenu }) {
  const { t } = useTranslation();
  const questionSources = useQuestionSources(draft.id);

  function renderQuestion(question, questionIndex) {
    const questionNumber = questionIndex + 1;
    return (
      <QuestionCard
        question={question}
        questionNumber={questionNumber}
        onPress={() => onOpenQuestion(question.id)}
        action={
          isLocked ? null : (
            <QuestionMenuButton questionNumber={questionNumber} onPress={() => onOpenMenu(question.id)} />
          )
        }
      />
    );
  }

  return (
    <QueryList
      query={{ data: draft.questions }}
      variant="cards"
      header={header}
      getSectionTitle={({ section }) => section}
      renderItem={renderQuestion}
      emptyState={
        <Section title={t('authoring.editor.addQuestions')}>
          <RowGroup>
            {questionSources.map((rowProps) => (
              <ListRow key={rowProps.icon} {...rowProps} />
            ))}
          </RowGroup>
        </Section>
      }
    />
  );
}
