import { test } from 'node:test';
import { assertActiveStudent, loadCaller } from '../../../functions/runtime/authorization.js';
import { createBatch, createEnrolledStudent, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, db } from '../../support/functions.js';

test("denies a demoted teacher's unexpired token", async () => {
  const user = await createUser(db, 'student');

  await assertRejectsWithReason(loadCaller(db, { uid: user.id, role: 'teacher' }), 'permission-denied');
});

test("denies a hidden account's unexpired token", async () => {
  const user = await createUser(db, 'student', { deletionRequestedAt: new Date() });

  await assertRejectsWithReason(loadCaller(db, { uid: user.id, role: 'student' }), 'permission-denied');
});

test('denies a suspended student', async () => {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch, { status: 'suspended' });

  await assertRejectsWithReason(assertActiveStudent(db, student, batch.id), 'not-enrolled');
});
