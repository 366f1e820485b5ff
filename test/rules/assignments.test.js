import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createAssignment } from '../support/assignmentFactories.js';
import { createBatch, createBatchWithMembers } from '../support/factories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const ASSIGNMENT_PATH = 'assignments/assignment';
const BATCH_READERS = ['student', 'otherStudent', 'teacher', 'admin'];
const FAMILY_AND_ADMIN = ['student', 'suspendedStudent', 'linkedParent', 'admin'];
const DUE_AT = new Date('2027-01-10T15:30:00Z');

async function createStoredAssignment({ batch, teacher }, fields) {
  await createAssignment(db, { id: 'assignment', batch, teacher, ...fields });
}

function writeAssignment(clientDb, { batch, teacher, user }, overrides) {
  return setDoc(doc(clientDb, ASSIGNMENT_PATH), {
    batchId: batch.id,
    authorId: (user ?? teacher).id,
    title: 'Sheet 1',
    subject: 'Maths',
    instructions: '',
    attachments: [],
    dueAt: DUE_AT,
    maxMarks: 20,
    missingCheckAt: DUE_AT,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

function editAssignment(clientDb, changes) {
  return updateDoc(doc(clientDb, ASSIGNMENT_PATH), { title: 'Sheet 2', updatedAt: serverTimestamp(), ...changes });
}

testAccess('reading an assignment', {
  allowed: BATCH_READERS,
  createDocuments: createStoredAssignment,
  sendRequest: (clientDb) => getDoc(doc(clientDb, ASSIGNMENT_PATH)),
});
testAccess("listing a batch's assignments", {
  allowed: BATCH_READERS,
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'assignments', { batchId: batch.id }),
});
testAccess('creating an assignment', { allowed: ['teacher'], sendRequest: writeAssignment });
testAccess('editing an assignment', {
  allowed: ['teacher'],
  createDocuments: createStoredAssignment,
  sendRequest: (clientDb) => editAssignment(clientDb),
});
testAccess('deleting an assignment', {
  allowed: [],
  createDocuments: createStoredAssignment,
  sendRequest: (clientDb) => deleteDoc(doc(clientDb, ASSIGNMENT_PATH)),
});

test("allows a new assignment with the author's attachment", async () => {
  const { batch, teacher } = await createBatchWithMembers(db);
  const attachments = [`users/${teacher.id}/assignment/${batch.id}/sheet.pdf`];

  await assertSucceeds(writeAssignment(getClientDb(teacher), { batch, teacher }, { attachments }));
});

test("denies a new assignment with another user's attachment", async () => {
  const { batch, teacher } = await createBatchWithMembers(db);
  const attachments = [`users/other/assignment/${batch.id}/sheet.pdf`];

  await assertFails(writeAssignment(getClientDb(teacher), { batch, teacher }, { attachments }));
});

for (const [description, overrides] of Object.entries({
  'another authorId': { authorId: 'other' },
  'a blank title': { title: '  ' },
  '4,001 characters of instructions': { instructions: 'a'.repeat(4001) },
  'maxMarks of 0': { maxMarks: 0 },
  'fractional maxMarks': { maxMarks: 2.5 },
  'a string dueAt': { dueAt: 'tomorrow', missingCheckAt: 'tomorrow' },
  'a missingCheckAt other than dueAt': { missingCheckAt: null },
  'a client createdAt': { createdAt: new Date(0) },
  'an unknown field': { isPinned: true },
})) {
  test(`denies a new assignment with ${description}`, async () => {
    const fixture = await createBatchWithMembers(db);

    await assertFails(writeAssignment(getClientDb(fixture.teacher), fixture, overrides));
  });
}

test("denies a batch teacher editing another teacher's assignment", async () => {
  const fixture = await createBatchWithMembers(db);
  await createStoredAssignment(fixture, { authorId: 'other' });

  await assertFails(editAssignment(getClientDb(fixture.teacher), { authorId: fixture.teacher.id }));
});

test("denies moving an assignment to another of the author's batches", async () => {
  const fixture = await createBatchWithMembers(db);
  const otherBatch = await createBatch(db, { teachers: [fixture.teacher] });
  await createStoredAssignment(fixture);

  await assertFails(editAssignment(getClientDb(fixture.teacher), { batchId: otherBatch.id }));
});

testServerOwnedDocument('a submission', {
  readers: [...FAMILY_AND_ADMIN, 'teacher'],
  buildDocument: ({ batch, student }) => ({
    path: `submissions/assignment_${student.id}`,
    fields: { batchId: batch.id, studentId: student.id, status: 'graded', marks: 20, late: false },
  }),
});
testAccess('reading a submission that does not exist yet', {
  allowed: FAMILY_AND_ADMIN,
  sendRequest: (clientDb, { student }) => getDoc(doc(clientDb, `submissions/assignment_${student.id}`)),
});
testAccess("listing a student's submissions", {
  allowed: FAMILY_AND_ADMIN,
  sendRequest: (clientDb, { student }) => listWhere(clientDb, 'submissions', { studentId: student.id }),
});
testAccess("listing a batch's submissions", {
  allowed: ['teacher', 'admin'],
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'submissions', { batchId: batch.id }),
});
