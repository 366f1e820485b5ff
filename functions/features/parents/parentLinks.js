import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { joinIds } from '../../domain/ids.js';
import { parentLinkIdSchema } from '../../domain/parents.js';
import { MAX_IN_FILTER_VALUE_COUNT } from '../../domain/queryLimits.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

/** Returns the fields of an approved link. The parent's `users.wardIds` must gain `student.id` in the same commit. */
export function buildParentLink({ parent, student, now }) {
  return {
    parentId: parent.id,
    parentName: parent.name,
    studentId: student.id,
    studentName: student.name,
    status: 'approved',
    createdAt: now,
  };
}

/** Returns the approved links of all `studentIds`. */
export async function listApprovedLinks(db, studentIds) {
  const approvedLinks = db.collection('parentLinks').where('status', '==', 'approved');
  const linkChunks = await Promise.all(
    splitIntoChunks(studentIds, MAX_IN_FILTER_VALUE_COUNT).map((chunk) =>
      listDocuments(approvedLinks.where('studentId', 'in', chunk)),
    ),
  );
  return linkChunks.flat();
}

export function buildLinkChannelsQuery(db, { parentId, studentId }) {
  return db.collection('chatChannels').where('parentId', '==', parentId).where('studentId', '==', studentId);
}

/** Ends the parent's access to the student's records, announcements and chats in one commit. */
export async function revokeParentLink(context, input) {
  const { db, caller, now } = context;
  const { parentId, studentId } = parseInput(parentLinkIdSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const link = await getRequiredDocument(db, 'parentLinks', joinIds(parentId, studentId), transaction);
    if (link.status !== 'approved') {
      return;
    }
    const channels = await transaction.get(buildLinkChannelsQuery(db, link));

    transaction.update(db.doc(`parentLinks/${link.id}`), { status: 'rejected', revokedAt: now });
    transaction.update(db.doc(`users/${parentId}`), { wardIds: FieldValue.arrayRemove(studentId) });
    channels.forEach(({ ref }) => transaction.update(ref, { isActive: false }));
    addAuditEntry(transaction, context, {
      category: 'access',
      action: 'parentLinkRevoked',
      target: { id: studentId, name: link.studentName },
      details: { parentId },
    });
  });
}
