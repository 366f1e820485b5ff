import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { usePlaybackRate } from './usePlaybackRate.js';

export const SKIP_SEC = 10;

const TIME_UPDATE_INTERVAL_SEC = 0.5;

/**
 * Owns the native player and the state that the controls show.
 * A changed `uri` creates a new player, which continues from the current position.
 */
export function usePlayback({ uri, initialPositionSec, onPositionChange }) {
  const isFocused = useIsFocused();
  const [playbackRate, changePlaybackRate] = usePlaybackRate();
  const [positionSec, setPositionSec] = useState(initialPositionSec);
  const [durationSec, setDurationSec] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [lastStatus, setLastStatus] = useState(null);

  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    // The Android default is false, which raises the pitch of speech above 1x.
    newPlayer.preservesPitch = true;
    restorePlayback(newPlayer);
  });
  const status = lastStatus?.player === player ? lastStatus.status : player.status;
  const hasEnded = durationSec > 0 && positionSec >= durationSec;

  function restorePlayback(targetPlayer) {
    if (targetPlayer.currentTime === 0 && positionSec > 0) {
      targetPlayer.currentTime = positionSec;
    }
    if (!isPaused) {
      targetPlayer.play();
    }
  }

  function reportPosition(newPositionSec) {
    setPositionSec(newPositionSec);
    if (durationSec > 0 && newPositionSec !== positionSec) {
      onPositionChange?.({ positionSec: Math.min(newPositionSec, durationSec), durationSec });
    }
  }

  function seekTo(targetSec) {
    const clampedSec = Math.min(Math.max(targetSec, 0), durationSec);
    player.currentTime = clampedSec;
    reportPosition(clampedSec);
  }

  function togglePlayback() {
    if (hasEnded) {
      seekTo(0);
    }
    const shouldPlay = isPaused || hasEnded;
    setIsPaused(!shouldPlay);
    if (shouldPlay) {
      player.play();
    } else {
      player.pause();
    }
  }

  // Loading a source, for the first time or after a failure, can reset the player to 0.
  function handleSourceReady() {
    setDurationSec(player.duration || durationSec);
    restorePlayback(player);
  }

  function reloadSource() {
    setLastStatus({ player, status: 'loading' });
    player.replaceAsync(uri).catch(() => setLastStatus({ player, status: 'error' }));
  }

  useEventListener(player, 'statusChange', (event) => {
    setLastStatus({ player, status: event.status });
    if (event.status === 'readyToPlay') {
      handleSourceReady();
    }
  });
  // A player reports a time of 0 until its source has loaded.
  useEventListener(player, 'timeUpdate', ({ currentTime }) => currentTime > 0 && reportPosition(currentTime));
  // Playback also stops while buffering, which is not a pause. A phone call or the app's suspension is one.
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (player.status === 'readyToPlay') {
      setIsPaused(!isPlaying);
    }
  });
  useEventListener(player, 'playToEnd', () => {
    setIsPaused(true);
    reportPosition(durationSec);
  });

  // On iOS, assigning a rate starts playback, so a paused player receives its rate when it resumes.
  useEffect(() => {
    if (!isPaused) {
      player.playbackRate = playbackRate;
    }
  }, [player, playbackRate, isPaused]);

  useEffect(() => {
    if (!isFocused) {
      setIsPaused(true);
      player.pause();
    }
  }, [player, isFocused]);

  return {
    player,
    positionSec,
    durationSec,
    playbackRate,
    isPaused,
    hasEnded,
    hasFailed: status === 'error',
    isBuffering: status === 'loading' || durationSec === 0,
    togglePlayback,
    seekTo,
    changePlaybackRate,
    reloadSource,
    handleSourceReady,
  };
}
