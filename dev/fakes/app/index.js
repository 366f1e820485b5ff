import { getStandInUrl } from '../../environments.js';
import { createEmulatorBackend } from './emulatorBackend.js';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn.js';
import { createFakeMediaStore } from './fakeMediaStore.js';
import { createFakeLiveRoom } from './fakeLiveRoom.js';
import { createFakePayments } from './fakePayments.js';
import { createFakePush } from './fakePush.js';
import { createFakeNetwork } from './fakeNetwork.js';

/** Returns the app's services: `deviceServices`, the emulators on `host`, and stand-ins for the rest. */
export function createDevServices({
  deviceServices,
  environment: { ports, projectId },
  host,
  authPersistence,
  appName,
}) {
  const backend = createEmulatorBackend({ host, ports, projectId, authPersistence, appName });
  const standInUrl = getStandInUrl({ ports }, host);

  return {
    ...deviceServices,
    backend,
    standInUrl,
    signInCountries: ['IN', 'NP', 'AE'],
    network: createFakeNetwork({ db: backend.db, deviceNetwork: deviceServices.network }),
    mediaStore: createFakeMediaStore({ backend, deviceServices, standInUrl }),
    liveRoom: createFakeLiveRoom(),
    payments: createFakePayments({ backend }),
    push: createFakePush({ standInUrl }),
    googleSignIn: createFakeGoogleSignIn(),
  };
}
