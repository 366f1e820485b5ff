import * as v from 'valibot';
import { MAX_SUBJECT_LENGTH } from './institute.js';
import { createTextSchema, idSchema, instantSchema } from './schemas.js';

export const MAX_ASSIGNMENT_FILE_COUNT = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

const MAX_PATH_LENGTH = 600;
const MAX_MARKS = 1000;

export const assignmentSchema = v.object({
  assignmentId: idSchema,
  batchId: idSchema,
  title: createTextSchema(100, 2),
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
  instructions: createTextSchema(4000, 0),
  dueAt: instantSchema,
  maxMarks: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_MARKS)),
});

export const assignmentIdSchema = v.object({ assignmentId: idSchema });

export const submissionSchema = v.object({
  assignmentId: idSchema,
  files: v.pipe(
    v.array(createTextSchema(MAX_PATH_LENGTH)),
    v.minLength(1),
    v.maxLength(MAX_ASSIGNMENT_FILE_COUNT),
    v.check((files) => new Set(files).size === files.length, 'distinct paths'),
  ),
});

const submissionVersionEntries = { submissionId: idSchema, version: v.pipe(v.number(), v.safeInteger()) };

/** The grading form passes the assignment's `maxMarks`. The server checks it after it has read the assignment. */
export function createGradeSchema(maxMarks = MAX_MARKS) {
  return v.object({
    ...submissionVersionEntries,
    marks: v.pipe(
      v.number(),
      v.minValue(0),
      v.maxValue(maxMarks),
      v.check((marks) => Number(marks.toFixed(2)) === marks, 'assignments.marksPrecision'),
    ),
    feedback: createTextSchema(MAX_FEEDBACK_LENGTH, 0),
  });
}

export const returnSchema = v.object({ ...submissionVersionEntries, feedback: createTextSchema(MAX_FEEDBACK_LENGTH) });

/** Returns the fields that a submission copies from its assignment, including `late`. */
export function getAssignmentFields(assignment, submittedAt) {
  const { id, title, batchId, subject, dueAt, maxMarks } = assignment;
  return { assignmentId: id, assignmentTitle: title, batchId, subject, dueAt, maxMarks, late: submittedAt > dueAt };
}

export function buildSubmission({ assignment, student, files, submittedAt, version = 1 }) {
  return {
    ...getAssignmentFields(assignment, submittedAt),
    studentId: student.id,
    studentName: student.name,
    files,
    version,
    submittedAt,
    status: 'submitted',
    marks: null,
    feedback: null,
    gradedById: null,
    gradedAt: null,
  };
}

/** Returns 'pending' or 'overdue' without a submission, and otherwise 'submitted', 'returned' or 'graded'. */
export function getAssignmentStatus(assignment, submission, now) {
  return submission?.status ?? (now > assignment.dueAt ? 'overdue' : 'pending');
}
