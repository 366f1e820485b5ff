import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { applyKeypadKey } from './answerInput.js';

const KEY_ROWS = [
  ['1', '2', '3', 'sign'],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];
const KEY_LABELS = { sign: 'exams.keypad.minus', '.': 'exams.keypad.point' };

/** A numeric answer with the app's own keys, because some system keypads have no minus sign. */
export function NumericKeypad({ answer, onChangeAnswer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function handleKey(key) {
    playSelectionHaptic();
    onChangeAnswer(applyKeypadKey(answer, key));
  }

  function renderKey(key) {
    const backgroundColor = KEY_LABELS[key] ? colors.surfaceMuted : colors.surface;
    return (
      <Touchable
        key={key}
        label={KEY_LABELS[key] ? t(KEY_LABELS[key]) : key}
        onPress={() => handleKey(key)}
        style={[styles.key, { backgroundColor, borderColor: colors.border }]}
      >
        <Text variant="title">{key === 'sign' ? '−' : key}</Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <Row
        style={[
          styles.display,
          { backgroundColor: answer ? colors.accentTint : colors.surface, borderColor: colors.text },
        ]}
      >
        <View accessible aria-live="polite" style={styles.value}>
          <Text variant={answer ? 'title' : 'bodyLarge'} color={answer ? 'text' : 'textSecondary'}>
            {answer ? answer.replace('-', '−') : t('exams.keypad.placeholder')}
          </Text>
        </View>
        <Touchable label={t('exams.keypad.backspace')} onPress={() => handleKey('backspace')} style={styles.backspace}>
          <Icon name="backspace-outline" />
        </Touchable>
      </Row>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]}>{keys.map(renderKey)}</Row>
      ))}
    </Column>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  display: { paddingLeft: spacing.lg, borderRadius: radii.button, borderWidth: 2 },
  value: { flex: 1 },
  backspace: { ...centered, width: 56, height: 52 },
  key: { ...centered, flex: 1, minHeight: 50, borderRadius: radii.input, borderWidth: 1 },
});
