import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_COUNT } from '../../../../../functions/domain/testAuthoring.js';
import {
  Button,
  HeaderButton,
  Notice,
  QueryList,
  Screen,
  StatCard,
  StatRow,
  Text,
} from '../../../../components/index.js';
import { useBackButton } from '../../../../hooks/useBackButton.js';
import { showToast } from '../../../../services/toast.js';
import { formatNumber } from '../../../../utils/formatNumber.js';
import { navigateBack } from '../../../../utils/navigation.js';
import { listImportedQuestions } from '../draftEdits.js';
import { useDraftActions } from '../queries.js';
import { QuestionCard } from '../QuestionCard.js';

function ImportErrorNotice({ error: { reason, lineNumber, questionNumber, excerpt }, isFile }) {
  const { t } = useTranslation();
  const locations = [
    t(isFile ? 'authoring.import.row' : 'authoring.import.line', { lineNumber }),
    questionNumber && t('exams.questionNumber', { number: questionNumber }),
  ];
  return (
    <Notice
      tone="warning"
      title={locations.filter(Boolean).join(' · ')}
      message={t(`authoring.importErrors.${reason}`, { excerpt })}
    />
  );
}

/** Lists each error and each parsed question. Incomplete questions are added too, and the editor marks them. */
export function ImportPreview({ draft, importResult, isFile, onBack, onAdded }) {
  const { t } = useTranslation();
  const { saveDraft, generateQuestionId } = useDraftActions();
  const { errors, skippedTexts } = importResult;
  const questions = listImportedQuestions(importResult);
  const incompleteCount = questions.length - importResult.questions.length;
  const freeCount = MAX_QUESTION_COUNT - draft.questions.length;
  const items = [
    ...errors.map((error, errorIndex) => ({ id: `error${errorIndex}`, error })),
    ...questions.map((question, questionIndex) => ({ id: question.id, question, questionNumber: questionIndex + 1 })),
  ];

  useBackButton(onBack);

  function addQuestions() {
    const newQuestions = questions.map((question) => ({ ...question, id: generateQuestionId() }));
    saveDraft({ ...draft, questions: [...draft.questions, ...newQuestions] });
    showToast(t('authoring.import.added', { count: questions.length }));
    onAdded();
    navigateBack();
  }

  function renderItem({ error, question, questionNumber }) {
    return error ? (
      <ImportErrorNotice error={error} isFile={isFile} />
    ) : (
      <QuestionCard question={question} questionNumber={questionNumber} hasSolutionText />
    );
  }

  const header = (
    <>
      <StatRow>
        <StatCard
          value={formatNumber(importResult.questions.length)}
          label={t('authoring.import.ready')}
          color="success"
        />
        <StatCard
          value={formatNumber(errors.length)}
          label={t('authoring.import.problems')}
          color={errors.length > 0 ? 'warning' : 'text'}
        />
      </StatRow>
      {skippedTexts.length > 0 ? (
        <Notice
          title={t(isFile ? 'authoring.import.skippedColumns' : 'authoring.import.skippedTitle')}
          message={skippedTexts.join('\n')}
        />
      ) : null}
    </>
  );
  const footer = (
    <>
      <Button
        label={t('authoring.import.add', { count: questions.length })}
        disabledReason={questions.length > freeCount ? t('authoring.import.noRoom', { freeCount }) : undefined}
        onPress={addQuestions}
      />
      {incompleteCount > 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('authoring.import.incompleteHint', { count: incompleteCount })}
        </Text>
      ) : null}
    </>
  );

  return (
    <Screen
      title={t('authoring.import.previewTitle')}
      subtitle={draft.title}
      offlineHint={t('authoring.offlineHint')}
      leading={<HeaderButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      footer={footer}
    >
      <QueryList
        query={{ data: items }}
        variant="cards"
        header={header}
        getSectionTitle={({ question }) => question && (question.section || t('exams.questions'))}
        renderItem={renderItem}
      />
    </Screen>
  );
}
