import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { FUNCTIONS_REGION as region } from '../domain/region.js';
import { loadCaller } from './authorization.js';
import { createContext } from './context.js';
import { readSnapshot } from './documents.js';

const TRIGGER_OPTIONS = { region, retry: true, timeoutSeconds: 540 };

/** The handler of every scheduled job that has been defined. */
export const jobHandlers = [];

// Google's front end appends the peer address. Earlier entries of the header are client-controlled.
function getIpAddress(httpRequest) {
  return httpRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown';
}

/** `handler(context, input)` runs for a user with a profile. `context.caller` is the user document. */
export function defineCallable(handler, options = {}) {
  return onCall({ region, ...options }, async (request) => {
    const context = createContext();
    const token = request.auth?.token ?? null;
    const caller = await loadCaller(context.db, token);
    return handler({ ...context, caller, token }, request.data);
  });
}

/** `handler(context, input)` runs for anyone. `context.token` is the decoded ID token or null. */
export function definePublicCallable(handler) {
  return onCall({ region }, (request) => {
    const token = request.auth?.token ?? null;
    return handler({ ...createContext(), token, ipAddress: getIpAddress(request.rawRequest) }, request.data);
  });
}

/** `handler(context, { headers, rawBody, body })` authenticates the request and returns `{ status, body }`. */
export function defineWebhook(handler) {
  return onRequest({ region }, async ({ headers, rawBody, body }, response) => {
    const result = await handler(createContext(), { headers, rawBody, body });
    response.status(result.status).json(result.body ?? {});
  });
}

function createChangeListener(handler) {
  return ({ data, params }) =>
    handler(createContext(), { before: readSnapshot(data.before), after: readSnapshot(data.after), params });
}

/**
 * `handler(context, { before, after, params })` runs after each write, possibly twice, and again after a failure.
 * `before` is null for a creation and `after` is null for a deletion.
 */
export function defineTrigger(documentPath, handler) {
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document: documentPath }, createChangeListener(handler));
}

/** Like `defineTrigger`, for updates only. A bulk creation then costs no invocations. */
export function defineUpdateTrigger(documentPath, handler) {
  return onDocumentUpdated({ ...TRIGGER_OPTIONS, document: documentPath }, createChangeListener(handler));
}

/** `handler(context)` must be idempotent and correct at any frequency. */
export function defineJob(schedule, handler, options = {}) {
  jobHandlers.push(handler);
  return onSchedule({ region, schedule, timeoutSeconds: 540, ...options }, () => handler(createContext()));
}
