import { serverTimestamp } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { generateId } from '../../services/backend.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { subscribeToReconnect } from '../../services/connectivity.js';
import { createDocumentOnce } from '../../services/createDocumentOnce.js';
import { getErrorMessage, isNetworkError } from '../../services/errors.js';
import { i18n } from '../../services/i18n.js';
import { getServerNow } from '../../services/serverClock.js';
import { getSessionStorage } from '../../services/storage.js';
import { showToast } from '../../services/toast.js';

/** The state of `store` is `{ entries }`, and an entry is `{ id, fields, createdAt, status }`. */
function createOutbox(backend, userId, collectionPath) {
  const storage = getSessionStorage(userId);
  const keyPrefix = `outbox:${collectionPath}/`;
  const store = createStore(() => ({ entries: [] }));

  function findEntry(messageId) {
    return store.getState().entries.find(({ id }) => id === messageId);
  }

  function setStatus(messageId, status) {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === messageId ? { ...entry, status } : entry)),
    }));
  }

  async function removeEntry(messageId) {
    store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== messageId) }));
    await storage.removeItem(keyPrefix + messageId);
  }

  async function deliverEntry({ id, fields }) {
    setStatus(id, 'sending');
    try {
      await createDocumentOnce(backend, `${collectionPath}/${id}`, { ...fields, createdAt: serverTimestamp() });
      // The entry stays in memory, because the write is acknowledged before the listener reports the document.
      setStatus(id, 'sent');
      await storage.removeItem(keyPrefix + id);
    } catch (error) {
      setStatus(id, 'failed');
      if (!isNetworkError(error)) {
        showToast(getErrorMessage(error), 'danger');
      }
    }
  }

  function addEntry(entry) {
    store.setState(({ entries }) => ({ entries: [...entries, { ...entry, status: 'sending' }] }));
    deliverEntry(entry);
  }

  return {
    store,
    async enqueueMessage(fields) {
      const entry = { id: generateId(backend.db), fields, createdAt: getServerNow() };
      await storage.setItem(keyPrefix + entry.id, entry);
      addEntry(entry);
    },
    async restoreEntries() {
      const storedEntries = (await storage.listEntries(keyPrefix)).map(([, entry]) => entry);
      storedEntries.sort((first, second) => first.createdAt - second.createdAt);
      storedEntries.filter(({ id }) => !findEntry(id)).forEach(addEntry);
    },
    retryFailedMessages() {
      const failedEntries = store.getState().entries.filter(({ status }) => status === 'failed');
      failedEntries.forEach(deliverEntry);
    },
    removeAcknowledgedEntries(messages) {
      const acknowledgedMessages = messages.filter(({ id, hasPendingWrites }) => !hasPendingWrites && findEntry(id));
      acknowledgedMessages.forEach(({ id }) => removeEntry(id));
    },
    async discardMessage(messageId) {
      const title = i18n.t('thread.discardTitle');
      if (await requestConfirmation({ title, confirmLabel: i18n.t('thread.discard'), isDestructive: true })) {
        await removeEntry(messageId);
      }
    },
  };
}

/** An acknowledged message replaces its outbox entry, and an entry replaces a message with a pending write. */
function mergeMessages(messages, entries) {
  const sentMessages = messages.filter(({ hasPendingWrites }) => !hasPendingWrites);
  const unsentMessages = entries
    .filter((entry) => !sentMessages.some(({ id }) => id === entry.id))
    .map(({ fields, ...entry }) => ({ ...fields, ...entry, hasPendingWrites: true }));
  return [...unsentMessages.reverse(), ...sentMessages];
}

/**
 * Sends messages to `collectionPath` and stores each on the phone until the server has it. An unsent message is
 * retried on mount and on reconnect. `messagesQuery` is `query` (newest first) plus the unsent messages, which have
 * a `status`. `enqueueMessage(fields)` adds the id and `createdAt`, and resolves once the message is on the phone.
 */
export function useMessageOutbox(collectionPath, query) {
  const backend = useBackend();
  const userId = useUser().id;
  const outbox = useMemo(() => createOutbox(backend, userId, collectionPath), [backend, userId, collectionPath]);
  const { entries } = useStore(outbox.store);

  useEffect(() => {
    outbox.restoreEntries().catch(console.warn);
    return subscribeToReconnect(outbox.retryFailedMessages);
  }, [outbox]);

  useEffect(() => outbox.removeAcknowledgedEntries(query.data ?? []), [outbox, query.data]);

  const messagesQuery = useMemo(
    () => mapQuery(query, (messages) => mergeMessages(messages, entries)),
    [query, entries],
  );
  const { enqueueMessage, retryFailedMessages, discardMessage } = outbox;
  return { messagesQuery, enqueueMessage, retryFailedMessages, discardMessage };
}
