import { createHash } from 'node:crypto';
import { splitIntoChunks } from '../../domain/arrays.js';
import { normalizeName } from '../../domain/personNames.js';
import { MAX_IN_FILTER_VALUE_COUNT } from '../../domain/queryLimits.js';
import { listDocuments } from '../../runtime/documents.js';

const MAX_CONCURRENT_QUERY_COUNT = 20;
const PROFILE_FIELDS = ['role', 'name', 'phone', 'rosterKeys', 'wardIds', 'deletionRequestedAt'];

/**
 * Identifies a person as a roster spells them. `users.rosterKeys` holds the keys that matched a profile,
 * so that the same file still matches after a change of name or number.
 */
export function computeRosterKey({ role, phone, name }) {
  return createHash('sha256')
    .update(`${role} ${phone} ${normalizeName(name)}`)
    .digest('base64url');
}

/** Returns an in-memory index of profiles, to which an import adds the people of earlier rows. */
export function createDirectory(storedProfiles) {
  const profilesByPhone = new Map();
  const profilesByKey = new Map();

  function addProfile(profile) {
    if (!profilesByPhone.has(profile.phone)) {
      profilesByPhone.set(profile.phone, new Map());
    }
    profilesByPhone.get(profile.phone).set(profile.id, profile);
    profile.rosterKeys.forEach((rosterKey) => profilesByKey.set(rosterKey, profile));
  }

  storedProfiles.forEach((profile) => addProfile({ rosterKeys: [], ...profile }));
  return {
    /** Replaces a profile that has the same id. */
    addProfile,
    listByPhone: (phone) => [...(profilesByPhone.get(phone)?.values() ?? [])],
    findByRosterKey: (person) => profilesByKey.get(computeRosterKey(person)),
  };
}

async function listUsersByValues(db, { field, operator, values }, transaction) {
  const queries = splitIntoChunks([...new Set(values)], MAX_IN_FILTER_VALUE_COUNT).map((valueChunk) =>
    db
      .collection('users')
      .where(field, operator, valueChunk)
      .select(...PROFILE_FIELDS),
  );
  const users = [];
  for (const queryChunk of splitIntoChunks(queries, MAX_CONCURRENT_QUERY_COUNT)) {
    users.push(...(await Promise.all(queryChunk.map((query) => listDocuments(query, transaction)))).flat());
  }
  return users;
}

/** Returns the stored profiles that have the phone or the roster key of one of `people`. */
export async function listRelatedProfiles(db, people, transaction) {
  const phoneFilter = { field: 'phone', operator: 'in', values: people.map(({ phone }) => phone) };
  const keyFilter = { field: 'rosterKeys', operator: 'array-contains-any', values: people.map(computeRosterKey) };
  return [
    ...(await listUsersByValues(db, phoneFilter, transaction)),
    ...(await listUsersByValues(db, keyFilter, transaction)),
  ];
}
