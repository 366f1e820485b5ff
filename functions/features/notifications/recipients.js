import { splitIntoChunks } from '../../domain/arrays.js';
import { listDocuments } from '../../runtime/documents.js';
import { sendNotification } from './sendNotification.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;

export async function listBatchStudentIds(db, batchId) {
  const query = db.collection('enrolments').where('batchId', '==', batchId).where('status', '==', 'active');
  return (await listDocuments(query.select('studentId'))).map(({ studentId }) => studentId);
}

export async function listUserIds(db, roles) {
  return (await listDocuments(db.collection('users').where('role', 'in', roles).select())).map(({ id }) => id);
}

/** Returns the approved links of all `studentIds`. */
export async function listParentLinks(db, studentIds) {
  const approvedLinks = db.collection('parentLinks').where('status', '==', 'approved');
  const linkChunks = await Promise.all(
    splitIntoChunks(studentIds, MAX_IN_FILTER_VALUE_COUNT).map((chunk) =>
      listDocuments(approvedLinks.where('studentId', 'in', chunk)),
    ),
  );
  return linkChunks.flat();
}

export async function listParentIds(db, studentIds) {
  return (await listParentLinks(db, studentIds)).map(({ parentId }) => parentId);
}

export async function notifyBatchStudents(context, batchId, notification) {
  await sendNotification(context, { ...notification, recipientIds: await listBatchStudentIds(context.db, batchId) });
}
