import { useTranslation } from 'react-i18next';
import { Column, Section, Text } from '../../../../components/index.js';
import { AnswerGrid, AnswerGridRow } from '../../AnswerGrid.js';
import { formatAnswer } from '../../answerInput.js';
import { upsertQuestion } from '../draftEdits.js';
import { DraftFileField } from '../DraftFileField.js';
import { useDraftActions } from '../queries.js';
import { QuestionMenuButton } from './QuestionList.js';

/** The editor of a test in paper mode: its PDF, and the key on the grid that students answer on. */
export function AnswerKeyGrid({ draft, isLocked, header, onOpenMenu }) {
  const { t } = useTranslation();
  const { saveDraft } = useDraftActions();

  function renderRow(question, questionIndex) {
    const rowProps = { question, questionNumber: questionIndex + 1 };
    if (isLocked) {
      return (
        <AnswerGridRow {...rowProps}>
          <Text variant="bodyLarge">{formatAnswer(question, question.correct)}</Text>
        </AnswerGridRow>
      );
    }
    return (
      <AnswerGridRow
        {...rowProps}
        answer={question.correct}
        onChangeAnswer={(correct) =>
          saveDraft({ ...draft, questions: upsertQuestion(draft.questions, { ...question, correct }) })
        }
        trailing={<QuestionMenuButton questionNumber={questionIndex + 1} onPress={() => onOpenMenu(question.id)} />}
      />
    );
  }

  const gridHeader = (
    <Column gap="md">
      {header}
      {isLocked ? null : (
        <DraftFileField
          testId={draft.id}
          ownerId={draft.id}
          kind="pdf"
          label={t('authoring.editor.paperFile')}
          path={draft.paperPath}
          onChange={(paperPath) => saveDraft({ ...draft, paperPath })}
        />
      )}
      <Section title={t('authoring.editor.answerKey')} />
    </Column>
  );
  return <AnswerGrid questions={draft.questions} renderRow={renderRow} header={gridHeader} />;
}
