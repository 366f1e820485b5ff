const SOURCES = [
  { source: 'camera', icon: 'camera-outline', kinds: ['image'] },
  { source: 'gallery', icon: 'image-multiple-outline', kinds: ['image', 'video'] },
  { source: 'document', icon: 'file-document-outline', kinds: ['pdf', 'video'] },
];

/** Returns the `{ source, icon }` of each picker that offers one of `kinds`. */
export function listPickerSources(kinds) {
  return SOURCES.filter((source) => source.kinds.some((kind) => kinds.includes(kind)));
}

export function hasReachedMaxCount({ items, maxCount }) {
  return maxCount > 1 && items.length >= maxCount;
}
