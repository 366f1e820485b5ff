import { getStandInUrl } from '../../environments.js';
import { createFakeMediaStore } from './fakeMediaStore.js';
import { createFakeMediaServer } from './fakeMediaServer.js';
import { createFakeRecorder } from './fakeRecorder.js';
import { createFakeCheckout } from './fakeCheckout.js';
import { createFakePushSender } from './fakePushSender.js';
import { createFakeSmsSender } from './fakeSmsSender.js';

/** Returns the stand-ins for the services that `functions/configureProduction.js` creates. */
export function createFakeServerServices(environment) {
  const standInUrl = getStandInUrl(environment);
  return {
    otpSettings: {
      secret: 'development-otp-secret',
      allowedCountries: ['IN', 'NP', 'AE'],
      hourlySendLimits: { phone: 20, ipAddress: 10_000, total: 10_000 },
    },
    mediaStore: createFakeMediaStore({ standInUrl }),
    mediaServer: createFakeMediaServer(),
    recorder: createFakeRecorder(),
    checkout: createFakeCheckout(),
    pushSender: createFakePushSender({ standInUrl }),
    smsSender: createFakeSmsSender({ standInUrl }),
  };
}
