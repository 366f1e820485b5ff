import { listDocuments } from '../../runtime/documents.js';
import { buildActiveEnrolmentsQuery } from '../courses/enrolmentQueries.js';
import { listApprovedLinks } from '../parents/parentLinks.js';
import { sendNotification } from './sendNotification.js';

export async function listBatchStudentIds(db, batchId) {
  const query = buildActiveEnrolmentsQuery(db, batchId);
  return (await listDocuments(query.select('studentId'))).map(({ studentId }) => studentId);
}

export async function listUserIds(db, roles) {
  return (await listDocuments(db.collection('users').where('role', 'in', roles).select())).map(({ id }) => id);
}

export async function listParentIds(db, studentIds) {
  return (await listApprovedLinks(db, studentIds)).map(({ parentId }) => parentId);
}

export async function notifyBatchStudents(context, batchId, notification) {
  await sendNotification(context, { ...notification, recipientIds: await listBatchStudentIds(context.db, batchId) });
}
