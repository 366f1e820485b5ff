export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

/** Returns a Map from `getKey(item)` to the items with that key, in order of first occurrence. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}
