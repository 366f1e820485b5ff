import { HttpsError } from 'firebase-functions/v2/https';
import { attemptIdSchema, isValidKey, keyCorrectionSchema, testIdSchema } from '../../domain/attempts.js';
import { joinIds } from '../../domain/ids.js';
import { parseOptionIndexes, scoreAttempt, scoreQuestion } from '../../domain/scoring.js';
import { assertBatchTeacher } from '../../runtime/authorization.js';
import { buildCsv } from '../../runtime/csv.js';
import { getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { buildActiveEnrolmentsQuery } from '../courses/enrolmentQueries.js';
import { rankTest } from './rankTests.js';

const SUMMARY_COLUMNS = [
  'Student',
  'Status',
  'Rank',
  'Percentile',
  'Score',
  'Correct',
  'Partly correct',
  'Wrong',
  'Skipped',
];

/** Changes one question's key or gives everyone its marks, then regrades and ranks the test. */
export async function correctAnswerKey(context, input) {
  const { db, caller, now } = context;
  const { testId, questionId, isBonus, correct: enteredKey } = parseInput(keyCorrectionSchema, input);
  const test = await getRequiredDocument(db, 'tests', testId);
  await assertBatchTeacher(db, caller, test.batchId);

  // A score that changes during the test would reveal the key to the students who have submitted.
  if (now < test.endAt) {
    throw new HttpsError('failed-precondition', `Test ${testId} is open until ${test.endAt.toISOString()}`, {
      reason: 'test-still-open',
    });
  }
  const paper = await getRequiredDocument(db, 'testQuestions', testId);
  const question = paper.questions.find(({ id }) => id === questionId);
  if (!question || !isValidKey(question, enteredKey)) {
    throw new HttpsError('invalid-argument', `correct (${enteredKey}) is not a key of question ${questionId}`, {
      reason: 'invalid-answer-key',
    });
  }
  const correct = question.type === 'numeric' ? enteredKey : parseOptionIndexes(enteredKey).join();

  await db.runTransaction(async (transaction) => {
    const { questions, version } = await getRequiredDocument(db, 'answerKeys', testId, transaction);
    const storedEntry = questions.find(({ id }) => id === questionId);
    if (storedEntry.correct === correct && Boolean(storedEntry.isBonus) === isBonus) {
      return;
    }
    transaction.update(db.doc(`answerKeys/${testId}`), {
      questions: questions.map((entry) => (entry === storedEntry ? { ...entry, correct, isBonus } : entry)),
      version: version + 1,
    });
    transaction.update(db.doc(`tests/${testId}`), { rankDueAt: now });
  });
  await rankTest(context, testId);
}

export async function includeLateAttempt(context, input) {
  const { db, caller } = context;
  const { testId, studentId } = parseInput(attemptIdSchema, input);
  const test = await getRequiredDocument(db, 'tests', testId);
  await assertBatchTeacher(db, caller, test.batchId);

  const attempt = await getRequiredDocument(db, 'attempts', joinIds(testId, studentId));
  if (attempt.isAwaitingTeacher) {
    await db.doc(`attempts/${attempt.id}`).update({ isAwaitingTeacher: false, isRanked: true, needsRanking: true });
  }
  await rankTest(context, testId);
}

function getStatusText(attempt) {
  if (!attempt.submittedAt) {
    return 'Started';
  }
  if (attempt.isAwaitingTeacher) {
    return 'Late, not ranked';
  }
  return attempt.isFromDraft ? 'Submitted automatically' : 'Submitted';
}

function buildAttemptRow(attempt, questions) {
  if (!attempt.submittedAt) {
    return [attempt.studentName, getStatusText(attempt)];
  }
  const result = scoreAttempt(questions, attempt.answers);
  return [
    attempt.studentName,
    getStatusText(attempt),
    attempt.rank,
    attempt.percentile === null ? null : Number(attempt.percentile.toFixed(2)),
    result.score,
    result.correctCount,
    result.partialCount,
    result.wrongCount,
    result.skippedCount,
    ...result.sections.filter(({ name }) => name).map(({ score }) => score),
    ...questions.map((question) => scoreQuestion(question, attempt.answers[question.id]).score),
  ];
}

/** Returns `{ csv }` with a row for each attempt, highest score first, and for each active student without one. */
export async function exportTestReport({ db, caller }, input) {
  const { testId } = parseInput(testIdSchema, input);
  const { batchId, questions } = await getRequiredDocument(db, 'answerKeys', testId);
  if (caller.role !== 'admin') {
    await assertBatchTeacher(db, caller, batchId);
  }

  const [attempts, enrolments] = await Promise.all([
    listDocuments(
      db.collection('attempts').where('batchId', '==', batchId).where('testId', '==', testId).orderBy('score', 'desc'),
    ),
    listDocuments(buildActiveEnrolmentsQuery(db, batchId).orderBy('studentName')),
  ]);
  const participantIds = new Set(attempts.map(({ studentId }) => studentId));
  const absentEnrolments = enrolments.filter(({ studentId }) => !participantIds.has(studentId));

  const header = [
    ...SUMMARY_COLUMNS,
    ...new Set(questions.map(({ section }) => section).filter(Boolean)),
    ...questions.map((_, questionIndex) => `Q${questionIndex + 1}`),
  ];
  const rows = [
    ...attempts.map((attempt) => buildAttemptRow(attempt, questions)),
    ...absentEnrolments.map(({ studentName }) => [studentName, 'Not attempted']),
  ];
  return { csv: buildCsv([header, ...rows.map((row) => header.map((_, columnIndex) => row[columnIndex] ?? ''))]) };
}
