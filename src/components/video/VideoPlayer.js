import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Skeleton } from '../Skeleton.js';
import { Text } from '../Text.js';
import { FullScreenFrame } from './FullScreenFrame.js';
import { CONTROLS_HEIGHT, PlayerControls } from './PlayerControls.js';
import { usePlayback } from './usePlayback.js';

/** A 16:9 area with an optional `footer`, both in the dark theme. */
export function VideoFrame({ footer, children }) {
  const { colors } = useTheme();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.frame}>
        <View style={[styles.picture, { backgroundColor: colors.ink }]}>{children}</View>
        {footer}
      </View>
    </ThemeProvider>
  );
}

export function VideoSkeleton() {
  const { colors } = useTheme();
  return (
    <Skeleton>
      <View style={[styles.frame, { paddingBottom: CONTROLS_HEIGHT, backgroundColor: colors.surfaceMuted }]}>
        <View style={styles.picture} />
      </View>
    </Skeleton>
  );
}

/** Fills a `VideoFrame` with the reason why nothing plays. `children` are its buttons. */
export function VideoMessage({ icon, message, children }) {
  const { colors } = useTheme();
  return (
    <Column gap="md" align="center" style={[styles.message, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={30} color="primary" />
      <Text align="center" accessibilityLiveRegion="polite" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
      {children ? <Row>{children}</Row> : null}
    </Column>
  );
}

/**
 * Plays `uri` and calls `onPositionChange({ positionSec, durationSec })` about twice a second. The controls are below
 * the picture, so that a paused board stays readable. After a failure, "Try again" reloads the source and calls
 * `onRetry`, with which the parent can renew an expired `uri`.
 */
export function VideoPlayer({ uri, initialPositionSec = 0, onPositionChange, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playback = usePlayback({ uri, initialPositionSec, onPositionChange });
  const [isFullScreen, setIsFullScreen] = useState(false);
  const toggleFullScreen = () => setIsFullScreen(!isFullScreen);

  function retryPlayback() {
    playback.reloadSource();
    onRetry?.();
  }

  const picture = (
    <>
      <VideoView
        player={playback.player}
        nativeControls={false}
        contentFit="contain"
        // An Android SurfaceView is not clipped to the frame's rounded corners.
        surfaceType={isFullScreen ? 'surfaceView' : 'textureView'}
        onFirstFrameRender={playback.handleSourceReady}
        style={styles.video}
      />
      {playback.isBuffering ? (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessibilityLabel={t('common.loading')}
          style={styles.video}
        />
      ) : null}
      {playback.hasFailed ? (
        <VideoMessage icon="alert-circle-outline" message={t('recordings.player.failed')}>
          <Button isCompact icon="refresh" label={t('common.tryAgain')} onPress={retryPlayback} />
          {isFullScreen ? (
            <Button
              isCompact
              variant="muted"
              label={t('recordings.player.exitFullScreen')}
              onPress={toggleFullScreen}
            />
          ) : null}
        </VideoMessage>
      ) : null}
    </>
  );
  const controls = playback.hasFailed ? null : (
    <PlayerControls playback={playback} isFullScreen={isFullScreen} onToggleFullScreen={toggleFullScreen} />
  );

  if (!isFullScreen) {
    return <VideoFrame footer={controls}>{picture}</VideoFrame>;
  }
  return (
    <VideoFrame>
      <FullScreenFrame controls={controls} canAutoHide={!playback.isPaused} onClose={toggleFullScreen}>
        {picture}
      </FullScreenFrame>
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.card, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 16 / 9 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  message: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', paddingHorizontal: spacing.xl },
});
