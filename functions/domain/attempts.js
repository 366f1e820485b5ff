import * as v from 'valibot';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations.js';
import { idSchema, instantSchema } from './schemas.js';
import { isAnswered, parseNumericRange, parseOptionIndexes } from './scoring.js';

const MAX_ANSWER_COUNT = 300;
const MAX_ANSWER_LENGTH = 40;
const UPLOAD_GRACE_PERIOD_MS = 10 * MINUTE_MS;

function createQuestionMapSchema(valueSchema) {
  return v.pipe(v.record(v.pipe(v.string(), v.maxLength(200)), valueSchema), v.maxEntries(MAX_ANSWER_COUNT));
}

const answerSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_ANSWER_LENGTH));

export const testIdSchema = v.object({ testId: idSchema });

export const attemptIdSchema = v.object({ testId: idSchema, studentId: idSchema });

export const submissionSchema = v.object({
  ...attemptIdSchema.entries,
  batchId: idSchema,
  submittedAt: instantSchema,
  answers: createQuestionMapSchema(answerSchema),
  phoneId: v.nullish(idSchema),
  // Present only if the draft can have answers that the phone lacks.
  changedAtMs: v.nullish(createQuestionMapSchema(v.number())),
  // An implausible duration is clamped, because it must not cause the answers to be rejected.
  timeSpentSec: v.nullish(
    createQuestionMapSchema(v.pipe(v.number(), v.toMinValue(0), v.toMaxValue(DAY_MS / SECOND_MS))),
    {},
  ),
});

export const keyCorrectionSchema = v.object({
  testId: idSchema,
  questionId: idSchema,
  correct: answerSchema,
  isBonus: v.boolean(),
});

export function isValidKey(question, correct) {
  if (question.type === 'numeric') {
    return parseNumericRange(correct) !== null;
  }
  const optionIndexes = parseOptionIndexes(correct);
  const hasValidCount = question.allowMultiple ? optionIndexes.length > 0 : optionIndexes.length === 1;
  return hasValidCount && optionIndexes.every((optionIndex) => optionIndex in question.options);
}

/** Returns 'upcoming', 'open' or 'closed'. */
export function getTestPhase({ startAt, endAt }, now) {
  if (now < startAt) {
    return 'upcoming';
  }
  return now < endAt ? 'open' : 'closed';
}

function getAttemptDeadline({ durationMin, endAt }, startedAt) {
  return new Date(Math.min(startedAt.getTime() + durationMin * MINUTE_MS, endAt.getTime()));
}

/** Returns the fields of a new `attempts` document. */
export function buildAttemptDocument({ test, student, startedAt }) {
  return {
    testId: test.id,
    testTitle: test.title,
    batchId: test.batchId,
    studentId: student.id,
    studentName: student.name,
    startedAt,
    deadline: getAttemptDeadline(test, startedAt),
    submittedAt: null,
    receivedAt: null,
    answers: {},
    timeSpentSec: {},
    score: null,
    maxScore: test.maxScore,
    sections: null,
    isFromDraft: false,
    isAwaitingTeacher: false,
    isRanked: false,
    needsRanking: false,
    rank: null,
    percentile: null,
    participantCount: null,
  };
}

/** The first submission is final. A score that the server took from the draft is not. */
export function hasFinalSubmission(attempt) {
  return attempt.submittedAt !== null && !attempt.isFromDraft;
}

/**
 * Returns the ids of the questions that `draft` changed later than the phone `phoneId`, whose times are `changedAtMs`.
 *
 * A change's time always exceeds that of the answer it replaces, so the clock cannot reorder a phone's stored changes.
 * A restart forgets the changes that the storage refused. For each of those, `draft.storedChangedAtMs` identifies the
 * answer that the storage kept, and the draft is newer exactly if the phone still has that answer.
 */
export function listNewerQuestionIds(draft, changedAtMs, phoneId) {
  return Object.keys(draft.answers).filter((id) => {
    const phoneChangedAtMs = changedAtMs[id] ?? 0;
    const wasRefused = draft.phoneId === phoneId && id in draft.storedChangedAtMs;
    return wasRefused ? draft.storedChangedAtMs[id] === phoneChangedAtMs : draft.changedAtMs[id] > phoneChangedAtMs;
  });
}

/** Returns the entries of `answers` that answer one of `questions`. */
export function selectAnswers(questions, answers = {}) {
  const answeredQuestions = questions.filter(({ id }) => isAnswered(answers[id]));
  return Object.fromEntries(answeredQuestions.map(({ id }) => [id, answers[id].slice(0, MAX_ANSWER_LENGTH)]));
}

/**
 * Returns the time to store for a submission that the client stamped `claimedAt`, or null if it is outside the window.
 * A submission that arrives before the deadline is accepted with any timestamp.
 */
export function getAcceptedSubmissionTime({ startedAt, deadline }, claimedAt, receivedAt) {
  if (claimedAt >= startedAt && claimedAt <= deadline && claimedAt <= receivedAt) {
    return claimedAt;
  }
  return receivedAt <= deadline ? receivedAt : null;
}

/** A client timestamp can be forged, so only the time of arrival shows that the key was not used. */
export function isReceivedInTime({ receivedAt, deadline, solutionsReleaseAt }) {
  return receivedAt - deadline <= UPLOAD_GRACE_PERIOD_MS && receivedAt < solutionsReleaseAt;
}

/** Returns `[{ questionNumber, type, draftAnswer, answer }]` for the questions whose answer differs from the draft. */
export function listChangedAnswers(questions, draftAnswers, answers) {
  return questions
    .map(({ id, type }, questionIndex) => ({
      questionNumber: questionIndex + 1,
      type,
      draftAnswer: draftAnswers[id] ?? '',
      answer: answers[id] ?? '',
    }))
    .filter(({ draftAnswer, answer }) => draftAnswer !== answer);
}
