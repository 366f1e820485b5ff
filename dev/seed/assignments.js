import { buildSubmission } from '../../functions/domain/assignments.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { buildMediaPath, parseMediaPath } from '../../functions/domain/mediaPaths.js';
import { recordMissingAssignments } from '../../functions/features/assignments/missingAssignments.js';
import { DEMO_ASSIGNMENTS } from './demoAssignments.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { buildSeedPdf, putSeedFile, readSeedAsset } from './mediaFiles.js';
import { getRelativeInstant, writeDocuments } from './support.js';

async function buildPdfFile(fileName, title, lines) {
  const numberedLines = lines.map((line, lineIndex) => `${lineIndex + 1}. ${line}`);
  return { fileName, bytes: await buildSeedPdf({ title, pages: [numberedLines] }) };
}

async function readImageFile(fileName) {
  return { fileName, bytes: await readSeedAsset(fileName) };
}

async function uploadFile(context, target, { fileName, bytes }) {
  const path = buildMediaPath({ ...target, fileName });
  await putSeedFile(context, { path, contentType: parseMediaPath(path).contentType, bytes });
  return path;
}

function getSubmissionTime(now, dueAt, studentIndex, isLate) {
  const offsetMs = isLate ? 50 * MINUTE_MS : -2 * HOUR_MS - studentIndex * 23 * MINUTE_MS;
  return new Date(Math.min(dueAt, now) + offsetMs);
}

async function seedSubmissions(context, assignment, { answers, pageImages, submissions }) {
  const { students } = BATCHES.find(({ id }) => id === assignment.batchId);
  const sourceFiles = await Promise.all(
    pageImages?.map(readImageFile) ?? [buildPdfFile('answers.pdf', 'My answers', answers)],
  );

  async function buildDocument({ isLate, ...review }, studentIndex) {
    const student = students[studentIndex];
    const target = { authorId: student.id, scope: 'submission', parentId: assignment.id };
    const files = await Promise.all(sourceFiles.map((file) => uploadFile(context, target, file)));
    const submittedAt = getSubmissionTime(context.now, assignment.dueAt, studentIndex, isLate);
    const gradedAt = new Date(Math.min(assignment.dueAt.getTime() + 14 * HOUR_MS, context.now - HOUR_MS));
    return {
      id: joinIds(assignment.id, student.id),
      ...buildSubmission({ assignment, student, files, submittedAt }),
      ...(review.status !== 'submitted' && { ...review, gradedById: assignment.authorId, gradedAt }),
    };
  }

  const documents = await Promise.all(
    submissions.map((entry, studentIndex) => entry && buildDocument(entry, studentIndex)),
  );
  await writeDocuments(context.db, 'submissions', documents.filter(Boolean));
}

async function seedAssignment(context, { dueDayOffset, questions, answers, pageImages, submissions, ...fields }) {
  const target = { authorId: fields.authorId, scope: 'assignment', parentId: fields.batchId };
  const sheetPath = await uploadFile(context, target, await buildPdfFile(`${fields.id}.pdf`, fields.title, questions));
  const dueAt = getRelativeInstant(context.now, dueDayOffset, '21:00');
  const createdAt = getRelativeInstant(context.now, dueDayOffset - 6, '19:45');
  const assignment = {
    ...fields,
    subject: getPerson(fields.authorId).subject,
    attachments: [sheetPath],
    dueAt,
    missingCheckAt: dueAt,
    createdAt,
    updatedAt: createdAt,
  };

  if (submissions) {
    await seedSubmissions(context, assignment, { answers, pageImages, submissions });
  }
  await writeDocuments(context.db, 'assignments', [assignment]);
}

export async function seedAssignments(context) {
  await Promise.all(DEMO_ASSIGNMENTS.map((assignment) => seedAssignment(context, assignment)));
  await recordMissingAssignments(context);
}
