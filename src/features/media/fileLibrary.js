import { createStore } from 'zustand';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { AppError } from '../../services/errors.js';
import { addSavedFile, omitKeys } from './fileIndex.js';
import { openFileIndex } from './fileIndexStore.js';

function assertNotAborted(signal, path) {
  if (signal.aborted) {
    throw new AppError('download-cancelled', `The download of path (${path}) was cancelled`);
  }
}

/** The files of one user on this phone: the file index, and the downloads that add to it. */
export function createFileLibrary({ userId, fileSystem, mediaStore }) {
  const fileIndex = openFileIndex({ userId, fileSystem });
  /** Maps the path of each running download to its progress ratio. */
  const progressStore = createStore(() => ({}));
  const downloadsByPath = new Map();

  /** Records `file` (`{ path, fileName, uri, size, ... }`) as the phone's copy of its path. */
  function indexFile(file) {
    return fileIndex.updateIndex(({ savedFiles }) => ({
      savedFiles: addSavedFile(savedFiles, { ...savedFiles[file.path], ...file, usedAtMs: Date.now() }),
    }));
  }

  async function downloadFile(path, signal) {
    const fileName = fileIndex.buildFileName(path.replaceAll('/', '.'));
    const onProgress = (progress) => progressStore.setState({ [path]: Math.floor(progress * 100) / 100 });
    onProgress(0);
    try {
      const url = await mediaStore.getUrl(path);
      assertNotAborted(signal, path);
      const file = await fileSystem.downloadFile({ url, fileName, onProgress, signal }).catch((error) => {
        assertNotAborted(signal, path);
        throw error instanceof AppError ? error : new AppError('download-failed', error.message);
      });
      return { ...file, path, fileName };
    } finally {
      downloadsByPath.delete(path);
      progressStore.setState((progressByPath) => omitKeys(progressByPath, [path]), true);
    }
  }

  /** Concurrent requests for one path share a download. */
  async function joinDownload(path, onProgress) {
    if (!downloadsByPath.has(path)) {
      const controller = new AbortController();
      downloadsByPath.set(path, { controller, promise: downloadFile(path, controller.signal) });
    }
    const unsubscribe = progressStore.subscribe(
      ({ [path]: progress }) => progress !== undefined && onProgress?.(progress),
    );
    return downloadsByPath.get(path).promise.finally(unsubscribe);
  }

  function cancelDownloads() {
    downloadsByPath.forEach(({ controller }) => controller.abort());
  }

  return {
    ...fileIndex,
    progressStore,
    indexFile,
    cancelDownloads,

    /**
     * Downloads `path` unless the phone has it, and resolves to its local uri. With `isListed`, the file is never
     * evicted and Downloads shows its `title`. `href` is the route that opens it; one file is kept per `href`.
     */
    async saveFile({ path, version = 1, title, href, isListed = false, onProgress }) {
      const savedFile = (await fileIndex.getIndex()).savedFiles[path];
      const file = savedFile ?? { ...(await joinDownload(path, onProgress)), version };
      if (isListed) {
        await indexFile({ ...file, isListed, version, title, href });
      } else if (!savedFile || Date.now() - savedFile.usedAtMs > HOUR_MS) {
        await indexFile(file);
      }
      return file.uri;
    },

    /** Deletes the phone's copy of `path`, or cancels its download. */
    removeFile(path) {
      downloadsByPath.get(path)?.controller.abort();
      return fileIndex.updateIndex(({ savedFiles }) => ({ savedFiles: omitKeys(savedFiles, [path]) }));
    },

    closeLibrary() {
      cancelDownloads();
      return fileIndex.closeIndex();
    },
  };
}
