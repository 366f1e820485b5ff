import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidKey } from '../../../../functions/domain/attempts.js';
import { Button, FilterPills, Notice, Sheet, SwitchRow, Text } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { OptionBubbles } from '../AnswerGrid.js';
import { formatAnswer } from '../answerInput.js';
import { NumericKeypad } from '../NumericKeypad.js';
import { useReportActions } from '../queries.js';

function NumericKeyInput({ question, bounds, onChangeBounds }) {
  const { t } = useTranslation();
  const [boundName, setBoundName] = useState('first');
  const boundOptions = [
    {
      value: 'first',
      label: t(bounds.last ? 'exams.key.from' : 'exams.key.value', { value: formatAnswer(question, bounds.first) }),
    },
    {
      value: 'last',
      label: bounds.last
        ? t('exams.key.upTo', { value: formatAnswer(question, bounds.last) })
        : t('exams.key.addRange'),
    },
  ];

  return (
    <>
      <FilterPills options={boundOptions} value={boundName} onChange={setBoundName} />
      <NumericKeypad
        answer={bounds[boundName]}
        onChangeAnswer={(value) => onChangeBounds({ ...bounds, [boundName]: value })}
      />
    </>
  );
}

export function KeyCorrectionSheet({ testId, question, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { correctAnswerKey } = useReportActions(testId);
  const [first, last = ''] = question.correct.split('..');
  const [bounds, setBounds] = useState({ first, last });
  const [isBonus, setIsBonus] = useState(Boolean(question.isBonus));
  // A bound that starts or ends with its decimal point would merge with the range separator.
  const correct = [bounds.first, bounds.last]
    .filter(Boolean)
    .map((bound) => bound.replace(/\.$/, '').replace(/^\./, '0.'))
    .join('..');

  const saveAction = useAction(
    async () => {
      await correctAnswerKey({ questionId: question.id, correct, isBonus });
      onClose();
    },
    { successMessage: t('exams.key.saved'), hasInlineError: true },
  );

  function getDisabledReason() {
    if (isOffline) {
      return t('errors.offline');
    }
    if (!isValidKey(question, correct)) {
      return t('errors.invalid-answer-key');
    }
    return correct === question.correct && isBonus === Boolean(question.isBonus) ? t('exams.key.unchanged') : null;
  }

  return (
    <Sheet title={t('exams.key.title', { number: question.number })} onClose={onClose}>
      <Text color="textSecondary">{t('exams.key.message')}</Text>
      {question.type === 'numeric' ? (
        <NumericKeyInput question={question} bounds={bounds} onChangeBounds={setBounds} />
      ) : (
        <OptionBubbles
          question={question}
          questionNumber={question.number}
          answer={correct}
          onChangeAnswer={(answer) => setBounds({ first: answer, last: '' })}
        />
      )}
      <SwitchRow
        icon="gift-outline"
        title={t('exams.key.bonusTitle')}
        subtitle={t('exams.key.bonusMessage')}
        value={isBonus}
        onChange={setIsBonus}
      />
      {saveAction.errorMessage ? <Notice tone="danger" message={saveAction.errorMessage} /> : null}
      <Button
        label={t('exams.key.save')}
        isLoading={saveAction.isPending}
        disabledReason={!saveAction.isPending && getDisabledReason()}
        onPress={saveAction.run}
      />
    </Sheet>
  );
}
