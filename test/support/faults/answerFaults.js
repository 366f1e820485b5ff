// A student takes a test on the real attempt manager, against the real handlers and the ranking job.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { rankTest } from '../../../functions/features/exams/rankTests.js';
import { startAttempt } from '../../../functions/features/exams/startAttempt.js';
import { submitAttempt } from '../../../functions/features/exams/submitAttempt.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { buildQuestions, createTest } from '../examFactories.js';
import { createBatchWithMembers, createEnrolledStudent } from '../factories.js';
import { createExamPhone } from './examPhone.js';
import { createFaultyNetwork, ignoreExpectedError, retryUntilAnswered } from './faultyNetwork.js';
import { createRandom } from './random.js';

const STEP_COUNT = 30;
const QUESTIONS = buildQuestions(3, { type: 'numeric', options: [] });
const WAIT_DURATIONS_MS = [SECOND_MS, 25 * SECOND_MS, 25 * SECOND_MS, 8 * MINUTE_MS];
const CLOCK_JUMPS_MS = [-5 * HOUR_MS, -30 * MINUTE_MS, -MINUTE_MS, MINUTE_MS, 5 * MINUTE_MS, 5 * HOUR_MS];

/**
 * Resolves to `{ changes, wasSubmittedByStudent }`. `changes` is `[{ questionId, answer, isMemoryOnly, wasErased }]`
 * in the order in which the student made them.
 */
async function takeTest({ context, handlers, test, student, random }) {
  const network = createFaultyNetwork(random);
  const phone = createExamPhone({ context, handlers, network, test, student });
  const changes = [];
  let launchChangeIndex = 0;

  async function answerQuestion() {
    const session = phone.getSession();
    if (session?.getRemainingMs() > 0) {
      const questionIndex = random.drawIndex(QUESTIONS.length);
      const questionId = QUESTIONS[questionIndex].id;
      const answer = random.drawBoolean(0.1) ? '' : String(changes.length);
      const { failedRequestCount } = phone;

      await session.showQuestion(questionId, questionIndex);
      await session.setAnswer(questionId, answer);
      const isMemoryOnly = phone.isStorageFull && phone.failedRequestCount > failedRequestCount;
      changes.push({ questionId, answer, isMemoryOnly, wasErased: false });
    }
  }

  async function restartApp() {
    // No design can keep an answer that both the storage and the network refused, but the app must have said so.
    for (const change of changes.slice(launchChangeIndex)) {
      change.wasErased = change.isMemoryOnly && phone.getUnsavedCount() > 0;
    }
    launchChangeIndex = changes.length;
    await phone.launchApp();
    if (!phone.getSession()) {
      await phone.manager.startAttempt(test.id).catch(ignoreExpectedError);
    }
  }

  const waitInForeground = () => phone.advanceTime(random.drawItem(WAIT_DURATIONS_MS));
  const waitInBackground = () => phone.suspendApp(random.drawItem(WAIT_DURATIONS_MS));
  const toggleConnection = () => network.toggleConnection() && phone.manager.handleReconnect();
  const moveClock = () => Object.assign(phone, { wallOffsetMs: phone.wallOffsetMs + random.drawItem(CLOCK_JUMPS_MS) });
  const toggleStorage = () => Object.assign(phone, { isStorageFull: !phone.isStorageFull });
  const takeFreeSpace = () => phone.storage.setFreeLength(0);
  const steps = [
    ...Array(5).fill(answerQuestion),
    ...Array(2).fill(waitInForeground),
    ...Array(2).fill(restartApp),
    waitInBackground,
    toggleConnection,
    network.deliverDelayedRequest,
    moveClock,
    toggleStorage,
  ];

  phone.isStorageFull = random.drawBoolean(0.2);
  await phone.launchApp();
  await retryUntilAnswered(() => phone.manager.startAttempt(test.id));
  if (!phone.isStorageFull) {
    random.drawItem([takeFreeSpace, toggleStorage, moveClock])();
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.drawItem(steps)();
  }

  if (random.drawBoolean(0.3)) {
    await restartApp();
  }
  const wasSubmittedByStudent = random.drawBoolean(0.5) && phone.getSession()?.getRemainingMs() > 0;
  await (wasSubmittedByStudent ? phone.manager.submitAttempt(test.id) : phone.advanceTime(HOUR_MS));
  if (random.drawBoolean(0.3)) {
    await restartApp();
  }
  await network.repairNetwork();
  await phone.advanceTime(HOUR_MS);
  return { changes, wasSubmittedByStudent };
}

/** The ranked answer must be the last change that was not erased, or a later one. */
function isAnswerLost(questionId, changes, rankedAnswer = '') {
  const history = [{ answer: '' }, ...changes.filter((change) => change.questionId === questionId)];
  const acceptedChanges = history.slice(history.findLastIndex(({ wasErased }) => !wasErased));
  return !acceptedChanges.some(({ answer }) => answer === rankedAnswer);
}

function countLostAnswers(attempt, { changes, wasSubmittedByStudent }) {
  const wasSubmittedEarly = !wasSubmittedByStudent && !attempt.isFromDraft && attempt.receivedAt < attempt.deadline;
  return QUESTIONS.filter(({ id }) => wasSubmittedEarly || isAnswerLost(id, changes, attempt.answers[id])).length;
}

/** Takes one test per seed and resolves to `[{ seed, lostAnswerCount }]`. `handlerOverrides` replaces handlers by name. */
export async function runAnswerFaults(context, seeds, handlerOverrides = {}) {
  const { db } = context;
  const handlers = { startAttempt, submitAttempt, ...handlerOverrides };
  const { batch } = await createBatchWithMembers(db);
  const test = await createTest(db, { batch, questions: QUESTIONS });

  const runs = [];
  for (const seed of seeds) {
    const student = await createEnrolledStudent(db, batch);
    runs.push({ seed, student, ...(await takeTest({ context, handlers, test, student, random: createRandom(seed) })) });
  }
  await rankTest({ ...context, now: test.solutionsReleaseAt }, test.id);

  return Promise.all(
    runs.map(async (run) => {
      const attempt = await getDocument(db, 'attempts', joinIds(test.id, run.student.id));
      return { seed: run.seed, lostAnswerCount: countLostAnswers(attempt, run) };
    }),
  );
}
