// Where a user's data is stored outside `users/{userId}`. Removal and Download my data both read these lists.
import { REMOVED_USER_NAME } from '../../domain/deletion.js';
import { buildAssigneeFields } from '../../domain/doubts.js';

/** Deleted. `isShared` marks documents with the data of other people, which an export omits. */
export const DELETED_RECORDS = [
  { collectionName: 'enrolments', idField: 'studentId' },
  { collectionName: 'attendance', idField: 'studentId' },
  { collectionName: 'attempts', idField: 'studentId' },
  { collectionName: 'attemptDrafts', idField: 'studentId' },
  { collectionName: 'submissions', idField: 'studentId' },
  { collectionName: 'studentSummaries', idField: 'studentId' },
  { collectionName: 'doubts', idField: 'studentId', hasSubcollections: true },
  { collectionName: 'linkCodes', idField: 'studentId' },
  { collectionName: 'parentLinks', idField: 'studentId' },
  { collectionName: 'parentLinks', idField: 'parentId' },
  { collectionName: 'parentLinkRequests', idField: 'parentId' },
  { collectionName: 'parentLinkRequests', idField: 'studentId', isShared: true },
  { collectionName: 'chatChannels', idField: 'parentId', isShared: true, hasSubcollections: true },
  { collectionName: 'chatChannels', idField: 'teacherId', isShared: true, hasSubcollections: true },
  { collectionName: 'chatChannels', idField: 'studentId', isShared: true, hasSubcollections: true },
  { collectionName: 'messages', idField: 'authorId', isGroup: true },
  { collectionName: 'notifications', idField: 'subjectId', isGroup: true, isShared: true },
];

/** Retained after `changes` is applied. Unpaid invoices are deleted first. */
export const RETAINED_RECORDS = [
  { collectionName: 'invoices', idField: 'studentId', changes: { studentName: null } },
  { collectionName: 'paymentReviews', idField: 'studentId', changes: { studentName: null } },
  { collectionName: 'materials', idField: 'authorId', changes: { authorName: REMOVED_USER_NAME } },
  { collectionName: 'announcements', idField: 'authorId', changes: { authorName: REMOVED_USER_NAME } },
  { collectionName: 'replies', idField: 'authorId', changes: { authorName: REMOVED_USER_NAME }, isGroup: true },
  { collectionName: 'liveSessions', idField: 'teacherId', changes: { teacherName: REMOVED_USER_NAME } },
  { collectionName: 'recordings', idField: 'teacherId', changes: { teacherName: REMOVED_USER_NAME } },
  { collectionName: 'doubts', idField: 'assignedTeacherId', changes: buildAssigneeFields(null), isShared: true },
  { collectionName: 'auditLog', idField: 'targetId', changes: { targetName: REMOVED_USER_NAME } },
  { collectionName: 'auditLog', idField: 'actorId', changes: { actorName: REMOVED_USER_NAME }, isShared: true },
];

export function buildRecordsQuery(db, { collectionName, idField, isGroup }, userId) {
  return (isGroup ? db.collectionGroup(collectionName) : db.collection(collectionName)).where(idField, '==', userId);
}
