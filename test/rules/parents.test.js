import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDoc, collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, updateDoc } from 'firebase/firestore';
import { createDocument, createUser } from '../support/factories.js';
import { createChannel, createLinkedFamily } from '../support/parentFactories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

// The documents below belong to a parent who is none of the personas.
const OTHER_PARENT = { id: 'other-parent', name: 'Anil Nair' };

testServerOwnedDocument("another parent's link", {
  readers: ['student', 'suspendedStudent', 'admin'],
  buildDocument: ({ student }) => ({
    path: `parentLinks/${OTHER_PARENT.id}_${student.id}`,
    fields: { parentId: OTHER_PARENT.id, studentId: student.id, status: 'approved' },
  }),
});

testServerOwnedDocument("another parent's link request", {
  readers: ['admin'],
  buildDocument: ({ student }) => ({
    path: 'parentLinkRequests/request',
    fields: { parentId: OTHER_PARENT.id, phone: student.phone },
  }),
});

testServerOwnedDocument('a link code', {
  readers: ['admin'],
  listers: [],
  buildDocument: ({ student }) => ({ path: 'linkCodes/ABCD2345', fields: { studentId: student.id } }),
});

testServerOwnedDocument("another parent's chat channel", {
  readers: ['teacher'],
  listers: [],
  buildDocument: ({ teacher, student }) => ({
    path: 'chatChannels/channel',
    fields: { parentId: OTHER_PARENT.id, teacherId: teacher.id, studentId: student.id, isActive: true },
  }),
});

for (const collectionName of ['parentLinks', 'parentLinkRequests']) {
  test(`allows a parent listing their own ${collectionName}`, async () => {
    const parent = await createUser(db, 'parent');

    await assertSucceeds(listWhere(getClientDb(parent), collectionName, { parentId: parent.id }));
  });

  test(`denies a parent approving their own document in ${collectionName}`, async () => {
    const parent = await createUser(db, 'parent');
    const { id } = await createDocument(db, collectionName, { parentId: parent.id, status: 'rejected' });

    await assertFails(updateDoc(doc(getClientDb(parent), collectionName, id), { status: 'approved' }));
  });
}

async function createStoredMessage(members) {
  const channel = await createChannel(db, { ...members, parent: OTHER_PARENT });
  const messagesPath = `chatChannels/${channel.id}/messages`;
  const message = await createDocument(db, messagesPath, { authorId: members.teacher.id, text: 'Hello' });
  return { messagesPath, message };
}

function sendMessage(clientDb, messagesPath, fields) {
  return addDoc(collection(clientDb, messagesPath), { text: 'Hello', createdAt: serverTimestamp(), ...fields });
}

testAccess("listing the messages of another parent's chat", {
  allowed: ['teacher'],
  createDocuments: createStoredMessage,
  sendRequest: (clientDb, { messagesPath }) => getDocs(collection(clientDb, messagesPath)),
});

testAccess("writing in another parent's chat", {
  allowed: ['teacher'],
  createDocuments: createStoredMessage,
  sendRequest: (clientDb, { messagesPath, user }) =>
    sendMessage(clientDb, messagesPath, { authorId: user?.id ?? 'none' }),
});

testAccess('editing a chat message', {
  allowed: [],
  createDocuments: createStoredMessage,
  sendRequest: (clientDb, { messagesPath, message }) =>
    updateDoc(doc(clientDb, messagesPath, message.id), { text: 'Edited' }),
});

testAccess('deleting a chat message', {
  allowed: [],
  createDocuments: createStoredMessage,
  sendRequest: (clientDb, { messagesPath, message }) => deleteDoc(doc(clientDb, messagesPath, message.id)),
});

async function sendAsParent({ channelFields, messageFields } = {}) {
  const family = await createLinkedFamily(db);
  const channel = await createChannel(db, family, channelFields);
  return sendMessage(getClientDb(family.parent), `chatChannels/${channel.id}/messages`, {
    authorId: family.parent.id,
    ...messageFields,
  });
}

async function readChannelAsParent(channelFields) {
  const family = await createLinkedFamily(db);
  const channel = await createChannel(db, family, channelFields);
  return getDoc(doc(getClientDb(family.parent), 'chatChannels', channel.id));
}

test('allows a parent reading their channel', () => assertSucceeds(readChannelAsParent()));
test('denies a parent reading the channel of a revoked link', () =>
  assertFails(readChannelAsParent({ isActive: false })));
test('allows a parent writing in their channel', () => assertSucceeds(sendAsParent()));
test('denies a parent writing in the channel of a revoked link', () =>
  assertFails(sendAsParent({ channelFields: { isActive: false } })));

const INVALID_MESSAGES = {
  "another user's authorId": { authorId: 'other' },
  'blank text': { text: ' ' },
  'text of 2,001 characters': { text: 'a'.repeat(2001) },
  'a client timestamp': { createdAt: new Date(0) },
  'an unknown field': { isPinned: true },
};

for (const [description, messageFields] of Object.entries(INVALID_MESSAGES)) {
  test(`denies a chat message with ${description}`, () => assertFails(sendAsParent({ messageFields })));
}
