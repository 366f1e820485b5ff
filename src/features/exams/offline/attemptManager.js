import { ATTEMPT_KEY_PREFIX, loadAttemptSession } from './attemptSession.js';
import { loadPaper, removeEntries } from './paperStore.js';
import { loadSubmissionQueue } from './submissionQueue.js';

/**
 * Loads one student's attempts in progress and queued submissions. It has no timer of its own: call `runPeriodicWork`
 * about once a second.
 *
 * `dependencies` is `{ studentId, storage, deviceClock, callFunction, fetchData, writeDraft, onChange }`.
 * `onChange({ sessions, submissions })` receives both by test id whenever one is added, removed or changes status.
 */
export async function loadAttemptManager(dependencies) {
  const { studentId, storage, deviceClock, callFunction, onChange } = dependencies;
  const sessions = new Map();

  async function removeAttemptData(testId) {
    await storage.removeItem(ATTEMPT_KEY_PREFIX + testId);
    await removeEntries(storage, `attemptData:${testId}:`);
  }

  const queue = await loadSubmissionQueue({ ...dependencies, removeAttemptData, onChange: publishState });

  function getState() {
    return { sessions: Object.fromEntries(sessions), submissions: queue.getEntries() };
  }

  function publishState() {
    onChange(getState());
  }

  function runForEachSession(action) {
    return Promise.all([...sessions.values()].map(action));
  }

  async function startAttempt(testId) {
    const serverState = await callFunction('startAttempt', { testId, studentId });
    if (serverState.isSubmitted || sessions.has(testId) || queue.getEntries()[testId]) {
      return;
    }
    const { batchId, testTitle, serverTimeMs, startedAtMs, deadlineMs } = serverState;
    // An expired attempt belongs to the phone that ran it. Submitting the draft from here would discard its answers.
    if (serverTimeMs >= deadlineMs) {
      return;
    }
    const checkpoint = { serverTimeMs, wallTimeMs: deviceClock.getWallTimeMs() };
    const record = { testId, batchId, testTitle, startedAtMs, deadlineMs, questionIndex: 0, checkpoint };
    sessions.set(testId, await loadAttemptSession(dependencies, record, serverState));
    publishState();
  }

  async function submitAttempt(testId) {
    const session = sessions.get(testId);
    if (session) {
      sessions.delete(testId);
      await queue.addEntry({ input: session.closeAttempt(), testTitle: session.testTitle });
      await queue.sendEntry(testId);
    }
  }

  async function advanceSession(session) {
    await ((await session.confirmExpiry()) ? submitAttempt(session.testId) : session.runPeriodicWork());
  }

  for (const [, record] of await storage.listEntries(ATTEMPT_KEY_PREFIX)) {
    if (!queue.getEntries()[record.testId]) {
      sessions.set(record.testId, await loadAttemptSession(dependencies, record));
    }
  }

  return {
    getState,
    startAttempt,
    submitAttempt,
    loadPaper: (testId) => loadPaper(dependencies, testId),
    retrySubmission: queue.sendEntry,
    discardSubmission: queue.discardEntry,
    runPeriodicWork: () => Promise.all([runForEachSession(advanceSession), queue.sendDueEntries()]),
    handleReconnect: () =>
      Promise.all([runForEachSession((session) => session.resynchronizeAttempt()), queue.sendAllEntries()]),
    setIsInBackground: (isInBackground) => runForEachSession((session) => session.setIsInBackground(isInBackground)),
  };
}
