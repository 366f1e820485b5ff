import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { findExecutable } from '../../dev/scripts/prerequisites.js';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 250;

async function waitUntilWritable({ endpoint, bucket, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  const sendPut = (path, body) =>
    client.fetch(`${endpoint}/${path}`, { method: 'PUT', body, signal }).catch(() => null);

  while (!signal.aborted) {
    await sendPut(bucket);
    if ((await sendPut(`${bucket}/readiness-check`, 'ready'))?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`SeaweedFS at ${endpoint} accepted no write within ${START_TIMEOUT_MS} ms`);
}

/**
 * Starts SeaweedFS from PATH on loopback, with one bucket. It uses the four ports from `firstPort`, and the same
 * ports plus 10000 for gRPC. Resolves to `{ settings, stop }`, where `settings` suits `connectS3MediaStore`.
 */
export async function startSeaweedFs({ firstPort = 21100 } = {}) {
  const executablePath = findExecutable(['weed'], 'SeaweedFS (conda-forge package seaweedfs)');
  const dataDirectory = await mkdtemp(join(tmpdir(), 'marigold-seaweedfs-'));
  const settings = {
    endpoint: `http://127.0.0.1:${firstPort}`,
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
    `-s3.port=${firstPort}`,
    '-s3.port.iceberg=0',
    `-master.port=${firstPort + 1}`,
    `-volume.port=${firstPort + 2}`,
    `-filer.port=${firstPort + 3}`,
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

  async function stop() {
    serverProcess.kill('SIGKILL');
    await exitPromise;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilWritable(settings);
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}
