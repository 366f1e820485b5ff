// The index of a user's files on the phone is `{ savedFiles: { [path]: savedFile }, drafts: { [draftKey]: items } }`.

const MAX_CACHED_BYTES = 100 * 1024 ** 2;
const MAX_CACHED_FILE_COUNT = 500;

export const EMPTY_INDEX = { savedFiles: {}, drafts: {} };

export function omitKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

/** Returns every entry of `index` that has a file on the phone. Two entries can share one file. */
export function listIndexedFiles({ savedFiles, drafts }) {
  return [...Object.values(savedFiles), ...Object.values(drafts).flat()].filter(({ fileName }) => fileName);
}

/** Returns those of `files` to which no entry of `index` refers. */
export function findUnindexedFiles(files, index) {
  const indexedNames = new Set(listIndexedFiles(index).map(({ fileName }) => fileName));
  return files.filter(({ fileName }) => !indexedNames.has(fileName));
}

/** Drops the entries whose file is not in `files`, and refreshes each uri, because iOS moves an app on an update. */
export function reconcileIndex({ savedFiles, drafts }, files) {
  const urisByName = new Map(files.map(({ fileName, uri }) => [fileName, uri]));
  const reconcileEntries = (entries) =>
    entries
      .filter(({ fileName }) => !fileName || urisByName.has(fileName))
      .map((entry) => ({ ...entry, uri: urisByName.get(entry.fileName) }));

  return {
    savedFiles: Object.fromEntries(reconcileEntries(Object.values(savedFiles)).map((file) => [file.path, file])),
    drafts: Object.fromEntries(Object.entries(drafts).map(([draftKey, items]) => [draftKey, reconcileEntries(items)])),
  };
}

/** Returns the paths of the least recently used unlisted files that exceed the cache limits. */
function findEvictedPaths(savedFiles) {
  let totalBytes = 0;
  return Object.values(savedFiles)
    .filter(({ isListed }) => !isListed)
    .sort((first, second) => second.usedAtMs - first.usedAtMs)
    .filter(({ size }, fileIndex) => {
      totalBytes += size;
      return totalBytes > MAX_CACHED_BYTES || fileIndex >= MAX_CACHED_FILE_COUNT;
    })
    .map(({ path }) => path);
}

/** Returns `savedFiles` with `savedFile`, without an older file for the same `href`, and within the cache limits. */
export function addSavedFile(savedFiles, savedFile) {
  const replacedPaths = Object.values(savedFiles)
    .filter(({ href }) => href && href === savedFile.href)
    .map(({ path }) => path);
  const evictedPaths = findEvictedPaths({ ...savedFiles, [savedFile.path]: savedFile });
  return { ...omitKeys(savedFiles, [...replacedPaths, ...evictedPaths]), [savedFile.path]: savedFile };
}
