// Building blocks of the schemas that forms and callables share. A custom message is a translation key.
import * as v from 'valibot';
import { addLocalDays } from './calendar.js';
import { normalizePhoneNumber } from './phone.js';

const MAX_AMOUNT = 1_000_000_000;

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'validation.required'));

export const personNameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim()),
  v.minLength(2, 'validation.nameLength'),
  v.maxLength(60, 'validation.nameLength'),
);

/** A valid number in international format. The output is E.164. */
export const phoneSchema = v.pipe(
  v.string('validation.phone'),
  v.maxLength(30, 'validation.phone'),
  v.transform((text) => normalizePhoneNumber(text)),
  v.string('validation.phone'),
);

/** A positive amount in minor units. */
export const amountSchema = v.pipe(
  v.number('validation.amount'),
  v.integer('validation.amount'),
  v.minValue(1, 'validation.amount'),
  v.maxValue(MAX_AMOUNT, 'validation.amountTooLarge'),
);

/** An existing calendar date as `'YYYY-MM-DD'`. */
export const localDateSchema = v.pipe(
  v.string('validation.date'),
  v.check((text) => !Number.isNaN(Date.parse(text)) && addLocalDays(text, 0) === text, 'validation.date'),
);

/** A time of day as `'HH:mm'`. */
export const localTimeSchema = v.pipe(v.string('validation.time'), v.isoTime('validation.time'));

/** A Date in a form, or the ISO string that a callable request makes of it. The output is a Date. */
export const instantSchema = v.pipe(
  v.union([v.date(), v.pipe(v.string(), v.isoTimestamp('validation.date'))], 'validation.date'),
  v.transform((value) => new Date(value)),
  v.date('validation.date'),
);

/** Trimmed text. It is required unless `minLength` is 0. */
export function createTextSchema(maxLength, minLength = 1) {
  return v.pipe(v.string(), v.trim(), v.minLength(minLength), v.maxLength(maxLength));
}
