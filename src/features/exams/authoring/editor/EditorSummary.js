import { useTranslation } from 'react-i18next';
import { getTotalMarks } from '../../../../../functions/domain/testAuthoring.js';
import { Notice, Pill, Row } from '../../../../components/index.js';
import { useBatch } from '../../../courses/queries.js';

/** The batch, question count and total marks of a draft. */
export function DraftFacts({ draft }) {
  const { t } = useTranslation();
  const batch = useBatch(draft.batchId).data;

  return (
    <Row canWrap>
      {batch ? <Pill tone="highlight" label={batch.name} style={{ flexShrink: 1 }} /> : null}
      <Pill label={t('exams.questionCount', { count: draft.questions.length })} />
      <Pill label={t('authoring.totalMarks', { count: getTotalMarks(draft.questions) })} />
    </Row>
  );
}

export function EditorSummary({ editableTest, incompleteQuestions, onOpenQuestion }) {
  const { t } = useTranslation();
  const { draft, test, hasDraft, isLocked, hasEnded } = editableTest;
  const isPaper = draft.mode === 'paper';
  const fixAction = { label: t('authoring.editor.fix'), onPress: () => onOpenQuestion(incompleteQuestions[0].id) };

  return (
    <>
      <DraftFacts draft={draft} />
      {isLocked ? (
        <Notice icon="lock-outline" message={t(hasEnded ? 'authoring.editor.ended' : 'authoring.editor.started')} />
      ) : null}
      {test && hasDraft && !isLocked ? <Notice message={t('authoring.editor.unpublishedChanges')} /> : null}
      {incompleteQuestions.length > 0 && !isLocked ? (
        <Notice
          tone="warning"
          message={t(isPaper ? 'authoring.editor.answersLeft' : 'authoring.editor.incompleteCount', {
            count: incompleteQuestions.length,
          })}
          action={fixAction}
        />
      ) : null}
    </>
  );
}
