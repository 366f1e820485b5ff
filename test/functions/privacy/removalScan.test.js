// Runs on the demo institute, so a feature that seeds a new copy of a name fails here until the removal covers it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import express from 'express';
import { createFakeMediaStore } from '../../../dev/fakes/server/fakeMediaStore.js';
import { DEMO_SEED_STEPS } from '../../../dev/seed/index.js';
import { createMediaRouter } from '../../../dev/server/mediaRouter.js';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { REMOVAL_DELAY_MS } from '../../../functions/domain/deletion.js';
import { getLeaderboardName } from '../../../functions/domain/leaderboardName.js';
import { getNationalNumber } from '../../../functions/domain/phone.js';
import { requestDeletion } from '../../../functions/features/privacy/deletionRequests.js';
import { processDeletionRequests } from '../../../functions/features/privacy/removal.js';
import { countDocuments, getDocument } from '../../../functions/runtime/documents.js';
import { createUser } from '../../support/factories.js';
import { auth, createContext, db } from '../../support/functions.js';
import { listenOnLoopback } from '../../support/loopbackServer.js';

const REMOVED_USER_IDS = ['student-ananya', 'parent-lakshmi', 'teacher-ravi', 'admin-nisha'];
const COURSE_COLLECTIONS = ['materials', 'recordings', 'assignments', 'tests', 'liveSessions', 'announcements'];

/** The seed's paths are fixed, so this test needs a store that no other test writes to. */
async function startMediaStore(testContext) {
  const { url, stopServer } = await listenOnLoopback(express().use('/media', createMediaRouter()));
  testContext.after(stopServer);
  return createFakeMediaStore({ standInUrl: url });
}

/** Returns `[{ path, text }]` for every document below `parent`, those of a deleted parent included. */
async function readDocumentTexts(parent) {
  const entries = [];
  for (const collection of await parent.listCollections()) {
    const { docs } = await collection.get();
    entries.push(...docs.map((snapshot) => ({ path: snapshot.ref.path, text: JSON.stringify(snapshot.data()) })));
    for (const references of splitIntoChunks(await collection.listDocuments(), 50)) {
      entries.push(...(await Promise.all(references.map(readDocumentTexts))).flat());
    }
  }
  return entries;
}

async function readFileTexts(mediaStore) {
  const readFile = async (path) => ({
    path,
    text: await (await fetch(await mediaStore.createDownloadUrl(path))).text(),
  });
  return Promise.all((await mediaStore.listPaths('')).map(readFile));
}

async function readStoredTexts(mediaStore) {
  const authEntry = { path: 'Auth', text: JSON.stringify(await auth.listUsers()) };
  return [...(await readDocumentTexts(db)), ...(await readFileTexts(mediaStore)), authEntry];
}

function findPersonalData(entries, users) {
  const terms = users.flatMap((user) => [
    user.name,
    getLeaderboardName(user),
    getNationalNumber(user.phone),
    user.email,
  ]);
  return entries.flatMap(({ path, text }) =>
    terms.filter((term) => `${path} ${text}`.includes(term)).map((term) => `${path}: ${term}`),
  );
}

async function countRetainedRecords(mediaStore) {
  const queries = [
    ...COURSE_COLLECTIONS.map((name) => db.collection(name)),
    db.collection('invoices').where('status', '==', 'paid'),
  ];
  const materialPaths = await mediaStore.listPaths('users/teacher-ravi/material/');
  return [...(await Promise.all(queries.map(countDocuments))), materialPaths.length];
}

async function addEmail(userId) {
  const email = `${userId}@example.com`;
  await db.doc(`users/${userId}`).update({ email });
  await auth.createUser({ uid: userId, email });
  return getDocument(db, 'users', userId);
}

test('removal leaves course content and paid invoices, and no name, phone, e-mail or personal file', async (testContext) => {
  const mediaStore = await startMediaStore(testContext);
  for (const runSeedStep of DEMO_SEED_STEPS) {
    await runSeedStep(createContext({ mediaStore }));
  }
  await createUser(db, 'admin');
  const users = await Promise.all(REMOVED_USER_IDS.map(addEmail));
  const remainingTeacher = await addEmail('teacher-farah');
  await db.doc('doubts/deleted/replies/control').set({ authorName: remainingTeacher.name });
  const expectedCounts = await countRetainedRecords(mediaStore);
  assert.notDeepEqual(await mediaStore.listPaths('users/student-ananya/'), []);

  for (const caller of users) {
    await requestDeletion(createContext({ caller }));
  }
  await processDeletionRequests(createContext({ mediaStore, now: new Date(Date.now() + REMOVAL_DELAY_MS) }));

  const entries = await readStoredTexts(mediaStore);
  assert.deepEqual(findPersonalData(entries, users), []);
  // The control shows that the scan reads subcollections and Auth.
  assert.match(findPersonalData(entries, [remainingTeacher]).join(), /\/replies\/control.*Auth/);
  assert.deepEqual(await mediaStore.listPaths('users/student-ananya/'), []);
  assert.deepEqual(await countRetainedRecords(mediaStore), expectedCounts);
});
