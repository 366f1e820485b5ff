import { once } from 'node:events';
import { resolve } from 'node:path';
import express from 'express';
import { EXPO_CLI_PATH, EXPO_ENV } from './expoCli.js';
import { runCommand } from './processes.js';

const OUTPUT_DIRECTORY = resolve('dev/preview/dist');

/** Exports the browser preview as an optimized bundle and serves it on the preview port of `environment`. */
export async function servePreviewExport({ ports }) {
  await runCommand(process.execPath, [EXPO_CLI_PATH, 'export', '--platform=web'], {
    cwd: 'dev/preview',
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(ports.preview, '127.0.0.1');
  await once(server, 'listening');
}
