// Maintains `studentSummaries.missingAssignments`, which maps an assignment id to `{ title, dueAt }` for parents,
// and `enrolments.unsubmittedAssignmentIds`, which the teacher's Not submitted list queries.
import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { joinIds } from '../../domain/ids.js';
import { getDocument, listDocuments, readSnapshot } from '../../runtime/documents.js';
import { logWarning } from '../../runtime/logger.js';

const STUDENTS_PER_TRANSACTION = 200;

function setMissingEntry(db, transaction, { id: assignmentId, batchId }, studentId, entry) {
  transaction.set(
    db.doc(`studentSummaries/${joinIds(batchId, studentId)}`),
    { batchId, studentId, missingAssignments: { [assignmentId]: entry } },
    { merge: true },
  );
}

function removeMissingEntry(db, transaction, assignment, studentId) {
  setMissingEntry(db, transaction, assignment, studentId, FieldValue.delete());
}

export function markAssignmentSubmitted(db, transaction, assignment, studentId) {
  removeMissingEntry(db, transaction, assignment, studentId);
  transaction.update(db.doc(`enrolments/${joinIds(assignment.batchId, studentId)}`), {
    unsubmittedAssignmentIds: FieldValue.arrayRemove(assignment.id),
  });
}

/** Resolves to the stored assignment if it is past due, and otherwise to null. */
async function getOverdueAssignment({ db, now }, assignmentId, transaction) {
  const assignment = await getDocument(db, 'assignments', assignmentId, transaction);
  return assignment?.dueAt < now ? assignment : null;
}

/** The transaction prevents an entry for work that is submitted, postponed or deleted concurrently. */
function addEntriesForEnrolments(context, assignmentId, enrolments) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const assignment = await getOverdueAssignment(context, assignmentId, transaction);
    if (!assignment) {
      return;
    }
    const submissions = await transaction.getAll(
      ...enrolments.map(({ studentId }) => db.doc(`submissions/${joinIds(assignmentId, studentId)}`)),
    );
    const entry = { title: assignment.title, dueAt: assignment.dueAt };

    for (const { id, studentId, status } of enrolments.filter((_, index) => !submissions[index].exists)) {
      // An inactive enrolment is marked too, so that the teacher's list includes it once it is active.
      transaction.update(db.doc(`enrolments/${id}`), { unsubmittedAssignmentIds: FieldValue.arrayUnion(assignmentId) });
      if (status === 'active') {
        setMissingEntry(db, transaction, assignment, studentId, entry);
      }
    }
  });
}

async function addMissingEntries(context, { id: assignmentId, batchId, dueAt }) {
  const enrolments = await listDocuments(context.db.collection('enrolments').where('batchId', '==', batchId));
  const earlierEnrolments = enrolments.filter(({ createdAt }) => createdAt <= dueAt);
  for (const chunk of splitIntoChunks(earlierEnrolments, STUDENTS_PER_TRANSACTION)) {
    await addEntriesForEnrolments(context, assignmentId, chunk);
  }
}

/** Removes every student's entry for `assignment`, unless it still exists and is past due. */
export async function removeObsoleteEntries(context, assignment) {
  const { db } = context;
  const summaries = await listDocuments(
    db
      .collection('studentSummaries')
      .where('batchId', '==', assignment.batchId)
      .select('studentId', 'missingAssignments'),
  );
  const affectedSummaries = summaries.filter(({ missingAssignments }) => missingAssignments?.[assignment.id]);

  for (const chunk of splitIntoChunks(affectedSummaries, STUDENTS_PER_TRANSACTION)) {
    await db.runTransaction(async (transaction) => {
      if (!(await getOverdueAssignment(context, assignment.id, transaction))) {
        chunk.forEach(({ studentId }) => removeMissingEntry(db, transaction, assignment, studentId));
      }
    });
  }
}

/** Each save of an assignment sets `missingCheckAt` to `dueAt`. The field is null once this job has processed it. */
export async function recordMissingAssignments(context) {
  const dueAssignments = await context.db.collection('assignments').where('missingCheckAt', '<', context.now).get();

  for (const snapshot of dueAssignments.docs) {
    try {
      await addMissingEntries(context, readSnapshot(snapshot));
      // The precondition fails after a concurrent edit, which leaves the assignment to the next run.
      await snapshot.ref.update({ missingCheckAt: null }, { lastUpdateTime: snapshot.updateTime });
    } catch (error) {
      logWarning(`Recording the missing submissions of assignment ${snapshot.id} failed`, error);
    }
  }
}
