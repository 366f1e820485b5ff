import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { IconButton, TextLink } from '../Button.js';
import { Icon } from '../Icon.js';
import { Row } from '../Layout.js';
import { Touchable } from '../Touchable.js';
import { SeekBar } from './SeekBar.js';
import { formatPlaybackRate, SpeedPicker } from './SpeedPicker.js';
import { SKIP_SEC } from './usePlayback.js';

const AUTO_HIDE_DELAY_MS = 4 * SECOND_MS;

/** Returns `[panelName, showPanel]`. While `canAutoHide`, 'transport' becomes 'hidden' unless a screen reader is on. */
function usePanel(canAutoHide) {
  // Each call of `showPanel` stores a new object, which restarts the timer.
  const [panel, setPanel] = useState({ name: 'transport' });

  useEffect(() => {
    if (!canAutoHide || panel.name !== 'transport') {
      return undefined;
    }
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) {
        setPanel({ name: 'hidden' });
      }
    }, AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAutoHide, panel]);

  return [panel.name, (name) => setPanel({ name })];
}

function PlayButton({ playback: { isPaused, isBuffering, hasEnded }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toggleAction = isPaused ? 'play' : 'pause';
  const action = hasEnded ? 'replay' : toggleAction;

  return (
    <Touchable
      label={t(`recordings.player.${action}`)}
      onPress={onPress}
      style={[styles.playButton, { backgroundColor: colors.primary }]}
    >
      {isBuffering && !isPaused ? (
        <ActivityIndicator color={colors.onPrimary} aria-hidden />
      ) : (
        <Icon name={action} size={34} color="onPrimary" />
      )}
    </Touchable>
  );
}

export function PlayerControls({ playback, isFullScreen, onToggleFullScreen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { positionSec, durationSec, playbackRate, isPaused, isBuffering, hasEnded } = playback;
  const [panelName, showPanel] = usePanel(!isPaused && !isBuffering);
  const showTransport = () => showPanel('transport');

  function seekTo(targetSec) {
    playback.seekTo(targetSec);
    showTransport();
  }

  function togglePlayback() {
    playback.togglePlayback();
    showTransport();
  }

  function changePlaybackRate(newRate) {
    playback.changePlaybackRate(newRate);
    showTransport();
  }

  if (panelName === 'hidden' && !hasEnded) {
    return (
      <Touchable label={t('recordings.player.showControls')} onPress={showTransport} style={styles.overlay}>
        {isBuffering ? <ActivityIndicator size="large" color={colors.primary} aria-hidden /> : null}
      </Touchable>
    );
  }

  return (
    <View style={[styles.overlay, { backgroundColor: colors.backdrop }]}>
      <Touchable
        label={t('recordings.player.hideControls')}
        onPress={() => showPanel('hidden')}
        style={StyleSheet.absoluteFill}
      />
      {panelName === 'speed' ? (
        <SpeedPicker playbackRate={playbackRate} onChange={changePlaybackRate} />
      ) : (
        <>
          <Row gap="xxl">
            <IconButton
              icon="rewind-10"
              variant="onHero"
              label={t('recordings.player.back', { seconds: SKIP_SEC })}
              isDisabled={durationSec === 0}
              onPress={() => seekTo(positionSec - SKIP_SEC)}
            />
            <PlayButton playback={playback} onPress={togglePlayback} />
            <IconButton
              icon="fast-forward-10"
              variant="onHero"
              label={t('recordings.player.forward', { seconds: SKIP_SEC })}
              isDisabled={durationSec === 0}
              onPress={() => seekTo(positionSec + SKIP_SEC)}
            />
          </Row>
          <Row gap="xs" style={styles.bottomBar}>
            <SeekBar positionSec={positionSec} durationSec={durationSec} onDrag={showTransport} onSeek={seekTo} />
            <TextLink
              color="onHero"
              label={formatPlaybackRate(playbackRate)}
              accessibilityLabel={`${t('recordings.player.speed')}: ${formatPlaybackRate(playbackRate)}`}
              onPress={() => showPanel('speed')}
              style={styles.speedButton}
            />
            <IconButton
              icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
              variant="onHero"
              label={t(isFullScreen ? 'recordings.player.exitFullScreen' : 'recordings.player.fullScreen')}
              onPress={onToggleFullScreen}
              style={{ backgroundColor: colors.transparent }}
            />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  playButton: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  bottomBar: { position: 'absolute', left: spacing.lg, right: spacing.xs, bottom: 0 },
  speedButton: { marginLeft: spacing.xs },
});
