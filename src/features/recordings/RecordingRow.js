import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isWatched } from '../../../functions/domain/recordings.js';
import { Column, Icon, Pill, ProgressBar, Row, Text, Touchable } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { formatDay } from '../../utils/formatDate.js';
import { useSavedFiles } from '../media/index.js';
import { RecordingThumbnail } from './RecordingThumbnail.js';

const STATUS_TONES = { processing: 'warning', failed: 'danger' };

function StatusLabel({ icon, color, label }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

function WatchProgress({ position }) {
  const { t } = useTranslation();
  const { positionSec, durationSec } = position;

  if (isWatched(position)) {
    return <StatusLabel icon="check-circle" color="success" label={t('recordings.watched')} />;
  }
  return (
    <Row>
      <ProgressBar progress={positionSec / durationSec} label={t('recordings.watched')} height={6} style={styles.bar} />
      <Text variant="caption" color="textSecondary">
        {t('recordings.minutesLeft', { minutes: Math.ceil((durationSec - positionSec) / 60) })}
      </Text>
    </Row>
  );
}

/** `position` is the user's playback position or null. `action` is a separate control at the end of the row. */
export function RecordingRow({ recording, position, action, onPress }) {
  const { t } = useTranslation();
  const { getSavedFile } = useSavedFiles();
  const { title, subject, recordedAt, status, mediaUrl } = recording;

  return (
    <Row gap="xs">
      <Touchable onPress={onPress} style={styles.content}>
        <RecordingThumbnail recording={recording} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {`${subject} · ${formatDay(recordedAt)}`}
          </Text>
          {status === 'ready' ? null : (
            <Pill label={t(`recordings.status.${status}`)} tone={STATUS_TONES[status]} style={styles.pill} />
          )}
          {position ? <WatchProgress position={position} /> : null}
          {getSavedFile(mediaUrl) ? (
            <StatusLabel icon="download-circle" color="info" label={t('media.video.downloaded')} />
          ) : null}
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  bar: { flex: 1 },
  pill: { alignSelf: 'flex-start' },
});
