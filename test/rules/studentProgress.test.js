import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { createBatchWithMembers } from '../support/factories.js';
import { db, getClientDb, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const OWNERS = ['student', 'suspendedStudent'];
const SUMMARY_READERS = [...OWNERS, 'linkedParent', 'teacher', 'admin'];
const SCHEDULE = {
  dueAt: new Date(),
  reviewedAt: new Date(),
  stability: 2.3,
  difficulty: 5.1,
  reviewCount: 1,
  lapseCount: 0,
};
const REVIEW = { 'schedules.q1': SCHEDULE, lastQuestionId: 'q1' };

function getCardsPath(student) {
  return `users/${student.id}/reviewCards/test`;
}

async function createReviewCards({ batch, student }) {
  await db.doc(getCardsPath(student)).set({ batchId: batch.id, questions: [{ id: 'q1' }, { id: 'q2' }] });
}

testServerOwnedDocument('a student summary', {
  readers: SUMMARY_READERS,
  buildDocument: ({ batch, student }) => ({
    path: `studentSummaries/${batch.id}_${student.id}`,
    fields: { batchId: batch.id, studentId: student.id, overallRank: 1 },
  }),
});

testAccess('reading a summary that does not exist yet', {
  allowed: SUMMARY_READERS,
  sendRequest: (clientDb, { batch, student }) => getDoc(doc(clientDb, `studentSummaries/${batch.id}_${student.id}`)),
});

testServerOwnedDocument('a leaderboard', {
  readers: ['student', 'otherStudent', 'teacher', 'admin'],
  listers: [],
  buildDocument: ({ batch }) => ({ path: `leaderboards/${batch.id}`, fields: { topEntries: [] } }),
});

testAccess('listing review cards', {
  allowed: OWNERS,
  createDocuments: createReviewCards,
  sendRequest: (clientDb, { student }) => getDocs(collection(clientDb, `users/${student.id}/reviewCards`)),
});

testAccess('saving a review', {
  allowed: OWNERS,
  createDocuments: createReviewCards,
  sendRequest: (clientDb, { student }) => updateDoc(doc(clientDb, getCardsPath(student)), REVIEW),
});

testAccess('creating review cards, which would unlock the key', {
  allowed: [],
  sendRequest: (clientDb, { batch, student }) => setDoc(doc(clientDb, getCardsPath(student)), { batchId: batch.id }),
});

testAccess('deleting review cards', {
  allowed: [],
  createDocuments: createReviewCards,
  sendRequest: (clientDb, { student }) => deleteDoc(doc(clientDb, getCardsPath(student))),
});

const INVALID_REVIEWS = {
  'changes the questions': { questions: [] },
  'changes a second schedule': { 'schedules.q2': SCHEDULE },
  'has an unknown field': { 'schedules.q1': { ...SCHEDULE, note: 'text' } },
  'has a due date as text': { 'schedules.q1': { ...SCHEDULE, dueAt: 'tomorrow' } },
};
for (const [description, changes] of Object.entries(INVALID_REVIEWS)) {
  test(`denies a review that ${description}`, async () => {
    const { batch, student } = await createBatchWithMembers(db);
    await createReviewCards({ batch, student });

    await assertFails(updateDoc(doc(getClientDb(student), getCardsPath(student)), { ...REVIEW, ...changes }));
  });
}
