import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseOptionIndexes, scoreQuestion } from '../../../functions/domain/scoring.js';
import { Column, StatCard, StatRow, Text } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { MediaImage } from '../media/index.js';
import { formatAnswer, getOptionLetter, toggleOption } from './answerInput.js';
import { NumericKeypad } from './NumericKeypad.js';
import { OptionRow } from './OptionRow.js';
import { RichText } from './RichText.js';

export const OUTCOME_TONES = { correct: 'success', partial: 'info', wrong: 'danger', skipped: 'neutral' };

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

/** The given answer beside the key, for a question without option texts. */
export function AnswerComparison({ question, answer, correct }) {
  const { t } = useTranslation();
  const { outcome } = scoreQuestion({ ...question, correct, isBonus: false }, answer);

  return (
    <StatRow>
      {outcome === 'skipped' ? null : (
        <StatCard
          value={formatAnswer(question, answer)}
          label={t('exams.review.givenAnswer')}
          color={OUTCOME_TONES[outcome]}
        />
      )}
      <StatCard value={formatAnswer(question, correct)} label={t('exams.review.correctAnswer')} color="success" />
    </StatRow>
  );
}

/** The text and image of a question. It is memoized so that choosing an answer does not draw its formulas again. */
export const QuestionStem = memo(function QuestionStem({ question, formulas, variant = 'question' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      {question.text ? <RichText text={question.text} formulas={formulas} variant={variant} /> : null}
      {question.imageUrl ? (
        <MediaImage
          path={question.imageUrl}
          label={t('exams.runner.figure')}
          contentFit="contain"
          canZoom
          style={[styles.image, { backgroundColor: colors.paper, borderColor: colors.paper }]}
        />
      ) : null}
    </>
  );
});

/** A question with its options or keypad. With `correct` (the key), it is read-only and marks the answer. */
export function QuestionView({ question, formulas, answer, onChangeAnswer, correct }) {
  const NumericInput = correct == null ? NumericKeypad : AnswerComparison;
  const AnswerInput = question.type === 'numeric' ? NumericInput : OptionList;

  return (
    <Column gap="lg">
      <QuestionStem question={question} formulas={formulas} />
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
  // The border keeps the rounded corners from clipping the figure's labels.
  image: { width: '100%', height: 200, borderWidth: spacing.sm, borderRadius: radii.button },
});
