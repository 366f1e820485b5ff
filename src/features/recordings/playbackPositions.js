// A position is `{ recordingId, positionSec, durationSec, watchedAtMs }`. It is saved on the phone first, then uploaded.
import { useFocusEffect } from 'expo-router';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useCallback, useEffect, useState } from 'react';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { MAX_IN_FILTER_VALUE_COUNT } from '../../../functions/domain/queryLimits.js';
import { selectLatestPosition } from '../../../functions/domain/recordings.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useCollection } from '../../hooks/queries.js';
import { commitWrite } from '../../services/backend.js';
import { useIsOffline } from '../../services/connectivity.js';
import { isNetworkError } from '../../services/errors.js';
import { getSessionStorage } from '../../services/storage.js';

const STORAGE_KEY_PREFIX = 'playbackPosition:';

function getCollectionPath(userId) {
  return `users/${userId}/playbackPositions`;
}

/** Resolves to `[{ position, isPending }]`. */
async function listLocalEntries(userId) {
  return (await getSessionStorage(userId).listEntries(STORAGE_KEY_PREFIX)).map(([, entry]) => entry);
}

export function savePositionLocally(userId, position) {
  return getSessionStorage(userId).setItem(STORAGE_KEY_PREFIX + position.recordingId, { position, isPending: true });
}

/** Writes `position` to the server. After a network error it stays pending. */
export async function uploadPosition(db, userId, position) {
  const reference = doc(db, getCollectionPath(userId), position.recordingId);
  try {
    await commitWrite(() => setDoc(reference, { ...position, updatedAt: serverTimestamp() }));
  } catch (error) {
    // Any other error is a final denial: another phone saved a later position, or the recording was deleted.
    if (isNetworkError(error)) {
      return;
    }
  }

  const storage = getSessionStorage(userId);
  const storageKey = STORAGE_KEY_PREFIX + position.recordingId;
  if ((await storage.getItem(storageKey))?.position.watchedAtMs === position.watchedAtMs) {
    await storage.setItem(storageKey, { position, isPending: false });
  }
}

async function uploadPendingPositions(db, userId) {
  const pendingEntries = (await listLocalEntries(userId)).filter(({ isPending }) => isPending);
  await Promise.all(pendingEntries.map(({ position }) => uploadPosition(db, userId, position)));
}

/** Uploads the positions of recordings that were watched offline, at start-up and on each reconnection. */
export function usePlaybackPositionSync() {
  const { db } = useBackend();
  const userId = useUser().id;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      uploadPendingPositions(db, userId).catch(console.warn);
    }
  }, [db, userId, isOffline]);
}

/**
 * Returns `{ getPosition, isSettled }`. `getPosition(recordingId)` is the later of this phone's and the server's
 * position, or null. `isSettled` is true once the server has answered or cannot.
 */
export function usePlaybackPositions(recordingIds) {
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const [localPositions, setLocalPositions] = useState(null);
  const serverQuery = useCollection(
    splitIntoChunks(recordingIds, MAX_IN_FILTER_VALUE_COUNT).map((chunk) => ({
      path: getCollectionPath(userId),
      where: [['recordingId', 'in', chunk]],
      limit: chunk.length,
    })),
  );

  useFocusEffect(
    useCallback(() => {
      listLocalEntries(userId).then(
        (entries) => setLocalPositions(entries.map(({ position }) => position)),
        () => setLocalPositions([]),
      );
    }, [userId]),
  );

  function getPosition(recordingId) {
    const isMatch = (position) => position.recordingId === recordingId;
    return selectLatestPosition(localPositions?.find(isMatch), serverQuery.data?.find(isMatch));
  }

  const isWaitingForServer = (serverQuery.isLoading || serverQuery.isStale) && !isOffline;
  return { getPosition, isSettled: localPositions !== null && !isWaitingForServer };
}
