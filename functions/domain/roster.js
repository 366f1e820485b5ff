import * as v from 'valibot';
import { idSchema, personNameSchema, phoneSchema } from './schemas.js';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
export const MAX_ROSTER_ROW_COUNT = 10_000;
export const MAX_ROSTER_COLUMN_COUNT = 100;

/** The number of rows in one `importRosterRows` request. */
export const IMPORT_CHUNK_SIZE = 100;

export const REQUIRED_ROSTER_FIELDS = ['name', 'phone'];
export const ROSTER_FIELDS = [...REQUIRED_ROSTER_FIELDS, 'parentName', 'parentPhone', 'paidAmount', 'lastName'];

/** The name of a parent whose row has only a number. */
export const DEFAULT_PARENT_NAME = 'Parent';

/** The admin's decision that a row describes none of its near matches. */
export const NEW_PERSON = 'newPerson';

const MAX_BASE64_LENGTH = Math.ceil(MAX_ROSTER_BYTES / 3) * 4;

const columnIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ROSTER_COLUMN_COUNT - 1));
const paidAmountSchema = v.pipe(v.number('validation.paidAmount'), v.safeInteger(), v.minValue(0));

/** `NEW_PERSON`, or the name and phone of the near match that the admin chose. */
const decisionSchema = v.nullish(
  v.union([v.literal(NEW_PERSON), v.object({ name: personNameSchema, phone: phoneSchema })]),
);

export const columnMappingSchema = v.object({
  ...v.entriesFromList(ROSTER_FIELDS, v.nullable(columnIndexSchema)),
  ...v.entriesFromList(REQUIRED_ROSTER_FIELDS, columnIndexSchema),
});

export const rosterFileSchema = v.object({
  batchId: idSchema,
  fileName: v.pipe(v.string(), v.maxLength(300)),
  base64: v.pipe(v.string(), v.maxLength(MAX_BASE64_LENGTH)),
  defaultCountry: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  columnMapping: v.nullish(columnMappingSchema),
});

export const rosterRowSchema = v.object({
  rowNumber: v.pipe(v.number(), v.safeInteger()),
  name: personNameSchema,
  phone: phoneSchema,
  parentName: v.nullish(personNameSchema),
  parentPhone: v.nullish(phoneSchema),
  paidAmount: paidAmountSchema,
  decisions: v.nullish(v.object({ student: decisionSchema, parent: decisionSchema })),
});

export const rosterChunkSchema = v.object({
  batchId: idSchema,
  rows: v.pipe(v.array(rosterRowSchema), v.minLength(1), v.maxLength(IMPORT_CHUNK_SIZE)),
});

/** `batchId` and `paidAmount` apply to a student. */
export const newPersonSchema = v.object({
  role: v.picklist(['student', 'teacher']),
  name: personNameSchema,
  phone: phoneSchema,
  batchId: v.nullish(idSchema),
  paidAmount: v.optional(paidAmountSchema, 0),
});
