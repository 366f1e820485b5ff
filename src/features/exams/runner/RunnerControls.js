import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FilterPills, IconButton, ProgressBar, Row, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useAnswerStore } from './responses.js';

/** The progress bar, the palette button, and `pills` (props of `FilterPills`) if there is more than one. */
export function RunnerToolbar({ session, questionCount, pills, onOpenPalette }) {
  const { t } = useTranslation();
  const answeredCount = useAnswerStore(session, (store) => store.getAnsweredCount());
  const progressText = t('exams.runner.progress', { answeredCount, questionCount });

  return (
    <>
      <ProgressBar progress={answeredCount / questionCount} label={progressText} />
      <Row>
        <View style={styles.pills}>
          {pills.options.length > 1 ? <FilterPills {...pills} /> : <Text color="textSecondary">{progressText}</Text>}
        </View>
        <IconButton
          icon="view-grid-outline"
          label={t('exams.runner.openPalette')}
          onPress={onOpenPalette}
          style={styles.paletteButton}
        />
      </Row>
    </>
  );
}

export function StepButtons({ isFirst, isLast, onMove, onSubmit }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" canWrap>
      <Button
        label={t('exams.runner.previous')}
        icon="arrow-left"
        variant="secondary"
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      {isLast ? (
        <Button label={t('exams.runner.submit')} onPress={onSubmit} style={styles.mainButton} />
      ) : (
        <Button
          label={t('exams.runner.next')}
          trailingIcon="arrow-right"
          onPress={() => onMove(1)}
          style={styles.mainButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the gutter that `FilterPills` scrolls across, so that the pills stop before the button.
  pills: { flex: 1, paddingRight: spacing.lg },
  paletteButton: { borderRadius: radii.input },
  mainButton: { flexGrow: 1 },
});
