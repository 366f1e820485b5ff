import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_COUNT } from '../../../../../functions/domain/testAuthoring.js';
import { MenuSheet, OptionSheet } from '../../../../components/index.js';
import { requestConfirmation } from '../../../../services/confirmation.js';
import { positionQuestion, removeQuestion } from '../draftEdits.js';
import { useDraftActions } from '../queries.js';

/** The actions on one question. It is open while `questionId` is set. */
export function QuestionMenu({ draft, questionId, onEdit, onClose }) {
  const { t } = useTranslation();
  const { saveDraft, generateQuestionId } = useDraftActions();
  const [movingQuestion, setMovingQuestion] = useState(null);
  const { questions } = draft;
  const questionIndex = questions.findIndex(({ id }) => id === questionId);
  const question = questions[questionIndex];

  function saveAtIndex(positionedQuestion, targetIndex) {
    saveDraft({ ...draft, questions: positionQuestion(questions, positionedQuestion, targetIndex) });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('authoring.editor.deleteQuestionTitle', { questionNumber: questionIndex + 1 }),
      message: t('authoring.editor.deleteQuestionMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveDraft({ ...draft, questions: removeQuestion(questions, questionId) });
    }
  }

  const items = [
    { icon: 'pencil-outline', title: t('common.edit'), onPress: () => onEdit(questionId) },
    questionIndex > 0 && {
      icon: 'arrow-up',
      title: t('authoring.editor.moveUp'),
      onPress: () => saveAtIndex(question, questionIndex - 1),
    },
    questionIndex < questions.length - 1 && {
      icon: 'arrow-down',
      title: t('authoring.editor.moveDown'),
      onPress: () => saveAtIndex(question, questionIndex + 1),
    },
    questions.length > 2 && {
      icon: 'swap-vertical',
      title: t('authoring.editor.moveTo'),
      onPress: () => setMovingQuestion(question),
    },
    questions.length < MAX_QUESTION_COUNT && {
      icon: 'content-copy',
      title: t('authoring.editor.duplicateQuestion'),
      onPress: () => saveAtIndex({ ...question, id: generateQuestionId() }, questionIndex + 1),
    },
    { icon: 'trash-can-outline', title: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <MenuSheet
        isOpen={Boolean(question)}
        onClose={onClose}
        title={t('exams.questionNumber', { number: questionIndex + 1 })}
        items={items}
      />
      {movingQuestion ? (
        <OptionSheet
          onClose={() => setMovingQuestion(null)}
          title={t('authoring.editor.moveTo')}
          options={questions.map((_, index) => ({
            value: index,
            label: t('exams.questionNumber', { number: index + 1 }),
          }))}
          value={questions.findIndex(({ id }) => id === movingQuestion.id)}
          onChange={(targetIndex) => saveAtIndex(movingQuestion, targetIndex)}
        />
      ) : null}
    </>
  );
}
