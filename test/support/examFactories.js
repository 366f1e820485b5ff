import { buildAttemptDocument } from '../../functions/domain/attempts.js';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { scoreAttempt } from '../../functions/domain/scoring.js';
import { createDocument, generateTestId, makeUnique } from './factories.js';

export const OPTIONS = ['Mercury', 'Venus', 'Earth', 'Mars'];

/** Returns questions `q1`, `q2`, … of 4 marks and 1 negative mark. The correct option is index 1, "Venus". */
export function buildQuestions(count, fields = {}) {
  return Array.from({ length: count }, (_, questionIndex) => ({
    id: `q${questionIndex + 1}`,
    type: 'mcq',
    text: `Which planet is hottest? (${questionIndex + 1})`,
    imageUrl: null,
    options: OPTIONS,
    allowMultiple: false,
    correct: '1',
    marks: 4,
    negative: 1,
    marksPerCorrectOption: null,
    section: '',
    topic: 'Planets',
    solution: 'Its atmosphere traps heat.',
    isBonus: false,
    ...fields,
  }));
}

/** Writes a published test with its questions and key. By default it has been open for an hour and lasts 30 minutes. */
export async function createTest(db, { batch, questions = buildQuestions(3), paperPath = null, ...fields }) {
  const { endAt = new Date(Date.now() + 2 * HOUR_MS) } = fields;
  const test = await createDocument(db, 'tests', {
    id: generateTestId(),
    batchId: batch.id,
    authorId: batch.teacherIds[0],
    title: makeUnique('Test'),
    startAt: new Date(endAt - 3 * HOUR_MS),
    endAt,
    solutionsReleaseAt: new Date(endAt.getTime() + HOUR_MS / 2),
    durationMin: 30,
    published: true,
    publishedAt: new Date(),
    mode: paperPath ? 'paper' : 'questions',
    questionCount: questions.length,
    maxScore: scoreAttempt(questions, {}).maxScore,
    sections: [],
    hasAttempts: false,
    rankDueAt: endAt,
    rankedAt: null,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  });
  const sharedFields = { id: test.id, batchId: batch.id };

  await createDocument(db, 'testQuestions', {
    ...sharedFields,
    paperPath,
    questions: questions.map(({ correct, solution, isBonus, ...question }) => question),
  });
  await createDocument(db, 'answerKeys', {
    ...sharedFields,
    solutionsReleaseAt: test.solutionsReleaseAt,
    version: 1,
    questions: questions.map(({ text, imageUrl, options, ...question }) => question),
  });
  return { ...test, questions };
}

export function createAttempt(db, { test, student, startedAt = new Date(), ...fields }) {
  return createDocument(db, 'attempts', {
    id: joinIds(test.id, student.id),
    ...buildAttemptDocument({ test, student, startedAt }),
    ...fields,
  });
}

export function createSubmittedAttempt(db, { test, student, answers, ...fields }) {
  const { outcomes, sections, ...scoreFields } = scoreAttempt(test.questions, answers);
  const submittedAt = new Date(test.startAt.getTime() + HOUR_MS / 4);
  return createAttempt(db, {
    test,
    student,
    startedAt: test.startAt,
    submittedAt,
    receivedAt: submittedAt,
    answers,
    isRanked: true,
    ...scoreFields,
    ...fields,
  });
}

export function createAttemptDraft(db, { test, student, answers, storedChangedAtMs = {} }) {
  return createDocument(db, 'attemptDrafts', {
    id: joinIds(test.id, student.id),
    studentId: student.id,
    phoneId: 'phone',
    answers,
    storedChangedAtMs,
    changedAtMs: Object.fromEntries(Object.keys(answers).map((questionId) => [questionId, Date.now()])),
    updatedAt: new Date(),
  });
}
