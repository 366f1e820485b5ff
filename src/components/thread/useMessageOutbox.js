import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { subscribeToReconnect } from '../../services/connectivity.js';
import { createMessageOutbox } from '../../services/messageOutbox.js';

// Every thread of the signed-in user shares one outbox.
let sharedOutbox = null;

function getOutbox(backend, userId) {
  if (sharedOutbox?.backend !== backend || sharedOutbox.userId !== userId) {
    sharedOutbox = { backend, userId, outbox: createMessageOutbox(backend, userId) };
  }
  return sharedOutbox.outbox;
}

/** Retries unsent messages at start and on reconnect, whichever screen is open. Call it once, while signed in. */
export function useMessageOutboxSync() {
  const outbox = getOutbox(useBackend(), useUser().id);

  useEffect(() => {
    outbox.restoreEntries().catch(console.warn);
    const unsubscribe = subscribeToReconnect(outbox.retryFailedMessages);
    return () => {
      unsubscribe();
      outbox.store.setState({ entries: [] });
    };
  }, [outbox]);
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
 * Sends messages to `collectionPath`. `enqueueMessage(fields)` adds the id and `createdAt`.
 * `messagesQuery` is `query` (newest first) plus the unsent messages, which have a `status` and an `error`.
 */
export function useMessageOutbox(collectionPath, query) {
  const { t } = useTranslation();
  const outbox = getOutbox(useBackend(), useUser().id);
  const { entries } = useStore(outbox.store);

  // A message that was delivered while the thread was closed can be older than the first page of `query`.
  useEffect(() => outbox.removeEntries(({ status }) => status === 'sent'), [outbox]);
  useEffect(
    () =>
      outbox.removeEntries((entry) =>
        query.data?.some(({ id, hasPendingWrites }) => id === entry.id && !hasPendingWrites),
      ),
    [outbox, query.data],
  );

  const messagesQuery = useMemo(() => {
    const threadEntries = entries.filter((entry) => entry.collectionPath === collectionPath);
    return mapQuery(query, (messages) => mergeMessages(messages, threadEntries));
  }, [query, entries, collectionPath]);

  async function discardMessage(messageId) {
    if (
      await requestConfirmation({
        title: t('thread.discardTitle'),
        confirmLabel: t('thread.discard'),
        isDestructive: true,
      })
    ) {
      outbox.removeEntries(({ id }) => id === messageId);
    }
  }

  return {
    messagesQuery,
    enqueueMessage: (fields) => outbox.enqueueMessage(collectionPath, fields),
    retryFailedMessages: outbox.retryFailedMessages,
    discardMessage,
  };
}
