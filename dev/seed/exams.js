import { sumValues } from '../../functions/domain/arrays.js';
import { buildAttemptDocument } from '../../functions/domain/attempts.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { scoreAttempt } from '../../functions/domain/scoring.js';
import { selectScoreFields } from '../../functions/features/exams/attemptFields.js';
import { rankTest } from '../../functions/features/exams/rankTests.js';
import { submitAttempt } from '../../functions/features/exams/submitAttempt.js';
import { createRandomGenerator } from '../random.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { generateResponses } from './examAnswers.js';
import { publishSeedTest } from './examPapers.js';
import { BIOLOGY_QUESTIONS } from './questions/biology.js';
import { CHEMISTRY_QUESTIONS } from './questions/chemistry.js';
import { FOUNDATION_MATHS_QUESTIONS, FOUNDATION_PHYSICS_QUESTIONS } from './questions/foundation.js';
import { MATHS_QUESTIONS } from './questions/maths.js';
import { PHYSICS_QUESTIONS } from './questions/physics.js';
import { getRelativeInstant, writeDocuments } from './support.js';

// A day offset of 0 is the test that is open now. Test ids have the form `test-jee-15`.
const TEST_SERIES = [
  {
    name: 'jee',
    title: 'Weekly Test',
    firstNumber: 7,
    dayOffsets: [-55, -48, -41, -34, -27, -20, -13, -6, 0, 6],
    banksBySection: { Physics: PHYSICS_QUESTIONS, Chemistry: CHEMISTRY_QUESTIONS, Maths: MATHS_QUESTIONS },
  },
  {
    name: 'neet',
    title: 'NEET Practice Test',
    firstNumber: 4,
    dayOffsets: [-53, -39, -25, -11, 3],
    banksBySection: { Biology: BIOLOGY_QUESTIONS, Physics: PHYSICS_QUESTIONS, Chemistry: CHEMISTRY_QUESTIONS },
  },
  {
    name: 'foundation',
    title: 'Chapter Test',
    firstNumber: 1,
    dayOffsets: [-50, -29, -8, 0],
    banksBySection: { Physics: FOUNDATION_PHYSICS_QUESTIONS, Maths: FOUNDATION_MATHS_QUESTIONS },
  },
];
const PAPER_MODE_TEST_ID = 'test-foundation-4';
const LATE_SUBMISSION = { testId: 'test-jee-14', studentId: 'student-dev' };
const ANANYA_CORRECT_RATIOS = [0.42, 0.5, 0.5, 0.58, 0.67, 0.67, 0.75, 0.83];
const DEMO_LOGIN_IDS = ['student-ananya', 'student-vihaan'];
const ABSENCE_PROBABILITY = 0.07;

function getCorrectRatio(student, testIndex) {
  if (student.id === 'student-ananya') {
    return ANANYA_CORRECT_RATIOS[testIndex];
  }
  const generateAbility = createRandomGenerator(student.id);
  return (
    0.2 + 0.3 * (generateAbility() + generateAbility()) + 0.24 * createRandomGenerator(`${student.id}:${testIndex}`)()
  );
}

function buildSubmittedAttempt({ test, questions, testIndex }, student, startedAt) {
  const id = joinIds(test.id, student.id);
  const responses = generateResponses(questions, { seed: id, correctRatio: getCorrectRatio(student, testIndex) });
  const submittedAt = new Date(startedAt.getTime() + sumValues(Object.values(responses.timeSpentSec)) * SECOND_MS);

  return {
    ...buildAttemptDocument({ test, student, startedAt }),
    ...responses,
    ...selectScoreFields(scoreAttempt(questions, responses.answers)),
    id,
    submittedAt,
    receivedAt: submittedAt,
    isRanked: true,
  };
}

/** The phone loses its connection before the last three answers and uploads after the solutions are out. */
async function seedLateSubmission(context, paper, startedAt) {
  const { test } = paper;
  const student = getPerson(LATE_SUBMISSION.studentId);
  const { id, answers, timeSpentSec, submittedAt } = buildSubmittedAttempt(paper, student, startedAt);
  const draftAnswers = Object.fromEntries(Object.entries(answers).slice(0, -3));

  await context.db.doc(`attempts/${id}`).set(buildAttemptDocument({ test, student, startedAt }));
  await context.db.doc(`attemptDrafts/${id}`).set({
    studentId: student.id,
    phoneId: 'demo-phone',
    answers: draftAnswers,
    changedAtMs: {},
    storedChangedAtMs: {},
    updatedAt: startedAt,
  });
  await submitAttempt(
    { ...context, token: { uid: student.id, role: 'student' }, now: new Date(test.endAt.getTime() + HOUR_MS) },
    { ...LATE_SUBMISSION, batchId: test.batchId, submittedAt, answers, timeSpentSec },
  );
}

async function seedPastAttempts(context, paper, students) {
  const { test } = paper;
  const startedAt = new Date(test.endAt - 2 * HOUR_MS);
  const participants = students.filter(
    ({ id }) => DEMO_LOGIN_IDS.includes(id) || createRandomGenerator(`${id}:${test.id}`)() > ABSENCE_PROBABILITY,
  );

  await writeDocuments(
    context.db,
    'attempts',
    participants.map((student) => buildSubmittedAttempt(paper, student, startedAt)),
  );
  if (test.id === LATE_SUBMISSION.testId) {
    await seedLateSubmission(context, paper, startedAt);
  }
  await rankTest({ ...context, now: test.solutionsReleaseAt }, test.id);
}

function seedOpenAttempts({ db, now }, paper, students) {
  const startedAt = new Date(now - 50 * MINUTE_MS);
  return writeDocuments(
    db,
    'attempts',
    students.slice(2, 9).map((student) => buildSubmittedAttempt(paper, student, startedAt)),
  );
}

function getTestWindow(now, dayOffset) {
  const extraDayCount = dayOffset === 0 ? 1 : 0;
  return {
    startAt: getRelativeInstant(now, dayOffset - extraDayCount, '09:00'),
    endAt: getRelativeInstant(now, dayOffset + extraDayCount, '21:00'),
  };
}

async function seedTestSeries(context, { name, title, firstNumber, dayOffsets, banksBySection }) {
  const batch = BATCHES.find(({ id }) => id === `batch-${name}`);

  for (const [testIndex, dayOffset] of dayOffsets.entries()) {
    const number = firstNumber + testIndex;
    const test = {
      id: `test-${name}-${number}`,
      batchId: batch.id,
      authorId: batch.teacherIds[0],
      title: `${title} ${number}`,
      durationMin: 45,
      hasAttempts: dayOffset <= 0,
      ...getTestWindow(context.now, dayOffset),
    };
    const publishedAt = getRelativeInstant(context.now, Math.min(dayOffset, 1) - 3, '11:00');
    const paper = await publishSeedTest(
      { ...context, now: publishedAt },
      { test, banksBySection, number, isOpen: dayOffset === 0, isPaperMode: test.id === PAPER_MODE_TEST_ID },
    );

    if (dayOffset <= 0) {
      await (dayOffset < 0 ? seedPastAttempts : seedOpenAttempts)(context, { ...paper, testIndex }, batch.students);
    }
  }
}

export async function seedExams(context) {
  await Promise.all(TEST_SERIES.map((series) => seedTestSeries(context, series)));
}
