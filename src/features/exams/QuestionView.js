import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAnswered, parseOptionIndexes, scoreQuestion } from '../../../functions/domain/scoring.js';
import { Column, StatCard, StatRow, Text } from '../../components/index.js';
import { radii } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { MediaImage } from '../media/index.js';
import { formatAnswer, getOptionLetter, toggleOption } from './answerInput.js';
import { NumericKeypad } from './NumericKeypad.js';
import { OptionRow } from './OptionRow.js';
import { RichText } from './RichText.js';

function OptionList({ question, formulas, answer, onChangeAnswer, correct }) {
  const { t } = useTranslation();
  const chosenIndexes = parseOptionIndexes(answer);
  const correctIndexes = parseOptionIndexes(correct);

  function handlePress(optionIndex) {
    // A double tap must not clear a single choice.
    if (question.allowMultiple || !chosenIndexes.includes(optionIndex)) {
      playSelectionHaptic();
      onChangeAnswer(toggleOption(question, answer, optionIndex));
    }
  }

  return (
    <Column gap="md">
      {question.allowMultiple ? (
        <Text variant="captionStrong" color="textSecondary">
          {t('exams.runner.multipleHint')}
        </Text>
      ) : null}
      {question.options.map((text, optionIndex) => (
        <OptionRow
          key={optionIndex}
          letter={getOptionLetter(optionIndex)}
          text={text}
          formulas={formulas}
          allowMultiple={question.allowMultiple}
          isChosen={chosenIndexes.includes(optionIndex)}
          isCorrect={correctIndexes.includes(optionIndex)}
          isReview={correct != null}
          onPress={() => handlePress(optionIndex)}
        />
      ))}
    </Column>
  );
}

function NumericAnswer({ question, answer, onChangeAnswer, correct }) {
  const { t } = useTranslation();

  if (correct == null) {
    return <NumericKeypad answer={answer} onChangeAnswer={onChangeAnswer} />;
  }
  const isCorrect = scoreQuestion({ type: 'numeric', correct }, answer).outcome === 'correct';
  return (
    <StatRow>
      {isAnswered(answer) ? (
        <StatCard
          value={formatAnswer(question, answer)}
          label={t(isCorrect ? 'exams.review.enteredCorrect' : 'exams.review.enteredWrong')}
          color={isCorrect ? 'success' : 'danger'}
        />
      ) : null}
      <StatCard value={formatAnswer(question, correct)} label={t('exams.review.correctAnswer')} color="success" />
    </StatRow>
  );
}

/** A question with its options or keypad. With `correct` (the key), it is read-only and marks the answer. */
export function QuestionView({ question, formulas, answer, onChangeAnswer, correct }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const AnswerInput = question.type === 'numeric' ? NumericAnswer : OptionList;

  return (
    <Column gap="lg">
      {question.text ? <RichText text={question.text} formulas={formulas} variant="question" /> : null}
      {question.imageUrl ? (
        <MediaImage
          path={question.imageUrl}
          label={t('exams.runner.figure')}
          contentFit="contain"
          canZoom
          style={[styles.image, { backgroundColor: colors.paper }]}
        />
      ) : null}
      <AnswerInput
        question={question}
        formulas={formulas}
        answer={answer ?? ''}
        onChangeAnswer={onChangeAnswer}
        correct={correct}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 200, borderRadius: radii.button },
});
