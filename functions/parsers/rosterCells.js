// Each function returns `{ value }`, or `{ reason }` for a cell that cannot be imported.
import * as v from 'valibot';
import { parseNonNegativeAmount } from '../domain/money.js';
import { normalizePhoneNumber } from '../domain/phone.js';
import { personNameSchema } from '../domain/schemas.js';

const EMPTY_VALUE_PATTERN = /^(|[-–—]+|n\/?a|n\.a\.?|nil|none|null)$/i;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e\+?\d+$/i;
const FORMATTED_INTEGER_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})+)(?:\.00?)?$/;

export function isEmptyCell(text) {
  return EMPTY_VALUE_PATTERN.test(text);
}

/** Removes invisible spaces, and the `'…` and `="…"` notations with which a spreadsheet keeps digits as text. */
export function cleanCell(text = '') {
  return text
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[+\d])/, '');
}

export function parseNameCell(text) {
  const result = v.safeParse(personNameSchema, text);
  if (!result.success) {
    return { reason: 'name-length' };
  }
  // Excel writes '?' for each character that the chosen encoding lacks, and '#REF!' for a broken formula.
  return /\p{L}/u.test(text) && !text.startsWith('#') ? { value: result.output } : { reason: 'name-unreadable' };
}

/** A phone in a cell with a number format is saved as `9000000111.00` or `9,000,000,111`. */
function removeNumberFormat(text) {
  return text.match(FORMATTED_INTEGER_PATTERN)?.[1].replaceAll(',', '') ?? text;
}

export function parsePhoneCell(text, defaultCountry) {
  if (isEmptyCell(text)) {
    return { reason: 'phone-missing' };
  }
  if (EXPONENT_PATTERN.test(text)) {
    return { reason: 'phone-rounded' };
  }
  const phone = normalizePhoneNumber(removeNumberFormat(text), defaultCountry);
  return phone ? { value: phone } : { reason: 'phone-invalid' };
}

export function parseAmountCell(text, currency) {
  const amount = isEmptyCell(text) ? 0 : parseNonNegativeAmount(text.replace(/(?<=\d) (?=\d)/g, ','), currency);
  return amount === null ? { reason: 'amount-invalid' } : { value: amount };
}
