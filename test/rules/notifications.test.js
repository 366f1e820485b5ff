import { addDoc, deleteDoc, doc, getDocs, serverTimestamp, updateDoc } from 'firebase/firestore';
import { createFeedItem } from '../support/parentFactories.js';
import { db, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const OWNER_PERSONAS = ['student', 'suspendedStudent'];

async function createStoredNotification({ student }) {
  return { path: `users/${student.id}/notifications/${(await createFeedItem(db, student)).id}` };
}

testAccess("listing a student's feed", {
  allowed: OWNER_PERSONAS,
  createDocuments: createStoredNotification,
  sendRequest: (clientDb, { path }) => getDocs(doc(clientDb, path).parent),
});
testAccess('marking a feed item as read', {
  allowed: OWNER_PERSONAS,
  createDocuments: createStoredNotification,
  sendRequest: (clientDb, { path }) => updateDoc(doc(clientDb, path), { readAt: serverTimestamp() }),
});
testAccess("changing a feed item's href", {
  allowed: [],
  createDocuments: createStoredNotification,
  sendRequest: (clientDb, { path }) => updateDoc(doc(clientDb, path), { readAt: serverTimestamp(), href: '/fees' }),
});
testAccess('creating a feed item', {
  allowed: [],
  createDocuments: createStoredNotification,
  sendRequest: (clientDb, { path }) => addDoc(doc(clientDb, path).parent, { readAt: serverTimestamp() }),
});
testAccess('deleting a feed item', {
  allowed: [],
  createDocuments: createStoredNotification,
  sendRequest: (clientDb, { path }) => deleteDoc(doc(clientDb, path)),
});

testServerOwnedDocument('a class reminder marker', {
  readers: [],
  listers: [],
  buildDocument: () => ({ path: 'classReminders/marker', fields: { expiresAt: new Date() } }),
});
