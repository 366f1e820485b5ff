import { isDeepStrictEqual } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { buildSubmission, submissionSchema } from '../../domain/assignments.js';
import { joinIds } from '../../domain/ids.js';
import { assertActiveStudent } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { assertUploadedFiles } from '../media/uploadedFiles.js';
import { markAssignmentSubmitted } from './missingAssignments.js';

function assertReplaceable(submission, hasSameFiles) {
  if (submission.status === 'graded') {
    throw new HttpsError('failed-precondition', `Submission ${submission.id} has the status graded`, {
      reason: 'submission-graded',
    });
  }
  if (hasSameFiles) {
    throw new HttpsError('failed-precondition', `files equals the files of returned submission ${submission.id}`, {
      reason: 'submission-unchanged',
    });
  }
}

/**
 * Creates or replaces the caller's submission. The server's clock decides `late`.
 * A repeated request changes nothing, so a retry after `dueAt` cannot make a punctual submission late.
 */
export async function submitAssignment(context, input) {
  const { db, caller, now } = context;
  const { assignmentId, files } = parseInput(submissionSchema, input);
  const { batchId } = await getRequiredDocument(db, 'assignments', assignmentId);
  await assertActiveStudent(db, caller, batchId);
  await assertUploadedFiles(context, files, { scope: 'submission', parentId: assignmentId });

  const submissionId = joinIds(assignmentId, caller.id);
  await db.runTransaction(async (transaction) => {
    const assignment = await getRequiredDocument(db, 'assignments', assignmentId, transaction);
    const storedSubmission = await getDocument(db, 'submissions', submissionId, transaction);
    const hasSameFiles = isDeepStrictEqual(storedSubmission?.files, files);
    if (hasSameFiles && storedSubmission.status !== 'returned') {
      return;
    }
    if (storedSubmission) {
      assertReplaceable(storedSubmission, hasSameFiles);
    }

    const version = (storedSubmission?.version ?? 0) + 1;
    const submission = buildSubmission({ assignment, student: caller, files, submittedAt: now, version });
    transaction.set(db.doc(`submissions/${submissionId}`), submission);
    markAssignmentSubmitted(db, transaction, assignment, caller.id);
  });
}
