import { ATTEMPT_KEY_PREFIX, getOpenMarkerKey, loadAttemptSession } from './attemptSession.js';
import { loadPaper, removeEntries } from './paperStore.js';
import { reserveSpace } from './reservedSpace.js';
import { loadSubmissionQueue } from './submissionQueue.js';

function isRunning({ isSubmitted, serverTimeMs, deadlineMs }) {
  return !isSubmitted && serverTimeMs < deadlineMs;
}

/**
 * Loads one student's attempts in progress and queued submissions. It has no timer of its own: call `runPeriodicWork`
 * about once a second.
 *
 * `dependencies` is `{ studentId, storage, deviceClock, generateId, callFunction, fetchData, writeDraft, onChange }`.
 * `onChange({ sessions, submissions })` receives both by test id whenever one is added, removed or changes status.
 */
export async function loadAttemptManager(dependencies) {
  const { studentId, storage, deviceClock, generateId, callFunction, onChange } = dependencies;
  // A session stays here, closed, until the server accepts its submission.
  const sessions = new Map();

  async function removeAttemptData(testId) {
    sessions.delete(testId);
    await storage.removeItem(ATTEMPT_KEY_PREFIX + testId);
    await removeEntries(storage, `attemptData:${testId}:`);
  }

  /** Takes a submission out of the queue if its attempt still runs on the server, and resolves to whether it did. */
  async function resumeIfRunning(testId) {
    const serverState = await callFunction('startAttempt', { testId, studentId });
    if (!isRunning(serverState) || !sessions.has(testId)) {
      return false;
    }
    await sessions.get(testId).reopenAttempt(serverState);
    await queue.removeEntry(testId);
    return true;
  }

  const queue = await loadSubmissionQueue({
    ...dependencies,
    removeAttemptData,
    resumeIfRunning,
    onChange: publishState,
  });

  function listOpenSessions() {
    return [...sessions.values()].filter(({ testId }) => !queue.getEntries()[testId]);
  }

  function getState() {
    const submissions = Object.entries(queue.getEntries()).map(([testId, entry]) => [
      testId,
      { ...entry, unsavedCount: sessions.get(testId)?.answerStore.getUnsavedCount() ?? 0 },
    ]);
    return {
      sessions: Object.fromEntries(listOpenSessions().map((session) => [session.testId, session])),
      submissions: Object.fromEntries(submissions),
    };
  }

  function publishState() {
    onChange(getState());
  }

  async function startAttempt(testId) {
    const serverState = await callFunction('startAttempt', { testId, studentId });
    // An expired attempt belongs to the phone that ran it. Submitting the draft from here would discard its answers.
    if (!isRunning(serverState) || sessions.has(testId) || queue.getEntries()[testId]) {
      return;
    }
    const { batchId, testTitle, serverTimeMs, startedAtMs, deadlineMs } = serverState;
    const checkpoint = { serverTimeMs, wallTimeMs: deviceClock.getWallTimeMs() };
    const phoneId = generateId();
    const record = { testId, batchId, testTitle, phoneId, startedAtMs, deadlineMs, questionIndex: 0, checkpoint };
    sessions.set(testId, await loadAttemptSession(dependencies, record, serverState));
    publishState();
    await reserveSpace(storage, testId);
  }

  async function submitAttempt(testId) {
    const session = sessions.get(testId);
    if (session && !queue.getEntries()[testId]) {
      await queue.addEntry({ ...session.closeAttempt(), testTitle: session.testTitle });
      await storage.removeItem(getOpenMarkerKey(testId)).catch(() => {});
      await queue.sendEntry(testId);
    }
  }

  async function advanceSession(session) {
    const { testId, answerStore } = session;
    if (!queue.getEntries()[testId]) {
      await ((await session.confirmExpiry()) ? submitAttempt(testId) : session.runPeriodicWork());
    } else if (answerStore.hasFailedWrites()) {
      await answerStore.retryFailedWrites();
      publishState();
    }
  }

  for (const [, record] of await storage.listEntries(ATTEMPT_KEY_PREFIX)) {
    sessions.set(record.testId, await loadAttemptSession(dependencies, record));
    if (queue.getEntries()[record.testId]) {
      sessions.get(record.testId).closeAttempt();
    }
  }

  return {
    getState,
    startAttempt,
    submitAttempt,
    loadPaper: (testId) => loadPaper(dependencies, testId),
    retrySubmission: queue.sendEntry,
    async discardSubmission(testId) {
      await removeAttemptData(testId);
      await queue.removeEntry(testId);
    },
    runPeriodicWork: () => Promise.all([...[...sessions.values()].map(advanceSession), queue.sendDueEntries()]),
    handleReconnect: () =>
      Promise.all([...listOpenSessions().map((session) => session.resynchronizeAttempt()), queue.sendAllEntries()]),
    setIsInBackground: (isInBackground) =>
      Promise.all([...sessions.values()].map((session) => session.setIsInBackground(isInBackground))),
  };
}
