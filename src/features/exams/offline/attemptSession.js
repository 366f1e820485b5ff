import { MINUTE_MS, SECOND_MS } from '../../../../functions/domain/durations.js';
import { loadAnswerStore } from './answerStore.js';
import { createAttemptClock } from './attemptClock.js';
import { createDraftSync } from './draftSync.js';
import { writeWithReservedSpace } from './reservedSpace.js';

export const ATTEMPT_KEY_PREFIX = 'attempt:';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
const PULL_TIMEOUT_MS = 10 * SECOND_MS;

/** This entry is removed at submission, because a full storage can refuse the submission itself but not a removal. */
export function getOpenMarkerKey(testId) {
  return `attemptData:${testId}:isOpen`;
}

/**
 * Loads an attempt. `record` is `{ testId, batchId, testTitle, phoneId, startedAtMs, deadlineMs, questionIndex,
 * checkpoint }`. `serverState` is a `startAttempt` response that has just arrived, and is absent after a restart.
 */
export async function loadAttemptSession(
  { studentId, storage, deviceClock, callFunction, writeDraft },
  record,
  serverState,
) {
  const { testId, batchId, testTitle, phoneId, startedAtMs, deadlineMs } = record;
  const clock = createAttemptClock({ deviceClock, checkpoint: record.checkpoint });
  const answerStore = await loadAnswerStore({ storage, testId, phoneId });
  let { questionIndex } = record;
  let visibleQuestionId = null;
  let timedUntilMs = deviceClock.getMonotonicTimeMs();
  let isInBackground = false;
  let hasOpenMarker = Boolean(await storage.getItem(getOpenMarkerKey(testId)));
  let wasSubmitted = !hasOpenMarker;
  let isClosed = false;

  function getRemainingMs() {
    return isClosed || wasSubmitted ? 0 : Math.max(0, deadlineMs - clock.getServerTimeMs());
  }

  async function applyServerState({ serverTimeMs, isSubmitted, draft }) {
    if (!isClosed) {
      clock.setServerTime(serverTimeMs);
      wasSubmitted = isSubmitted;
      await answerStore.mergeDraft(draft);
    }
  }

  async function pushDraft() {
    if (getRemainingMs() > 0) {
      const draft = answerStore.getDraft();
      await writeDraft(testId, draft);
      answerStore.setServerDraft(draft);
    }
  }

  const draftSync = createDraftSync({
    deviceClock,
    isInitiallyCurrent: Boolean(serverState),
    pullState: async () =>
      applyServerState(await callFunction('startAttempt', { testId, studentId }, { timeoutMs: PULL_TIMEOUT_MS })),
    pushDraft,
  });

  function recordTimeSpent() {
    const elapsedMs = deviceClock.getMonotonicTimeMs() - timedUntilMs;
    timedUntilMs += elapsedMs;
    if (visibleQuestionId && !isInBackground) {
      const timeSpentMs = answerStore.getResponse(visibleQuestionId).timeSpentMs + Math.round(elapsedMs);
      answerStore.updateResponse(visibleQuestionId, { timeSpentMs });
    }
  }

  async function saveCheckpoint() {
    if (isClosed) {
      return;
    }
    recordTimeSpent();
    try {
      if (!hasOpenMarker && !wasSubmitted) {
        await writeWithReservedSpace(storage, testId, () => storage.setItem(getOpenMarkerKey(testId), true));
        hasOpenMarker = true;
      }
      await writeWithReservedSpace(storage, testId, () =>
        storage.setItem(ATTEMPT_KEY_PREFIX + testId, { ...record, questionIndex, checkpoint: clock.getCheckpoint() }),
      );
    } catch {
      // The attempt continues in memory and in the server's draft, and the next checkpoint retries.
    }
    await answerStore.retryFailedWrites();
  }

  async function updateResponse(questionId, changes) {
    if (getRemainingMs() > 0) {
      await answerStore.updateResponse(questionId, { ...changes, isVisited: true });
    }
  }

  /** Until the next pull, the clock can be wrong and the draft can have answers that this phone lacks. */
  function isOutOfSync() {
    return isInBackground || draftSync.isPullNeeded();
  }

  function resynchronizeAttempt() {
    draftSync.requestPull();
    return draftSync.runNow();
  }

  if (serverState) {
    await applyServerState(serverState);
    await saveCheckpoint();
  }

  return {
    testId,
    batchId,
    testTitle,
    deadlineMs,
    answerStore,
    getRemainingMs,
    resynchronizeAttempt,
    getQuestionIndex: () => questionIndex,
    setIsMarked: (questionId, isMarked) => updateResponse(questionId, { isMarked }),

    async setAnswer(questionId, answer) {
      draftSync.requestPush();
      // A resynchronization can move the clock back, and a change must still be newer than the one that it replaces.
      const changedAtMs = Math.max(clock.getServerTimeMs(), answerStore.getResponse(questionId).changedAtMs + 1);
      await updateResponse(questionId, { answer, changedAtMs });
      if (answerStore.hasFailedWrites()) {
        await draftSync.pushNow();
      }
    },

    /** Stores the resume position, and counts time towards `questionId` until the next call or `hideQuestion`. */
    async showQuestion(questionId, index) {
      questionIndex = index;
      const checkpointPromise = saveCheckpoint();
      visibleQuestionId = questionId;
      await Promise.all([checkpointPromise, updateResponse(questionId, {})]);
    },

    hideQuestion() {
      saveCheckpoint();
      visibleQuestionId = null;
    },

    async setIsInBackground(value) {
      clock.setIsInBackground(value);
      const checkpointPromise = saveCheckpoint();
      isInBackground = value;
      if (!isClosed) {
        await Promise.all([checkpointPromise, value ? draftSync.runNow() : resynchronizeAttempt()]);
      }
    },

    async runPeriodicWork() {
      if (deviceClock.getMonotonicTimeMs() - timedUntilMs >= CHECKPOINT_INTERVAL_MS) {
        await saveCheckpoint();
      }
      // A submission that equals the draft is ranked however late it arrives, so the last changes are urgent too.
      await draftSync.runIfDue({ isUrgent: getRemainingMs() <= MINUTE_MS || answerStore.getUnsavedCount() > 0 });
    },

    /** A wall clock that jumped forwards can fake an expiry, so the server confirms it when it is reachable. */
    async confirmExpiry() {
      if (getRemainingMs() === 0 && isOutOfSync()) {
        await Promise.all([saveCheckpoint(), resynchronizeAttempt()]);
      }
      return getRemainingMs() === 0;
    },

    /**
     * Stops accepting answers and returns `{ input, isExpiryUnconfirmed }`. `input` is for `submitAttempt`, and after a
     * timeout it is stamped with the deadline.
     */
    closeAttempt() {
      recordTimeSpent();
      const isExpiryUnconfirmed = getRemainingMs() === 0 && isOutOfSync();
      isClosed = true;
      const submittedAt = new Date(Math.min(deadlineMs, Math.max(startedAtMs, clock.getServerTimeMs())));
      const input = {
        testId,
        batchId,
        studentId,
        phoneId,
        submittedAt: submittedAt.toISOString(),
        ...answerStore.getSubmissionFields(),
        changedAtMs: isOutOfSync() ? answerStore.getDraft().changedAtMs : null,
      };
      return { input, isExpiryUnconfirmed };
    },

    async reopenAttempt(currentServerState) {
      isClosed = false;
      hasOpenMarker = false;
      timedUntilMs = deviceClock.getMonotonicTimeMs();
      draftSync.requestPush();
      await applyServerState(currentServerState);
      await saveCheckpoint();
    },
  };
}
