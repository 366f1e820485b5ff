import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { endExpiredLiveSessions, expireStaleParticipants } from '../../../functions/features/liveClasses/jobs.js';
import { endClass, finalizeEndedClass, startClass } from '../../../functions/features/liveClasses/lifecycle.js';
import { getSession } from '../../../functions/features/liveClasses/sessions.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { endAndFinalizeClass, runWithFinalization } from '../../support/classEnding.js';
import { createEnrolledStudent } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import {
  addMinutes,
  createClassMessage,
  createLiveClass,
  createParticipant,
  createPublisher,
  createScheduledClass,
} from '../../support/liveClassFactories.js';

/** Runs `handler` as the teacher, `minute` minutes after the scheduled start. */
function runAtMinute(handler, { teacher, session }, minute, overrides) {
  const context = createContext({ caller: teacher, now: addMinutes(session.startAt, minute), ...overrides });
  return handler(context, { sessionId: session.id });
}

function getAttendance({ session, student }) {
  return getDocument(db, 'attendance', joinIds(session.id, student.id));
}

async function getStatus({ session }) {
  return (await getSession(db, session.id)).status;
}

async function createAttendedClass({ studentSeenMinute = 60, teacherSeenMinute = 60 } = {}) {
  const fixture = await createLiveClass(db);
  const { startAt } = fixture.session;
  await createParticipant(db, fixture, { lastSeenAt: addMinutes(startAt, studentSeenMinute) });
  await createPublisher(db, fixture.session, { lastSeenAt: addMinutes(startAt, teacherSeenMinute) });
  return fixture;
}

test('a retried start keeps the first start time', async () => {
  const fixture = await createScheduledClass(db);
  await runAtMinute(startClass, fixture, 0);

  await runAtMinute(startClass, fixture, 1);

  const { status, startedAt } = await getSession(db, fixture.session.id);
  assert.deepEqual({ status, startedAt }, { status: 'live', startedAt: fixture.session.startAt });
});

test('a class cannot start 31 minutes early', async () => {
  await assertRejectsWithReason(runAtMinute(startClass, await createScheduledClass(db), -31), 'class-not-open');
});

test('an ended class cannot restart', async () => {
  const fixture = await createScheduledClass(db, { status: 'ended' });

  await assertRejectsWithReason(runAtMinute(startClass, fixture, 0), 'class-not-scheduled');
});

test('a class cannot start without a media server', async () => {
  const startPromise = runAtMinute(startClass, await createScheduledClass(db), 0, { mediaServer: null });

  await assertRejectsWithReason(startPromise, 'service-unavailable');
});

test('endClass leaves the work per student to the trigger', async () => {
  const fixture = await createAttendedClass();

  await runAtMinute(endClass, fixture, 60);

  assert.equal(await getStatus(fixture), 'ended');
  assert.equal(await getAttendance(fixture), null);
});

test('a repeated ending event does not record a student who enrolled afterwards', async () => {
  const fixture = await createAttendedClass();
  const event = await runAtMinute(endAndFinalizeClass, fixture, 60);
  const student = await createEnrolledStudent(db, fixture.batch);

  await finalizeEndedClass(createContext(), event);

  assert.equal(await getAttendance({ ...fixture, student }), null);
});

test('attendance minutes accumulate across rejoins', async () => {
  const fixture = await createLiveClass(db);
  const { startAt } = fixture.session;
  const secondVisit = { connectedAt: addMinutes(startAt, 40), lastSeenAt: addMinutes(startAt, 59) };
  await createParticipant(db, fixture, { earlierVisitsMs: 15 * MINUTE_MS, ...secondVisit });

  await runAtMinute(endAndFinalizeClass, fixture, 60);

  assert.equal((await getAttendance(fixture)).minutes, 35);
});

test('attendance stops counting when the app is killed', async () => {
  const fixture = await createAttendedClass({ studentSeenMinute: 20 });
  await runAtMinute(expireStaleParticipants, fixture, 23);

  await runAtMinute(endAndFinalizeClass, fixture, 60);

  assert.equal((await getAttendance(fixture)).minutes, 20);
});

test('a student who never joined is recorded as absent', async () => {
  const fixture = await createLiveClass(db);

  await runAtMinute(endAndFinalizeClass, fixture, 60);

  const { joinedAt, minutes, isPresent } = await getAttendance(fixture);
  assert.deepEqual({ joinedAt, minutes, isPresent }, { joinedAt: null, minutes: 0, isPresent: false });
});

test("the session's totals count active students only", async () => {
  const fixture = await createAttendedClass();
  await createEnrolledStudent(db, fixture.batch);
  await createEnrolledStudent(db, fixture.batch, { status: 'suspended' });

  await runAtMinute(endAndFinalizeClass, fixture, 60);

  const { presentCount, studentCount } = await getSession(db, fixture.session.id);
  assert.deepEqual({ presentCount, studentCount }, { presentCount: 1, studentCount: 2 });
});

test("ending a class deletes the room's chat and presence", async () => {
  const fixture = await createAttendedClass();
  await createClassMessage(db, fixture);

  await runAtMinute(endAndFinalizeClass, fixture, 60);

  assert.deepEqual(await db.doc(`liveSessions/${fixture.session.id}`).listCollections(), []);
});

test('ending a class twice creates one recording', async () => {
  const fixture = await createAttendedClass();

  await runAtMinute(endAndFinalizeClass, fixture, 60);
  await runAtMinute(endAndFinalizeClass, fixture, 61);

  assert.equal((await db.collection('recordings').get()).size, 1);
});

async function endClassDuringMediaOutage(fixture) {
  const mediaServer = { closeRoom: () => Promise.reject(new Error('The media server is unavailable')) };
  await runAtMinute(endAndFinalizeClass, fixture, 60, { mediaServer });
}

test('the job completes an ending that the media server interrupted', async () => {
  const fixture = await createAttendedClass();
  await endClassDuringMediaOutage(fixture);
  assert.equal((await getSession(db, fixture.session.id)).needsFinalization, true);

  await runAtMinute(endExpiredLiveSessions, fixture, 61);

  assert.equal((await getSession(db, fixture.session.id)).needsFinalization, false);
});

test('the job leaves a class that has just ended to the trigger', async () => {
  const fixture = await createAttendedClass();
  await runAtMinute(endClass, fixture, 60);

  await runAtMinute(endExpiredLiveSessions, fixture, 60.5);

  assert.equal(await getAttendance(fixture), null);
});

test('an ending that the job completes counts attendance once', async () => {
  const fixture = await createAttendedClass();
  await endClassDuringMediaOutage(fixture);

  await runAtMinute(endExpiredLiveSessions, fixture, 61);

  const summary = await getDocument(db, 'studentSummaries', joinIds(fixture.batch.id, fixture.student.id));
  assert.deepEqual([summary.heldClassCount, summary.attendedClassCount], [1, 1]);
});

for (const [description, teacherSeenMinute, minute, expectedStatus] of [
  ['ends a class that the teacher never ended', 58, 68, 'ended'],
  ['keeps a class whose teacher can still return', 10, 50, 'live'],
  ['keeps a class that is running over', 89, 90, 'live'],
  ['ends a class an hour over its time although the app is still open', 120, 120, 'ended'],
]) {
  test(`the job ${description}`, async () => {
    const fixture = await createAttendedClass({ teacherSeenMinute });

    await runAtMinute(endExpiredLiveSessions, fixture, minute);

    assert.equal(await getStatus(fixture), expectedStatus);
  });
}

test("attendance of an abandoned class stops at the teacher's last heartbeat", async () => {
  const fixture = await createAttendedClass({ teacherSeenMinute: 45, studentSeenMinute: 70 });

  await runWithFinalization(createContext(), fixture.session.id, () =>
    runAtMinute(endExpiredLiveSessions, fixture, 70),
  );

  assert.equal((await getAttendance(fixture)).minutes, 45);
});

test('the job cancels a class that nobody started, without marking students absent', async () => {
  const fixture = await createScheduledClass(db);

  await runAtMinute(endExpiredLiveSessions, fixture, 60);

  assert.equal(await getStatus(fixture), 'cancelled');
  assert.equal(await getAttendance(fixture), null);
});

test('a malformed session does not stop the job', async () => {
  await db.doc('liveSessions/0').set({ status: 'live' });
  const fixture = await createAttendedClass();

  await runAtMinute(endExpiredLiveSessions, fixture, 120);

  assert.equal(await getStatus(fixture), 'ended');
});
