import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import {
  combineQueries,
  mapQuery,
  useCollection,
  useDocument,
  useDocuments,
  usePagedCollection,
} from '../../hooks/queries.js';
import { useAggregate } from '../../hooks/useAggregates.js';
import { commitWrite } from '../../services/backend.js';

const MAX_FORMULA_CHUNK_COUNT = 50;
const MAX_LATE_ATTEMPT_COUNT = 20;
const CURRENT_TESTS_PER_BATCH = 2;
const FILTER_ROUNDING_MS = 5 * MINUTE_MS;
const REGRADE_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

function getAttemptPath(testId, studentId) {
  return `attempts/${joinIds(testId, studentId)}`;
}

function getPublishedFilters(batchId) {
  return [
    ['batchId', '==', batchId],
    ['published', '==', true],
  ];
}

function getAttemptFilters(test) {
  return [
    ['batchId', '==', test.batchId],
    ['testId', '==', test.id],
  ];
}

export function useTest(testId) {
  return useDocument(testId && `tests/${testId}`);
}

export function useBatchTests(batchId) {
  return usePagedCollection({ path: 'tests', where: getPublishedFilters(batchId), orderBy: [['endAt', 'desc']] }, 10);
}

/** The tests of each batch that close next. A test can remain in the result for a few minutes after it closes. */
export function useCurrentTests(batches, now) {
  const roundedNow = new Date(now - (now % FILTER_ROUNDING_MS));
  return useCollection(
    batches?.map(({ id }) => ({
      path: 'tests',
      where: [...getPublishedFilters(id), ['endAt', '>', roundedNow]],
      orderBy: [['endAt', 'asc']],
      limit: CURRENT_TESTS_PER_BATCH,
      cacheKey: `currentTests:${id}`,
    })),
  );
}

export function useAttempt(testId, studentId) {
  return useDocument(testId && studentId && getAttemptPath(testId, studentId));
}

export function useAttempts(tests, studentId) {
  return useDocuments(tests?.map(({ id }) => getAttemptPath(id, studentId)));
}

/** Stays loading until the test is ranked. */
export function useTestResult(test) {
  return useDocument(test?.rankedAt && `testResults/${test.id}`);
}

/** The batch's average score in the attempt's test, or null before the ranking. */
export function useBatchAverage({ batchId, studentId, testId }) {
  const summaryQuery = useDocument(`studentSummaries/${joinIds(batchId, studentId)}`);
  return mapQuery(summaryQuery, (summary) => summary?.results?.[testId]?.averageScore ?? null);
}

function useFormulaChunks(documentPath) {
  return useCollection({ path: `${documentPath}/formulas`, limit: MAX_FORMULA_CHUNK_COUNT });
}

function buildSolvedPaper({ paper, answerKey, questionChunks, solutionChunks, statistics }) {
  const keysById = new Map(answerKey.questions.map((entry) => [entry.id, entry]));
  return {
    paperPath: paper.paperPath,
    formulas: [...questionChunks, ...solutionChunks].flatMap(({ formulas }) => formulas),
    participantCount: statistics?.participantCount ?? 0,
    questions: paper.questions.map((question, questionIndex) => ({
      ...question,
      ...keysById.get(question.id),
      number: questionIndex + 1,
      statistics: statistics?.participantCount > 0 ? statistics.questions[question.id] : null,
    })),
  };
}

/** The questions with their key, solution and statistics. A student can read it only after the solutions are out. */
export function useSolvedPaper(testId) {
  const partsQuery = combineQueries({
    paper: useDocument(`testQuestions/${testId}`),
    answerKey: useDocument(`answerKeys/${testId}`),
    questionChunks: useFormulaChunks(`testQuestions/${testId}`),
    solutionChunks: useFormulaChunks(`answerKeys/${testId}`),
    statistics: useDocument(`answerKeys/${testId}/statistics/questions`),
  });
  return mapQuery(partsQuery, buildSolvedPaper);
}

export function useTestAttempts(test) {
  return usePagedCollection({ path: 'attempts', where: getAttemptFilters(test), orderBy: [['score', 'desc']] });
}

export function useAttemptCount(test) {
  return useAggregate({ path: 'attempts', where: getAttemptFilters(test) });
}

/** The submissions that wait for a teacher, in one batch or, with `testId`, in one test. */
export function useLateAttempts({ batchId, testId }) {
  const scopeFilters = testId ? getAttemptFilters({ id: testId, batchId }) : [['batchId', '==', batchId]];
  return useCollection({
    path: 'attempts',
    where: [...scopeFilters, ['isAwaitingTeacher', '==', true]],
    limit: MAX_LATE_ATTEMPT_COUNT,
  });
}

export function useReportActions(testId) {
  const { callFunction } = useBackend();
  return {
    correctAnswerKey: (correction) => callFunction('correctAnswerKey', { testId, ...correction }, REGRADE_OPTIONS),
    includeLateAttempt: (studentId) => callFunction('includeLateAttempt', { testId, studentId }, REGRADE_OPTIONS),
    exportTestReport: () => callFunction('exportTestReport', { testId }),
  };
}

export function writeAttemptDraft(db, { testId, studentId, draft }) {
  const reference = doc(db, 'attemptDrafts', joinIds(testId, studentId));
  return commitWrite(() => setDoc(reference, { ...draft, studentId, updatedAt: serverTimestamp() }));
}
