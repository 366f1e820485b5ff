import { utimesSync, watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import QRCode from 'qrcode';
import { writeIconSet } from '../../scripts/iconSet.js';
import { ENVIRONMENTS } from '../environments.js';
import { runScheduledJobs } from '../scheduledJobs.js';
import { seedEmulators } from '../seed/index.js';
import { startBackend } from './backend.js';
import { EXPO_CLI_PATH, EXPO_ENV } from './expoCli.js';
import { runScript, startService } from './processes.js';

const JOB_INTERVAL_MS = 20_000;
const ICON_SET_INTERVAL_MS = 3000;

const environment = ENVIRONMENTS.development;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

function startBundler(name, lanAddress) {
  return startService({
    name,
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', `dev/${name}`, `--port=${environment.ports[name]}`, '--go'],
    env: { ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    readyPattern: /Waiting on http/,
    logPattern: /error|warn|bundled/i,
  });
}

// The emulator watches only its source directory, dev/functions.
function reloadFunctionsOnChange() {
  watch('functions', { recursive: true }, () => utimesSync('dev/functions/index.js', new Date(), new Date()));
}

// On Linux, a recursive `watch` stops reporting a file after an editor has replaced it, so this polls.
async function writeIconSetRepeatedly() {
  await writeIconSet().catch((error) => console.error(`[icons] ${error.message}`));
  setTimeout(writeIconSetRepeatedly, ICON_SET_INTERVAL_MS);
}

async function runJobsRepeatedly() {
  await runScheduledJobs(environment).catch((error) => console.error(`[jobs] ${error.message}`));
  setTimeout(runJobsRepeatedly, JOB_INTERVAL_MS);
}

await runScript(async () => {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' }, host: { type: 'string' } } });
  const lanAddress = values.host ?? getLanAddress();

  await writeIconSetRepeatedly();
  await startBackend(environment);
  console.log(values.empty ? 'Seeding an empty institute…' : 'Seeding the demo institute…');
  await Promise.all([
    seedEmulators(environment, { isEmpty: values.empty }),
    startBundler('phone', lanAddress),
    startBundler('preview', lanAddress),
  ]);
  reloadFunctionsOnChange();
  await runJobsRepeatedly();

  const phoneUrl = `exp://${lanAddress}:${environment.ports.phone}`;
  console.log(`\n${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}`);
  console.log(`Phone (Expo Go, same network): ${phoneUrl}`);
  console.log(`Browser preview:               http://localhost:${environment.ports.preview}`);
  console.log('The Dev bar below the app has the test logins. Ctrl-C stops everything.');
});
