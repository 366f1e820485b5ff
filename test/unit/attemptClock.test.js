import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { createSimulatedPhone, DURATION_MS, TEST_ID } from '../support/simulatedPhone.js';

async function startOfflineTest() {
  return Object.assign(await createSimulatedPhone().startTest(), { isOnline: false });
}

function getElapsedMinutes(phone) {
  return (DURATION_MS - phone.getSession().getRemainingMs()) / MINUTE_MS;
}

for (const offsetHours of [5, -5]) {
  test(`gives the full duration when the device clock is ${offsetHours} hours off`, async () => {
    const phone = await Object.assign(createSimulatedPhone(), { wallOffsetMs: offsetHours * HOUR_MS }).startTest();

    assert.equal(getElapsedMinutes(phone), 0);
  });
}

for (const offsetMinutes of [-30, 300]) {
  test(`keeps the deadline when the device clock moves by ${offsetMinutes} minutes mid-test`, async () => {
    const phone = await startOfflineTest();

    phone.wallOffsetMs = offsetMinutes * MINUTE_MS;
    await phone.advanceTime(10 * MINUTE_MS);

    assert.equal(getElapsedMinutes(phone), 10);
  });
}

test('counts the time during which the app was not running', async () => {
  const phone = await startOfflineTest();
  await phone.advanceTime(10 * MINUTE_MS);

  phone.server.timeMs += 7 * MINUTE_MS;
  await phone.launchApp();

  assert.equal(getElapsedMinutes(phone), 17);
});

test('counts sleep, during which the monotonic clock stops', async () => {
  const phone = await startOfflineTest();
  await phone.manager.setIsInBackground(true);

  phone.server.timeMs += 7 * MINUTE_MS;
  await phone.manager.setIsInBackground(false);

  assert.equal(getElapsedMinutes(phone), 7);
});

test('returns no used time when the clock moves back while the app is not running', async () => {
  const phone = await startOfflineTest();
  await phone.advanceTime(40 * MINUTE_MS);

  phone.wallOffsetMs = -30 * MINUTE_MS;
  await phone.launchApp();

  assert.equal(getElapsedMinutes(phone), 40);
});

test("adopts the server's time on reconnect", async () => {
  const phone = await startOfflineTest();
  phone.server.timeMs += 20 * MINUTE_MS;
  phone.wallOffsetMs = -20 * MINUTE_MS;
  await phone.launchApp();

  await phone.restoreNetwork();

  assert.equal(getElapsedMinutes(phone), 20);
});

test('reads the time again when the phone slept during a request for it', async () => {
  const phone = await createSimulatedPhone().startTest();
  const requestPromise = phone.restoreNetwork();
  phone.manager.setIsInBackground(true);
  phone.server.timeMs += 9 * MINUTE_MS;
  await Promise.all([requestPromise, phone.manager.setIsInBackground(false)]);

  await phone.advanceTime(MINUTE_MS);

  assert.equal(getElapsedMinutes(phone), 10);
});

test('asks the server before a clock that jumped forwards ends the attempt', async () => {
  const phone = await createSimulatedPhone().startTest();
  phone.wallOffsetMs = 5 * HOUR_MS;
  await phone.launchApp();

  await phone.advanceTime(MINUTE_MS);

  assert.equal(getElapsedMinutes(phone), 1);
});

/** Returns an offline phone that answered q1 and queued its attempt, because its clock jumped while the app was closed. */
async function expireByClockJump() {
  const phone = await startOfflineTest();
  await phone.getSession().setAnswer('q1', '1');
  phone.wallOffsetMs = 5 * HOUR_MS;
  await phone.launchApp();
  await phone.advanceTime(MINUTE_MS);
  assert.equal(phone.getSubmission().status, 'queued');
  return phone;
}

test('resumes an attempt on reconnect when a clock jump ended it offline', async () => {
  const phone = await expireByClockJump();

  await phone.restoreNetwork();

  assert.equal(phone.server.submission, null);
  assert.equal(getElapsedMinutes(phone), 1);
});

test('submits the answers from before and after a resumption, with a restart on each side of it', async () => {
  const phone = await expireByClockJump();
  await phone.launchApp();
  await phone.restoreNetwork();
  phone.isOnline = false;
  await phone.launchApp();
  await phone.getSession().setAnswer('q2', '0');

  await phone.restoreNetwork();
  await phone.advanceTime(DURATION_MS);

  assert.deepEqual(phone.server.submission.answers, { q1: '1', q2: '0' });
});

test('uploads an attempt that a clock jump ended once the deadline has passed on the server', async () => {
  const phone = await expireByClockJump();
  await phone.advanceTime(DURATION_MS);

  await phone.restoreNetwork();

  assert.deepEqual(phone.server.submission.answers, { q1: '1' });
});

test('does not submit when the clock jumps forwards while the app runs in the background', async () => {
  const phone = await createSimulatedPhone().startTest();
  await phone.manager.setIsInBackground(true);

  phone.wallOffsetMs = 5 * HOUR_MS;
  await phone.advanceTime(MINUTE_MS);

  assert.equal(phone.server.submission, null);
});

test('does not resume an attempt that the student submitted offline', async () => {
  const phone = await startOfflineTest();
  await phone.launchApp();
  await phone.manager.submitAttempt(TEST_ID);

  await phone.restoreNetwork();

  assert.equal(phone.getSubmission().status, 'accepted');
});
