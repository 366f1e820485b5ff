import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useUser } from '../contexts/UserContext.js';
import { useIsOffline } from '../services/connectivity.js';
import { warnUnlessNetworkError } from '../services/errors.js';
import { useSession } from '../services/session.js';

// The key is the session's document cache, which is replaced when another user signs in.
const storesBySession = new WeakMap();

function createEntryStore(storage, keyPrefix) {
  const state = createStore(() => ({ entries: undefined }));
  const getEntries = () => state.getState().entries;
  const loadPromise = storage
    .listEntries(keyPrefix)
    .catch(console.warn)
    .then((storedPairs = []) => {
      const storedEntries = Object.fromEntries(storedPairs.map(([key, value]) => [key.slice(keyPrefix.length), value]));
      state.setState({ entries: { ...storedEntries, ...getEntries() } });
    });

  return {
    state,
    getEntries,
    waitForLoad: () => loadPromise,
    setEntry(id, value) {
      state.setState({ entries: { ...getEntries(), [id]: value } });
      return storage.setItem(keyPrefix + id, value);
    },
    removeEntry(id) {
      const { [id]: _removedValue, ...entries } = getEntries() ?? {};
      state.setState({ entries });
      return storage.removeItem(keyPrefix + id);
    },
  };
}

/**
 * Returns the signed-in user's store of the values under `keyPrefix` in `getStorage(userId)`.
 * `setEntry` and `removeEntry` change the memory copy at once and resolve when storage has the change.
 */
export function useEntryStore(getStorage, keyPrefix) {
  const userId = useUser().id;
  const sessionKey = useSession((session) => session.documentCache);
  const stores = storesBySession.get(sessionKey) ?? new Map();

  if (!stores.has(keyPrefix)) {
    stores.set(keyPrefix, createEntryStore(getStorage(userId), keyPrefix));
    storesBySession.set(sessionKey, stores);
  }
  return stores.get(keyPrefix);
}

/** Returns `{ id: value }`, or undefined until storage has been read. */
export function useStoredEntries(entryStore) {
  return useStore(entryStore.state, ({ entries }) => entries);
}

/** Calls the memoized `uploadEntry(id, value)` for each entry `delayMs` after launch, a change or a reconnect. */
export function useEntryUploads(entryStore, uploadEntry, delayMs) {
  const entries = useStoredEntries(entryStore);
  const isOffline = useIsOffline();

  useEffect(() => {
    function uploadEntries() {
      for (const [id, value] of Object.entries(entries)) {
        uploadEntry(id, value).catch(warnUnlessNetworkError);
      }
    }
    const timer = entries && !isOffline ? setTimeout(uploadEntries, delayMs) : undefined;
    return () => clearTimeout(timer);
  }, [entries, isOffline, uploadEntry, delayMs]);
}
