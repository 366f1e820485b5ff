import { FieldPath } from 'firebase-admin/firestore';
import { addLocalDays, getInstant, getLocalDate, getLocalTime } from '../../domain/calendar.js';
import { exportSchema } from '../../domain/exports.js';
import { assertRole } from '../../runtime/authorization.js';
import { buildCsv } from '../../runtime/csv.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { listHiddenUserIds } from '../accounts/userQueries.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';
import { EXPORT_TABLES } from './tables.js';

export const EXPORT_PAGE_SIZE = 2000;

function buildPageQuery(db, table, { batchId, firstDate, lastDate, cursor }, timeZone) {
  let query = db.collection(table.collectionName);
  if (batchId) {
    query = query.where('batchId', '==', batchId);
  }
  if (table.hasPeriod) {
    query = query
      .where(table.dateField, '>=', getInstant(firstDate, '00:00', timeZone))
      .where(table.dateField, '<', getInstant(addLocalDays(lastDate, 1), '00:00', timeZone));
  }
  query = query.orderBy(table.dateField).orderBy(FieldPath.documentId()).limit(EXPORT_PAGE_SIZE);
  return cursor ? query.startAfter(cursor.instant, cursor.id) : query;
}

/** Adds the current batch name to each record, and removes the names of accounts that await deletion. */
async function resolveNames(db, records) {
  const batchIds = [...new Set(records.map(({ batchId }) => batchId))];
  const batches = await Promise.all(batchIds.map((batchId) => getDocument(db, 'batches', batchId)));
  const batchNames = new Map(batchIds.map((batchId, index) => [batchId, batches[index]?.name]));
  const hiddenUserIds = await listHiddenUserIds(db);

  return records.map((record) => ({
    ...record,
    batchName: batchNames.get(record.batchId),
    studentName: hiddenUserIds.has(record.studentId) ? null : record.studentName,
  }));
}

/**
 * Returns `{ text, rowCount, nextCursor }` for one page of an export. The file is the concatenation of every `text`,
 * and `nextCursor` is null on its last page.
 */
export async function exportCsvPage({ db, caller }, input) {
  const request = parseInput(exportSchema, input);
  assertRole(caller, 'admin');
  const table = EXPORT_TABLES[request.kind];
  const { timeZone } = await getInstituteSettings(db);
  const format = {
    formatDate: (instant) => getLocalDate(instant, timeZone),
    formatTime: (instant) => getLocalTime(instant, timeZone),
  };

  const records = await resolveNames(db, await listDocuments(buildPageQuery(db, table, request, timeZone)));
  const headerRow = table.columns.map(([header]) => header);
  const rows = records.map((record) => table.columns.map(([, getCell]) => getCell(record, format)));
  const csv = buildCsv([headerRow, ...rows]);

  const lastRecord = records[EXPORT_PAGE_SIZE - 1];
  return {
    text: request.cursor ? csv.slice(buildCsv([headerRow]).length) : csv,
    rowCount: rows.length,
    nextCursor: lastRecord ? { instant: lastRecord[table.dateField].toISOString(), id: lastRecord.id } : null,
  };
}
