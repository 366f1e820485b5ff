// The development and test environments use different ports, so that both can run at once.
import developmentConfig from '../firebase.dev.json' with { type: 'json' };
import testConfig from '../firebase.test.json' with { type: 'json' };

export const PROJECT_ID = 'demo-marigold';

function getEmulatorPorts({ emulators }) {
  const portEntries = Object.entries(emulators).filter(([, emulator]) => emulator.port);
  return Object.fromEntries(portEntries.map(([name, emulator]) => [name, emulator.port]));
}

export function getStandInUrl({ ports }, host = '127.0.0.1') {
  return `http://${host}:${ports.standIns}`;
}

export const ENVIRONMENTS = {
  development: {
    name: 'development',
    configFile: 'firebase.dev.json',
    listenHost: '0.0.0.0',
    ports: { ...getEmulatorPorts(developmentConfig), inspector: 9229, standIns: 5050, phone: 8081, preview: 8082 },
  },
  test: {
    name: 'test',
    configFile: 'firebase.test.json',
    listenHost: '127.0.0.1',
    ports: { ...getEmulatorPorts(testConfig), inspector: 19229, standIns: 15050, preview: 18082 },
  },
};
