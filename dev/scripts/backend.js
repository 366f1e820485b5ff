import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ID } from '../environments.js';
import { assertPortsAvailable, findExecutable } from './prerequisites.js';
import { startService } from './processes.js';

// With a recent `motd.fetched`, the Firebase CLI makes no network request at start-up.
function createCliDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'marigold-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  mkdirSync(join(directory, 'configstore'));
  writeFileSync(join(directory, 'configstore/firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
  return directory;
}

function startEmulators({ name, configFile, ports }) {
  const cliDirectory = createCliDirectory();
  return startService({
    name: 'firebase',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configFile}`,
      // Runs all functions in one process. The default is a process per function and per concurrent request.
      `--inspect-functions=${ports.inspector}`,
    ],
    env: {
      MARIGOLD_ENVIRONMENT: name,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      NODE_NO_WARNINGS: '1',
      XDG_CONFIG_HOME: cliDirectory,
      TMPDIR: cliDirectory,
    },
    readyPattern: /All emulators ready/,
    logPattern: /\[stand-in\] SMS|"severity":"(ERROR|WARNING)"|Error|Failed to load/,
  });
}

/** Starts the Auth, Firestore and Functions emulators and the stand-in server. */
export async function startBackend(environment) {
  findExecutable(['firebase'], 'the Firebase CLI (npm install --global firebase-tools@14)');
  findExecutable(['java'], 'Java 17 or later for the Firestore emulator');
  await assertPortsAvailable(environment.ports);

  console.log('Starting the Firebase emulators…');
  await Promise.all([
    startEmulators(environment),
    startService({
      name: 'stand-ins',
      command: process.execPath,
      args: ['dev/server/index.js'],
      env: { MARIGOLD_ENVIRONMENT: environment.name },
      readyPattern: /Stand-in server ready/,
    }),
  ]);
}
