import { SECOND_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { loadAnswerStore } from '../../../src/features/exams/offline/answerStore.js';
import { loadAttemptManager } from '../../../src/features/exams/offline/attemptManager.js';
import { createMemoryStorage } from '../simulatedPhone.js';
import { connectCallables } from './faultyNetwork.js';

/** Connects the real attempt manager to `handlers`, with simulated storage and clocks. */
export function createExamPhone({ context, handlers, network, test, student }) {
  const { db } = context;
  const attemptId = joinIds(test.id, student.id);
  const token = { uid: student.id, role: student.role };
  const phone = { wallOffsetMs: 0, isStorageFull: false, writtenLength: 0 };
  const storage = createMemoryStorage(phone);
  const refusedChangeTimes = new Map();
  let draftChangeTimes = {};
  let serverTimeMs = test.startAt.getTime();
  let monotonicTimeMs = 0;

  // The security rules use the emulator's clock, so their conditions are repeated here on the simulated one.
  async function storeDraft(draft) {
    const { submittedAt, deadline } = await getDocument(db, 'attempts', attemptId);
    if (submittedAt || serverTimeMs > deadline) {
      throw new Error(`Attempt ${attemptId} no longer accepts a draft`);
    }
    await db.doc(`attemptDrafts/${attemptId}`).set({ ...draft, studentId: student.id });
    draftChangeTimes = draft.changedAtMs;
  }

  return Object.assign(phone, {
    getSession: () => phone.manager.getState().sessions[test.id],

    /** Starts a new process, which keeps only the storage. */
    async launchApp() {
      // A change is identified by its time, so changes before and after a restart must not share one.
      serverTimeMs += SECOND_MS;
      monotonicTimeMs = 0;
      phone.manager = await loadAttemptManager({
        studentId: student.id,
        storage,
        deviceClock: {
          getWallTimeMs: () => serverTimeMs + phone.wallOffsetMs,
          getMonotonicTimeMs: () => monotonicTimeMs,
        },
        callFunction: connectCallables(network, handlers, () => ({
          ...context,
          caller: student,
          token,
          now: new Date(serverTimeMs),
        })),
        writeDraft: (_testId, draft) => network.sendRequest(() => storeDraft(draft), { isOrdered: true }),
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

    recordChange(questionId) {
      refusedChangeTimes.delete(questionId);
      if (phone.isStorageFull) {
        refusedChangeTimes.set(questionId, phone.getSession().answerStore.getResponse(questionId).changedAtMs);
      }
    },

    /** Resolves to the questions whose latest change the full storage refused and the server's draft lacks. */
    async listMemoryOnlyQuestionIds() {
      const { getResponse } = await loadAnswerStore({ storage, testId: test.id });
      const isMemoryOnly = ([id, changedAtMs]) =>
        ![getResponse(id).changedAtMs, draftChangeTimes[id]].includes(changedAtMs);
      return [...refusedChangeTimes].filter(isMemoryOnly).map(([id]) => id);
    },
  });
}
