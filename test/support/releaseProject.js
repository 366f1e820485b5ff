import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENV } from '../../dev/scripts/expoCli.js';

const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
};

export function runExpo(args, cwd = '.') {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENV, ...RELEASE_SETTINGS, CI: '1' },
    maxBuffer: Infinity,
  });
}
