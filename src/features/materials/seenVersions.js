import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { getSessionStorage } from '../../services/storage.js';

const KEY_PREFIX = 'seenMaterial:';

/** Returns `{ [materialId]: version }` for the material that the user has opened, or null until it is loaded. */
export function useSeenVersions() {
  const userId = useUser().id;
  const [seenVersions, setSeenVersions] = useState(null);

  useFocusEffect(
    useCallback(() => {
      getSessionStorage(userId)
        .listEntries(KEY_PREFIX)
        .then((entries) => entries.map(([key, version]) => [key.slice(KEY_PREFIX.length), version]))
        .then((entries) => setSeenVersions(Object.fromEntries(entries)), console.warn);
    }, [userId]),
  );
  return seenVersions;
}

/** Records that the user has opened this version of `material`, once `isSeen`. */
export function useSeenMarker({ id, version }, isSeen) {
  const userId = useUser().id;

  useEffect(() => {
    if (isSeen) {
      getSessionStorage(userId).setItem(`${KEY_PREFIX}${id}`, version).catch(console.warn);
    }
  }, [userId, id, version, isSeen]);
}
