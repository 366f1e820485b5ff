import { useState } from 'react';
import { buildMediaPath } from '../../../functions/domain/mediaPaths.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { getErrorReason } from '../../services/errors.js';
import { useFileLibrary } from './savedFiles.js';

/** Uploads the items of `draft`. `uploads` maps an item's id to `{ progress }` or `{ hasFailed }`. */
export function useAttachmentUploads(draft, scope) {
  const { mediaStore } = useServices();
  const library = useFileLibrary();
  const authorId = useUser().id;
  const [uploads, setUploads] = useState({});
  const [isUploading, setIsUploading] = useState(false);

  async function uploadItem({ id, kind, fileName, uri, size }, path) {
    const setUpload = (upload) => setUploads((previousUploads) => ({ ...previousUploads, [id]: upload }));
    setUpload({ progress: 0 });
    try {
      await mediaStore.upload({ uri, size }, path, (progress) => setUpload({ progress }));
    } catch (error) {
      setUpload({ hasFailed: true });
      throw error;
    }
    await draft.updateItems((items) => items.map((item) => (item.id === id ? { ...item, path } : item)));
    setUpload(null);
    if (kind !== 'video') {
      // The author's copy becomes the cached file, so it is not downloaded again.
      await library.indexFile({ path, version: 1, fileName, uri, size });
    }
  }

  function getTargetPath({ id, extension, uri, path }, parentId) {
    return uri ? buildMediaPath({ authorId, scope, parentId, fileName: `${id}.${extension}` }) : path;
  }

  // Files go one at a time: on a weak connection, parallel uploads tend to fail together.
  async function uploadMissingItems(items, parentId) {
    let firstError = null;
    for (const item of items.filter((candidate) => candidate.path !== getTargetPath(candidate, parentId))) {
      try {
        await uploadItem(item, getTargetPath(item, parentId));
      } catch (error) {
        // Any other error, such as a denial or a lost network, would repeat for each remaining file.
        if (getErrorReason(error) !== 'upload-failed') {
          throw error;
        }
        firstError ??= error;
      }
    }
    if (firstError) {
      throw firstError;
    }
  }

  /** Uploads the files that the store lacks and resolves to the paths of all items. Rejects if any upload failed. */
  async function uploadAll(parentId) {
    setIsUploading(true);
    try {
      const items = await draft.getItems();
      await uploadMissingItems(items, parentId);
      return items.map((item) => getTargetPath(item, parentId));
    } finally {
      setIsUploading(false);
    }
  }

  return { uploads, isUploading, uploadAll };
}
