import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(description, getResult) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`);
}
