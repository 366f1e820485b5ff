import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Skeleton } from '../Skeleton.js';
import { Text } from '../Text.js';
import { FullScreenFrame } from './FullScreenFrame.js';
import { PlayerControls } from './PlayerControls.js';
import { usePlayback } from './usePlayback.js';

/** The black 16:9 area of a video. Its content uses the dark theme. */
export function VideoFrame({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.ink }]}>
      <ThemeProvider scheme="dark">{children}</ThemeProvider>
    </View>
  );
}

export function VideoSkeleton() {
  const { colors } = useTheme();
  return (
    <Skeleton>
      <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]} />
    </Skeleton>
  );
}

/** Fills a `VideoFrame` with the reason why nothing plays. `children` are its buttons. */
export function VideoMessage({ icon, message, children }) {
  const { colors } = useTheme();
  return (
    <Column gap="sm" align="center" style={[styles.message, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={30} color="primary" />
      <Text align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
      {children ? <Row>{children}</Row> : null}
    </Column>
  );
}

/**
 * Plays `uri` and calls `onPositionChange({ positionSec, durationSec })` about twice a second.
 * After a failure, "Try again" reloads the source and calls `onRetry`, with which the parent can renew an expired `uri`.
 */
export function VideoPlayer({ uri, initialPositionSec = 0, onPositionChange, onRetry }) {
  const { t } = useTranslation();
  const playback = usePlayback({ uri, initialPositionSec, onPositionChange });
  const [isFullScreen, setIsFullScreen] = useState(false);
  const toggleFullScreen = () => setIsFullScreen(!isFullScreen);

  function retryPlayback() {
    playback.reloadSource();
    onRetry?.();
  }

  const content = (
    <View style={styles.content}>
      <VideoView
        player={playback.player}
        nativeControls={false}
        contentFit="contain"
        // An Android SurfaceView is not clipped to the frame's rounded corners.
        surfaceType={isFullScreen ? 'surfaceView' : 'textureView'}
        onFirstFrameRender={playback.handleSourceReady}
        style={styles.video}
      />
      {playback.hasFailed ? (
        <VideoMessage icon="alert-circle-outline" message={t('recordings.player.failed')}>
          <Button isCompact icon="refresh" label={t('common.tryAgain')} onPress={retryPlayback} />
          {isFullScreen ? (
            <Button
              isCompact
              variant="onHero"
              label={t('recordings.player.exitFullScreen')}
              onPress={toggleFullScreen}
            />
          ) : null}
        </VideoMessage>
      ) : (
        <PlayerControls playback={playback} isFullScreen={isFullScreen} onToggleFullScreen={toggleFullScreen} />
      )}
    </View>
  );

  return (
    <VideoFrame>
      {isFullScreen ? <FullScreenFrame onClose={toggleFullScreen}>{content}</FullScreenFrame> : content}
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card, overflow: 'hidden' },
  content: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  message: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', padding: spacing.lg },
});
