import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useLoadedData } from '../../hooks/useLoadedData.js';
import { buildQueryResult } from '../../hooks/useSubscriptions.js';
import { useSession } from '../../services/session.js';
import { createFileLibrary } from './fileLibrary.js';

// A document cache lives exactly as long as its session, so it identifies the session.
const librariesBySession = new WeakMap();

export function useFileLibrary() {
  const { fileSystem, mediaStore } = useServices();
  const userId = useUser().id;
  const sessionKey = useSession((session) => session.documentCache);

  if (!librariesBySession.has(sessionKey)) {
    librariesBySession.set(sessionKey, createFileLibrary({ userId, fileSystem, mediaStore }));
  }
  return librariesBySession.get(sessionKey);
}

/** Returns `{ saveFile, removeFile, getSavedFile, listedFiles, isLoaded }`. See `createFileLibrary`. */
export function useSavedFiles() {
  const { store, saveFile, removeFile } = useFileLibrary();
  const savedFiles = useStore(store, (index) => index.savedFiles);
  const isLoaded = useStore(store, (index) => index.isLoaded);

  return useMemo(
    () => ({
      saveFile,
      removeFile,
      getSavedFile: (path) => savedFiles[path] ?? null,
      listedFiles: Object.values(savedFiles).filter(({ isListed }) => isListed),
      isLoaded,
    }),
    [saveFile, removeFile, savedFiles, isLoaded],
  );
}

/** Returns the progress ratio of the running download of `path`, or null. */
export function useDownloadProgress(path) {
  return useStore(useFileLibrary().progressStore, (progressByPath) => progressByPath[path] ?? null);
}

/** The query of the local uri of `path`, which is downloaded if necessary. It takes the options of `saveFile`. */
export function useLocalUri({ path, version, title, href, isListed }) {
  const { store, saveFile } = useFileLibrary();
  const savedUri = useStore(store, ({ savedFiles }) => savedFiles[path]?.uri);
  const downloadQuery = useLoadedData(
    useCallback(
      () => saveFile({ path, version, title, href, isListed }),
      [saveFile, path, version, title, href, isListed],
    ),
  );
  return savedUri ? buildQueryResult({ data: savedUri, retry: downloadQuery.retry }) : downloadQuery;
}

/** The query of the saved uri of `path`, or else of a fresh URL to stream it from. A null `path` keeps it loading. */
export function useMediaUri(path) {
  const { mediaStore } = useServices();
  const { store } = useFileLibrary();
  const savedUri = useStore(store, ({ savedFiles }) => savedFiles[path]?.uri);
  const isLoaded = useStore(store, (index) => index.isLoaded);

  const needsUrl = Boolean(path) && isLoaded && !savedUri;
  const urlQuery = useLoadedData(
    useCallback(async () => (needsUrl ? mediaStore.getUrl(path) : undefined), [mediaStore, path, needsUrl]),
  );
  return savedUri ? buildQueryResult({ data: savedUri, retry: urlQuery.retry }) : urlQuery;
}
