// AsyncStorage keys have the form `marigold:1:<area>:<owner>:<key>`, where 1 is the format version.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deserializeValue, serializeValue } from '../utils/serialization.js';
import { AppError } from './errors.js';

const KEY_PREFIX = 'marigold:1:';

async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(prefix) {
  const keys = await listKeys(prefix);
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

// Writes run one at a time, so that a retried write cannot overwrite a later one.
let lastWrite = Promise.resolve();

function enqueueWrite(write) {
  const writePromise = lastWrite.then(write);
  lastWrite = writePromise.catch(() => {});
  return writePromise;
}

/** Android limits AsyncStorage to 6 MB. A failed write evicts the document cache of every user and is retried. */
async function writeText(storageKey, text) {
  try {
    await AsyncStorage.setItem(storageKey, text);
  } catch {
    await removeKeys(`${KEY_PREFIX}cache:`);
    await AsyncStorage.setItem(storageKey, text).catch((error) => {
      throw new AppError('storage-full', `Writing ${text.length} characters failed: ${error.message}`);
    });
  }
}

function createStorage(area, ownerId) {
  const prefix = `${KEY_PREFIX}${area}:${ownerId}:`;
  return {
    /** Resolves to the stored value, or null. */
    async getItem(key) {
      await lastWrite;
      return deserializeValue((await AsyncStorage.getItem(prefix + key)) ?? 'null');
    },
    /** Resolves to `[key, value]` pairs for the keys that start with `keyPrefix`. */
    async listEntries(keyPrefix = '') {
      await lastWrite;
      const entries = await AsyncStorage.multiGet(await listKeys(prefix + keyPrefix));
      return entries
        .filter(([, text]) => text)
        .map(([key, text]) => [key.slice(prefix.length), deserializeValue(text)]);
    },
    setItem(key, value) {
      const text = serializeValue(value);
      return enqueueWrite(() => writeText(prefix + key, text));
    },
    removeItem: (key) => enqueueWrite(() => AsyncStorage.removeItem(prefix + key)),
    clearItems: () => enqueueWrite(() => removeKeys(prefix)),
  };
}

/** Values that belong to the phone, not to a user. */
export const deviceStorage = createStorage('device', 'all');

/** Copies of server documents. Evicted when storage is full, and removed at sign-out. */
export function getCacheStorage(userId) {
  return createStorage('cache', userId);
}

/** Form drafts, indexes and view state. Removed at sign-out. */
export function getSessionStorage(userId) {
  return createStorage('session', userId);
}

/** Work that awaits upload, such as answers and queued attempts. Preserved at sign-out. */
export function getDurableStorage(userId) {
  return createStorage('durable', userId);
}
