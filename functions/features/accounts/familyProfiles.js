import { buildUserDocument, FAMILY_ROLES, newProfileSchema, otpSchema } from '../../domain/accounts.js';
import { switchProfileSchema } from '../../domain/family.js';
import { assertRole, createPermissionError } from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createSignInToken } from './authUsers.js';
import { consumeCode } from './otpChallenges.js';
import { hasPin, savePin, verifyPin } from './parentPins.js';
import { assertPhoneAccepts, isSamePerson } from './sharedPhones.js';
import { listUsersByPhone } from './userQueries.js';

function isVisibleFamilyProfile({ role, deletionRequestedAt }) {
  return FAMILY_ROLES.includes(role) && !deletionRequestedAt;
}

function compareProfiles(first, second) {
  return FAMILY_ROLES.indexOf(first.role) - FAMILY_ROLES.indexOf(second.role) || first.name.localeCompare(second.name);
}

/** Returns `[{ id, name, role, hasPin }]` for the `profiles` that can be opened, students first. */
export function describeFamilyProfiles(db, profiles) {
  return Promise.all(
    profiles
      .filter(isVisibleFamilyProfile)
      .sort(compareProfiles)
      .map(async ({ id, name, role }) => ({ id, name, role, hasPin: role === 'parent' && (await hasPin(db, id)) })),
  );
}

/** Returns the user `userId` if it is a visible student or parent with `phone`. */
export async function getFamilyProfile(db, { userId, phone }) {
  const profile = await getDocument(db, 'users', userId);
  if (profile?.phone !== phone || !isVisibleFamilyProfile(profile)) {
    throw createPermissionError(`User ${userId} is not a visible student or parent with the verified phone`);
  }
  return profile;
}

export async function listFamilyProfiles({ db, caller }) {
  assertRole(caller, ...FAMILY_ROLES);
  return { profiles: await describeFamilyProfiles(db, await listUsersByPhone(db, caller.phone)) };
}

export async function switchProfile(context, input) {
  const { db, auth, caller } = context;
  const { userId, pin, code } = parseInput(switchProfileSchema, input);
  assertRole(caller, ...FAMILY_ROLES);
  const profile = await getFamilyProfile(db, { userId, phone: caller.phone });

  if (profile.role === 'parent' && (await hasPin(db, userId))) {
    await verifyPin(context, userId, pin);
  } else if (profile.role === 'parent') {
    // A child's own device can hold a session, so the first PIN needs the phone that receives the SMS.
    await consumeCode(context, caller.phone, parseInput(otpSchema, code));
    await savePin(context, userId, pin);
  }
  return { token: await createSignInToken(auth, profile) };
}

/** Creates a student or parent with the caller's phone. Idempotent for the same role and name. */
export async function addFamilyProfile({ db, caller, now }, input) {
  const { name, role } = parseInput(newProfileSchema, input);
  assertRole(caller, ...FAMILY_ROLES);
  const { phone, language } = caller;

  await db.runTransaction(async (transaction) => {
    const profiles = await listUsersByPhone(db, phone, transaction);
    if (profiles.filter(isVisibleFamilyProfile).some((profile) => isSamePerson(profile, { name, role }))) {
      return;
    }
    const reference = db.collection('users').doc();
    assertPhoneAccepts(profiles, { id: reference.id, name, role });
    transaction.create(reference, { ...buildUserDocument({ role, name, phone, now }), language });
  });
}
