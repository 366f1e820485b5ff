// An attempt reserves storage at its start, and releases it one block at a time when a write fails.
import { removeStoredFormulas } from './paperStore.js';

// The total is about twice the size of 300 responses and their submission.
const BLOCK_COUNT = 8;
const BLOCK_LENGTH = 32_000;

function getBlockKeyPrefix(testId) {
  return `attemptData:${testId}:reserved:`;
}

/** Stores as many blocks as fit. Never rejects. */
export function reserveSpace(storage, testId) {
  const keys = Array.from({ length: BLOCK_COUNT }, (_, blockIndex) => getBlockKeyPrefix(testId) + blockIndex);
  return Promise.allSettled(keys.map((key) => storage.setItem(key, '0'.repeat(BLOCK_LENGTH))));
}

/** Removes one block, or the stored formulas after the last block. Resolves to false if nothing was left. */
async function releaseSpace(storage, testId) {
  const [firstEntry] = await storage.listEntries(getBlockKeyPrefix(testId));
  if (!firstEntry) {
    return (await removeStoredFormulas(storage, testId)) > 0;
  }
  await storage.removeItem(firstEntry[0]);
  return true;
}

/** Runs `write`, and after each failure releases space and runs it again. Rejects once no space is left to release. */
export async function writeWithReservedSpace(storage, testId, write) {
  try {
    await write();
  } catch (error) {
    if (!(await releaseSpace(storage, testId))) {
      throw error;
    }
    await writeWithReservedSpace(storage, testId, write);
  }
}
