import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import { groupByKey } from '../../domain/arrays.js';
import { normalizeName } from '../../domain/personNames.js';
import { rosterFileSchema } from '../../domain/roster.js';
import { parseRosterFile } from '../../parsers/roster.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createDirectory, listRelatedProfiles } from './directory.js';
import { listRowPeople, planRow } from './planning.js';

/** Includes the enrolments that were transferred from the batch, because an import leaves those unchanged. */
async function listBatchEnrolments(db, batchId) {
  const enrolments = db.collection('enrolments').select('studentId', 'studentName', 'status');
  return [
    ...(await listDocuments(enrolments.where('batchId', '==', batchId))),
    ...(await listDocuments(enrolments.where('previousBatchIds', 'array-contains', batchId))),
  ];
}

/** Returns a Map from a normalized name in the file to the batch's students who have it and a phone outside the file. */
async function loadNamesakes(db, { students, enrolments, relatedProfiles }) {
  const names = new Set(students.map(({ name }) => normalizeName(name)));
  const relatedIds = new Set(relatedProfiles.map(({ id }) => id));
  const profiles = await Promise.all(
    enrolments
      .filter(({ studentId, studentName }) => !relatedIds.has(studentId) && names.has(normalizeName(studentName)))
      .map(({ studentId }) => getDocument(db, 'users', studentId)),
  );
  const visibleStudents = profiles.filter((profile) => profile?.role === 'student' && !profile.deletionRequestedAt);
  return groupByKey(visibleStudents, ({ name }) => normalizeName(name));
}

function describePlan({ error, nearMatches, student }, enrolledStudentIds) {
  if (error) {
    return { outcome: 'error', ...error };
  }
  if (nearMatches) {
    return { outcome: 'nearMatch', nearMatches };
  }
  if (enrolledStudentIds.has(student.id)) {
    return { outcome: 'enrolled' };
  }
  return { outcome: student.isNew ? 'new' : 'existing' };
}

/** Parses a roster and returns `{ columns, columnMapping, rows }`, with each row's `outcome`. Writes nothing. */
export async function previewRoster({ db, caller, otpSettings }, input) {
  const { batchId, base64, ...fileOptions } = parseInput(rosterFileSchema, input);
  assertRole(caller, 'admin');
  const batch = await getRequiredDocument(db, 'batches', batchId);

  const { students, errors, columns, columnMapping } = await parseRosterFile({
    ...fileOptions,
    bytes: Buffer.from(base64, 'base64'),
    currency: batch.currency,
  });
  if (!columnMapping) {
    const { message, ...details } = errors[0];
    throw new HttpsError('invalid-argument', message, details);
  }

  const relatedProfiles = await listRelatedProfiles(db, students.flatMap(listRowPeople));
  const enrolments = await listBatchEnrolments(db, batchId);
  const namesakesByName = await loadNamesakes(db, { students, enrolments, relatedProfiles });
  const enrolledStudentIds = new Set(
    enrolments.filter(({ status }) => status !== 'pending_payment').map(({ studentId }) => studentId),
  );

  const { allowedCountries } = otpSettings;
  const options = { directory: createDirectory(relatedProfiles), batch, allowedCountries, generateUserId: randomUUID };
  const plannedRows = students.map((row) => {
    const plan = planRow(row, { ...options, namesakes: namesakesByName.get(normalizeName(row.name)) });
    return { ...row, ...describePlan(plan, enrolledStudentIds) };
  });
  const errorRows = errors.filter(({ rowNumber }) => rowNumber).map((error) => ({ ...error, outcome: 'error' }));

  const rows = [...plannedRows, ...errorRows].sort((first, second) => first.rowNumber - second.rowNumber);
  return { columns, columnMapping, rows };
}
