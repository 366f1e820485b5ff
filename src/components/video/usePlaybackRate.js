import { useEffect, useState } from 'react';
import { deviceStorage } from '../../services/storage.js';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

const STORAGE_KEY = 'playbackRate';

/** Returns `[playbackRate, changePlaybackRate]`. The phone stores the last choice for later videos. */
export function usePlaybackRate() {
  const [playbackRate, setPlaybackRate] = useState(1);

  useEffect(() => {
    deviceStorage.getItem(STORAGE_KEY).then((storedRate) => setPlaybackRate(storedRate ?? 1), console.warn);
  }, []);

  function changePlaybackRate(newRate) {
    setPlaybackRate(newRate);
    deviceStorage.setItem(STORAGE_KEY, newRate).catch(console.warn);
  }

  return [playbackRate, changePlaybackRate];
}
