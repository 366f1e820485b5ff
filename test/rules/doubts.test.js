import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildDoubt, buildDoubtReply } from '../../functions/domain/doubts.js';
import { createDoubt, createDoubtReply } from '../support/doubtFactories.js';
import { createBatchWithMembers } from '../support/factories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';

const DOUBT_PATH = 'doubts/doubt';
const READERS = ['student', 'suspendedStudent', 'teacher', 'admin'];
const CLOSING_CHANGES = { status: 'closed', closedAt: serverTimestamp(), updatedAt: serverTimestamp() };

async function createStoredDoubt({ batch, student }) {
  const doubt = await createDoubt(db, { id: 'doubt', batch, student });
  const reply = await createDoubtReply(db, { doubt, author: student });
  return { replyPath: `${DOUBT_PATH}/replies/${reply.id}` };
}

function buildImagePaths({ id }, imageCount) {
  return Array.from({ length: imageCount }, (_, imageIndex) => `users/${id}/doubt/doubt/${imageIndex}.jpg`);
}

function writeDoubt(clientDb, { batch, student }, overrides) {
  const content = { subject: 'Maths', text: '1234567890', images: [] };
  const doubt = buildDoubt({ student, batchId: batch.id, ...content, now: serverTimestamp() });
  return setDoc(doc(clientDb, DOUBT_PATH), { ...doubt, ...overrides });
}

function writeReply(clientDb, { user, student }, overrides) {
  const reply = buildDoubtReply({ author: user ?? student, text: 'Why?', images: [] });
  return setDoc(doc(clientDb, `${DOUBT_PATH}/replies/new`), { ...reply, createdAt: serverTimestamp(), ...overrides });
}

function closeDoubt(clientDb, _fixture, overrides) {
  return updateDoc(doc(clientDb, DOUBT_PATH), { ...CLOSING_CHANGES, ...overrides });
}

testAccess('reading a doubt', {
  allowed: READERS,
  createDocuments: createStoredDoubt,
  sendRequest: (clientDb) => getDoc(doc(clientDb, DOUBT_PATH)),
});
testAccess("listing a student's doubts", {
  allowed: ['student', 'suspendedStudent', 'admin'],
  sendRequest: (clientDb, { student }) => listWhere(clientDb, 'doubts', { studentId: student.id }),
});
testAccess("listing a batch's doubts", {
  allowed: ['teacher', 'admin'],
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'doubts', { batchId: batch.id }),
});
testAccess("creating the student's doubt", { allowed: ['student'], sendRequest: writeDoubt });
testAccess('closing a doubt', {
  allowed: ['student', 'suspendedStudent'],
  createDocuments: createStoredDoubt,
  sendRequest: closeDoubt,
});
testAccess('listing replies', {
  allowed: READERS,
  createDocuments: createStoredDoubt,
  sendRequest: (clientDb) => getDocs(collection(clientDb, `${DOUBT_PATH}/replies`)),
});
testAccess('creating a reply', {
  allowed: ['student', 'teacher'],
  createDocuments: createStoredDoubt,
  sendRequest: writeReply,
});
testAccess('deleting a doubt', {
  allowed: [],
  createDocuments: createStoredDoubt,
  sendRequest: (clientDb) => deleteDoc(doc(clientDb, DOUBT_PATH)),
});
testAccess('editing a reply', {
  allowed: [],
  createDocuments: createStoredDoubt,
  sendRequest: (clientDb, { replyPath }) => updateDoc(doc(clientDb, replyPath), { text: 'Edited' }),
});
testAccess('deleting a reply', {
  allowed: [],
  createDocuments: createStoredDoubt,
  sendRequest: (clientDb, { replyPath }) => deleteDoc(doc(clientDb, replyPath)),
});

/** `allowed` and `denied` map a description to a function of the student that returns the overridden fields. */
function testStudentWrite(description, { write, hasStoredDoubt, allowed = {}, denied }) {
  for (const [variation, getOverrides] of Object.entries({ ...allowed, ...denied })) {
    const isAllowed = variation in allowed;

    test(`${isAllowed ? 'allows' : 'denies'} ${description} with ${variation}`, async () => {
      const fixture = await createBatchWithMembers(db);
      if (hasStoredDoubt) {
        await createStoredDoubt(fixture);
      }

      const writePromise = write(getClientDb(fixture.student), fixture, getOverrides(fixture.student));

      await (isAllowed ? assertSucceeds : assertFails)(writePromise);
    });
  }
}

const VALID_CONTENT = {
  '3 images and no text': (student) => ({ text: '', images: buildImagePaths(student, 3) }),
  '2,000 Devanagari characters': () => ({ text: 'क'.repeat(2000) }),
};
const INVALID_CONTENT = {
  '4 images': (student) => ({ images: buildImagePaths(student, 4) }),
  "another user's image": () => ({ images: buildImagePaths({ id: 'other' }, 1) }),
  'a PDF': ({ id }) => ({ images: [`users/${id}/doubt/doubt/file.pdf`] }),
  'blank text and no image': () => ({ text: ' '.repeat(10) }),
  '2,001 characters': () => ({ text: 'a'.repeat(2001) }),
  'a client createdAt': () => ({ createdAt: new Date(0) }),
  'an unknown field': () => ({ isUrgent: true }),
};

testStudentWrite('a new doubt', {
  write: writeDoubt,
  allowed: VALID_CONTENT,
  denied: {
    ...INVALID_CONTENT,
    '9 characters and no image': () => ({ text: '123456789' }),
    'the status answered': () => ({ status: 'answered' }),
    'an assignedTeacherId': () => ({ assignedTeacherId: 'teacher' }),
    'a flaggedAt': () => ({ flaggedAt: serverTimestamp() }),
    'an earlier openedAt': () => ({ openedAt: new Date(0) }),
    'another studentName': () => ({ studentName: 'Other Name' }),
  },
});

testStudentWrite('a reply', {
  write: writeReply,
  hasStoredDoubt: true,
  allowed: VALID_CONTENT,
  denied: {
    ...INVALID_CONTENT,
    'the authorRole teacher': () => ({ authorRole: 'teacher' }),
    'another authorId': () => ({ authorId: 'other' }),
    'another authorName': () => ({ authorName: 'Other Name' }),
  },
});

testStudentWrite('a doubt update', {
  write: closeDoubt,
  hasStoredDoubt: true,
  denied: {
    'the status answered': () => ({ status: 'answered' }),
    'new text': () => ({ text: 'A different question' }),
    'an assignedTeacherId': () => ({ assignedTeacherId: 'teacher' }),
    'a client closedAt': () => ({ closedAt: new Date(0) }),
  },
});
