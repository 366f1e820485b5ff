import { HOUR_MS } from '../../domain/durations.js';
import { listDocuments } from '../../runtime/documents.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { buildRecordsQuery, DELETED_RECORDS, RETAINED_RECORDS } from './userRecords.js';

const HOURLY_EXPORT_LIMIT = 5;
const PERSONAL_FILE_SCOPES = ['doubt', 'submission'];
const EXPORTED_RECORDS = [...DELETED_RECORDS, ...RETAINED_RECORDS].filter(({ isShared }) => !isShared);

/** Returns `{ collectionName: documents }` for the collections in which the user has documents. */
async function collectRecords(db, userId) {
  const subcollections = await db.doc(`users/${userId}`).listCollections();
  const sources = [
    ...subcollections.map((subcollection) => [subcollection.id, subcollection]),
    ...EXPORTED_RECORDS.map((record) => [record.collectionName, buildRecordsQuery(db, record, userId)]),
  ];

  const results = await Promise.all(sources.map(async ([name, query]) => [name, await listDocuments(query)]));

  const records = {};
  for (const [collectionName, documents] of results) {
    if (documents.length > 0) {
      records[collectionName] = [...(records[collectionName] ?? []), ...documents];
    }
  }
  return records;
}

async function listPersonalFiles(mediaStore, userId) {
  const pathLists = await Promise.all(
    PERSONAL_FILE_SCOPES.map((scope) => mediaStore.listPaths(`users/${userId}/${scope}/`)),
  );
  return Promise.all(
    pathLists.flat().map(async (path) => ({ path, temporaryUrl: await mediaStore.createDownloadUrl(path) })),
  );
}

/** Returns `{ json }`: the caller's profile, records and uploaded files. */
export async function exportUserData(context) {
  const { db, mediaStore, caller, now } = context;
  await consumeRateLimits(context, [
    { key: `data-export-${caller.id}`, limit: HOURLY_EXPORT_LIMIT, windowMs: HOUR_MS },
  ]);

  const { searchTerms, rosterKeys, pushId, ...profile } = caller;
  const records = await collectRecords(db, caller.id);
  const files = mediaStore ? await listPersonalFiles(mediaStore, caller.id) : [];
  return { json: JSON.stringify({ exportedAt: now, profile, ...records, files }, null, 2) };
}
