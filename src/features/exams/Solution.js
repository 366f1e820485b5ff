import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { RichText } from './RichText.js';

export function Solution({ text, formulas }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xs" style={[styles.solution, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="captionStrong" color="textSecondary">
        {t('exams.review.solution')}
      </Text>
      <RichText text={text} formulas={formulas} variant="body" />
    </Column>
  );
}

const styles = StyleSheet.create({
  solution: { padding: spacing.md, borderRadius: radii.input },
});
