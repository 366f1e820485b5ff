import { listNewerQuestionIds } from '../../../../functions/domain/attempts.js';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { isAnswered } from '../../../../functions/domain/scoring.js';
import { writeWithReservedSpace } from './reservedSpace.js';

const EMPTY_RESPONSE = { answer: '', changedAtMs: 0, isVisited: false, isMarked: false, timeSpentMs: 0 };

/**
 * Loads the responses of one attempt. Each question has its own storage entry, so the cost of a change does not
 * depend on the number of questions. A response whose write fails stays in memory until `retryFailedWrites` stores it.
 */
export async function loadAnswerStore({ storage, testId, phoneId }) {
  const keyPrefix = `attemptData:${testId}:response:`;
  const storedEntries = await storage.listEntries(keyPrefix);
  const responses = new Map(storedEntries.map(([key, response]) => [key.slice(keyPrefix.length), response]));
  const storedResponses = new Map(responses);
  const refusedQuestionIds = new Set();
  const listeners = new Set();
  let serverDraft = { answers: {}, changedAtMs: {} };
  let answeredCount = storedEntries.filter(([, { answer }]) => isAnswered(answer)).length;

  function getResponse(questionId) {
    return responses.get(questionId) ?? EMPTY_RESPONSE;
  }

  function getStoredChangeTime(questionId) {
    return storedResponses.get(questionId)?.changedAtMs ?? 0;
  }

  function isAnswerStored(questionId) {
    return getResponse(questionId).changedAtMs === getStoredChangeTime(questionId);
  }

  function isAnswerUploaded(questionId) {
    const { answer, changedAtMs } = getResponse(questionId);
    return serverDraft.answers[questionId] === answer && serverDraft.changedAtMs[questionId] === changedAtMs;
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  async function writeResponse(questionId) {
    try {
      await writeWithReservedSpace(storage, testId, async () => {
        const response = getResponse(questionId);
        await storage.setItem(keyPrefix + questionId, response);
        storedResponses.set(questionId, response);
      });
      refusedQuestionIds.delete(questionId);
    } catch {
      refusedQuestionIds.add(questionId);
    }
    notifyListeners();
  }

  function setServerDraft(draft) {
    serverDraft = draft;
    notifyListeners();
  }

  function updateResponse(questionId, changes) {
    const previousResponse = getResponse(questionId);
    const response = { ...previousResponse, ...changes };
    answeredCount += Number(isAnswered(response.answer)) - Number(isAnswered(previousResponse.answer));
    responses.set(questionId, response);
    notifyListeners();
    return writeResponse(questionId);
  }

  /** Returns a map from question id to `getValue(response)` for the responses that `isIncluded` accepts. */
  function mapResponses(isIncluded, getValue) {
    const entries = [...responses].filter(([, response]) => isIncluded(response));
    return Object.fromEntries(entries.map(([questionId, response]) => [questionId, getValue(response)]));
  }

  /** A cleared answer is included, so that it also replaces an older answer on another phone. */
  function getDraft() {
    const isChanged = ({ changedAtMs }) => changedAtMs > 0;
    const unstoredIds = [...responses.keys()].filter((id) => !isAnswerStored(id));
    return {
      phoneId,
      answers: mapResponses(isChanged, ({ answer }) => answer),
      changedAtMs: mapResponses(isChanged, ({ changedAtMs }) => changedAtMs),
      storedChangedAtMs: Object.fromEntries(unstoredIds.map((id) => [id, getStoredChangeTime(id)])),
    };
  }

  return {
    getDraft,
    getResponse,
    updateResponse,
    setServerDraft,
    getAnsweredCount: () => answeredCount,
    hasFailedWrites: () => refusedQuestionIds.size > 0,

    /** The number of answers that exist only in memory: the storage refused them and the server's draft lacks them. */
    getUnsavedCount: () => [...refusedQuestionIds].filter((id) => !isAnswerStored(id) && !isAnswerUploaded(id)).length,

    /** Stops at the first write that fails again. */
    async retryFailedWrites() {
      for (const questionId of [...refusedQuestionIds]) {
        await writeResponse(questionId);
        if (refusedQuestionIds.has(questionId)) {
          return;
        }
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Adopts each answer of the server's draft that is newer than this phone's. */
    mergeDraft(draft) {
      const { answers, changedAtMs } = draft;
      const newerIds = listNewerQuestionIds(draft, getDraft().changedAtMs, phoneId);
      setServerDraft(draft);
      return Promise.all(
        newerIds.map((id) =>
          updateResponse(id, { answer: answers[id], changedAtMs: changedAtMs[id], isVisited: true }),
        ),
      );
    },

    getSubmissionFields: () => ({
      answers: mapResponses(
        ({ answer }) => isAnswered(answer),
        ({ answer }) => answer,
      ),
      timeSpentSec: mapResponses(
        ({ isVisited }) => isVisited,
        ({ timeSpentMs }) => Math.round(timeSpentMs / SECOND_MS),
      ),
    }),
  };
}
