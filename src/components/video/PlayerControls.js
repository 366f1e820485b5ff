import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { IconButton, TextLink } from '../Button.js';
import { Column, Row } from '../Layout.js';
import { SeekBar } from './SeekBar.js';
import { formatPlaybackRate, SpeedPicker } from './SpeedPicker.js';
import { SKIP_SEC } from './usePlayback.js';

export const CONTROLS_HEIGHT = 108;

function TransportButtons({ playback: { positionSec, durationSec, isPaused, hasEnded, seekTo, togglePlayback } }) {
  const { t } = useTranslation();
  const toggleAction = isPaused ? 'play' : 'pause';
  const mainAction = hasEnded ? 'replay' : toggleAction;

  return (
    <Row gap="md">
      <IconButton
        icon="rewind-10"
        label={t('recordings.player.back', { seconds: SKIP_SEC })}
        isDisabled={durationSec === 0}
        onPress={() => seekTo(positionSec - SKIP_SEC)}
      />
      <IconButton
        icon={mainAction}
        variant="primary"
        label={t(`recordings.player.${mainAction}`)}
        onPress={togglePlayback}
        style={styles.mainButton}
      />
      <IconButton
        icon="fast-forward-10"
        label={t('recordings.player.forward', { seconds: SKIP_SEC })}
        isDisabled={durationSec === 0}
        onPress={() => seekTo(positionSec + SKIP_SEC)}
      />
    </Row>
  );
}

export function PlayerControls({ playback, isFullScreen, onToggleFullScreen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);
  const { positionSec, durationSec, playbackRate } = playback;
  const panelStyle = [styles.panel, { backgroundColor: isFullScreen ? colors.surfaceTranslucent : colors.surface }];

  function changePlaybackRate(newRate) {
    playback.changePlaybackRate(newRate);
    setIsChoosingSpeed(false);
  }

  if (isChoosingSpeed) {
    return (
      <View style={panelStyle}>
        <SpeedPicker playbackRate={playbackRate} onChange={changePlaybackRate} />
      </View>
    );
  }
  return (
    <View style={panelStyle}>
      <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={playback.seekTo} />
      <Row gap="xs" style={styles.buttons}>
        <Column isFlexible align="flex-start">
          <TextLink
            color={playbackRate === 1 ? 'text' : 'accent'}
            label={formatPlaybackRate(playbackRate)}
            accessibilityLabel={`${t('recordings.player.speed')}: ${formatPlaybackRate(playbackRate)}`}
            onPress={() => setIsChoosingSpeed(true)}
          />
        </Column>
        <TransportButtons playback={playback} />
        <Column isFlexible align="flex-end">
          <IconButton
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={t(isFullScreen ? 'recordings.player.exitFullScreen' : 'recordings.player.fullScreen')}
            onPress={onToggleFullScreen}
            style={{ backgroundColor: colors.transparent }}
          />
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: CONTROLS_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
  buttons: { paddingBottom: spacing.md },
  mainButton: { width: 52, height: 52 },
});
