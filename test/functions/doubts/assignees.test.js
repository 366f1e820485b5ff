import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignDoubt, releaseDoubt, takeDoubt } from '../../../functions/features/doubts/assignees.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createDoubt } from '../../support/doubtFactories.js';
import { createBatch, createEnrolledStudent, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

async function createFixture(doubtFields) {
  const [teacher, coTeacher] = [await createUser(db, 'teacher'), await createUser(db, 'teacher')];
  const batch = await createBatch(db, { teachers: [teacher, coTeacher] });
  const doubt = await createDoubt(db, { batch, student: await createEnrolledStudent(db, batch), ...doubtFields });
  return { teacher, coTeacher, doubtId: doubt.id };
}

function callAs(caller, handler, input) {
  return handler(createContext({ caller }), input);
}

async function readAssigneeId(doubtId) {
  return (await getDocument(db, 'doubts', doubtId)).assignedTeacherId;
}

test('only one of two concurrent teachers takes a doubt', async () => {
  const { teacher, coTeacher, doubtId } = await createFixture();

  const results = await Promise.allSettled(
    [teacher, coTeacher].map((caller) => callAs(caller, takeDoubt, { doubtId })),
  );

  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  assert.deepEqual(
    errors.map(({ details }) => details.reason),
    ['doubt-taken'],
  );
});

test('a teacher takes a doubt whose assignee has left the batch', async () => {
  const { teacher, doubtId } = await createFixture({ assignedTeacherId: 'former-teacher' });

  await callAs(teacher, takeDoubt, { doubtId });

  assert.equal(await readAssigneeId(doubtId), teacher.id);
});

test("another batch's teacher cannot take a doubt", async () => {
  const { doubtId } = await createFixture();

  await assertRejectsWithReason(callAs(await createUser(db, 'teacher'), takeDoubt, { doubtId }), 'permission-denied');
});

test('the assignee releases a doubt', async () => {
  const { teacher, doubtId } = await createFixture();
  await callAs(teacher, takeDoubt, { doubtId });

  await callAs(teacher, releaseDoubt, { doubtId });

  assert.equal(await readAssigneeId(doubtId), null);
});

test('a release by another teacher changes nothing', async () => {
  const { teacher, coTeacher, doubtId } = await createFixture();
  await callAs(teacher, takeDoubt, { doubtId });

  await callAs(coTeacher, releaseDoubt, { doubtId });

  assert.equal(await readAssigneeId(doubtId), teacher.id);
});

test('an admin reassigns a taken doubt', async () => {
  const { teacher, coTeacher, doubtId } = await createFixture();
  await callAs(teacher, takeDoubt, { doubtId });

  await callAs(await createUser(db, 'admin'), assignDoubt, { doubtId, teacherId: coTeacher.id });

  assert.equal(await readAssigneeId(doubtId), coTeacher.id);
});

test("an admin cannot assign another batch's teacher", async () => {
  const { doubtId } = await createFixture();
  const input = { doubtId, teacherId: (await createUser(db, 'teacher')).id };

  await assertRejectsWithReason(callAs(await createUser(db, 'admin'), assignDoubt, input), 'teacher-not-in-batch');
});

test('a teacher cannot assign a doubt to another teacher', async () => {
  const { teacher, coTeacher, doubtId } = await createFixture();

  await assertRejectsWithReason(
    callAs(teacher, assignDoubt, { doubtId, teacherId: coTeacher.id }),
    'permission-denied',
  );
});
