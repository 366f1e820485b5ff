import { i18n } from './i18n.js';

const REASONS_BY_CODE = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-disabled': 'account-hidden',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a failed network request with this code.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permission-denied',
  unavailable: 'unreachable',
};

/** An expected client-side failure. Like a callable's error, it has `details.reason`. */
export class AppError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.details = { ...details, reason };
  }
}

export function getErrorReason(error) {
  return error?.details?.reason ?? REASONS_BY_CODE[error?.code] ?? 'unknown';
}

/** True if the request may not have reached the server, or its response was lost. */
export function isNetworkError(error) {
  return ['offline', 'timeout', 'unreachable'].includes(getErrorReason(error));
}

/** The error handler of background work that runs again on reconnect. */
export function warnUnlessNetworkError(error) {
  if (!isNetworkError(error)) {
    console.warn(error);
  }
}

/** Translates `errors.<reason>`, with the error's details as interpolation values. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${getErrorReason(error)}`, 'errors.unknown'], { ...error?.details });
}
