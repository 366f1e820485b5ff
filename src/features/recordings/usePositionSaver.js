import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { getServerNow } from '../../services/serverClock.js';
import { savePositionLocally, uploadPosition } from './playbackPositions.js';

const LOCAL_SAVE_DELAY_MS = 2 * SECOND_MS;
const UPLOAD_DELAY_MS = 60 * SECOND_MS;

/** Calls `write` with the latest scheduled value, `delayMs` after the first one or at `flushWrite`. */
function createDelayedWriter(write, delayMs) {
  let timer = null;
  let latestValue;

  function flushWrite() {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      write(latestValue).catch(console.warn);
    }
  }

  function scheduleWrite(value) {
    latestValue = value;
    timer ??= setTimeout(flushWrite, delayMs);
  }

  return { scheduleWrite, flushWrite };
}

/** Returns `savePosition({ positionSec, durationSec })`. Leaving the screen or the app writes the last one at once. */
export function usePositionSaver(recordingId) {
  const { db } = useBackend();
  const userId = useUser().id;
  const writers = useMemo(
    () => [
      createDelayedWriter((position) => savePositionLocally(userId, position), LOCAL_SAVE_DELAY_MS),
      createDelayedWriter((position) => uploadPosition(db, userId, position), UPLOAD_DELAY_MS),
    ],
    [db, userId],
  );

  useEffect(() => {
    const flushWriters = () => writers.forEach((writer) => writer.flushWrite());
    const subscription = AppState.addEventListener('change', flushWriters);
    return () => {
      subscription.remove();
      flushWriters();
    };
  }, [writers]);

  return function savePosition({ positionSec, durationSec }) {
    const position = { recordingId, positionSec, durationSec, watchedAtMs: getServerNow().getTime() };
    writers.forEach((writer) => writer.scheduleWrite(position));
  };
}
