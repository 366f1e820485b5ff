import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { Gradient, Icon, Text } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useInstitute } from '../../services/institute.js';
import { formatTimer } from '../../utils/formatDate.js';

const SUBJECT_GRADIENTS = ['blue', 'purple', 'yellow', 'green'];
const STATUS_ICONS = { processing: 'timer-sand', failed: 'video-off-outline' };

export function RecordingThumbnail({ recording: { status, subject, durationSec } }) {
  const { colors } = useTheme();
  const subjectIndex = useInstitute(({ subjects }) => Math.max(0, subjects.indexOf(subject)));

  if (status !== 'ready') {
    return (
      <View style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name={STATUS_ICONS[status]} size={26} color="textSecondary" />
      </View>
    );
  }
  return (
    <Gradient name={SUBJECT_GRADIENTS[subjectIndex % SUBJECT_GRADIENTS.length]} style={styles.thumbnail}>
      <Icon name="play-circle" size={28} color="onPrimary" />
      {durationSec ? (
        <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {formatTimer(durationSec * SECOND_MS)}
        </Text>
      ) : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 80,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.input,
  },
});
