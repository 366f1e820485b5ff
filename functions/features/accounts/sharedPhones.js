import { HttpsError } from 'firebase-functions/v2/https';
import { STAFF_ROLES } from '../../domain/accounts.js';
import { MAX_PROFILES_PER_PHONE } from '../../domain/family.js';
import { normalizeName } from '../../domain/personNames.js';

export function isSamePerson(first, second) {
  return first.role === second.role && normalizeName(first.name) === normalizeName(second.name);
}

/** Returns the reason why `person` cannot have the phone that `profiles` have, or null. */
export function findPhoneConflict(profiles, person) {
  const otherProfiles = profiles.filter(({ id }) => id !== person.id);
  if (otherProfiles.length === 0) {
    return null;
  }
  if ([person, ...otherProfiles].some(({ role }) => STAFF_ROLES.includes(role))) {
    return 'staff-phone-shared';
  }
  const sameProfile = otherProfiles.find((profile) => isSamePerson(profile, person));
  if (sameProfile) {
    return sameProfile.deletionRequestedAt ? 'user-hidden' : 'profile-exists';
  }
  if (otherProfiles.every(({ deletionRequestedAt }) => deletionRequestedAt)) {
    return 'phone-hidden';
  }
  return otherProfiles.length >= MAX_PROFILES_PER_PHONE ? 'too-many-profiles' : null;
}

export function assertPhoneAccepts(profiles, person) {
  const reason = findPhoneConflict(profiles, person);
  if (reason) {
    const message = `User ${person.id} (${person.role}) conflicts with the ${profiles.length} profiles of phone`;
    throw new HttpsError('failed-precondition', message, { reason });
  }
}
