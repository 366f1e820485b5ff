import { areNamesSimilar } from '../../domain/personNames.js';
import { DEFAULT_PARENT_NAME, NEW_PERSON } from '../../domain/roster.js';
import { findPhoneConflict, isSamePerson } from '../accounts/sharedPhones.js';

function findProfile(directory, person) {
  const profiles = directory.listByPhone(person.phone);
  const visibleParents = profiles.filter(({ role, deletionRequestedAt }) => role === 'parent' && !deletionRequestedAt);
  const isOnlyParent = person.role === 'parent' && person.name === DEFAULT_PARENT_NAME && visibleParents.length === 1;

  return (
    profiles.find((profile) => isSamePerson(profile, person)) ??
    directory.findByRosterKey(person) ??
    (isOnlyParent ? visibleParents[0] : null)
  );
}

/** A name that no roster has confirmed can be a nickname or in another script, so any such profile is a near match. */
function isNearMatch(profile, person) {
  const isUnnamed = [profile.name, person.name].includes(DEFAULT_PARENT_NAME);
  const isUnconfirmed = profile.rosterKeys.length === 0 && !profile.deletionRequestedAt;
  return profile.role === person.role && (isUnnamed || isUnconfirmed || areNamesSimilar(profile.name, person.name));
}

function acceptProfile(profile, person) {
  if (profile.deletionRequestedAt) {
    return { reason: 'user-hidden' };
  }
  return profile.role === person.role ? { profile } : { reason: 'role-changed' };
}

/**
 * Matches `person` (`{ role, name, phone, decision }`). Returns `{ profile }`, with null for a new person,
 * or `{ candidates }` if the admin must decide, or `{ reason }` if the person cannot be imported.
 * `namesakes` are further candidates that have another phone.
 */
export function matchPerson(directory, person, namesakes = []) {
  const exactProfile = findProfile(directory, person);
  if (exactProfile) {
    return acceptProfile(exactProfile, person);
  }
  if (person.decision && person.decision !== NEW_PERSON) {
    const chosenProfile = findProfile(directory, { role: person.role, ...person.decision });
    return chosenProfile ? acceptProfile(chosenProfile, person) : { reason: 'match-changed' };
  }

  const profiles = directory.listByPhone(person.phone);
  const nearMatches = profiles.filter((profile) => isNearMatch(profile, person));
  if (nearMatches.some(({ deletionRequestedAt }) => deletionRequestedAt)) {
    return { reason: 'user-hidden' };
  }
  const candidates = [...nearMatches, ...namesakes];
  if (candidates.length > 0 && !person.decision) {
    return { candidates: candidates.map(({ name, phone }) => ({ name, phone })) };
  }
  const reason = findPhoneConflict(profiles, person);
  return reason ? { reason } : { profile: null };
}
