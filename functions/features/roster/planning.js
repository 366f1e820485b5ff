import { MAX_WARD_COUNT } from '../../domain/parents.js';
import { getPhoneCountry } from '../../domain/phone.js';
import { DEFAULT_PARENT_NAME } from '../../domain/roster.js';
import { computeRosterKey } from './directory.js';
import { matchPerson } from './matching.js';

const PHONE_FIELDS = { student: 'phone', parent: 'parentPhone' };

/** Returns the student of `row`, followed by the parent if the row has a parent's phone. */
export function listRowPeople({ name, phone, parentName, parentPhone, decisions }) {
  const people = [
    { role: 'student', name, phone, decision: decisions?.student },
    { role: 'parent', name: parentName ?? DEFAULT_PARENT_NAME, phone: parentPhone, decision: decisions?.parent },
  ];
  return people.filter((person) => person.phone);
}

/** Adds the roster key of `person` to its matched or new profile, so that later rows find it. */
function recordProfile({ directory, generateUserId }, person, matchedProfile) {
  const { role, name, phone } = person;
  const profile = matchedProfile ?? { id: generateUserId(), role, name, phone, rosterKeys: [], isNew: true };
  const rosterKey = computeRosterKey(person);
  if (profile.rosterKeys.includes(rosterKey)) {
    return profile;
  }
  const changedProfile = { ...profile, rosterKeys: [...profile.rosterKeys, rosterKey], isChanged: true };
  directory.addProfile(changedProfile);
  return changedProfile;
}

/**
 * Returns what importing `row` does, without writing: `{ student, parent }` (profiles), `{ error }`,
 * or `{ nearMatches }` (the candidates by role). Call it in file order, because it adds to `options.directory`.
 */
export function planRow(row, options) {
  const { directory, batch, allowedCountries, namesakes = [] } = options;
  if (row.paidAmount > batch.feeAmount) {
    return { error: { reason: 'paid-above-fee', field: 'paidAmount' } };
  }

  const matches = listRowPeople(row).map((person) =>
    allowedCountries.includes(getPhoneCountry(person.phone))
      ? { person, ...matchPerson(directory, person, person.role === 'student' ? namesakes : []) }
      : { person, reason: 'country-not-allowed' },
  );

  const refusedMatch = matches.find(({ reason }) => reason);
  if (refusedMatch) {
    return { error: { reason: refusedMatch.reason, field: PHONE_FIELDS[refusedMatch.person.role] } };
  }
  const undecidedMatches = matches.filter(({ candidates }) => candidates);
  if (undecidedMatches.length > 0) {
    return { nearMatches: undecidedMatches.map(({ person, candidates }) => ({ role: person.role, candidates })) };
  }
  const [studentMatch, parentMatch] = matches;
  const otherWardIds = parentMatch?.profile?.wardIds?.filter((wardId) => wardId !== studentMatch.profile?.id) ?? [];
  if (otherWardIds.length >= MAX_WARD_COUNT) {
    return { error: { reason: 'ward-limit', field: 'parentPhone' } };
  }

  const [student, parent = null] = matches.map(({ person, profile }) => recordProfile(options, person, profile));
  if (parent) {
    directory.addProfile({ ...parent, wardIds: [...otherWardIds, student.id] });
  }
  return { student, parent };
}
