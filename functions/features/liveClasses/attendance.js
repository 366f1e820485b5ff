import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { summarizeAttendance } from '../../domain/attendance.js';
import { joinIds } from '../../domain/ids.js';
import { countDocuments, listDocuments } from '../../runtime/documents.js';
import { buildActiveEnrolmentsQuery } from '../courses/enrolmentQueries.js';
import { getSessionReference } from './sessions.js';

const RECORDS_PER_TRANSACTION = 200;

/** A record and its summary counts commit together, and an existing record is skipped, so a retry counts once. */
function writeMissingRecords(db, records) {
  const references = records.map(({ sessionId, studentId }) => db.doc(`attendance/${joinIds(sessionId, studentId)}`));

  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    records.forEach((record, recordIndex) => {
      if (snapshots[recordIndex].exists) {
        return;
      }
      const { batchId, studentId, isPresent } = record;
      const summary = {
        batchId,
        studentId,
        heldClassCount: FieldValue.increment(1),
        attendedClassCount: FieldValue.increment(isPresent ? 1 : 0),
      };
      transaction.create(references[recordIndex], record);
      transaction.set(db.doc(`studentSummaries/${joinIds(batchId, studentId)}`), summary, { merge: true });
    });
  });
}

/** Writes the attendance of every active student of an ended session, and the session's totals. */
export async function recordAttendance(db, session) {
  const { id: sessionId, batchId } = session;
  const sessionReference = getSessionReference(db, sessionId);
  const [enrolments, participants] = await Promise.all([
    listDocuments(buildActiveEnrolmentsQuery(db, batchId).select('studentId', 'studentName')),
    listDocuments(sessionReference.collection('participants')),
  ]);
  const participantsById = new Map(participants.map((participant) => [participant.id, participant]));

  const records = enrolments.map(({ studentId, studentName }) => ({
    sessionId,
    sessionTitle: session.title,
    startAt: session.startAt,
    batchId,
    studentId,
    studentName,
    ...summarizeAttendance(participantsById.get(studentId), session),
  }));
  await Promise.all(splitIntoChunks(records, RECORDS_PER_TRANSACTION).map((chunk) => writeMissingRecords(db, chunk)));

  const recordsQuery = db.collection('attendance').where('sessionId', '==', sessionId);
  await sessionReference.update({
    studentCount: await countDocuments(recordsQuery),
    presentCount: await countDocuments(recordsQuery.where('isPresent', '==', true)),
  });
}
