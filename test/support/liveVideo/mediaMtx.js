import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import express from 'express';
import { findExecutable } from '../../../dev/scripts/prerequisites.js';
import { createMediaMtxClient } from '../../../functions/adapters/mediaMtxServer.js';
import { listenOnLoopback } from '../loopbackServer.js';
import { waitUntil } from '../waitUntil.js';

function buildEnvironment({ firstPort, jwksUrl }) {
  return {
    MTX_AUTHJWTJWKS: jwksUrl,
    MTX_WEBRTCADDRESS: `127.0.0.1:${firstPort}`,
    MTX_WEBRTCENCRYPTION: 'no',
    MTX_APIADDRESS: `127.0.0.1:${firstPort + 1}`,
    MTX_APIENCRYPTION: 'no',
    MTX_WEBRTCLOCALUDPADDRESS: `127.0.0.1:${firstPort + 2}`,
    MTX_WEBRTCLOCALTCPADDRESS: `127.0.0.1:${firstPort + 2}`,
    MTX_WEBRTCADDITIONALHOSTS: '127.0.0.1',
  };
}

/**
 * Starts MediaMTX from PATH with the deployed configuration and a new signing key, on three loopback ports from
 * `firstPort` and without TLS. `mediaServer` in the result is the production adapter.
 */
export async function startMediaMtx({ firstPort }) {
  const executablePath = findExecutable(['mediamtx'], 'MediaMTX (conda-forge package mediamtx)');
  const directory = await mkdtemp(join(tmpdir(), 'marigold-mediamtx-'));
  const keyScriptArgs = ['deploy/mediaServer/createSigningKey.js', join(directory, 'jwks.json')];
  const encodedSigningKey = execFileSync(process.execPath, keyScriptArgs, { encoding: 'utf8' });
  const jwksServer = await listenOnLoopback(express().use(express.static(directory)));
  const env = buildEnvironment({ firstPort, jwksUrl: `${jwksServer.url}/jwks.json` });
  let serverProcess;
  let exitPromise;

  async function startProcess() {
    let output = '';
    serverProcess = spawn(executablePath, [resolve('deploy/mediaServer/mediamtx.yml')], { cwd: directory, env });
    exitPromise = once(serverProcess, 'exit');
    serverProcess.stdout.on('data', (chunk) => (output += chunk));
    await waitUntil('MediaMTX to start', () => output.includes('[API] listener') || serverProcess.exitCode !== null);
    if (serverProcess.exitCode !== null) {
      await stopServer();
      throw new Error(`MediaMTX exited at start-up: ${output}`);
    }
  }

  async function killProcess() {
    serverProcess.kill('SIGKILL');
    await exitPromise;
  }

  async function stopServer() {
    await Promise.all([killProcess(), jwksServer.stopServer()]);
    await rm(directory, { recursive: true, force: true });
  }

  await startProcess();
  const settings = {
    serverUrl: `http://${env.MTX_WEBRTCADDRESS}`,
    apiUrl: `http://${env.MTX_APIADDRESS}`,
    signingKey: JSON.parse(Buffer.from(encodedSigningKey, 'base64url')),
    iceServers: [],
  };
  return {
    settings,
    mediaServer: createMediaMtxClient(settings),
    recordingsDirectory: join(directory, 'recordings'),
    getProcessId: () => serverProcess.pid,
    startProcess,
    killProcess,
    stopServer,
  };
}
