import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_FILE_COUNT } from '../../../functions/domain/mediaPaths.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { AppError, getErrorReason } from '../../services/errors.js';
import { getSessionStorage } from '../../services/storage.js';
import { importAttachment } from './attachmentItems.js';
import { useFileLibrary } from './savedFiles.js';
import { useAttachmentDraft } from './useAttachmentDraft.js';
import { useAttachmentUploads } from './useAttachmentUploads.js';

// Holds the key of the draft whose picker is open, because Android can kill the app meanwhile.
const OPEN_PICKER_KEY = 'openPickerDraftKey';

/**
 * The state behind `AttachmentPicker`. The files under `draftKey` survive a restart until `clear()`.
 * Without `draftKey`, they last as long as the component. With a `maxCount` of 1, a new file replaces the old one.
 */
export function useAttachments({ draftKey, scope, kinds = ['image'], maxCount = MAX_FILE_COUNT, initialPaths = [] }) {
  const services = useServices();
  const library = useFileLibrary();
  const storage = getSessionStorage(useUser().id);
  const draft = useAttachmentDraft(draftKey, initialPaths);
  const { uploads, isUploading, uploadAll } = useAttachmentUploads(draft, scope);
  const [lastSource, setLastSource] = useState(null);
  const lastChangeRef = useRef(null);
  const changeAction = useAction((applyChange) => applyChange(), { hasInlineError: true });

  function runChange(applyChange) {
    lastChangeRef.current = Promise.all([lastChangeRef.current, changeAction.run(applyChange)]);
  }

  async function addFile(file) {
    if (maxCount > 1 && (await draft.getItems()).length >= maxCount) {
      throw new AppError('too-many-files', `The draft already has maxCount (${maxCount}) files`, { limit: maxCount });
    }
    const item = await importAttachment({ services, library }, file, { kinds });
    await draft.updateItems((items) => (maxCount === 1 ? [item] : [...items, item]));
  }

  /** Adds every acceptable file, then throws the error of the first refused one. */
  async function addFiles(files) {
    const errors = [];
    for (const file of files) {
      await addFile(file).catch((error) => errors.push(error));
      await services.fileSystem.deleteFile(file.uri).catch(console.warn);
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  async function pickFiles(source) {
    setLastSource(source);
    await storage.setItem(OPEN_PICKER_KEY, draftKey ?? null);
    const files = await services.mediaPicker
      .pickFiles({ source, kinds, maxCount: Math.max(1, maxCount - draft.items.length) })
      .finally(() => storage.removeItem(OPEN_PICKER_KEY));
    await addFiles(files);
  }

  async function editImage({ id, uri, name }, edits) {
    const file = { uri, name, mimeType: 'image/jpeg' };
    const editedItem = await importAttachment({ services, library }, file, { kinds, edits });
    await draft.updateItems((items) => items.map((item) => (item.id === id ? editedItem : item)));
  }

  const restorePickerResult = useEffectEvent(async (expectedKey) => {
    if (expectedKey && (await storage.getItem(OPEN_PICKER_KEY)) === expectedKey) {
      await storage.removeItem(OPEN_PICKER_KEY);
      runChange(async () => addFiles(await services.mediaPicker.getPendingFiles()));
    }
  });
  useEffect(() => {
    restorePickerResult(draftKey).catch(console.warn);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [draftKey]);

  const isDenied = getErrorReason(changeAction.error) === 'picker-denied';
  return {
    items: draft.items.map((item) => ({ ...item, ...uploads[item.id] })),
    kinds,
    maxCount,
    isDirty: draft.items.map(({ id }) => id).join() !== initialPaths.join(),
    isUploading,
    isPreparing: changeAction.isPending,
    deniedSource: isDenied ? lastSource : null,
    errorMessage: isDenied ? null : changeAction.errorMessage,
    pickFiles: (source) => runChange(() => pickFiles(source)),
    editImage: (item, edits) => runChange(() => editImage(item, edits)),
    clear: draft.clearDraft,

    removeItem(itemId) {
      changeAction.clearError();
      return draft.updateItems((items) => items.filter(({ id }) => id !== itemId));
    },

    async uploadAll(parentId) {
      // A photo that is still being encoded belongs to this upload too.
      await lastChangeRef.current;
      return uploadAll(parentId);
    },
  };
}
