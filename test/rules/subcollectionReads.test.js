// Reads of one document. The feature's own tests cover listing and writing these collections.
import { doc, getDoc } from 'firebase/firestore';
import { createDoubt } from '../support/doubtFactories.js';
import { createSession } from '../support/liveClassFactories.js';
import { createChannel } from '../support/parentFactories.js';
import { db, testAccess } from '../support/rules.js';

const OWNERS = ['student', 'suspendedStudent'];
const BATCH_READERS = ['student', 'otherStudent', 'teacher', 'admin'];

/** `createParentDocument(fixture)` resolves to the path of the document that holds the subcollection. */
function testSubcollectionRead(description, { collectionName, allowed, createParentDocument }) {
  testAccess(`reading ${description}`, {
    allowed,
    async createDocuments(fixture) {
      const path = `${await createParentDocument(fixture)}/${collectionName}/item`;
      await db.doc(path).set({ batchId: fixture.batch.id });
      return { path };
    },
    sendRequest: (clientDb, { path }) => getDoc(doc(clientDb, path)),
  });
}

for (const collectionName of ['notifications', 'playbackPositions', 'reviewCards']) {
  testSubcollectionRead(`one of a student's ${collectionName}`, {
    collectionName,
    allowed: OWNERS,
    createParentDocument: ({ student }) => `users/${student.id}`,
  });
}

testSubcollectionRead('a test draft', {
  collectionName: 'testDrafts',
  allowed: ['teacher'],
  createParentDocument: ({ teacher }) => `users/${teacher.id}`,
});

for (const collectionName of ['participants', 'handRaises', 'publishers', 'messages', 'chatCooldowns']) {
  testSubcollectionRead(`one of the ${collectionName} of a class`, {
    collectionName,
    allowed: collectionName === 'chatCooldowns' ? [] : BATCH_READERS,
    createParentDocument: async ({ batch, teacher }) =>
      `liveSessions/${(await createSession(db, { batch, teacher, status: 'live' })).id}`,
  });
}

testSubcollectionRead('a reply', {
  collectionName: 'replies',
  allowed: ['student', 'suspendedStudent', 'teacher', 'admin'],
  createParentDocument: async ({ batch, student }) => `doubts/${(await createDoubt(db, { batch, student })).id}`,
});

testSubcollectionRead("a message of another parent's chat", {
  collectionName: 'messages',
  allowed: ['teacher'],
  async createParentDocument(members) {
    const channel = await createChannel(db, { ...members, parent: { id: 'other-parent', name: 'Anil Nair' } });
    return `chatChannels/${channel.id}`;
  },
});
