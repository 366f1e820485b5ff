import { readSnapshot } from '../../runtime/documents.js';

const MAX_ENTRY_COUNT = 8;

const entriesByPath = new Map();

/**
 * Returns the whole key for a snapshot that was read without its fields. A key with solutions can be 900 KB
 * and a batch submits together, so an instance downloads each version once.
 */
export async function getCachedAnswerKey({ ref: reference, updateTime }) {
  const cachedEntry = entriesByPath.get(reference.path);
  if (cachedEntry?.updateTime.isEqual(updateTime)) {
    return cachedEntry.answerKey;
  }

  const snapshot = await reference.get();
  const answerKey = readSnapshot(snapshot);
  entriesByPath.set(reference.path, { updateTime: snapshot.updateTime, answerKey });
  if (entriesByPath.size > MAX_ENTRY_COUNT) {
    const [oldestPath] = entriesByPath.keys();
    entriesByPath.delete(oldestPath);
  }
  return answerKey;
}
