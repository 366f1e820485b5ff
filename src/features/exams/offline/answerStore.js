import { listNewerQuestionIds } from '../../../../functions/domain/attempts.js';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { isAnswered } from '../../../../functions/domain/scoring.js';

const EMPTY_RESPONSE = { answer: '', changedAtMs: 0, isVisited: false, isMarked: false, timeSpentMs: 0 };

/**
 * Loads the responses of one attempt. Each question has its own storage entry, so the cost of a change does not
 * depend on the number of questions. A response whose write fails stays in memory until `retryFailedWrites` stores it.
 */
export async function loadAnswerStore({ storage, testId }) {
  const keyPrefix = `attemptData:${testId}:response:`;
  const storedEntries = await storage.listEntries(keyPrefix);
  const responses = new Map(storedEntries.map(([key, response]) => [key.slice(keyPrefix.length), response]));
  const unsavedQuestionIds = new Set();
  const listeners = new Set();
  let answeredCount = storedEntries.filter(([, { answer }]) => isAnswered(answer)).length;

  function getResponse(questionId) {
    return responses.get(questionId) ?? EMPTY_RESPONSE;
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  async function writeResponse(questionId) {
    try {
      await storage.setItem(keyPrefix + questionId, getResponse(questionId));
      unsavedQuestionIds.delete(questionId);
    } catch {
      unsavedQuestionIds.add(questionId);
    }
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
    return {
      answers: mapResponses(isChanged, ({ answer }) => answer),
      changedAtMs: mapResponses(isChanged, ({ changedAtMs }) => changedAtMs),
    };
  }

  return {
    getDraft,
    getResponse,
    updateResponse,
    getAnsweredCount: () => answeredCount,
    hasFailedWrites: () => unsavedQuestionIds.size > 0,
    retryFailedWrites: () => Promise.all([...unsavedQuestionIds].map(writeResponse)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Adopts each answer of the server's draft that is newer than this phone's. */
    mergeDraft({ answers, changedAtMs }) {
      const newerIds = listNewerQuestionIds({ answers, changedAtMs }, getDraft().changedAtMs);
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
