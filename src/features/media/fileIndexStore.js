// A file's name starts with `<userId>.`, which separates the profiles that share a phone.
import { createStore } from 'zustand';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { getSessionStorage } from '../../services/storage.js';
import { EMPTY_INDEX, findUnindexedFiles, listIndexedFiles, omitKeys, reconcileIndex } from './fileIndex.js';

const INDEX_KEY = 'fileIndex';

/** A draft whose key has this prefix is not stored, so its files are deleted at the next start. */
export const TRANSIENT_DRAFT_PREFIX = 'transient:';

function getOwnerId({ fileName }) {
  return fileName.split('.')[0];
}

async function readIndex(userId) {
  return (await getSessionStorage(userId).getItem(INDEX_KEY)) ?? EMPTY_INDEX;
}

function writeIndex(userId, { savedFiles, drafts }) {
  const transientKeys = Object.keys(drafts).filter((draftKey) => draftKey.startsWith(TRANSIENT_DRAFT_PREFIX));
  return getSessionStorage(userId).setItem(INDEX_KEY, { savedFiles, drafts: omitKeys(drafts, transientKeys) });
}

/** Loads the file index of `userId` into a zustand store. A file is deleted as soon as no entry refers to it. */
export function openFileIndex({ userId, fileSystem }) {
  const store = createStore(() => ({ ...EMPTY_INDEX, isLoaded: false }));
  let isClosed = false;

  // A file whose deletion fails is unindexed, so the next start deletes it.
  function deleteFiles(files) {
    return Promise.allSettled(files.map(({ uri }) => fileSystem.deleteFile(uri)));
  }

  async function deleteUserFiles() {
    await deleteFiles((await fileSystem.listFiles()).filter((file) => getOwnerId(file) === userId));
  }

  async function loadIndex() {
    const files = await fileSystem.listFiles();
    // This removes partial downloads, and the files of any user whose session ended while the app was not running.
    for (const [ownerId, ownerFiles] of groupByKey(files, getOwnerId)) {
      await deleteFiles(findUnindexedFiles(ownerFiles, await readIndex(ownerId)));
    }
    store.setState(reconcileIndex(await readIndex(userId), files));
  }

  const loadPromise = loadIndex()
    .catch(console.warn)
    .then(() => store.setState({ isLoaded: true }));

  return {
    store,
    buildFileName: (baseName) => `${userId}.${baseName}`,

    async getIndex() {
      await loadPromise;
      return store.getState();
    },

    /** Merges `getChanges(index)` into the index and stores it. */
    async updateIndex(getChanges) {
      await loadPromise;
      if (isClosed) {
        // A download or an import completed after the session ended.
        await deleteUserFiles();
        return;
      }
      const previousFiles = listIndexedFiles(store.getState());
      store.setState(getChanges);
      const index = store.getState();
      await Promise.all([
        deleteFiles(findUnindexedFiles(previousFiles, index)),
        // After a failed write, the files remain usable until the app restarts.
        writeIndex(userId, index).catch(console.warn),
      ]);
    },

    /** Deletes the files of every profile on the phone, because a sign-out ends all of their sessions. */
    async closeIndex() {
      isClosed = true;
      await deleteFiles(await fileSystem.listFiles());
    },
  };
}
