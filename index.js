import Constants from 'expo-constants';
import { registerApp } from './registerApp.js';
import { readAppSettings } from './src/adapters/appSettings.js';
import { createAuthPersistence, createDeviceServices } from './src/adapters/deviceServices.js';
import { createGoogleSignIn } from './src/adapters/googleSignIn.js';
import { createMediaStore } from './src/adapters/mediaStore.js';
import { createLiveRoom } from './src/adapters/liveRoom.js';
import { createPayments } from './src/adapters/payments.js';
import { createPush } from './src/adapters/push.js';
import { createBackend } from './src/services/backend.js';

const { firebaseOptions, signInCountries, googleClientId } = readAppSettings();
const deviceServices = createDeviceServices();
const backend = createBackend({ firebaseOptions, authPersistence: createAuthPersistence() });

registerApp({
  ...deviceServices,
  backend,
  signInCountries,
  mediaStore: createMediaStore({ backend, deviceServices }),
  liveRoom: createLiveRoom(),
  payments: createPayments({ backend }),
  push: createPush(),
  googleSignIn: createGoogleSignIn({ clientId: googleClientId, applicationId: Constants.expoConfig.android.package }),
});
