import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { StatCard } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { formatNumber, formatPercent } from '../../utils/formatNumber.js';
import { useBatchProgress } from '../parents/progress/queries.js';

/** The student's latest figures, above the teacher's thread. They make room for the keyboard. */
export function WardFigures({ channel }) {
  const { t } = useTranslation();
  const progress = useBatchProgress(channel).data;
  const isKeyboardVisible = useIsKeyboardVisible();

  if (!progress || isKeyboardVisible) {
    return null;
  }
  const { latestResult, attendanceRatio, missingAssignments } = progress;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.figures}
    >
      <StatCard
        value={latestResult ? `${formatNumber(latestResult.score)}/${formatNumber(latestResult.maxScore)}` : '–'}
        label={latestResult?.rank ? t('chat.lastTestRank', { rank: latestResult.rank }) : t('chat.lastTest')}
      />
      <StatCard
        value={attendanceRatio === null ? '–' : formatPercent(attendanceRatio)}
        label={t('parents.attendance')}
      />
      <StatCard
        value={formatNumber(missingAssignments.length)}
        label={t('chat.missingWork')}
        color={missingAssignments.length > 0 ? 'danger' : 'text'}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text, wrapped cards would cover the thread.
  scroller: { flexGrow: 0, flexShrink: 0 },
  figures: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
