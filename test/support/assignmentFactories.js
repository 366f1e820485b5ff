import { readFileSync } from 'node:fs';
import { buildSubmission } from '../../functions/domain/assignments.js';
import { DAY_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { buildMediaPath } from '../../functions/domain/mediaPaths.js';
import { createDocument, generateTestId, makeUnique } from './factories.js';
import { storeFile } from './storedFiles.js';

export function createAssignment(db, { batch, teacher, dueAt = new Date(Date.now() + DAY_MS), ...fields }) {
  return createDocument(db, 'assignments', {
    batchId: batch.id,
    authorId: teacher.id,
    title: makeUnique('Sheet'),
    subject: 'Physics',
    instructions: 'Solve every question.',
    attachments: [],
    dueAt,
    maxMarks: 20,
    missingCheckAt: dueAt,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  });
}

/** Puts an image in the stand-in media store as the student's, and returns its path. */
export async function uploadSubmissionPage({ assignment, student }) {
  const fileName = `${generateTestId()}.png`;
  const path = buildMediaPath({ authorId: student.id, scope: 'submission', parentId: assignment.id, fileName });
  await storeFile(path, readFileSync('dev/seed/assets/rollingSphere.png'));
  return path;
}

export async function createSubmission(db, { assignment, student, submittedAt = new Date(), ...fields }) {
  const files = [await uploadSubmissionPage({ assignment, student })];
  return createDocument(db, 'submissions', {
    id: joinIds(assignment.id, student.id),
    ...buildSubmission({ assignment, student, files, submittedAt }),
    ...fields,
  });
}
