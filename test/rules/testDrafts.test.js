import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { createBatch, createBatchWithMembers } from '../support/factories.js';
import { db, getClientDb, testAccess } from '../support/rules.js';

function getDraftsPath(teacher) {
  return `users/${teacher.id}/testDrafts`;
}

async function createDraft({ teacher, batch }) {
  await db.doc(`${getDraftsPath(teacher)}/test`).set({ batchId: batch.id, content: '{}', updatedAt: new Date(0) });
}

function saveDraft(clientDb, { teacher, batch }, changes) {
  const fields = { batchId: batch.id, content: '{}', updatedAt: serverTimestamp(), ...changes };
  return setDoc(doc(clientDb, getDraftsPath(teacher), 'test'), fields);
}

testAccess('creating a test draft', { allowed: ['teacher'], sendRequest: saveDraft });

testAccess('updating a test draft', { allowed: ['teacher'], createDocuments: createDraft, sendRequest: saveDraft });

testAccess('listing test drafts', {
  allowed: ['teacher'],
  createDocuments: createDraft,
  sendRequest: (clientDb, { teacher }) => getDocs(collection(clientDb, getDraftsPath(teacher))),
});

testAccess('deleting a test draft', {
  allowed: ['teacher'],
  createDocuments: createDraft,
  sendRequest: (clientDb, { teacher }) => deleteDoc(doc(clientDb, getDraftsPath(teacher), 'test')),
});

const INVALID_DRAFTS = {
  'an unknown field': { published: true },
  'content that is not text': { content: {} },
  'a client timestamp': { updatedAt: new Date(0) },
};
for (const [description, changes] of Object.entries(INVALID_DRAFTS)) {
  test(`denies a draft with ${description}`, async () => {
    const members = await createBatchWithMembers(db);

    await assertFails(saveDraft(getClientDb(members.teacher), members, changes));
  });
}

test("denies a draft for another teacher's batch", async () => {
  const { teacher } = await createBatchWithMembers(db);

  await assertFails(saveDraft(getClientDb(teacher), { teacher, batch: await createBatch(db) }));
});

test('denies moving a draft to another batch', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  await createDraft({ teacher, batch });

  await assertFails(
    saveDraft(getClientDb(teacher), { teacher, batch: await createBatch(db, { teachers: [teacher] }) }),
  );
});
