import { SECOND_MS } from '../../../../functions/domain/durations.js';

const UPLOAD_INTERVAL_MS = 20 * SECOND_MS;
const URGENT_UPLOAD_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Keeps one attempt in step with the server. `pullState()` reads the server's time and draft, and `pushDraft()`
 * uploads this phone's answers. A pull always precedes a push, so that another phone's answers are not overwritten.
 */
export function createDraftSync({ deviceClock, pullState, pushDraft, isInitiallyCurrent }) {
  // Requests are counted, because a pull that is in flight when the phone sleeps returns an outdated time.
  let pendingPullCount = isInitiallyCurrent ? 0 : 1;
  let needsPush = !isInitiallyCurrent;
  let lastRunAtMs = -Infinity;
  let pendingRun = null;

  async function exchangeState() {
    const servedPullCount = pendingPullCount;
    if (servedPullCount > 0) {
      await pullState();
      pendingPullCount -= servedPullCount;
    }
    if (needsPush) {
      needsPush = false;
      await pushDraft();
    }
  }

  /** Never rejects. After a failure the answers are still on the phone, and a later run repeats both steps. */
  function runNow() {
    lastRunAtMs = deviceClock.getMonotonicTimeMs();
    pendingRun ??= exchangeState()
      .catch(() => {
        pendingPullCount += 1;
        needsPush = true;
      })
      .finally(() => {
        pendingRun = null;
      });
    return pendingRun;
  }

  return {
    runNow,
    isPullNeeded: () => pendingPullCount > 0,
    requestPull() {
      pendingPullCount += 1;
    },
    requestPush() {
      needsPush = true;
    },
    /** Unlike `runNow`, it does not settle for a run that began before the latest change. */
    async pushNow() {
      await pendingRun;
      needsPush = true;
      await runNow();
    },
    async runIfDue({ isUrgent }) {
      const intervalMs = isUrgent ? URGENT_UPLOAD_INTERVAL_MS : UPLOAD_INTERVAL_MS;
      if ((pendingPullCount > 0 || needsPush) && deviceClock.getMonotonicTimeMs() - lastRunAtMs >= intervalMs) {
        await runNow();
      }
    },
  };
}
