import { HttpsError } from 'firebase-functions/v2/https';

export function createPreconditionError(message, reason, details = {}) {
  return new HttpsError('failed-precondition', message, { ...details, reason });
}
