import { HttpsError } from 'firebase-functions/v2/https';
import { buildAssigneeFields, doubtAssigneeSchema, doubtIdSchema } from '../../domain/doubts.js';
import { assertBatchTeacher, assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

/** Assigns the doubt to the caller, unless another current teacher of the batch has it. */
export async function takeDoubt({ db, caller }, input) {
  const { doubtId } = parseInput(doubtIdSchema, input);

  await db.runTransaction(async (transaction) => {
    const doubt = await getRequiredDocument(db, 'doubts', doubtId, transaction);
    const { teacherIds } = await assertBatchTeacher(db, caller, doubt.batchId);

    if (doubt.assignedTeacherId !== caller.id && teacherIds.includes(doubt.assignedTeacherId)) {
      throw new HttpsError('failed-precondition', `Doubt ${doubtId} is assigned to ${doubt.assignedTeacherId}`, {
        reason: 'doubt-taken',
        teacherName: doubt.assignedTeacherName,
      });
    }
    transaction.update(db.doc(`doubts/${doubtId}`), buildAssigneeFields(caller));
  });
}

/** Unassigns the doubt if the caller has it. */
export async function releaseDoubt({ db, caller }, input) {
  const { doubtId } = parseInput(doubtIdSchema, input);

  await db.runTransaction(async (transaction) => {
    const doubt = await getRequiredDocument(db, 'doubts', doubtId, transaction);
    await assertBatchTeacher(db, caller, doubt.batchId);

    if (doubt.assignedTeacherId === caller.id) {
      transaction.update(db.doc(`doubts/${doubtId}`), buildAssigneeFields(null));
    }
  });
}

export async function assignDoubt({ db, caller }, input) {
  const { doubtId, teacherId } = parseInput(doubtAssigneeSchema, input);
  assertRole(caller, 'admin');
  const doubt = await getRequiredDocument(db, 'doubts', doubtId);
  const batch = await getRequiredDocument(db, 'batches', doubt.batchId);

  if (!batch.teacherIds.includes(teacherId)) {
    throw new HttpsError('failed-precondition', `teacherId (${teacherId}) is not in teacherIds of batch ${batch.id}`, {
      reason: 'teacher-not-in-batch',
    });
  }
  const teacher = { id: teacherId, name: batch.teacherNames[teacherId] };
  await db.doc(`doubts/${doubtId}`).update(buildAssigneeFields(teacher, caller.id));
}
