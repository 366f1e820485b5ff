import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createUser } from '../support/factories.js';
import { db, getClientDb, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

async function updateOwnProfile(changes) {
  const student = await createUser(db, 'student');
  return updateDoc(doc(getClientDb(student), 'users', student.id), changes);
}

testAccess("reading a student's profile", {
  allowed: ['student', 'suspendedStudent', 'admin'],
  sendRequest: (clientDb, { student }) => getDoc(doc(clientDb, 'users', student.id)),
});

testAccess('listing profiles', {
  allowed: ['admin'],
  sendRequest: (clientDb) => getDocs(collection(clientDb, 'users')),
});

testAccess("changing a student's name", {
  allowed: ['student', 'suspendedStudent'],
  sendRequest: (clientDb, { student }) => updateDoc(doc(clientDb, 'users', student.id), { name: 'Om' }),
});

testAccess("deleting a student's profile", {
  allowed: [],
  sendRequest: (clientDb, { student }) => deleteDoc(doc(clientDb, 'users', student.id)),
});

testAccess('creating a profile for another user', {
  allowed: [],
  sendRequest: (clientDb) => setDoc(doc(clientDb, 'users/new-user'), { name: 'Om', role: 'student' }),
});

test('denies a user creating their own profile', async () => {
  const clientDb = getClientDb({ id: 'new-user', role: 'student' });

  await assertFails(setDoc(doc(clientDb, 'users/new-user'), { name: 'Om', role: 'student' }));
});

const REVOCATION_MS = 1_800_000_000_000;
const SESSION_CASES = [
  {
    provider: 'OTP',
    laterClaims: { lastRevocationMs: REVOCATION_MS },
    earlierClaims: { lastRevocationMs: 0, auth_time: 1_800_000_001 },
  },
  { provider: 'Google', laterClaims: { auth_time: 1_800_000_001 }, earlierClaims: { auth_time: 1_799_999_999 } },
];

async function readAfterRevocation(path, claims) {
  const student = await createUser(db, 'student', { id: 'student', sessionsRevokedAt: new Date(REVOCATION_MS) });
  return getDoc(doc(getClientDb(student, claims), path));
}

for (const { provider, laterClaims, earlierClaims } of SESSION_CASES) {
  for (const path of ['users/student', 'settings/institute']) {
    test(`allows reading ${path} to a session by ${provider} that began after sessionsRevokedAt`, () =>
      assertSucceeds(readAfterRevocation(path, laterClaims)));
    test(`denies reading ${path} to a session by ${provider} that began before sessionsRevokedAt`, () =>
      assertFails(readAfterRevocation(path, earlierClaims)));
  }
}

const FIELD_CASES = [
  { field: 'name', validValue: 'अनन्या राव', invalidValue: 'Z' },
  { field: 'name', validValue: 'a'.repeat(60), invalidValue: 'a'.repeat(61) },
  { field: 'email', validValue: 'om@example.com', invalidValue: 'om' },
  { field: 'language', validValue: 'hi', invalidValue: 'xx' },
  { field: 'isNameHidden', validValue: true, invalidValue: 'yes' },
  { field: 'mutedCategories', validValue: ['fees'], invalidValue: ['x'.repeat(300)] },
  { field: 'announcementsReadAt', validValue: serverTimestamp(), invalidValue: new Date(0) },
];

for (const { field, validValue, invalidValue } of FIELD_CASES) {
  test(`allows the owner a valid ${field}`, () => assertSucceeds(updateOwnProfile({ [field]: validValue })));
  test(`denies the owner an invalid ${field}`, () => assertFails(updateOwnProfile({ [field]: invalidValue })));
}

const SERVER_FIELDS = {
  role: 'admin',
  phone: '+919000000009',
  pushId: 'token',
  deletionRequestedAt: new Date(),
  searchTerms: [],
  sessionsRevokedAt: null,
  rosterKeys: [],
};

for (const [field, value] of Object.entries(SERVER_FIELDS)) {
  test(`denies the owner changing ${field}`, () => assertFails(updateOwnProfile({ [field]: value })));
}

testServerOwnedDocument('an audit log entry', {
  readers: ['admin'],
  buildDocument: () => ({ path: 'auditLog/entry', fields: { action: 'roleChanged' } }),
});

for (const collectionName of ['otpChallenges', 'rateLimits', 'parentPins']) {
  testServerOwnedDocument(`a document in ${collectionName}`, {
    readers: [],
    listers: [],
    buildDocument: () => ({ path: `${collectionName}/entry`, fields: { count: 0 } }),
  });
}
