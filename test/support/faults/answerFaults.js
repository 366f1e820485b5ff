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

const STEP_COUNT = 24;
const QUESTIONS = buildQuestions(5, { type: 'numeric', options: [] });
const WAIT_DURATIONS_MS = [SECOND_MS, 25 * SECOND_MS, 25 * SECOND_MS, 8 * MINUTE_MS];
const CLOCK_JUMPS_MS = [-5 * HOUR_MS, -30 * MINUTE_MS, -MINUTE_MS, MINUTE_MS, 5 * MINUTE_MS, 5 * HOUR_MS];

/** Resolves to a Map from question id to the answer that the server must have once the test is ranked. */
async function takeTest({ context, handlers, test, student, random }) {
  const network = createFaultyNetwork(random);
  const phone = createExamPhone({ context, handlers, network, test, student });
  const expectedAnswers = new Map();
  let answerCount = 0;

  async function answerQuestion() {
    const session = phone.getSession();
    if (session?.getRemainingMs() > 0) {
      const questionIndex = random.drawIndex(QUESTIONS.length);
      const questionId = QUESTIONS[questionIndex].id;
      answerCount += 1;
      const answer = random.drawBoolean(0.1) ? '' : String(answerCount);

      await session.showQuestion(questionId, questionIndex);
      await session.setAnswer(questionId, answer);
      expectedAnswers.set(questionId, answer);
      phone.recordChange(questionId);
    }
  }

  async function restartApp() {
    // No design can keep an answer that neither the storage nor the network accepted before the process ended.
    (await phone.listMemoryOnlyQuestionIds()).forEach((questionId) => expectedAnswers.delete(questionId));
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
  const steps = [
    ...Array(4).fill(answerQuestion),
    ...Array(2).fill(waitInForeground),
    waitInBackground,
    restartApp,
    toggleConnection,
    network.deliverDelayedRequest,
    // docs/fault-tests.md explains why a run has only one of these two.
    random.drawItem([moveClock, toggleStorage]),
  ];

  await phone.launchApp();
  await retryUntilAnswered(() => phone.manager.startAttempt(test.id));
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.drawItem(steps)();
  }

  if (random.drawBoolean(0.3)) {
    await restartApp();
  }
  await (random.drawBoolean(0.5) ? phone.manager.submitAttempt(test.id) : phone.advanceTime(HOUR_MS));
  if (random.drawBoolean(0.3)) {
    await restartApp();
  }
  await network.repairNetwork();
  await phone.advanceTime(HOUR_MS);
  return expectedAnswers;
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
    const expectedAnswers = await takeTest({ context, handlers, test, student, random: createRandom(seed) });
    runs.push({ seed, student, expectedAnswers });
  }
  await rankTest({ ...context, now: test.solutionsReleaseAt }, test.id);

  return Promise.all(
    runs.map(async ({ seed, student, expectedAnswers }) => {
      const { answers } = await getDocument(db, 'attempts', joinIds(test.id, student.id));
      const lostAnswers = [...expectedAnswers].filter(([questionId, answer]) => (answers[questionId] ?? '') !== answer);
      return { seed, lostAnswerCount: lostAnswers.length };
    }),
  );
}
