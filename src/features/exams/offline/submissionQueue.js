import { MINUTE_MS, SECOND_MS } from '../../../../functions/domain/durations.js';
import { writeWithReservedSpace } from './reservedSpace.js';

const KEY_PREFIX = 'submission:';
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
// Every other failure is treated as temporary, including an expired token and a server error.
const REJECTION_REASONS = ['outside-window', 'attempt-not-started', 'not-enrolled', 'invalid-input'];

/**
 * Loads the submissions that the server has not accepted. An entry is `{ input, testTitle, isExpiryUnconfirmed, status,
 * rejectionReason, result }`, and `status` is 'queued', 'sending', 'rejected' or 'accepted'. An accepted entry leaves
 * storage after `removeAttemptData(testId)` has finished. An entry with `isExpiryUnconfirmed` timed out by the phone's
 * clock alone, and is uploaded only if `resumeIfRunning(testId)` resolves to false.
 */
export async function loadSubmissionQueue(dependencies) {
  const { storage, deviceClock, callFunction, removeAttemptData, resumeIfRunning, onChange } = dependencies;
  const storedEntries = await storage.listEntries(KEY_PREFIX);
  let entries = Object.fromEntries(storedEntries.map(([, entry]) => [entry.input.testId, entry]));

  function updateEntry(testId, changes) {
    entries = { ...entries, [testId]: { ...entries[testId], ...changes } };
    onChange();
  }

  async function storeEntry(testId) {
    const { input, testTitle, isExpiryUnconfirmed, rejectionReason } = entries[testId];
    const status = rejectionReason ? 'rejected' : 'queued';
    const entry = { input, testTitle, isExpiryUnconfirmed, status, rejectionReason };
    // With full storage the entry is sent from memory, and the attempt's own entries still hold the answers.
    await writeWithReservedSpace(storage, testId, () => storage.setItem(KEY_PREFIX + testId, entry)).catch(() => {});
  }

  async function removeStoredEntry(testId) {
    await removeAttemptData(testId);
    await storage.removeItem(KEY_PREFIX + testId);
  }

  async function handleFailure(testId, error) {
    const reason = error.details?.reason;
    if (REJECTION_REASONS.includes(reason)) {
      updateEntry(testId, { status: 'rejected', rejectionReason: reason });
      await storeEntry(testId);
      return;
    }
    const failureCount = (entries[testId].failureCount ?? 0) + 1;
    const retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
    updateEntry(testId, { status: 'queued', failureCount, retryAtMs: deviceClock.getMonotonicTimeMs() + retryDelayMs });
  }

  async function sendEntry(testId) {
    if (!['queued', 'rejected'].includes(entries[testId]?.status)) {
      return;
    }
    updateEntry(testId, { status: 'sending', rejectionReason: null });
    try {
      if (entries[testId].isExpiryUnconfirmed && (await resumeIfRunning(testId))) {
        return;
      }
      const result = await callFunction('submitAttempt', entries[testId].input);
      updateEntry(testId, { status: 'accepted', result });
    } catch (error) {
      await handleFailure(testId, error);
      return;
    }
    // An entry that survives is sent again at the next start, and the server returns the stored result.
    await removeStoredEntry(testId).catch(() => {});
  }

  function sendQueuedEntries(isDue) {
    const dueEntries = Object.values(entries).filter((entry) => entry.status === 'queued' && isDue(entry));
    return Promise.all(dueEntries.map(({ input }) => sendEntry(input.testId)));
  }

  return {
    getEntries: () => entries,
    sendEntry,
    sendAllEntries: () => sendQueuedEntries(() => true),
    sendDueEntries: () => sendQueuedEntries(({ retryAtMs = 0 }) => retryAtMs <= deviceClock.getMonotonicTimeMs()),

    async addEntry(entry) {
      updateEntry(entry.input.testId, { ...entry, status: 'queued', rejectionReason: null });
      await storeEntry(entry.input.testId);
    },

    async removeEntry(testId) {
      await storage.removeItem(KEY_PREFIX + testId);
      entries = Object.fromEntries(Object.entries(entries).filter(([entryId]) => entryId !== testId));
      onChange();
    },
  };
}
