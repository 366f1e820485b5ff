import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { findAuthUser } from '../../../functions/features/accounts/authUsers.js';
import { verifyOtp } from '../../../functions/features/accounts/signIn.js';
import { listUsersByPhone } from '../../../functions/features/accounts/userQueries.js';
import { exportUserData } from '../../../functions/features/privacy/dataExport.js';
import { requestDeletion, restoreUser } from '../../../functions/features/privacy/deletionRequests.js';
import { processDeletionRequests, removeUserNow } from '../../../functions/features/privacy/removal.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers, createDocument, createParentLink, createUser } from '../../support/factories.js';
import { createFamily } from '../../support/familyFactories.js';
import { assertRejectsWithReason, auth, createContext, db } from '../../support/functions.js';
import { requestCode } from '../../support/otp.js';

const FAILING_MEDIA_STORE = { listPaths: () => Promise.reject(new Error('The store is unavailable')) };

async function hideUser(user) {
  await requestDeletion(createContext({ caller: user }));
  return user;
}

async function createHiddenStudent(fields) {
  const student = await createUser(db, 'student', fields);
  await auth.createUser({ uid: student.id });
  return hideUser(student);
}

async function runAsAdmin(handler, user, contextOverrides) {
  return handler(createContext({ caller: await createUser(db, 'admin'), ...contextOverrides }), { userId: user.id });
}

function runJobAfterDays(dayCount, contextOverrides) {
  return processDeletionRequests(createContext({ now: new Date(Date.now() + dayCount * DAY_MS), ...contextOverrides }));
}

async function verifyPhone(phone) {
  const code = await requestCode(phone);
  return verifyOtp(createContext(), { phone, code });
}

async function getField(collectionName, id, field) {
  return (await getDocument(db, collectionName, id))[field];
}

test('a request removes the push token', async () => {
  const student = await createHiddenStudent({ pushId: 'token' });

  assert.equal(await getField('users', student.id, 'pushId'), null);
});

test('a request takes a student and a teacher out of their batch', async () => {
  const { batch, student, teacher } = await createBatchWithMembers(db);

  await hideUser(student);
  await hideUser(teacher);

  const { studentCount, teacherNames } = await getDocument(db, 'batches', batch.id);
  assert.deepEqual({ studentCount, teacherNames }, { studentCount: 0, teacherNames: {} });
});

test('refuses the request of the last admin', async () => {
  await assertRejectsWithReason(hideUser(await createUser(db, 'admin')), 'last-admin');
});

test('a restore returns a student and a teacher to their batch', async () => {
  const { batch, student, teacher } = await createBatchWithMembers(db);

  await runAsAdmin(restoreUser, await hideUser(student));
  await runAsAdmin(restoreUser, await hideUser(teacher));

  assert.deepEqual(await getDocument(db, 'batches', batch.id), batch);
});

test('a restore enables the Auth user', async () => {
  const student = await createHiddenStudent();

  await runAsAdmin(restoreUser, student);

  assert.equal((await auth.getUser(student.id)).disabled, false);
});

test("a restore does not lift an admin's suspension", async () => {
  const { batch, student } = await createBatchWithMembers(db);
  await db.doc(`enrolments/${batch.id}_${student.id}`).update({ status: 'suspended' });

  await runAsAdmin(restoreUser, await hideUser(student));

  assert.equal(await getField('enrolments', `${batch.id}_${student.id}`, 'status'), 'suspended');
});

test('a link is approved again only when both of its users are restored', async () => {
  const { parent, student } = await createFamily(db);
  const link = await createParentLink(db, { parent, student });
  await hideUser(student);
  await hideUser(parent);

  const statuses = [];
  for (const user of [student, parent]) {
    await runAsAdmin(restoreUser, user);
    statuses.push(await getField('parentLinks', link.id, 'status'));
  }

  assert.deepEqual(statuses, ['rejected', 'approved']);
});

test('the job leaves a request of 27 days', async () => {
  const student = await createHiddenStudent();

  await runJobAfterDays(27);

  await assertRejectsWithReason(verifyPhone(student.phone), 'account-hidden');
});

test('the job removes the profile and the Auth user after 28 days', async () => {
  const student = await createHiddenStudent();

  await runJobAfterDays(28);

  assert.deepEqual([await getDocument(db, 'users', student.id), await findAuthUser(auth, student.id)], [null, null]);
});

test('relatives on the number keep their profiles', async () => {
  const { phone, student, sibling, parent } = await createFamily(db);
  await hideUser(student);

  await runJobAfterDays(28);

  assert.deepEqual((await listUsersByPhone(db, phone)).map(({ id }) => id).sort(), [sibling.id, parent.id].sort());
});

test('the number can sign up again after the removal', async () => {
  const student = await createHiddenStudent();

  await runAsAdmin(removeUserNow, student);

  assert.equal(typeof (await verifyPhone(student.phone)).token, 'string');
});

test('only paid and refunded invoices stay, without the name', async () => {
  const student = await createHiddenStudent();
  for (const status of ['due', 'processing', 'paid', 'refunded']) {
    await createDocument(db, 'invoices', { id: status, status, studentId: student.id, studentName: student.name });
  }

  await runAsAdmin(removeUserNow, student);

  const invoices = await listDocuments(db.collection('invoices').select('studentName'));
  assert.deepEqual(invoices, [
    { id: 'paid', studentName: null },
    { id: 'refunded', studentName: null },
  ]);
});

test('the job completes an early removal that failed', async () => {
  const student = await createHiddenStudent();
  await assert.rejects(runAsAdmin(removeUserNow, student, { mediaStore: FAILING_MEDIA_STORE }));

  await runJobAfterDays(0);

  assert.equal(await getDocument(db, 'users', student.id), null);
});

test('refuses to restore a partly removed account', async () => {
  const student = await createHiddenStudent();
  await assert.rejects(runAsAdmin(removeUserNow, student, { mediaStore: FAILING_MEDIA_STORE }));

  await assertRejectsWithReason(runAsAdmin(restoreUser, student), 'removal-started');
});

test('a failed removal does not block the next one', async () => {
  const failingStudent = await createHiddenStudent();
  await createHiddenStudent();
  const listPaths = async (prefix) => (prefix.includes(failingStudent.id) ? FAILING_MEDIA_STORE.listPaths() : []);

  await runJobAfterDays(28, { mediaStore: { listPaths } });

  assert.deepEqual(await listDocuments(db.collection('users').select()), [{ id: failingStudent.id }]);
});

test('refuses to remove a user who has not asked', async () => {
  await assertRejectsWithReason(runAsAdmin(removeUserNow, await createUser(db, 'student')), 'deletion-not-requested');
});

for (const handler of [removeUserNow, restoreUser]) {
  test(`denies a teacher ${handler.name}`, async () => {
    const caller = await createUser(db, 'teacher');

    await assertRejectsWithReason(runAsAdmin(handler, await createHiddenStudent(), { caller }), 'permission-denied');
  });
}

test("an export has the caller's records and none of a relative's", async () => {
  const { student, sibling, parent } = await createFamily(db);
  const doubt = await createDocument(db, 'doubts', { studentId: student.id, text: 'Why is torque a vector?' });
  await createDocument(db, 'doubts', { studentId: sibling.id, text: 'What is a mole?' });
  await createDocument(db, 'chatChannels', { studentId: student.id, parentId: parent.id, lastMessageText: 'Hello' });

  const { json } = await exportUserData(createContext({ caller: student }));

  const { exportedAt, profile, ...records } = JSON.parse(json);
  assert.deepEqual(records, { doubts: [doubt], files: [] });
});
