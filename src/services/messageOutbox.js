import { serverTimestamp } from 'firebase/firestore';
import { createStore } from 'zustand';
import { generateId } from './backend.js';
import { createDocumentOnce } from './createDocumentOnce.js';
import { getServerNow } from './serverClock.js';
import { getSessionStorage } from './storage.js';

const KEY_PREFIX = 'outbox:';

/**
 * Stores each of a user's outgoing messages on the phone until the server has it. The state of `store` is
 * `{ entries }`, oldest first. An entry is `{ id, collectionPath, fields, createdAt, status, error }`,
 * and its `status` is 'sending', 'sent' or 'failed'.
 */
export function createMessageOutbox(backend, userId) {
  const storage = getSessionStorage(userId);
  const store = createStore(() => ({ entries: [] }));

  function setStatus(messageId, status, error = null) {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === messageId ? { ...entry, status, error } : entry)),
    }));
  }

  async function deliverEntry({ id, collectionPath, fields }) {
    setStatus(id, 'sending');
    try {
      await createDocumentOnce(backend, `${collectionPath}/${id}`, { ...fields, createdAt: serverTimestamp() });
      await storage.removeItem(KEY_PREFIX + id);
      // The entry stays in memory, because the write is acknowledged before a listener reports the document.
      setStatus(id, 'sent');
    } catch (error) {
      setStatus(id, 'failed', error);
    }
  }

  function addEntry(entry) {
    if (!store.getState().entries.some(({ id }) => id === entry.id)) {
      store.setState(({ entries }) => ({ entries: [...entries, { ...entry, status: 'sending' }] }));
      deliverEntry(entry);
    }
  }

  return {
    store,

    /** Resolves once the message is stored on the phone. Delivery continues in the background. */
    async enqueueMessage(collectionPath, fields) {
      const entry = { id: generateId(backend.db), collectionPath, fields, createdAt: getServerNow() };
      await storage.setItem(KEY_PREFIX + entry.id, entry);
      addEntry(entry);
    },

    /** Loads and delivers the entries of an earlier run of the app. */
    async restoreEntries() {
      const storedEntries = (await storage.listEntries(KEY_PREFIX)).map(([, entry]) => entry);
      storedEntries.sort((first, second) => first.createdAt - second.createdAt).forEach(addEntry);
    },

    retryFailedMessages() {
      const failedEntries = store.getState().entries.filter(({ status }) => status === 'failed');
      failedEntries.forEach(deliverEntry);
    },

    removeEntries(shouldRemove) {
      for (const entry of store.getState().entries.filter(shouldRemove)) {
        store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entry.id) }));
        storage.removeItem(KEY_PREFIX + entry.id).catch(console.warn);
      }
    },
  };
}
