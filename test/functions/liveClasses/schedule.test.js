import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelClasses, scheduleClasses, updateClasses } from '../../../functions/features/liveClasses/schedule.js';
import { listDocuments } from '../../../functions/runtime/documents.js';
import { createBatch, createBatchWithMembers, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createSession } from '../../support/liveClassFactories.js';

const now = new Date('2027-01-01T00:00:00Z');
const CLASS_FIELDS = { title: 'Torque', subject: 'Physics', date: '2027-01-04', localTime: '18:00', durationMin: 60 };
const THREE_MONDAYS = { isWeekly: true, weekdays: [1], lastDate: '2027-01-18' };

function requestSchedule({ teacher, batch }, fields = {}) {
  const input = {
    ...CLASS_FIELDS,
    scheduleId: 'series',
    batchId: batch.id,
    isWeekly: false,
    weekdays: [],
    lastDate: null,
  };
  return scheduleClasses(createContext({ caller: teacher, now }), { ...input, ...fields });
}

function updateSecondClass(caller, fields) {
  const input = { ...CLASS_FIELDS, sessionId: 'series-1', scope: 'one', date: '2027-01-11', ...fields };
  return updateClasses(createContext({ caller, now }), input);
}

function cancelSecondClass(caller, scope) {
  return cancelClasses(createContext({ caller, now }), { sessionId: 'series-1', scope });
}

async function createSeries() {
  const members = await createBatchWithMembers(db);
  await requestSchedule(members, THREE_MONDAYS);
  return members;
}

async function listFieldValues(fieldName) {
  const sessions = await listDocuments(db.collection('liveSessions').orderBy('startAt'));
  return sessions.map((session) => session[fieldName].toISOString?.().slice(0, 16) ?? session[fieldName]);
}

test("schedules a series in the institute's time zone", async () => {
  await db.doc('settings/institute').set({ timeZone: 'Asia/Dubai' });

  await createSeries();

  assert.deepEqual(await listFieldValues('startAt'), ['2027-01-04T14:00', '2027-01-11T14:00', '2027-01-18T14:00']);
});

test('a retried request neither clashes with nor duplicates its own classes', async () => {
  const members = await createSeries();

  const { clash } = await requestSchedule(members, THREE_MONDAYS);

  assert.equal(clash, null);
  assert.equal((await listFieldValues('id')).length, 3);
});

for (const [description, fields, reason] of [
  ['a start in the past', { date: '2026-12-31' }, 'class-in-past'],
  ['an invalid date', { ...THREE_MONDAYS, date: '2027-02-30' }, 'invalid-input'],
  ['a series without weekdays', { ...THREE_MONDAYS, weekdays: [] }, 'invalid-input'],
  ['a series without lastDate', { ...THREE_MONDAYS, lastDate: null }, 'invalid-input'],
  ['a series without an occurrence', { isWeekly: true, weekdays: [5], lastDate: '2027-01-05' }, 'invalid-input'],
  ['a series longer than a year', { ...THREE_MONDAYS, lastDate: '2028-02-01' }, 'invalid-input'],
]) {
  test(`rejects ${description}`, async () => {
    await assertRejectsWithReason(requestSchedule(await createBatchWithMembers(db), fields), reason);
  });
}

test('rejects a teacher of another batch', async () => {
  const members = { batch: await createBatch(db), teacher: await createUser(db, 'teacher') };

  await assertRejectsWithReason(requestSchedule(members), 'permission-denied');
});

test("reports a clash with a colleague's class in the batch and writes nothing", async () => {
  const members = await createBatchWithMembers(db);
  const startAt = new Date('2027-01-11T12:00:00Z');
  const other = await createSession(db, { batch: members.batch, teacher: await createUser(db, 'teacher'), startAt });

  const { clash } = await requestSchedule(members, THREE_MONDAYS);

  assert.deepEqual(clash, { title: other.title, batchName: other.batchName, startAtMs: startAt.getTime(), count: 1 });
  assert.deepEqual(await listFieldValues('id'), [other.id]);
});

test("reports a clash with the teacher's class in another batch", async () => {
  const { teacher } = await createSeries();
  const batch = await createBatch(db, { teachers: [teacher] });

  const { clash } = await requestSchedule({ teacher, batch }, { ...THREE_MONDAYS, scheduleId: 'other' });

  assert.equal(clash.count, 3);
});

test('back-to-back classes do not clash', async () => {
  const { clash } = await requestSchedule(await createSeries(), { scheduleId: 'other', localTime: '19:00' });

  assert.equal(clash, null);
});

test('a cancelled class does not clash', async () => {
  const members = await createSeries();
  await cancelSecondClass(members.teacher, 'one');

  const { clash } = await requestSchedule(members, { scheduleId: 'other', date: '2027-01-11' });

  assert.equal(clash, null);
});

test('isClashAllowed saves an overlapping class', async () => {
  await requestSchedule(await createSeries(), { scheduleId: 'other', isClashAllowed: true });

  assert.ok((await listFieldValues('id')).includes('other-0'));
});

test('moves one class of a series', async () => {
  await updateSecondClass((await createSeries()).teacher, { date: '2027-01-12', localTime: '19:30' });

  assert.deepEqual(await listFieldValues('startAt'), ['2027-01-04T12:30', '2027-01-12T14:00', '2027-01-18T12:30']);
});

test('changes the time of the rest of a series', async () => {
  await updateSecondClass((await createSeries()).teacher, { scope: 'following', localTime: '18:30' });

  assert.deepEqual(await listFieldValues('startAt'), ['2027-01-04T12:30', '2027-01-11T13:00', '2027-01-18T13:00']);
});

test('a time change keeps the individual titles of later classes', async () => {
  const { teacher } = await createSeries();
  await db.doc('liveSessions/series-2').update({ title: 'Gravitation' });

  await updateSecondClass(teacher, { scope: 'following', localTime: '18:30' });

  assert.deepEqual(await listFieldValues('title'), ['Torque', 'Torque', 'Gravitation']);
});

test('moving a class onto another one reports the clash', async () => {
  const { clash } = await updateSecondClass((await createSeries()).teacher, { date: '2027-01-18' });

  assert.equal(clash.count, 1);
});

test('cancels one class of a series', async () => {
  await cancelSecondClass((await createSeries()).teacher, 'one');

  assert.deepEqual(await listFieldValues('status'), ['scheduled', 'cancelled', 'scheduled']);
});

test('cancels the rest of a series', async () => {
  await cancelSecondClass((await createSeries()).teacher, 'following');

  assert.deepEqual(await listFieldValues('status'), ['scheduled', 'cancelled', 'cancelled']);
});

test('rejects cancelling a live class', async () => {
  const { teacher } = await createSeries();
  await db.doc('liveSessions/series-1').update({ status: 'live' });

  await assertRejectsWithReason(cancelSecondClass(teacher, 'one'), 'class-not-scheduled');
});

test("rejects an edit by the teacher's colleague", async () => {
  const { teacher, batch } = await createSeries();
  const colleague = await createUser(db, 'teacher');
  await db.doc(`batches/${batch.id}`).update({ teacherIds: [teacher.id, colleague.id] });

  await assertRejectsWithReason(updateSecondClass(colleague, {}), 'permission-denied');
});

test('a colleague takes over the series of a teacher who left the batch', async () => {
  const { teacher, batch } = await createSeries();
  const colleague = await createUser(db, 'teacher');
  await db.doc(`batches/${batch.id}`).update({ teacherIds: [colleague.id] });

  await updateSecondClass(colleague, { scope: 'following' });

  assert.deepEqual(await listFieldValues('teacherId'), [teacher.id, colleague.id, colleague.id]);
});
