import { randomUUID } from 'node:crypto';
import { joinIds } from '../../../functions/domain/ids.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { loadAttemptManager } from '../../../src/features/exams/offline/attemptManager.js';
import { createMemoryStorage } from '../simulatedPhone.js';
import { connectCallables } from './faultyNetwork.js';

/** Connects the real attempt manager to `handlers`, with simulated storage and clocks. */
export function createExamPhone({ context, handlers, network, test, student }) {
  const { db } = context;
  const attemptId = joinIds(test.id, student.id);
  const token = { uid: student.id, role: student.role };
  const phone = { wallOffsetMs: 0, isStorageFull: false, writtenLength: 0, failedRequestCount: 0 };
  const storage = createMemoryStorage(phone);
  let serverTimeMs = test.startAt.getTime();
  let monotonicTimeMs = 0;

  // The security rules use the emulator's clock, so their conditions are repeated here on the simulated one.
  async function storeDraft(draft) {
    const { submittedAt, deadline } = await getDocument(db, 'attempts', attemptId);
    if (submittedAt || serverTimeMs > deadline) {
      throw new Error(`Attempt ${attemptId} no longer accepts a draft`);
    }
    await db.doc(`attemptDrafts/${attemptId}`).set({ ...draft, studentId: student.id });
  }

  function sendRequest(request, options) {
    return network.sendRequest(request, options).catch((error) => {
      phone.failedRequestCount += 1;
      throw error;
    });
  }

  return Object.assign(phone, {
    storage,
    getSession: () => phone.manager.getState().sessions[test.id],

    /** The number that the runner or the screen of the queued submission shows. */
    getUnsavedCount: () =>
      phone.getSession()?.answerStore.getUnsavedCount() ?? phone.manager.getState().submissions[test.id]?.unsavedCount,

    /** Starts a new process, which keeps only the storage. */
    async launchApp() {
      monotonicTimeMs = 0;
      phone.manager = await loadAttemptManager({
        studentId: student.id,
        storage,
        generateId: randomUUID,
        deviceClock: {
          getWallTimeMs: () => serverTimeMs + phone.wallOffsetMs,
          getMonotonicTimeMs: () => monotonicTimeMs,
        },
        callFunction: connectCallables({ sendRequest }, handlers, () => ({
          ...context,
          caller: student,
          token,
          now: new Date(serverTimeMs),
        })),
        writeDraft: (_testId, draft) => sendRequest(() => storeDraft(draft), { isOrdered: true }),
        onChange() {},
      });
    },

    async advanceTime(durationMs) {
      serverTimeMs += durationMs;
      monotonicTimeMs += durationMs;
      await phone.manager.runPeriodicWork();
    },

    /** The monotonic clock stops while a phone sleeps. */
    async suspendApp(durationMs) {
      await phone.manager.setIsInBackground(true);
      serverTimeMs += durationMs;
      await phone.manager.setIsInBackground(false);
    },
  });
}
