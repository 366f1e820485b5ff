import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findExecutable } from '../../dev/scripts/prerequisites.js';
import { waitUntil } from './waitUntil.js';

// SeaweedFS uses four consecutive ports, and each of them plus 10000 for gRPC. All stay below the ephemeral range.
const FIRST_PORT = 21100;
const REQUEST_TIMEOUT_MS = 20_000;

function waitUntilWritable({ endpoint, bucket, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const sendPut = (path, body) =>
    client
      .fetch(`${endpoint}/${path}`, { method: 'PUT', body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .catch(() => null);

  return waitUntil(`SeaweedFS at ${endpoint} to accept a write`, async () => {
    await sendPut(bucket);
    return (await sendPut(`${bucket}/readiness-check`, 'ready'))?.ok;
  });
}

/**
 * Starts SeaweedFS from PATH on loopback, with one bucket.
 * Resolves to `{ settings, stopServer }`, where `settings` is the argument of `connectS3MediaStore`.
 */
export async function startSeaweedFs() {
  const executablePath = findExecutable(['weed'], 'SeaweedFS (conda-forge package seaweedfs)');
  const dataDirectory = await mkdtemp(join(tmpdir(), 'marigold-seaweedfs-'));
  const settings = {
    endpoint: `http://127.0.0.1:${FIRST_PORT}`,
    bucket: 'marigold',
    region: 'us-east-1',
    accessKeyId: 'marigold-test',
    secretAccessKey: randomUUID(),
  };
  const args = [
    'server',
    `-dir=${dataDirectory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-s3',
    `-s3.port=${FIRST_PORT}`,
    '-s3.port.iceberg=0',
    `-master.port=${FIRST_PORT + 1}`,
    `-volume.port=${FIRST_PORT + 2}`,
    `-filer.port=${FIRST_PORT + 3}`,
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
  ];
  const env = {
    ...process.env,
    AWS_ACCESS_KEY_ID: settings.accessKeyId,
    AWS_SECRET_ACCESS_KEY: settings.secretAccessKey,
  };
  const serverProcess = spawn(executablePath, args, { cwd: dataDirectory, env, stdio: 'ignore' });
  const exitPromise = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await exitPromise;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilWritable(settings);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { settings, stopServer };
}
