import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDocFromServer } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend } from '../../../src/services/backend.js';
import { PROJECT_ID } from '../../environments.js';
import { instrumentReader } from './instrumentedReader.js';
import { addRequestTimeRefresh } from './requestTimeRefresh.js';

export function createEmulatorBackend({ host, ports, authPersistence, appName, projectId = PROJECT_ID }) {
  const firebaseOptions = { projectId, apiKey: 'emulator-api-key' };
  const backend = createBackend({ firebaseOptions, authPersistence, appName });

  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return { ...backend, reader: instrumentReader({ ...backend, reader: addRequestTimeRefresh(backend) }) };
}

/**
 * Call this before a client closes or reloads. The emulator keeps the listeners of a client that has disconnected,
 * and runs their queries again during every later commit.
 */
export async function removeListeners({ db, reader }) {
  reader.openSubscriptions.forEach(({ unsubscribe }) => unsubscribe());
  // This read follows the removals on the same stream, so the emulator has received them when it settles.
  await Promise.allSettled([getDocFromServer(doc(db, 'settings/institute'))]);
}
