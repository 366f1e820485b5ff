import { MINUTE_MS, SECOND_MS } from '../../../../functions/domain/durations.js';

const KEY_PREFIX = 'submission:';
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
// Every other failure is treated as temporary, including an expired token and a server error.
const REJECTION_REASONS = ['outside-window', 'attempt-not-started', 'not-enrolled', 'invalid-input'];

/**
 * Loads the submissions that the server has not accepted. An entry is `{ input, testTitle, status, rejectionReason,
 * result }`, and `status` is 'queued', 'sending', 'rejected' or 'accepted'. An entry leaves storage only after the
 * server accepts it or the student discards it, and after `removeAttemptData(testId)` has finished.
 */
export async function loadSubmissionQueue({ storage, deviceClock, callFunction, removeAttemptData, onChange }) {
  const storedEntries = await storage.listEntries(KEY_PREFIX);
  let entries = Object.fromEntries(storedEntries.map(([, entry]) => [entry.input.testId, entry]));

  function updateEntry(testId, changes) {
    entries = { ...entries, [testId]: { ...entries[testId], ...changes } };
    onChange();
  }

  async function storeEntry(testId) {
    const { input, testTitle, rejectionReason } = entries[testId];
    const status = rejectionReason ? 'rejected' : 'queued';
    // With full storage the entry is sent from memory, and the attempt's own entries still hold the answers.
    await storage.setItem(KEY_PREFIX + testId, { input, testTitle, status, rejectionReason }).catch(() => {});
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

    /** The first submission of a test is final. */
    async addEntry({ input, testTitle }) {
      if (!entries[input.testId]) {
        updateEntry(input.testId, { input, testTitle, status: 'queued', rejectionReason: null });
        await storeEntry(input.testId);
      }
    },

    async discardEntry(testId) {
      await removeStoredEntry(testId);
      entries = Object.fromEntries(Object.entries(entries).filter(([entryId]) => entryId !== testId));
      onChange();
    },
  };
}
