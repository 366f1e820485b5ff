import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { loadAttemptManager } from '../../src/features/exams/offline/attemptManager.js';

export const TEST_ID = 'exam';
export const DURATION_MS = 60 * MINUTE_MS;

/** While `phone.isStorageFull` is set, every write fails, as if another app took any space that is freed. */
export function createMemoryStorage(phone) {
  const texts = new Map();
  const getUsedLength = () => [...texts.values()].reduce((total, text) => total + text.length, 0);
  let capacity = Infinity;

  return {
    /** Limits the total length to the current one plus `freeLength`. Removing an entry frees its space. */
    setFreeLength(freeLength) {
      capacity = getUsedLength() + freeLength;
    },
    getItem: async (key) => JSON.parse(texts.get(key) ?? 'null'),
    listEntries: async (keyPrefix = '') =>
      [...texts].filter(([key]) => key.startsWith(keyPrefix)).map(([key, text]) => [key, JSON.parse(text)]),
    removeItem: async (key) => texts.delete(key),
    async setItem(key, value) {
      const text = JSON.stringify(value);
      if (phone.isStorageFull || getUsedLength() + text.length > capacity) {
        throw new Error(`Writing ${key} failed because the storage is full`);
      }
      texts.set(key, text);
      phone.writtenLength += text.length;
    },
  };
}

/** Records what phones send. It models the first-submission rule only, and scores nothing. */
function createSimulatedServer() {
  const server = {
    timeMs: Date.UTC(2027, 0, 10),
    startedAtMs: null,
    draft: { answers: {}, changedAtMs: {} },
    draftWriteCount: 0,
    submission: null,
    rejectionReason: null,

    startAttempt() {
      server.startedAtMs ??= server.timeMs;
      const { timeMs: serverTimeMs, startedAtMs, draft } = server;
      return {
        batchId: 'batch',
        testTitle: 'Test',
        serverTimeMs,
        startedAtMs,
        deadlineMs: startedAtMs + DURATION_MS,
        isSubmitted: server.submission !== null,
        draft,
      };
    },
    submitAttempt(input) {
      if (server.rejectionReason) {
        throw Object.assign(new Error('rejectionReason is set'), { details: { reason: server.rejectionReason } });
      }
      server.submission ??= input;
      return {};
    },
    writeDraft(draft) {
      server.draft = draft;
      server.draftWriteCount += 1;
    },
  };
  return server;
}

/** Runs the real attempt manager on simulated storage, clocks and network. Tests set its fields to cause faults. */
export function createSimulatedPhone(server = createSimulatedServer()) {
  const phone = {
    server,
    wallOffsetMs: 0,
    monotonicTimeMs: 0,
    writtenLength: 0,
    isOnline: true,
    isStorageFull: false,
    losesResponses: false,
  };
  const storage = createMemoryStorage(phone);

  async function callFunction(name, input) {
    const response = phone.isOnline && server[name](input);
    if (!phone.isOnline || phone.losesResponses) {
      throw new Error(`${name} got no response`);
    }
    return response;
  }

  return Object.assign(phone, {
    storage,
    getSession: () => phone.manager.getState().sessions[TEST_ID],
    getSubmission: () => phone.manager.getState().submissions[TEST_ID],

    /** Starts a new process, which keeps only the storage. */
    async launchApp() {
      phone.monotonicTimeMs = 0;
      phone.manager = await loadAttemptManager({
        studentId: 'student',
        storage,
        generateId: randomUUID,
        callFunction,
        deviceClock: {
          getWallTimeMs: () => server.timeMs + phone.wallOffsetMs,
          getMonotonicTimeMs: () => phone.monotonicTimeMs,
        },
        writeDraft: (_testId, draft) => callFunction('writeDraft', draft),
        onChange() {},
      });
    },

    async startTest() {
      await phone.launchApp();
      await phone.manager.startAttempt(TEST_ID);
      return phone;
    },

    async advanceTime(durationMs) {
      server.timeMs += durationMs;
      phone.monotonicTimeMs += durationMs;
      await phone.manager.runPeriodicWork();
    },

    async restoreNetwork() {
      phone.isOnline = true;
      await phone.manager.handleReconnect();
    },
  });
}
