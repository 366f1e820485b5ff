import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { createSimulatedPhone, DURATION_MS, TEST_ID } from '../support/simulatedPhone.js';

/** Returns a phone that has answered q1, with `faults` applied after the start. */
async function startWithAnswer(faults = {}) {
  const phone = Object.assign(await createSimulatedPhone().startTest(), faults);
  await phone.getSession().setAnswer('q1', '1');
  return phone;
}

async function answerQuestions(phone, count) {
  for (let questionIndex = 0; questionIndex < count; questionIndex += 1) {
    await phone.getSession().showQuestion(`q${questionIndex + 1}`, questionIndex);
    await phone.getSession().setAnswer(`q${questionIndex + 1}`, '2');
  }
}

test('resumes at question 40 with every answer after the app is killed', async () => {
  const phone = await startWithAnswer({ isOnline: false });
  await answerQuestions(phone, 40);

  await phone.launchApp();

  assert.equal(phone.getSession().getQuestionIndex(), 39);
  assert.equal(phone.getSession().answerStore.getAnsweredCount(), 40);
});

test('asks the server to merge the draft into a submission made before the next pull', async () => {
  const phone = await startWithAnswer({ isOnline: false });
  await phone.launchApp();
  await phone.manager.submitAttempt(TEST_ID);

  await phone.restoreNetwork();

  assert.deepEqual(phone.server.submission.changedAtMs, { q1: phone.server.startedAtMs });
});

test('submits a number that is being typed at the timeout', async () => {
  const phone = await createSimulatedPhone().startTest();
  await phone.advanceTime(DURATION_MS - 1);
  phone.getSession().setAnswer('q1', '4');
  phone.getSession().setAnswer('q1', '42');

  await phone.advanceTime(1);

  assert.deepEqual(phone.server.submission.answers, { q1: '42' });
});

test('ignores an answer after the deadline', async () => {
  const phone = await startWithAnswer();
  phone.monotonicTimeMs += DURATION_MS;

  await phone.getSession().setAnswer('q1', '3');
  await phone.advanceTime(0);

  assert.deepEqual(phone.server.submission.answers, { q1: '1' });
});

test('submits at the next launch, stamped with the deadline, when time ran out while the app was closed', async () => {
  const phone = await startWithAnswer();
  phone.server.timeMs += 5 * HOUR_MS;

  await phone.launchApp();
  await phone.advanceTime(0);

  assert.equal(Date.parse(phone.server.submission.submittedAt), phone.server.startedAtMs + DURATION_MS);
});

test('uploads a queued submission with its original timestamp after a restart', async () => {
  const phone = await startWithAnswer({ isOnline: false });
  await phone.advanceTime(20 * MINUTE_MS);
  await phone.manager.submitAttempt(TEST_ID);
  await phone.advanceTime(3 * HOUR_MS);

  await phone.launchApp();
  await phone.restoreNetwork();

  assert.equal(Date.parse(phone.server.submission.submittedAt), phone.server.startedAtMs + 20 * MINUTE_MS);
});

test('retries a submission whose response was lost', async () => {
  const phone = await startWithAnswer({ losesResponses: true });
  await phone.manager.submitAttempt(TEST_ID);

  phone.losesResponses = false;
  await phone.advanceTime(2 * SECOND_MS);

  assert.equal(phone.getSubmission().status, 'accepted');
});

test('empties the storage once the server accepts the submission', async () => {
  const phone = await startWithAnswer();

  await phone.manager.submitAttempt(TEST_ID);

  assert.deepEqual(await phone.storage.listEntries(), []);
});

test('keeps a rejected submission and its reason across a restart', async () => {
  const phone = await startWithAnswer();
  phone.server.rejectionReason = 'not-enrolled';
  await phone.manager.submitAttempt(TEST_ID);

  await phone.launchApp();

  const { status, rejectionReason, input } = phone.getSubmission();
  assert.deepEqual([status, rejectionReason, input.answers], ['rejected', 'not-enrolled', { q1: '1' }]);
});

test("keeps a submission queued when it was sent with a sibling's token", async () => {
  const phone = await startWithAnswer();
  phone.server.rejectionReason = 'permission-denied';

  await phone.manager.submitAttempt(TEST_ID);

  assert.equal(phone.getSubmission().status, 'queued');
});

test('submits from memory when the storage is full', async () => {
  const phone = await startWithAnswer({ isStorageFull: true });

  await phone.manager.submitAttempt(TEST_ID);

  assert.deepEqual(phone.server.submission.answers, { q1: '1' });
});

test('stores an answer whose write failed once space is available', async () => {
  const phone = await startWithAnswer({ isStorageFull: true, isOnline: false });

  phone.isStorageFull = false;
  await phone.advanceTime(5 * SECOND_MS);
  await phone.launchApp();

  assert.equal(phone.getSession().answerStore.getResponse('q1').answer, '1');
});

test('uploads the draft three times in a minute of continuous changes', async () => {
  const phone = await createSimulatedPhone().startTest();

  for (let second = 0; second < 60; second += 1) {
    await phone.getSession().setAnswer('q1', String(second));
    await phone.advanceTime(SECOND_MS);
  }

  assert.equal(phone.server.draftWriteCount, 3);
});

test('keeps the newest answer to each question when the student returns to the first phone', async () => {
  const firstPhone = await startWithAnswer({ isOnline: false });
  await firstPhone.getSession().setAnswer('q2', '0');
  const secondPhone = await createSimulatedPhone(firstPhone.server).startTest();
  await secondPhone.advanceTime(MINUTE_MS);
  await secondPhone.getSession().setAnswer('q1', '3');
  await secondPhone.advanceTime(MINUTE_MS);

  await firstPhone.restoreNetwork();

  assert.deepEqual(firstPhone.server.draft.answers, { q1: '3', q2: '0' });
});

test('does not submit an expired attempt from a phone that did not run it', async () => {
  const { server } = await startWithAnswer({ isOnline: false });
  server.timeMs += DURATION_MS;

  const secondPhone = await createSimulatedPhone(server).startTest();
  await secondPhone.advanceTime(SECOND_MS);

  assert.equal(server.submission, null);
});

test('writes as much for one answer with 300 questions as with 30', async () => {
  async function measureWrittenLength(questionCount) {
    const phone = await createSimulatedPhone().startTest();
    await answerQuestions(phone, questionCount);
    phone.writtenLength = 0;
    await phone.getSession().setAnswer('q1', '3');
    return phone.writtenLength;
  }

  assert.equal(await measureWrittenLength(300), await measureWrittenLength(30));
});

test('delivers the last answer to every question through any sequence of restarts, outages and clock errors', async () => {
  const stepArbitrary = fc.record({
    questionId: fc.constantFrom('q1', 'q2', 'q3', 'q4'),
    answer: fc.constantFrom('', '0', '1,2', '-2.5'),
    isRestarted: fc.boolean(),
    elapsedMs: fc.nat(30 * SECOND_MS),
    faults: fc.record({
      isOnline: fc.boolean(),
      losesResponses: fc.boolean(),
      wallOffsetMs: fc.integer({ min: -MINUTE_MS, max: 0 }),
    }),
  });

  async function assertAnswersDelivered(steps) {
    const phone = await createSimulatedPhone().startTest();
    for (const { questionId, answer, isRestarted, elapsedMs, faults } of steps) {
      Object.assign(phone, faults);
      await phone.getSession().setAnswer(questionId, answer);
      if (isRestarted) {
        await phone.launchApp();
      }
      await phone.advanceTime(elapsedMs);
    }
    await phone.advanceTime(DURATION_MS);
    phone.losesResponses = false;
    await phone.launchApp();
    await phone.restoreNetwork();

    const lastAnswers = new Map(steps.map(({ questionId, answer }) => [questionId, answer]));
    assert.deepEqual(
      phone.server.submission.answers,
      Object.fromEntries([...lastAnswers].filter(([, answer]) => answer)),
    );
  }

  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), assertAnswersDelivered), {
    seed: 20270109,
    numRuns: 300,
  });
});
