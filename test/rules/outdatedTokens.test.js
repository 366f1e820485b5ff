// `testAccess` has a hidden student, a demoted teacher and a demoted admin. These tests cover both changes for every role.
import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { createDocument, createUser } from '../support/factories.js';
import { createChannel, createLinkedFamily } from '../support/parentFactories.js';
import { db, getClientDb } from '../support/rules.js';

const READABLE_COLLECTIONS_BY_ROLE = {
  student: ['enrolments', 'parentLinks'],
  parent: ['enrolments', 'parentLinks', 'parentLinkRequests', 'chatChannels'],
  teacher: ['enrolments', 'chatChannels'],
  admin: ['enrolments', 'parentLinks', 'parentLinkRequests'],
};

/** Reads a document with a token that was issued before `userChanges`. */
async function readAfterChange(role, collectionName, userChanges) {
  const fixture = { ...(await createLinkedFamily(db)), admin: await createUser(db, 'admin') };
  const { batch, student, parent } = fixture;
  const idsByCollection = {
    enrolments: `${batch.id}_${student.id}`,
    parentLinks: `${parent.id}_${student.id}`,
    parentLinkRequests: (await createDocument(db, 'parentLinkRequests', { parentId: parent.id })).id,
    chatChannels: (await createChannel(db, fixture)).id,
  };
  await db.doc(`users/${fixture[role].id}`).update(userChanges);
  return getDoc(doc(getClientDb(fixture[role]), collectionName, idsByCollection[collectionName]));
}

for (const [role, collectionNames] of Object.entries(READABLE_COLLECTIONS_BY_ROLE)) {
  for (const collectionName of collectionNames) {
    test(`allows a renamed ${role} reading ${collectionName}`, () =>
      assertSucceeds(readAfterChange(role, collectionName, { name: 'Om Rao' })));

    test(`denies a hidden ${role} reading ${collectionName}`, () =>
      assertFails(readAfterChange(role, collectionName, { deletionRequestedAt: new Date() })));

    test(`denies a former ${role} reading ${collectionName}`, () =>
      assertFails(readAfterChange(role, collectionName, { role: role === 'student' ? 'parent' : 'student' })));
  }
}
