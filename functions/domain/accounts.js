import * as v from 'valibot';
import { getNationalNumber } from './phone.js';
import { idSchema, personNameSchema, phoneSchema } from './schemas.js';
import { truncateCodePoints } from './text.js';

export const FAMILY_ROLES = ['student', 'parent'];
export const STAFF_ROLES = ['teacher', 'admin'];
export const ROLES = [...FAMILY_ROLES, ...STAFF_ROLES];
export const LANGUAGES = ['en', 'hi'];
export const OTP_LENGTH = 6;

const MAX_SEARCH_TERM_LENGTH = 20;

export const requestOtpSchema = v.object({ phone: phoneSchema });

export const otpSchema = v.pipe(
  v.string('validation.code'),
  v.length(OTP_LENGTH, 'validation.code'),
  v.digits('validation.code'),
);

export const verifyOtpSchema = v.object({ phone: phoneSchema, code: otpSchema });

export const newProfileSchema = v.object({ name: personNameSchema, role: v.picklist(FAMILY_ROLES) });

export const profileSchema = v.object({
  name: personNameSchema,
  email: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(254),
    v.transform((email) => email || null),
    v.nullable(v.pipe(v.string(), v.email('validation.email'))),
  ),
});

export const userIdSchema = v.object({ userId: idSchema });

export const userNameSchema = v.object({ userId: idSchema, name: personNameSchema });

export const userPhoneSchema = v.object({ userId: idSchema, phone: phoneSchema });

export const userRoleSchema = v.object({ userId: idSchema, role: v.picklist(ROLES) });

/** Converts search input to the form stored in `users.searchTerms`. Phone input is reduced to its digits. */
export function normalizeSearchTerm(text) {
  const isPhoneInput = /^[\d\s()+-]+$/.test(text);
  const term = isPhoneInput
    ? text.replace(/\D/g, '').replace(/^0+/, '')
    : text.normalize('NFC').toLowerCase().replace(/['’.]/g, '').replace(/\s+/g, ' ').trim();
  return truncateCodePoints(term, MAX_SEARCH_TERM_LENGTH);
}

function listPrefixes(text) {
  const characters = [...normalizeSearchTerm(text)];
  return characters.map((_, characterIndex) => characters.slice(0, characterIndex + 1).join(''));
}

/** Returns every prefix of the phone number and of the name from each word on, for `array-contains` search. */
export function buildSearchTerms({ name, phone }) {
  const words = name.split(' ');
  const nameSuffixes = words.map((_, wordIndex) => words.slice(wordIndex).join(' '));
  return [...new Set([...nameSuffixes, phone, getNationalNumber(phone)].flatMap(listPrefixes))];
}

/** Returns the fields of a new `users` document. */
export function buildUserDocument({ role, name, phone, email = null, now }) {
  return {
    role,
    name,
    phone,
    email,
    searchTerms: buildSearchTerms({ name, phone }),
    language: 'en',
    isNameHidden: false,
    // Identifies the user's entry in a ranking. Classmates see the user id in live classes, but never this one.
    rankingId: crypto.randomUUID(),
    mutedCategories: [],
    announcementsReadAt: null,
    pushId: null,
    createdAt: now,
    deletionRequestedAt: null,
  };
}
