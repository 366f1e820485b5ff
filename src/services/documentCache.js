import { serializeValue } from '../utils/serialization.js';
import { getCacheStorage } from './storage.js';

const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_STORED_ENTRY_LENGTH = 500_000;
const FLUSH_DELAY_MS = 500;

/** Loads a user's least-recently-written cache of query results. Reads are synchronous and writes are batched. */
export async function loadDocumentCache(userId) {
  const storage = getCacheStorage(userId);
  // An unreadable cache is equivalent to an empty one.
  const storedEntries = await storage.listEntries().catch(() => []);
  const entries = new Map(storedEntries.sort(([, first], [, second]) => first.savedAtMs - second.savedAtMs));
  const dirtyKeys = new Set();
  let flushTimer = null;
  let isClosed = false;

  function evictOldestEntries() {
    let totalLength = [...entries.values()].reduce((total, entry) => total + entry.length, 0);
    for (const [key, entry] of entries) {
      if (totalLength <= MAX_TOTAL_LENGTH) {
        return;
      }
      totalLength -= entry.length;
      entries.delete(key);
      dirtyKeys.add(key);
    }
  }

  async function flushEntries() {
    clearTimeout(flushTimer);
    flushTimer = null;
    for (const entry of entries.values()) {
      entry.length ??= serializeValue(entry.data).length;
    }
    evictOldestEntries();

    const writes = [...dirtyKeys].map((key) => {
      const entry = entries.get(key);
      return entry?.length <= MAX_STORED_ENTRY_LENGTH ? storage.setItem(key, entry) : storage.removeItem(key);
    });
    dirtyKeys.clear();
    // A failed write loses only a copy of server data.
    await Promise.allSettled(writes);
  }

  return {
    getData: (key) => entries.get(key)?.data,
    /** `undefined` removes the entry. */
    setData(key, data) {
      if (isClosed) {
        return;
      }
      entries.delete(key);
      if (data !== undefined) {
        entries.set(key, { data, savedAtMs: Date.now() });
      }
      dirtyKeys.add(key);
      flushTimer ??= setTimeout(flushEntries, FLUSH_DELAY_MS);
    },
    /** Stores pending changes and ignores later ones. */
    closeCache() {
      isClosed = true;
      return flushEntries();
    },
  };
}
