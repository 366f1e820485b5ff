import { createFakeMediaStore } from './fakeMediaStore.js';
import { createFakeMediaServer } from './fakeMediaServer.js';
import { createFakeRecorder } from './fakeRecorder.js';
import { createFakeCheckout } from './fakeCheckout.js';
import { createFakePushSender } from './fakePushSender.js';
import { createFakeSmsSender } from './fakeSmsSender.js';

/** Returns the stand-ins for the services that `functions/configureProduction.js` creates. */
export function createFakeServerServices({ ports }) {
  const standInUrl = `http://127.0.0.1:${ports.standIns}`;
  return {
    otpSettings: {
      secret: 'development-otp-secret',
      allowedCountries: ['IN', 'NP', 'AE'],
      hourlySendLimits: { phone: 20, ipAddress: 10_000, total: 10_000 },
    },
    mediaStore: createFakeMediaStore({ standInUrl }),
    mediaServer: createFakeMediaServer({ standInUrl }),
    recorder: createFakeRecorder({ standInUrl }),
    checkout: createFakeCheckout({ standInUrl }),
    pushSender: createFakePushSender({ standInUrl }),
    smsSender: createFakeSmsSender({ standInUrl }),
  };
}
