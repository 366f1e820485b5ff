import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './environments.js';

/** Returns Admin SDK clients, `{ app, db, auth }`, for the emulators of `environment`. */
export function connectAdminSdk({ ports }, projectId = PROJECT_ID) {
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId }, projectId);
  return { app, db: getFirestore(app), auth: getAuth(app) };
}
