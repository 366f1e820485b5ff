import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { RichText } from './RichText.js';

const APPEARANCES = {
  idle: { border: 'border', background: 'surface', badge: 'surfaceMuted', letter: 'text' },
  chosen: { border: 'text', background: 'accentTint', badge: 'onPrimary', letter: 'primary' },
  correct: { border: 'success', background: 'successTint', badge: 'success', letter: 'surface', icon: 'check-circle' },
  wrong: { border: 'danger', background: 'dangerTint', badge: 'danger', letter: 'surface', icon: 'close-circle' },
};

function getAppearanceName({ isChosen, isCorrect, isReview }) {
  if (isCorrect) {
    return 'correct';
  }
  if (!isChosen) {
    return 'idle';
  }
  return isReview ? 'wrong' : 'chosen';
}

function getCaptionKey({ isChosen, isCorrect }) {
  if (!isChosen) {
    return 'exams.review.correctAnswer';
  }
  return isCorrect ? 'exams.review.chosenCorrect' : 'exams.review.chosenWrong';
}

/** One option of a question. In a review it is read-only and says whether it is correct. */
export function OptionRow({ letter, text, formulas, allowMultiple, onPress, ...optionState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const appearanceName = getAppearanceName(optionState);
  const appearance = APPEARANCES[appearanceName];
  const rowStyle = [
    styles.row,
    appearanceName !== 'idle' && styles.emphasizedRow,
    { backgroundColor: colors[appearance.background], borderColor: colors[appearance.border] },
  ];

  const content = (
    <>
      <View style={[styles.badge, allowMultiple && styles.squareBadge, { backgroundColor: colors[appearance.badge] }]}>
        <Text variant="bodyStrong" color={appearance.letter} maxFontSizeMultiplier={1.3}>
          {letter}
        </Text>
      </View>
      <Column isFlexible>
        {text ? <RichText text={text} formulas={formulas} variant="bodyLarge" /> : null}
        {appearance.icon ? (
          <Text variant="captionStrong" color={appearance.border}>
            {t(getCaptionKey(optionState))}
          </Text>
        ) : null}
      </Column>
      {appearance.icon ? <Icon name={appearance.icon} color={appearance.border} /> : null}
    </>
  );

  if (optionState.isReview) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={allowMultiple ? 'checkbox' : 'radio'}
      aria-checked={optionState.isChosen}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    padding: spacing.md + 1,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  // The padding shrinks as the border grows, so that choosing an option does not move the text.
  emphasizedRow: { padding: spacing.md, borderWidth: 2 },
  badge: { width: 32, height: 32, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  squareBadge: { borderRadius: spacing.sm },
});
