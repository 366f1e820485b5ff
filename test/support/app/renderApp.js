import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import { connectAdminSdk } from '../../../dev/adminContext.js';
import { ENVIRONMENTS } from '../../../dev/environments.js';
import { removeListeners } from '../../../dev/fakes/app/emulatorBackend.js';
import { createDevServices } from '../../../dev/fakes/app/index.js';
import { signInAsTestUser } from '../../../dev/fakes/app/testLogins.js';
import { resetOutcomes } from '../../../dev/fakes/outcomes.js';
import { createAuthPersistence, createDeviceServices } from '../../../src/adapters/deviceServices.js';
import { ServicesContext } from '../../../src/contexts/ServicesContext.js';
import { resolveConfirmation } from '../../../src/services/confirmation.js';
import { deviceStorage } from '../../../src/services/storage.js';
import { useToast } from '../../../src/services/toast.js';
import { createTestDeviceServices } from './testDeviceServices.js';

export const { db, auth } = connectAdminSdk(ENVIRONMENTS.test);

let runningApp = null;

/** The equivalent of Metro's `require.context('./app')`. */
function createRouteContext() {
  const routeFiles = readdirSync('app', { recursive: true }).filter((filePath) => filePath.endsWith('.js'));
  const loadRoute = (routeKey) => require(resolve('app', routeKey));
  return Object.assign(loadRoute, { keys: () => routeFiles.map((filePath) => `./${filePath}`) });
}

/** Ends the app as a killed process would. The phone's storage is preserved. */
export async function closeApp() {
  if (!runningApp) {
    return;
  }
  const { view, backend } = runningApp;
  runningApp = null;

  view.unmount();
  resolveConfirmation(false);
  useToast.setState({ toast: null });
  const leakedSources = [...backend.reader.openSubscriptions].map(({ source }) => source);
  await removeListeners(backend);
  await terminate(backend.db);
  await deleteApp(backend.app);
  expect(leakedSources).toEqual([]);
}

let appName;

beforeEach(() => {
  // Auth stores its user under the app name, so the name is constant within a test.
  appName = randomUUID();
});

afterEach(async () => {
  await closeApp().finally(resetOutcomes);
});

afterAll(() => db.terminate());

/**
 * Starts the real route tree against the test emulators, signed in as `user`, and returns its services.
 * Without `user`, it starts from the phone's storage, like a restart. `overrideServices(services)` returns replacements.
 */
export async function renderApp({ user, initialUrl = '/', overrideServices } = {}) {
  await closeApp();
  const devServices = createDevServices({
    deviceServices: { ...createDeviceServices(), ...createTestDeviceServices() },
    environment: ENVIRONMENTS.test,
    host: '127.0.0.1',
    authPersistence: createAuthPersistence(),
    appName,
  });
  const services = { ...devServices, ...overrideServices?.(devServices) };
  if (user) {
    await deviceStorage.removeItem('user');
    await signInAsTestUser(services, user.id);
  }

  const view = render(
    <ServicesContext value={services}>
      <ExpoRoot context={createRouteContext()} location={initialUrl} />
    </ServicesContext>,
  );
  runningApp = { view, backend: services.backend };
  await act(async () => {});
  return services;
}
