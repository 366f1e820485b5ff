import * as v from 'valibot';
import { DAY_MS } from './durations.js';
import { MAX_SUBJECT_LENGTH } from './institute.js';
import { createTextSchema, idSchema } from './schemas.js';

const BADGE_DURATION_MS = 7 * DAY_MS;

export const materialSchema = v.pipe(
  v.object({
    batchId: idSchema,
    format: v.picklist(['file', 'note']),
    fileId: v.nullable(v.string()),
    title: createTextSchema(100, 2),
    subject: createTextSchema(MAX_SUBJECT_LENGTH),
    chapter: createTextSchema(60),
    text: createTextSchema(5000, 0),
  }),
  v.forward(
    v.partialCheck(
      [['format'], ['text']],
      ({ format, text }) => format === 'file' || text !== '',
      'validation.required',
    ),
    ['text'],
  ),
  v.forward(
    v.partialCheck(
      [['format'], ['fileId']],
      ({ format, fileId }) => format === 'note' || fileId !== null,
      'materials.fileRequired',
    ),
    ['fileId'],
  ),
);

export const materialIdSchema = v.object({ materialId: idSchema });

/** Returns 'new', 'updated' or null. `seenVersion` is the version that the user last opened, if any. */
export function getMaterialBadge(material, seenVersion, now) {
  if (seenVersion) {
    return material.version > seenVersion ? 'updated' : null;
  }
  if (now - material.createdAt < BADGE_DURATION_MS) {
    return 'new';
  }
  return material.version > 1 && now - material.updatedAt < BADGE_DURATION_MS ? 'updated' : null;
}

/** True if every word of `searchText` occurs in the title, subject, chapter or note text. */
export function matchesSearchText({ title, subject, chapter, text }, searchText) {
  const normalizeText = (value) => value.normalize('NFC').toLowerCase();
  const searchableText = normalizeText([title, subject, chapter, text].join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}

/** A teacher of `batch` deletes their own material, and that of an author who has left the batch. An admin deletes any. */
export function canDeleteMaterial(user, material, batch) {
  if (user.role === 'admin') {
    return true;
  }
  const isBatchTeacher = user.role === 'teacher' && batch.teacherIds.includes(user.id);
  return isBatchTeacher && (material.authorId === user.id || !batch.teacherIds.includes(material.authorId));
}
