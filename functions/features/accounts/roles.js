import { HttpsError } from 'firebase-functions/v2/https';
import { buildUserDocument, STAFF_ROLES, userRoleSchema } from '../../domain/accounts.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { writeRoleClaim } from './authUsers.js';
import { assertPhoneAccepts } from './sharedPhones.js';
import { assertNotLastAdmin, assertVisible, listUsersByPhone, listVisibleAdmins } from './userQueries.js';

export function listTaughtBatches(db, teacherId, transaction) {
  return listDocuments(db.collection('batches').where('teacherIds', 'array-contains', teacherId), transaction);
}

export function removeBatchTeacher(db, transaction, batch, teacherId) {
  const teacherIds = batch.teacherIds.filter((id) => id !== teacherId);
  const teacherNames = Object.fromEntries(teacherIds.map((id) => [id, batch.teacherNames[id]]));
  transaction.update(db.doc(`batches/${batch.id}`), { teacherIds, teacherNames });
}

export async function setUserRole(context, input) {
  const { db, auth, caller } = context;
  const { userId, role } = parseInput(userRoleSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(db, 'users', userId, transaction);
    assertVisible(user);
    if (user.role === role) {
      return;
    }
    await assertNotLastAdmin(db, user, transaction);
    if (STAFF_ROLES.includes(role)) {
      assertPhoneAccepts(await listUsersByPhone(db, user.phone, transaction), { ...user, role });
    }
    const taughtBatches = await listTaughtBatches(db, userId, transaction);

    taughtBatches.forEach((batch) => removeBatchTeacher(db, transaction, batch, userId));
    transaction.update(db.doc(`users/${userId}`), { role });
    addAuditEntry(transaction, context, {
      category: 'role',
      action: 'roleChanged',
      target: user,
      details: { previousRole: user.role, role },
    });
  });

  await writeRoleClaim(auth, { id: userId, role });
}

/** Creates or promotes the profile with `phone`. Refused once an admin exists. Returns the user id. */
export async function createFirstAdmin(context, { name, phone }) {
  const { db, auth, now } = context;

  const userId = await db.runTransaction(async (transaction) => {
    if ((await listVisibleAdmins(db, 1, transaction)).length > 0) {
      throw new HttpsError('already-exists', 'An admin exists. Grant further admin roles from People in the app.');
    }
    const profiles = await listUsersByPhone(db, phone, transaction);
    profiles.forEach(assertVisible);

    const [storedProfile] = profiles;
    const id = storedProfile?.id ?? db.collection('users').doc().id;
    assertPhoneAccepts(profiles, { id, role: 'admin', name });
    if (storedProfile) {
      transaction.update(db.doc(`users/${id}`), { role: 'admin', name });
    } else {
      transaction.create(db.doc(`users/${id}`), buildUserDocument({ role: 'admin', name, phone, now }));
    }
    addAuditEntry(transaction, context, { category: 'role', action: 'firstAdminCreated', target: { id, name } });
    return id;
  });

  await writeRoleClaim(auth, { id: userId, role: 'admin' });
  return userId;
}
