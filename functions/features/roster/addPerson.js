import { HttpsError } from 'firebase-functions/v2/https';
import { buildUserDocument } from '../../domain/accounts.js';
import { newPersonSchema } from '../../domain/roster.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { assertCountryAllowed } from '../accounts/otpChallenges.js';
import { assertPhoneAccepts, isSamePerson } from '../accounts/sharedPhones.js';
import { assertVisible, listUsersByPhone } from '../accounts/userQueries.js';
import { enrolImportedStudents } from '../fees/importedEnrolment.js';

function findOrCreateProfile(context, person) {
  const { db, now } = context;

  return db.runTransaction(async (transaction) => {
    const profiles = await listUsersByPhone(db, person.phone, transaction);
    const storedProfile = profiles.find((profile) => isSamePerson(profile, person));
    if (storedProfile) {
      assertVisible(storedProfile);
      return storedProfile;
    }

    const profile = { id: db.collection('users').doc().id, ...person };
    assertPhoneAccepts(profiles, profile);
    transaction.create(db.doc(`users/${profile.id}`), buildUserDocument({ ...person, now }));
    addAuditEntry(transaction, context, {
      category: 'role',
      action: 'personAdded',
      target: profile,
      details: { role: person.role },
    });
    return profile;
  });
}

/** Adds one student or teacher and returns `{ userId }`. A profile with the same role, name and phone is reused. */
export async function addPerson(context, input) {
  const { batchId, paidAmount, ...person } = parseInput(newPersonSchema, input);
  assertRole(context.caller, 'admin');
  assertCountryAllowed(context, person.phone);

  const batch = batchId && person.role === 'student' ? await getRequiredDocument(context.db, 'batches', batchId) : null;
  if (batch && paidAmount > batch.feeAmount) {
    throw new HttpsError('out-of-range', `paidAmount (${paidAmount}) exceeds feeAmount (${batch.feeAmount})`, {
      reason: 'paid-above-fee',
    });
  }

  const profile = await findOrCreateProfile(context, person);
  if (batch) {
    await context.db.runTransaction((transaction) =>
      enrolImportedStudents(context, transaction, batch, [{ student: profile, paidAmount }]),
    );
  }
  return { userId: profile.id };
}
