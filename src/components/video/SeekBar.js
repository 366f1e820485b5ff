import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatTimer } from '../../utils/formatDate.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';
import { SKIP_SEC } from './usePlayback.js';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function TimeLabel({ children }) {
  return (
    <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.3} style={styles.time} aria-hidden>
      {children}
    </Text>
  );
}

/** A drag previews the time and calls `onSeek(positionSec)` once, on release. */
export function SeekBar({ positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const trackRef = useRef({ pageX: 0, width: 1 });
  const [draggedSec, setDraggedSec] = useState(null);

  const shownSec = draggedSec ?? positionSec;
  const percent = durationSec > 0 ? Math.min(100, (100 * shownSec) / durationSec) : 0;
  const position = formatTimer(shownSec * SECOND_MS);
  const duration = formatTimer(durationSec * SECOND_MS);

  function getTouchedSec({ nativeEvent }) {
    const ratio = (nativeEvent.pageX - trackRef.current.pageX) / trackRef.current.width;
    return Math.min(Math.max(ratio, 0), 1) * durationSec;
  }

  function handleMove(event) {
    setDraggedSec(getTouchedSec(event));
  }

  function handleGrant(event) {
    trackRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
    // On Android, true prevents the enclosing scroll view from intercepting the drag.
    return true;
  }

  function handleRelease(event) {
    setDraggedSec(null);
    onSeek(getTouchedSec(event));
  }

  return (
    <Row gap="md">
      <TimeLabel>{position}</TimeLabel>
      <View
        accessible
        role="slider"
        aria-label={t('recordings.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(Math.min(shownSec, durationSec))}
        aria-valuetext={t('recordings.player.positionOfDuration', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
        }
        onLayout={({ nativeEvent }) => {
          trackRef.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => durationSec > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDraggedSec(null)}
        style={styles.touchTarget}
      >
        <View style={[styles.track, { backgroundColor: colors.primaryWatermark }]}>
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
          <View style={[styles.thumb, { left: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </View>
      <TimeLabel>{duration}</TimeLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, justifyContent: 'center', borderRadius: radii.pill, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
  },
});
