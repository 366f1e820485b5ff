import { useEffect } from 'react';
import { useSession } from '../../services/session.js';
import { useFileLibrary } from './savedFiles.js';

/** Opens the user's file library, and deletes its files when the session ends for any reason. */
export function SavedFilesSync() {
  const library = useFileLibrary();

  useEffect(() => library.cancelDownloads, [library]);
  useEffect(
    () =>
      useSession.subscribe(({ user, status }) => {
        // A switch to another profile of the family passes through 'loading' and keeps this user's files.
        if (!user && status !== 'loading') {
          library.closeLibrary().catch(console.warn);
        }
      }),
    [library],
  );
  return null;
}
