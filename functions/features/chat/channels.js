import { batchStudentSchema, newChannelSchema } from '../../domain/chat.js';
import {
  assertActiveStudent,
  assertBatchTeacher,
  assertLinkedParent,
  createPermissionError,
} from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { listApprovedLinks } from '../parents/parentLinks.js';

async function getVisibleUser(db, userId, transaction) {
  const user = await getDocument(db, 'users', userId, transaction);
  if (!user || user.deletionRequestedAt) {
    throw createPermissionError(`User ${userId} has no visible profile`);
  }
  return user;
}

/** Returns the names of a student's parents to the batch's teacher, who cannot read `parentLinks`. */
export async function listStudentParents({ db, caller }, input) {
  const { batchId, studentId } = parseInput(batchStudentSchema, input);
  await assertBatchTeacher(db, caller, batchId);
  await assertActiveStudent(db, await getVisibleUser(db, studentId), batchId);

  const links = await listApprovedLinks(db, [studentId]);
  const parents = await Promise.all(links.map(({ parentId }) => getDocument(db, 'users', parentId)));
  return {
    parents: parents.filter((parent) => parent && !parent.deletionRequestedAt).map(({ id, name }) => ({ id, name })),
  };
}

/** Creates the channel of a parent and a teacher about a student, or refreshes its names. Either participant can call it. */
export async function openChatChannel({ db, caller, now }, input) {
  const { batchId, studentId, parentId, teacherId } = parseInput(newChannelSchema, input);
  if (caller.id !== parentId && caller.id !== teacherId) {
    throw createPermissionError(`User ${caller.id} is neither parentId (${parentId}) nor teacherId (${teacherId})`);
  }
  const [student, teacher] = await Promise.all([getVisibleUser(db, studentId), getVisibleUser(db, teacherId)]);
  await Promise.all([assertActiveStudent(db, student, batchId), assertBatchTeacher(db, teacher, batchId)]);

  const channelId = [parentId, teacherId, studentId].join('_');
  await db.runTransaction(async (transaction) => {
    // A revocation writes the parent's document, so this read orders the two transactions.
    const parent = await getVisibleUser(db, parentId, transaction);
    await assertLinkedParent(db, parent, studentId);
    const storedChannel = await getDocument(db, 'chatChannels', channelId, transaction);

    const details = {
      batchId,
      parentName: parent.name,
      teacherName: teacher.name,
      studentName: student.name,
      isActive: true,
    };
    if (storedChannel) {
      transaction.update(db.doc(`chatChannels/${channelId}`), details);
      return;
    }
    transaction.create(db.doc(`chatChannels/${channelId}`), {
      ...details,
      parentId,
      teacherId,
      studentId,
      lastMessageText: null,
      lastMessageAt: now,
      parentReadAt: now,
      teacherReadAt: now,
      parentUnreadCount: 0,
      teacherUnreadCount: 0,
    });
  });
  return { channelId };
}
