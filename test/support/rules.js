import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, setLogLevel, where } from 'firebase/firestore';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { createBatchWithMembers, createEnrolledStudent, createParentLink, createUser } from './factories.js';
import { db, projectId } from './functions.js';

export { db };

setLogLevel('silent');
const testEnvironment = await initializeTestEnvironment({
  projectId,
  firestore: {
    host: '127.0.0.1',
    port: ENVIRONMENTS.test.ports.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
after(() => testEnvironment.cleanup());

/** Returns a client SDK database whose token has the id and role of `user`, or no token for null. */
export function getClientDb(user, extraClaims = {}) {
  const context = user
    ? testEnvironment.authenticatedContext(user.id, { role: user.role, ...extraClaims })
    : testEnvironment.unauthenticatedContext();
  return context.firestore();
}

/** Lists the documents of `collectionPath` whose fields equal those of `filters`. */
export function listWhere(clientDb, collectionPath, filters = {}) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(clientDb, collectionPath), ...constraints));
}

/** Resolves if any of `writePromises` is allowed, and otherwise rejects with the first denial. */
export function waitForAnyWrite(writePromises) {
  return Promise.any(writePromises).catch(({ errors }) => Promise.reject(errors[0]));
}

/** Changes the stored document and returns `user` unchanged, as the user's unexpired token describes them. */
async function updateStoredUser(user, changes) {
  await db.doc(`users/${user.id}`).update(changes);
  return user;
}

async function createParent(student, status) {
  const parent = await createUser(db, 'parent');
  await createParentLink(db, { parent, student, status });
  return parent;
}

async function suspendStudent({ batch, student }) {
  await db.doc(`enrolments/${batch.id}_${student.id}`).update({ status: 'suspended' });
  return student;
}

// Each persona is defined relative to the fixture's `student` (the owner), `teacher` and `batch`.
const PERSONAS = {
  signedOut: () => null,
  student: ({ student }) => student,
  otherStudent: ({ batch }) => createEnrolledStudent(db, batch),
  unenrolledStudent: () => createUser(db, 'student'),
  suspendedStudent: suspendStudent,
  hiddenStudent: ({ student }) => updateStoredUser(student, { deletionRequestedAt: new Date() }),
  linkedParent: ({ student }) => createParent(student, 'approved'),
  unlinkedParent: ({ student }) => createParent(student, 'rejected'),
  teacher: ({ teacher }) => teacher,
  otherTeacher: () => createUser(db, 'teacher'),
  demotedTeacher: ({ teacher }) => updateStoredUser(teacher, { role: 'student' }),
  admin: () => createUser(db, 'admin'),
  demotedAdmin: async () => updateStoredUser(await createUser(db, 'admin'), { role: 'teacher' }),
};

export const ACTIVE_PERSONAS = Object.keys(PERSONAS).filter(
  (name) => !['signedOut', 'hiddenStudent', 'demotedTeacher', 'demotedAdmin'].includes(name),
);

/**
 * Declares one test per persona: the request succeeds for those in `allowed` and is denied for all others.
 * `createDocuments({ teacher, batch, student })` writes the documents and can return more fixture fields.
 * `sendRequest(clientDb, { ...fixture, user })` runs as the persona `user`, which is null when signed out.
 */
export function testAccess(description, { allowed, createDocuments, sendRequest }) {
  for (const [personaName, createPersona] of Object.entries(PERSONAS)) {
    const isAllowed = allowed.includes(personaName);

    test(`${isAllowed ? 'allows' : 'denies'} ${personaName} ${description}`, async () => {
      const members = await createBatchWithMembers(db);
      const fixture = { ...members, ...(await createDocuments?.(members)) };
      const user = await createPersona(fixture);
      const clientDb = getClientDb(user);

      await (isAllowed ? assertSucceeds : assertFails)(sendRequest(clientDb, { ...fixture, user }));
      await clientDb.terminate();
    });
  }
}
