import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { collection, doc, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';
import { assertNetwork } from './connectivity.js';
import { AppError } from './errors.js';
import { createFirestoreReader } from './firestoreReader.js';

const REQUEST_TIMEOUT_MS = 25 * SECOND_MS;

export function createBackend({ firebaseOptions, authPersistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  async function callFunction(name, input = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    assertNetwork();
    const response = await httpsCallable(functions, name, { timeout: timeoutMs })(input);
    return response.data;
  }

  return { app, auth, db, functions, reader: createFirestoreReader(db), callFunction };
}

/**
 * Runs a Firestore write and resolves when the server acknowledges it. The SDK keeps an unacknowledged write pending,
 * so the write can still commit after a timeout: give a new document an id from `generateId` to make a retry safe.
 */
export async function commitWrite(write) {
  assertNetwork();
  let timer;
  const timeoutPromise = new Promise((_resolve, reject) => {
    const error = new AppError('timeout', `The write was not acknowledged within ${REQUEST_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([write(), timeoutPromise]);
  } finally {
    clearTimeout(timer);
  }
}

export function generateId(db) {
  return doc(collection(db, 'ids')).id;
}
