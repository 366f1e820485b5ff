import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MAX_WARD_COUNT } from '../../functions/domain/parents.js';
import { createBatchWithMembers } from '../support/factories.js';
import { buildAnnouncement, createAnnouncement, createLinkedFamily } from '../support/parentFactories.js';
import { ACTIVE_PERSONAS, db, getClientDb, testAccess } from '../support/rules.js';

const BATCH_READERS = ['student', 'otherStudent', 'linkedParent', 'teacher', 'admin'];
const FOR_EVERYONE = { audience: 'all', batchId: null };

function listAnnouncements(clientDb, audiences) {
  return getDocs(query(collection(clientDb, 'announcements'), where('audience', 'in', audiences)));
}

function postAnnouncement(clientDb, { user, teacher, batch }, fields) {
  return addDoc(collection(clientDb, 'announcements'), {
    ...buildAnnouncement({ teacher: user ?? teacher, batch }, serverTimestamp()),
    ...fields,
  });
}

async function createStoredAnnouncement(members) {
  return { path: `announcements/${(await createAnnouncement(db, members)).id}` };
}

testAccess("reading a batch's announcement", {
  allowed: BATCH_READERS,
  createDocuments: createStoredAnnouncement,
  sendRequest: (clientDb, { path }) => getDoc(doc(clientDb, path)),
});
testAccess("listing a batch's announcements", {
  allowed: BATCH_READERS,
  sendRequest: (clientDb, { batch }) => listAnnouncements(clientDb, ['all', batch.id]),
});
testAccess('listing the announcements for everyone', {
  allowed: ACTIVE_PERSONAS,
  sendRequest: (clientDb) => listAnnouncements(clientDb, ['all']),
});
testAccess('posting to a batch', { allowed: ['teacher', 'admin'], sendRequest: postAnnouncement });
testAccess('posting to everyone', {
  allowed: ['admin'],
  sendRequest: (clientDb, fixture) => postAnnouncement(clientDb, fixture, FOR_EVERYONE),
});
testAccess("editing a teacher's announcement", {
  allowed: ['teacher'],
  createDocuments: createStoredAnnouncement,
  sendRequest: (clientDb, { path }) =>
    updateDoc(doc(clientDb, path), { title: 'Edited', updatedAt: serverTimestamp() }),
});
testAccess("changing an announcement's audience", {
  allowed: [],
  createDocuments: createStoredAnnouncement,
  sendRequest: (clientDb, { path }) =>
    updateDoc(doc(clientDb, path), { ...FOR_EVERYONE, updatedAt: serverTimestamp() }),
});
testAccess("deleting a teacher's announcement", {
  allowed: ['teacher'],
  createDocuments: createStoredAnnouncement,
  sendRequest: (clientDb, { path }) => deleteDoc(doc(clientDb, path)),
});

test("allows a parent reading the announcements of their last ward's batch", async () => {
  const { parent, student, batch } = await createLinkedFamily(db);
  const otherWardIds = Array.from({ length: MAX_WARD_COUNT - 1 }, (_, wardIndex) => `ward-${wardIndex}`);
  await db.doc(`users/${parent.id}`).update({ wardIds: [...otherWardIds, student.id] });

  await assertSucceeds(listAnnouncements(getClientDb(parent), [batch.id]));
});

test('denies a parent changing their wardIds', async () => {
  const { parent } = await createLinkedFamily(db);

  await assertFails(updateDoc(doc(getClientDb(parent), 'users', parent.id), { wardIds: ['other-student'] }));
});

const INVALID_ANNOUNCEMENTS = {
  "another user's authorId": { authorId: 'other' },
  "another user's authorName": { authorName: 'The Principal' },
  'an exam date without eventAt': { kind: 'exam_date' },
  'an unknown kind': { kind: 'advert', eventAt: new Date() },
  'a title of 101 characters': { title: 'a'.repeat(101) },
  'a batchId that differs from the audience': { batchId: 'other' },
  'a client timestamp': { createdAt: new Date(0) },
  'an unknown field': { isPinned: true },
};

for (const [description, fields] of Object.entries(INVALID_ANNOUNCEMENTS)) {
  test(`denies an announcement with ${description}`, async () => {
    const members = await createBatchWithMembers(db);

    await assertFails(postAnnouncement(getClientDb(members.teacher), members, fields));
  });
}
