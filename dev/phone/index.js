import Constants from 'expo-constants';
import { registerApp } from '../../registerApp.js';
import { createAuthPersistence, createDeviceServices } from '../../src/adapters/deviceServices.js';
import { ENVIRONMENTS } from '../environments.js';
import { createDevServices } from '../fakes/app/index.js';
import { DevFrame } from '../panel/DevFrame.js';

const services = createDevServices({
  deviceServices: createDeviceServices(),
  environment: ENVIRONMENTS.development,
  host: Constants.expoConfig.hostUri.split(':')[0],
  authPersistence: createAuthPersistence(),
});

registerApp(services, DevFrame);
