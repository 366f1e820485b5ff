import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of `text`, or null if `text` is not exactly one valid phone number. */
export function normalizePhoneNumber(text, defaultCountry) {
  // Contacts apps wrap a copied number in invisible bidirectional control characters.
  const visibleText = String(text ?? '')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/^\s*\(\+/, '+(')
    .trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText, { defaultCountry, extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function getPhoneCountry(phone) {
  return parsePhoneNumberFromString(phone).country;
}

export function getNationalNumber(phone) {
  return parsePhoneNumberFromString(phone).nationalNumber;
}

export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone).formatInternational();
}
