import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseOptionIndexes } from '../../../functions/domain/scoring.js';
import { Button, Row, Sheet, Text, Touchable } from '../../components/index.js';
import { useContentPadding } from '../../components/ScrollBody.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { formatAnswer, getOptionLetter, toggleOption } from './answerInput.js';
import { NumericKeypad } from './NumericKeypad.js';

/** The lettered bubbles of a multiple-choice question. */
export function OptionBubbles({ question, questionNumber, answer, onChangeAnswer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chosenIndexes = parseOptionIndexes(answer);

  function renderBubble(_optionText, optionIndex) {
    const isChosen = chosenIndexes.includes(optionIndex);
    const letter = getOptionLetter(optionIndex);

    function handlePress() {
      playSelectionHaptic();
      onChangeAnswer(toggleOption(question, answer, optionIndex));
    }

    return (
      <Touchable
        key={letter}
        role={question.allowMultiple ? 'checkbox' : 'radio'}
        label={t('exams.grid.option', { number: questionNumber, letter })}
        aria-checked={isChosen}
        onPress={handlePress}
        style={[
          styles.bubble,
          question.allowMultiple && styles.square,
          {
            backgroundColor: isChosen ? colors.text : colors.surface,
            borderColor: isChosen ? colors.text : colors.textSecondary,
          },
        ]}
      >
        <Text variant="bodyStrong" color={isChosen ? 'background' : 'text'} maxFontSizeMultiplier={1.4}>
          {letter}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row canWrap style={styles.bubbles}>
      {question.options.map(renderBubble)}
    </Row>
  );
}

function NumericCell({ question, questionNumber, answer, onChangeAnswer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const title = t('exams.questionNumber', { number: questionNumber });
  const text = answer ? formatAnswer(question, answer) : t('exams.keypad.placeholder');

  return (
    <>
      <Touchable
        label={`${title}: ${text}`}
        onPress={() => setIsKeypadOpen(true)}
        style={[
          styles.numericCell,
          { backgroundColor: colors.surface, borderColor: answer ? colors.text : colors.border },
        ]}
      >
        <Text variant={answer ? 'heading' : 'body'} color={answer ? 'text' : 'textSecondary'}>
          {text}
        </Text>
      </Touchable>
      <Sheet isOpen={isKeypadOpen} onClose={() => setIsKeypadOpen(false)} title={title}>
        <NumericKeypad answer={answer} onChangeAnswer={onChangeAnswer} />
        <Button label={t('common.done')} onPress={() => setIsKeypadOpen(false)} />
      </Sheet>
    </>
  );
}

/** One numbered row of the grid. `children` replace the default input, and `trailing` follows it. */
export function AnswerGridRow({ question, questionNumber, answer, onChangeAnswer, trailing, children }) {
  const Input = question.type === 'numeric' ? NumericCell : OptionBubbles;
  return (
    <Row style={styles.row}>
      <Text variant="heading" maxFontSizeMultiplier={1.2} style={styles.number}>
        {questionNumber}
      </Text>
      {children ?? (
        <Input
          question={question}
          questionNumber={questionNumber}
          answer={answer ?? ''}
          onChangeAnswer={onChangeAnswer}
        />
      )}
      {trailing}
    </Row>
  );
}

/** A virtualized answer sheet with section titles. `renderRow(question, questionIndex)` returns an `AnswerGridRow`. */
export function AnswerGrid({ questions, renderRow, header }) {
  const contentPadding = useContentPadding();

  function renderItem({ item: question, index }) {
    const isSectionStart = question.section && question.section !== questions[index - 1]?.section;
    return (
      <>
        {isSectionStart ? (
          <Text variant="bodyStrong" color="textSecondary" role="heading" style={styles.row}>
            {question.section}
          </Text>
        ) : null}
        {renderRow(question, index)}
      </>
    );
  }

  return (
    <FlashList
      data={questions}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

const cell = { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderWidth: 1.5 };

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  number: { minWidth: 34 },
  bubbles: { flexGrow: 1, flexShrink: 1 },
  bubble: { ...cell, borderWidth: 1, width: MIN_TOUCH_SIZE, alignItems: 'center', borderRadius: radii.pill },
  square: { borderRadius: spacing.md },
  numericCell: { ...cell, flex: 1, paddingHorizontal: 14, borderRadius: radii.input },
});
