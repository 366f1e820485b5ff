import { useEffect, useState } from 'react';
import { deviceStorage } from '../../../../services/storage.js';

const STORAGE_KEY = 'isLiveAudioOnly';

/** The data saver setting, remembered on this phone. The value is null until it has loaded. */
export function useAudioOnly() {
  const [isAudioOnly, setIsAudioOnly] = useState(null);

  useEffect(() => {
    deviceStorage.getItem(STORAGE_KEY).then(
      (storedValue) => setIsAudioOnly(Boolean(storedValue)),
      () => setIsAudioOnly(false),
    );
  }, []);

  function toggleAudioOnly() {
    setIsAudioOnly(!isAudioOnly);
    deviceStorage.setItem(STORAGE_KEY, !isAudioOnly).catch(console.warn);
  }

  return [isAudioOnly, toggleAudioOnly];
}
