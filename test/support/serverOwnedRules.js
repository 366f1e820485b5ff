import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { db, testAccess, waitForAnyWrite } from './rules.js';

function attemptEveryWrite(clientDb, path, fields) {
  const reference = doc(clientDb, path);
  return waitForAnyWrite([
    setDoc(doc(collection(clientDb, reference.parent.path)), fields),
    updateDoc(reference, fields),
    deleteDoc(reference),
  ]);
}

/**
 * Declares the access tests of a document that only the server writes. `buildDocument(fixture)` returns
 * `{ path, fields }`. `readers` can get it, and `listers` can list its collection without a filter.
 */
export function testServerOwnedDocument(description, { readers, listers = ['admin'], buildDocument }) {
  async function createStoredDocument(fixture) {
    const { path, fields } = await buildDocument(fixture);
    await db.doc(path).set(fields, { merge: true });
    return { path, fields };
  }

  testAccess(`reading ${description}`, {
    allowed: readers,
    createDocuments: createStoredDocument,
    sendRequest: (clientDb, { path }) => getDoc(doc(clientDb, path)),
  });
  testAccess(`listing the collection of ${description}`, {
    allowed: listers,
    createDocuments: createStoredDocument,
    sendRequest: (clientDb, { path }) => getDocs(doc(clientDb, path).parent),
  });
  testAccess(`creating, updating or deleting ${description}`, {
    allowed: [],
    createDocuments: createStoredDocument,
    sendRequest: (clientDb, { path, fields }) => attemptEveryWrite(clientDb, path, fields),
  });
}
