import Constants from 'expo-constants';
import { registerApp } from './registerApp.js';
import { readAppSettings } from './src/adapters/appSettings.js';
import { createAuthPersistence, createDeviceServices } from './src/adapters/deviceServices.js';
import { createGoogleSignIn } from './src/adapters/googleSignIn.js';
import { createBackend } from './src/services/backend.js';

const { firebaseOptions, signInCountries, googleClientId } = readAppSettings();
const backend = createBackend({ firebaseOptions, authPersistence: createAuthPersistence() });

registerApp({
  ...createDeviceServices(),
  backend,
  signInCountries,
  googleSignIn: createGoogleSignIn({ clientId: googleClientId, applicationId: Constants.expoConfig.android.package }),
});
