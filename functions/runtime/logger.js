import { inspect } from 'node:util';
import { write } from 'firebase-functions/logger';

const EMAIL_PATTERN = /[^\s<>"'@]{1,64}@[^\s<>"'@/]+\.[a-z]{2,}/gi;
const PHONE_PATTERN = /\+?\d(?:[\s().-]{0,2}\d){8,14}/g;

export function redactContactDetails(text) {
  return text.replace(EMAIL_PATTERN, '[e-mail]').replace(PHONE_PATTERN, '[phone]');
}

function writeEntry(severity, message, details) {
  const text = details === undefined ? message : `${message} ${inspect(details, { depth: 3 })}`;
  write({ severity, message: redactContactDetails(text) });
}

export function logWarning(message, details) {
  writeEntry('WARNING', message, details);
}

export function logError(message, details) {
  writeEntry('ERROR', message, details);
}
