import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { Button, Column, Row, Sheet, Text, Touchable } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { getPaletteState, PALETTE_STATES } from './responses.js';

const CELL_SIZE = 48;

// Fill, outline and shape distinguish the states without colour.
const APPEARANCES = {
  answered: { background: 'success', border: 'success', text: 'surface' },
  notAnswered: { background: 'dangerTint', border: 'danger', text: 'danger' },
  marked: { background: 'highlightTint', border: 'highlight', text: 'highlight', isRound: true },
  answeredMarked: { background: 'highlight', border: 'highlight', text: 'surface', isRound: true },
  notVisited: { background: 'surfaceMuted', border: 'surfaceMuted', text: 'text' },
};

function StateShape({ state, size, children }) {
  const { colors } = useTheme();
  const { background, border, isRound } = APPEARANCES[state];
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : size * 0.3,
    backgroundColor: colors[background],
    borderColor: colors[border],
  };
  return <View style={[styles.shape, shapeStyle]}>{children}</View>;
}

/** The number of questions in each of the five states. */
export function PaletteLegend({ session, questions }) {
  const { t } = useTranslation();
  const questionsByState = groupByKey(questions, ({ id }) => getPaletteState(session.answerStore.getResponse(id)));

  return (
    <Row canWrap>
      {PALETTE_STATES.map((state) => (
        <Row key={state} style={styles.legendEntry}>
          <StateShape state={state} size={18} />
          <Text color="textSecondary">{`${questionsByState.get(state)?.length ?? 0} ${t(`exams.palette.${state}`)}`}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function PaletteSheet({ session, questions, onSelect, onSubmit, onClose }) {
  const { t } = useTranslation();
  const indexesBySection = groupByKey(questions.keys(), (questionIndex) => questions[questionIndex].section);

  function renderCell(questionIndex) {
    const state = getPaletteState(session.answerStore.getResponse(questions[questionIndex].id));
    return (
      <Touchable
        key={questionIndex}
        label={`${t('exams.questionNumber', { number: questionIndex + 1 })}, ${t(`exams.palette.${state}`)}`}
        onPress={() => onSelect(questionIndex)}
        style={styles.cell}
      >
        <StateShape state={state} size={CELL_SIZE}>
          <Text variant="bodyStrong" color={APPEARANCES[state].text} maxFontSizeMultiplier={1.4}>
            {questionIndex + 1}
          </Text>
        </StateShape>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('exams.questions')} onClose={onClose}>
      <PaletteLegend session={session} questions={questions} />
      {[...indexesBySection].map(([section, questionIndexes]) => (
        <Column key={section} gap="xs">
          {section ? <Text variant="bodyStrong">{section}</Text> : null}
          <View style={styles.grid}>{questionIndexes.map(renderCell)}</View>
        </Column>
      ))}
      <Button label={t('exams.runner.submit')} onPress={onSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  legendEntry: { flexBasis: '47%', flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: spacing.xs + 1 },
});
