import { useCallback, useEffect, useRef, useState } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { getSessionStorage } from '../../services/storage.js';

const SAVE_INTERVAL_SEC = 5;

/** Keeps the playback position of the video at `path` on this phone. `initialPositionSec` is null until it is loaded. */
export function useVideoPosition(path) {
  const userId = useUser().id;
  const storageKey = `videoPosition:${path}`;
  const [initialPositionSec, setInitialPositionSec] = useState(null);
  const savedPositionSecRef = useRef(0);

  useEffect(() => {
    getSessionStorage(userId)
      .getItem(storageKey)
      .catch(console.warn)
      .then((positionSec) => setInitialPositionSec(positionSec ?? 0));
  }, [userId, storageKey]);

  const savePosition = useCallback(
    ({ positionSec, durationSec }) => {
      const isFinished = durationSec - positionSec < SAVE_INTERVAL_SEC;
      const resumePositionSec = isFinished ? 0 : positionSec;
      if (Math.abs(resumePositionSec - savedPositionSecRef.current) >= SAVE_INTERVAL_SEC) {
        savedPositionSecRef.current = resumePositionSec;
        getSessionStorage(userId).setItem(storageKey, resumePositionSec).catch(console.warn);
      }
    },
    [userId, storageKey],
  );

  return { initialPositionSec, savePosition };
}
