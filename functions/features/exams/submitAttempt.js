import { HttpsError } from 'firebase-functions/v2/https';
import {
  getAcceptedSubmissionTime,
  hasFinalSubmission,
  isReceivedInTime,
  listChangedAnswers,
  listNewerQuestionIds,
  selectAnswers,
  submissionSchema,
} from '../../domain/attempts.js';
import { joinIds } from '../../domain/ids.js';
import { scoreAttempt } from '../../domain/scoring.js';
import {
  assertCurrentUser,
  assertRole,
  assertSignedIn,
  CALLER_FIELD_NAMES,
  createPermissionError,
} from '../../runtime/authorization.js';
import { getDocument, readSnapshot } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getCachedAnswerKey } from './answerKeyCache.js';
import { assertRequestOwner, isWriteConflict, SCORE_FIELD_NAMES, selectScoreFields } from './attemptFields.js';

// The fields of the caller and the attempt, and the enrolment's status. Only the update time of the key is read.
const READ_FIELD_NAMES = [
  ...CALLER_FIELD_NAMES,
  'batchId',
  'startedAt',
  'deadline',
  'submittedAt',
  'isFromDraft',
  ...SCORE_FIELD_NAMES,
  'status',
];

async function readDocuments({ db, token }, { testId, batchId, studentId }) {
  const [callerSnapshot, attemptSnapshot, enrolmentSnapshot, keySnapshot] = await db.getAll(
    db.doc(`users/${token.uid}`),
    db.doc(`attempts/${joinIds(testId, studentId)}`),
    db.doc(`enrolments/${joinIds(batchId, studentId)}`),
    db.doc(`answerKeys/${testId}`),
    { fieldMask: READ_FIELD_NAMES },
  );
  return {
    caller: readSnapshot(callerSnapshot),
    attempt: readSnapshot(attemptSnapshot),
    enrolment: readSnapshot(enrolmentSnapshot),
    attemptSnapshot,
    keySnapshot,
  };
}

function assertCanSubmit(token, { caller, attempt, enrolment }, { testId, batchId, studentId }) {
  assertCurrentUser(token, caller);
  assertRequestOwner(caller, studentId);
  assertRole(caller, 'student');
  if (enrolment?.status !== 'active') {
    throw createPermissionError(`User ${studentId} has no active enrolment in batch ${batchId}`, 'not-enrolled');
  }
  if (attempt?.batchId !== batchId) {
    throw new HttpsError(
      'failed-precondition',
      `User ${studentId} has no attempt of test ${testId} in batch ${batchId}`,
      {
        reason: 'attempt-not-started',
      },
    );
  }
}

/** Returns the submitted answers. With `changedAtMs`, a newer answer in the draft replaces the phone's. */
async function mergeDraftAnswers({ db }, attempt, { answers, changedAtMs, phoneId }) {
  const draft = changedAtMs && (await getDocument(db, 'attemptDrafts', attempt.id));
  if (!draft) {
    return answers;
  }
  const newerEntries = listNewerQuestionIds(draft, changedAtMs, phoneId).map((id) => [id, draft.answers[id]]);
  return { ...answers, ...Object.fromEntries(newerEntries) };
}

/** Returns the changes that a teacher must see before the attempt is ranked. */
async function listUnverifiedChanges({ db, now }, { attempt, answerKey: { questions, solutionsReleaseAt } }, answers) {
  if (isReceivedInTime({ receivedAt: now, deadline: attempt.deadline, solutionsReleaseAt })) {
    return [];
  }
  const draft = await getDocument(db, 'attemptDrafts', attempt.id);
  return listChangedAnswers(questions, selectAnswers(questions, draft?.answers), answers);
}

async function buildSubmittedFields(context, documents, submission) {
  const { attempt, answerKey } = documents;
  const submittedAt = getAcceptedSubmissionTime(attempt, submission.submittedAt, context.now);
  if (!submittedAt) {
    throw new HttpsError(
      'out-of-range',
      `submittedAt (${submission.submittedAt.toISOString()}) is outside the window of attempt ${attempt.id}`,
      { reason: 'outside-window' },
    );
  }
  const answers = selectAnswers(answerKey.questions, await mergeDraftAnswers(context, attempt, submission));
  const changedAnswers = await listUnverifiedChanges(context, documents, answers);
  const timedQuestions = answerKey.questions.filter(({ id }) => submission.timeSpentSec[id] > 0);

  return {
    ...selectScoreFields(scoreAttempt(answerKey.questions, answers)),
    answers,
    timeSpentSec: Object.fromEntries(timedQuestions.map(({ id }) => [id, submission.timeSpentSec[id]])),
    submittedAt,
    receivedAt: context.now,
    changedAnswers,
    isFromDraft: false,
    isAwaitingTeacher: changedAnswers.length > 0,
    isRanked: changedAnswers.length === 0,
    needsRanking: true,
    sections: null,
    rank: null,
    percentile: null,
  };
}

async function storeSubmission(context, submission) {
  assertSignedIn(context.token);
  const documents = await readDocuments(context, submission);
  assertCanSubmit(context.token, documents, submission);

  const { attempt, attemptSnapshot, keySnapshot } = documents;
  if (hasFinalSubmission(attempt)) {
    return selectScoreFields(attempt);
  }
  const answerKey = await getCachedAnswerKey(keySnapshot);
  const fields = await buildSubmittedFields(context, { attempt, answerKey }, submission);
  await attemptSnapshot.ref.update(fields, { lastUpdateTime: attemptSnapshot.updateTime });
  return selectScoreFields(fields);
}

/**
 * Scores the attempt of the user in `context.token` and returns the totals. A repeat returns the stored totals.
 * A whole batch submits at the same moment, so this takes two round trips and no lock: one for every read,
 * including the caller's, and one for an update with a precondition.
 */
export async function submitAttempt(context, input) {
  const submission = parseInput(submissionSchema, input);
  try {
    return await storeSubmission(context, submission);
  } catch (error) {
    if (!isWriteConflict(error)) {
      throw error;
    }
    return storeSubmission(context, submission);
  }
}
