import { resolve } from 'node:path';

export const EXPO_CLI_PATH = resolve('node_modules/expo/bin/cli');

// Offline mode needs no Expo account and no network.
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
