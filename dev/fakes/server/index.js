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
    smsSender: createFakeSmsSender({ standInUrl }),
  };
}
