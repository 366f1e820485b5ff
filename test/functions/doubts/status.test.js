import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { applyDoubtReplies, flagOverdueDoubts } from '../../../functions/features/doubts/status.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createDoubt, createDoubtReply } from '../../support/doubtFactories.js';
import { createBatchWithMembers } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';

function getTime(hoursAfterCreation) {
  return new Date(Date.UTC(2027, 0, 1) + hoursAfterCreation * HOUR_MS);
}

async function createFixture(doubtFields) {
  const { batch, student, teacher } = await createBatchWithMembers(db);
  return { student, teacher, doubt: await createDoubt(db, { batch, student, createdAt: getTime(0), ...doubtFields }) };
}

function deliverEvent(doubt, reply) {
  return applyDoubtReplies(createContext(), { before: null, after: reply, params: { doubtId: doubt.id } });
}

async function sendReply(doubt, author, createdAt) {
  await deliverEvent(doubt, await createDoubtReply(db, { doubt, author, createdAt }));
}

function readDoubt({ id }) {
  return getDocument(db, 'doubts', id);
}

test("a teacher's reply answers the doubt", async () => {
  const { doubt, teacher } = await createFixture();

  await sendReply(doubt, teacher, getTime(1));

  assert.equal((await readDoubt(doubt)).status, 'answered');
});

test("a teacher's reply assigns the doubt to that teacher", async () => {
  const { doubt, teacher } = await createFixture();

  await sendReply(doubt, teacher, getTime(1));

  assert.equal((await readDoubt(doubt)).assignedTeacherName, teacher.name);
});

test("a teacher's reply clears flaggedAt", async () => {
  const { doubt, teacher } = await createFixture({ flaggedAt: getTime(25) });

  await sendReply(doubt, teacher, getTime(26));

  assert.equal((await readDoubt(doubt)).flaggedAt, null);
});

test("a teacher's reply leaves a closed doubt closed", async () => {
  const { doubt, teacher } = await createFixture({ status: 'closed', closedAt: getTime(1) });

  await sendReply(doubt, teacher, getTime(2));

  assert.equal((await readDoubt(doubt)).status, 'closed');
});

test("a student's reply reopens a closed doubt", async () => {
  const { doubt, student } = await createFixture({ status: 'closed', closedAt: getTime(1) });

  await sendReply(doubt, student, getTime(2));

  assert.equal((await readDoubt(doubt)).status, 'open');
});

test('a delayed event does not reopen a doubt that was closed after the reply', async () => {
  const { doubt, student } = await createFixture({ status: 'closed', closedAt: getTime(2) });

  await sendReply(doubt, student, getTime(1));

  assert.equal((await readDoubt(doubt)).status, 'closed');
});

test("a student's reply to an open doubt preserves openedAt", async () => {
  const { doubt, student } = await createFixture();

  await sendReply(doubt, student, getTime(5));

  assert.deepEqual((await readDoubt(doubt)).openedAt, getTime(0));
});

test('events in reverse order reopen the doubt at the time of the follow-up', async () => {
  const { doubt, student, teacher } = await createFixture();
  const answer = await createDoubtReply(db, { doubt, author: teacher, createdAt: getTime(1) });
  const followUp = await createDoubtReply(db, { doubt, author: student, createdAt: getTime(2) });

  await deliverEvent(doubt, followUp);
  await deliverEvent(doubt, answer);

  const { status, openedAt } = await readDoubt(doubt);
  assert.deepEqual({ status, openedAt }, { status: 'open', openedAt: getTime(2) });
});

test('an event does not recreate a deleted doubt', async () => {
  const { doubt, teacher } = await createFixture();
  await db.doc(`doubts/${doubt.id}`).delete();

  await sendReply(doubt, teacher, getTime(1));

  assert.equal(await readDoubt(doubt), null);
});

for (const [description, doubtFields, runHour, expectedFlaggedAt] of [
  ['flags a doubt that has been open for 25 hours', {}, 25, getTime(25)],
  ['skips a doubt that has been open for exactly 24 hours', {}, 24, null],
  ['skips an answered doubt', { status: 'answered' }, 25, null],
  ['skips a closed doubt', { status: 'closed' }, 25, null],
  ['skips an old doubt that was reopened recently', { openedAt: getTime(40) }, 48, null],
  ['preserves an earlier flaggedAt', { flaggedAt: getTime(25) }, 30, getTime(25)],
]) {
  test(`flagOverdueDoubts ${description}`, async () => {
    const { doubt } = await createFixture(doubtFields);

    await flagOverdueDoubts(createContext({ now: getTime(runHour) }));

    assert.deepEqual((await readDoubt(doubt)).flaggedAt, expectedFlaggedAt);
  });
}

test('flagOverdueDoubts copies the name of the batch', async () => {
  const { doubt } = await createFixture();

  await flagOverdueDoubts(createContext({ now: getTime(25) }));

  assert.equal((await readDoubt(doubt)).batchName, (await getDocument(db, 'batches', doubt.batchId)).name);
});
