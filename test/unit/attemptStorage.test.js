import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { createSimulatedPhone, TEST_ID } from '../support/simulatedPhone.js';

async function startWithFaults(faults) {
  return Object.assign(await createSimulatedPhone().startTest(), faults);
}

function getAnswer(phone) {
  return phone.getSession().answerStore.getResponse('q1').answer;
}

/** Returns a phone whose storage has the answer '1' to q1 and refused '2', which only the server's draft has. */
async function startWithRefusedAnswer() {
  const phone = await createSimulatedPhone().startTest();
  await phone.getSession().setAnswer('q1', '1');
  phone.isStorageFull = true;
  await phone.advanceTime(20 * MINUTE_MS);
  await phone.getSession().setAnswer('q1', '2');
  await phone.advanceTime(MINUTE_MS);
  return phone;
}

test('stores 300 answers and their submission offline when the storage fills up after the start', async () => {
  const phone = await startWithFaults({ isOnline: false });
  phone.storage.setFreeLength(0);

  for (let questionNumber = 1; questionNumber <= 300; questionNumber += 1) {
    await phone.getSession().setAnswer(`q${questionNumber}`, '-1234.5678');
  }
  await phone.manager.submitAttempt(TEST_ID);
  await phone.launchApp();

  assert.equal(Object.keys(phone.getSubmission().input.answers).length, 300);
});

test('uploads an answer at once when the storage refuses it', async () => {
  const phone = await startWithFaults({ isStorageFull: true });

  await phone.getSession().setAnswer('q1', '1');

  assert.deepEqual(phone.server.draft.answers, { q1: '1' });
});

test('counts an answer as unsaved while neither the storage nor the server has it', async () => {
  const phone = await startWithFaults({ isStorageFull: true, isOnline: false });

  await phone.getSession().setAnswer('q1', '1');

  assert.equal(phone.getSession().answerStore.getUnsavedCount(), 1);
});

test('counts a refused answer as saved once the server has it', async () => {
  const phone = await startWithFaults({ isStorageFull: true, isOnline: false });
  await phone.getSession().setAnswer('q1', '1');

  await phone.restoreNetwork();

  assert.equal(phone.getSession().answerStore.getUnsavedCount(), 0);
});

test('reports the unsaved answers of a queued submission', async () => {
  const phone = await startWithFaults({ isStorageFull: true, isOnline: false });
  await phone.getSession().setAnswer('q1', '1');

  await phone.manager.submitAttempt(TEST_ID);

  assert.equal(phone.getSubmission().unsavedCount, 1);
});

test('stores the refused answers of a queued submission once space is available', async () => {
  const phone = await startWithFaults({ isStorageFull: true, isOnline: false });
  await phone.getSession().setAnswer('q1', '1');
  await phone.manager.submitAttempt(TEST_ID);

  phone.isStorageFull = false;
  await phone.advanceTime(SECOND_MS);
  await phone.launchApp();

  assert.equal(getAnswer(phone), '1');
});

test('takes a refused answer from the draft after a restart', async () => {
  const phone = await startWithRefusedAnswer();

  await phone.launchApp();
  await phone.restoreNetwork();

  assert.equal(getAnswer(phone), '2');
});

test('keeps a change made after a refused answer, although the clock moved back between them', async () => {
  const phone = await startWithRefusedAnswer();
  Object.assign(phone, { isOnline: false, isStorageFull: false, wallOffsetMs: -30 * MINUTE_MS });
  await phone.launchApp();
  await phone.getSession().setAnswer('q1', '3');

  await phone.restoreNetwork();

  assert.deepEqual(phone.server.draft.answers, { q1: '3' });
});

test("takes a later answer that another phone's storage refused", async () => {
  const firstPhone = await createSimulatedPhone().startTest();
  await firstPhone.getSession().setAnswer('q1', '1');
  await firstPhone.advanceTime(MINUTE_MS);
  const secondPhone = Object.assign(createSimulatedPhone(firstPhone.server), { isStorageFull: true });
  await secondPhone.startTest();
  await secondPhone.getSession().setAnswer('q1', '2');

  await firstPhone.restoreNetwork();

  assert.equal(getAnswer(firstPhone), '2');
});

test('accepts no answer after a restart when the storage refused the submission', async () => {
  const phone = await startWithFaults({ isOnline: false, isStorageFull: true });
  await phone.manager.submitAttempt(TEST_ID);

  await phone.launchApp();

  assert.equal(phone.getSession().getRemainingMs(), 0);
});
