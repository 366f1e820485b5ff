import { isDeepStrictEqual } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { splitIntoChunks } from '../../domain/arrays.js';
import { assignmentIdSchema, getAssignmentFields } from '../../domain/assignments.js';
import { assertBatchTeacher, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument, readSnapshot } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { removeObsoleteEntries } from './missingAssignments.js';

const COPIED_FIELDS = ['title', 'subject', 'dueAt', 'maxMarks'];
const SUBMISSIONS_PER_TRANSACTION = 200;

function buildSubmissionsQuery(db, assignmentId) {
  return db.collection('submissions').where('assignmentId', '==', assignmentId);
}

/** Deletes the caller's own assignment, unless a student has submitted work for it. */
export async function deleteAssignment({ db, caller }, input) {
  const { assignmentId } = parseInput(assignmentIdSchema, input);

  await db.runTransaction(async (transaction) => {
    const assignment = await getDocument(db, 'assignments', assignmentId, transaction);
    if (!assignment) {
      return;
    }
    await assertBatchTeacher(db, caller, assignment.batchId);
    if (assignment.authorId !== caller.id) {
      throw createPermissionError(`User ${caller.id} is not the author of assignment ${assignmentId}`);
    }
    const submissions = await transaction.get(buildSubmissionsQuery(db, assignmentId).limit(1));
    if (!submissions.empty) {
      throw new HttpsError('failed-precondition', `Assignment ${assignmentId} has submissions`, {
        reason: 'assignment-has-submissions',
      });
    }
    transaction.delete(db.doc(`assignments/${assignmentId}`));
  });
}

function updateSubmissions(db, assignmentId, submissionReferences) {
  return db.runTransaction(async (transaction) => {
    // Events can arrive out of order, so the stored assignment is used instead of the event's.
    const assignment = await getRequiredDocument(db, 'assignments', assignmentId, transaction);
    const submissions = (await transaction.getAll(...submissionReferences)).map(readSnapshot).filter(Boolean);

    for (const { id, status, submittedAt, maxMarks } of submissions) {
      const fields = getAssignmentFields(assignment, submittedAt);
      // A grade keeps the maximum that it was given out of.
      transaction.update(db.doc(`submissions/${id}`), status === 'graded' ? { ...fields, maxMarks } : fields);
    }
  });
}

/** Applies an edit or a deletion to the submissions, including `late`, and to the students' missing work. */
export async function propagateAssignmentChange(context, { before, after }) {
  if (!before || COPIED_FIELDS.every((field) => isDeepStrictEqual(before[field], after?.[field]))) {
    return;
  }

  const submissions = await buildSubmissionsQuery(context.db, before.id).select().get();
  const submissionReferences = submissions.docs.map(({ ref }) => ref);
  for (const chunk of splitIntoChunks(submissionReferences, SUBMISSIONS_PER_TRANSACTION)) {
    await updateSubmissions(context.db, before.id, chunk);
  }
  await removeObsoleteEntries(context, before);
}
