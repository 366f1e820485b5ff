import * as v from 'valibot';
import { HOUR_MS } from './durations.js';
import { MAX_SUBJECT_LENGTH } from './institute.js';
import { createTextSchema, idSchema } from './schemas.js';

export const MAX_DOUBT_IMAGE_COUNT = 3;
export const MAX_DOUBT_TEXT_LENGTH = 2000;
const MIN_TEXT_ONLY_DOUBT_LENGTH = 10;
export const DOUBT_OVERDUE_AGE_MS = 24 * HOUR_MS;

/** A doubt whose text is shorter than `MIN_TEXT_ONLY_DOUBT_LENGTH` code points needs an image. */
export function isImageRequired(text) {
  return [...text.trim()].length < MIN_TEXT_ONLY_DOUBT_LENGTH;
}

/** `imageCount` is the number of attached images, which the form does not hold. */
export function createNewDoubtSchema(imageCount) {
  return v.object({
    doubtId: idSchema,
    batchId: idSchema,
    subject: createTextSchema(MAX_SUBJECT_LENGTH),
    text: v.pipe(
      createTextSchema(MAX_DOUBT_TEXT_LENGTH, 0),
      v.check((text) => imageCount > 0 || !isImageRequired(text), 'doubts.imageRequired'),
    ),
  });
}

export const doubtIdSchema = v.object({ doubtId: idSchema });
export const doubtAssigneeSchema = v.object({ doubtId: idSchema, teacherId: idSchema });

/** Returns the fields of a new doubt. `now` is a Date or the client SDK's server timestamp. */
export function buildDoubt({ student, batchId, subject, text, images, now }) {
  return {
    studentId: student.id,
    studentName: student.name,
    batchId,
    subject,
    text,
    images,
    status: 'open',
    ...buildAssigneeFields(null),
    flaggedAt: null,
    closedAt: null,
    lastReplyAt: null,
    openedAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the fields of a reply, except `createdAt`. */
export function buildDoubtReply({ author, text, images }) {
  return { authorId: author.id, authorName: author.name, authorRole: author.role, text, images };
}

/** `teacher` is `{ id, name }`, or null for an unassigned doubt. `assignedById` defaults to the teacher's own id. */
export function buildAssigneeFields(teacher, assignedById = teacher?.id ?? null) {
  return { assignedTeacherId: teacher?.id ?? null, assignedTeacherName: teacher?.name ?? null, assignedById };
}

function getStatusChanges(doubt, reply) {
  if (reply.authorRole === 'teacher') {
    const assigneeFields = buildAssigneeFields({ id: reply.authorId, name: reply.authorName });
    return { ...assigneeFields, status: doubt.status === 'closed' ? 'closed' : 'answered', flaggedAt: null };
  }
  const isClosedAfterReply = doubt.status === 'closed' && doubt.closedAt >= reply.createdAt;
  if (doubt.status === 'open' || isClosedAfterReply) {
    return {};
  }
  return { status: 'open', openedAt: reply.createdAt, flaggedAt: null, closedAt: null };
}

/**
 * Returns the fields of `doubt` that `replies` (oldest first) change. A teacher's reply answers the doubt, unless the
 * student has closed it. A student's reply reopens it. Applying the newest reply a second time changes nothing.
 */
export function getReplyChanges(doubt, replies) {
  return replies.reduce(
    (changes, reply) => ({
      ...changes,
      ...getStatusChanges({ ...doubt, ...changes }, reply),
      lastReplyAt: reply.createdAt,
      updatedAt: reply.createdAt,
    }),
    {},
  );
}
