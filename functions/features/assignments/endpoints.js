import { defineCallable, defineJob, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as assignments from './assignments.js';
import * as grading from './grading.js';
import * as missingAssignments from './missingAssignments.js';
import * as replacedFiles from './replacedFiles.js';
import * as submissions from './submissions.js';

export const submitAssignment = defineCallable(submissions.submitAssignment);
export const gradeSubmission = defineCallable(grading.gradeSubmission);
export const returnSubmission = defineCallable(grading.returnSubmission);
export const deleteAssignment = defineCallable(assignments.deleteAssignment);
export const propagateAssignmentChange = defineTrigger(
  'assignments/{assignmentId}',
  assignments.propagateAssignmentChange,
);
export const deleteReplacedAssignmentFiles = defineTrigger(
  'assignments/{assignmentId}',
  replacedFiles.deleteReplacedAssignmentFiles,
);
export const deleteReplacedSubmissionFiles = defineTrigger(
  'submissions/{submissionId}',
  replacedFiles.deleteReplacedSubmissionFiles,
);
export const recordMissingAssignments = defineJob('every 30 minutes', missingAssignments.recordMissingAssignments);
