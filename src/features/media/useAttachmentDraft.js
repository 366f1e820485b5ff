import { useCallback, useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { buildUploadedItem } from './attachmentItems.js';
import { omitKeys } from './fileIndex.js';
import { TRANSIENT_DRAFT_PREFIX } from './fileIndexStore.js';
import { useFileLibrary } from './savedFiles.js';

/** The attachment items under `draftKey`, or those of `initialPaths` until the first change. */
export function useAttachmentDraft(draftKey, initialPaths) {
  const { store, getIndex, updateIndex } = useFileLibrary();
  const transientKey = TRANSIENT_DRAFT_PREFIX + useId();
  const key = draftKey ?? transientKey;
  const initialItems = initialPaths.map(buildUploadedItem);
  const items = useStore(store, ({ drafts }) => drafts[key]) ?? initialItems;

  const clearDraft = useCallback(
    () => updateIndex(({ drafts }) => ({ drafts: omitKeys(drafts, [key]) })),
    [updateIndex, key],
  );

  useEffect(
    () => () => {
      if (!draftKey) {
        clearDraft();
      }
    },
    [draftKey, clearDraft],
  );

  return {
    items,
    clearDraft,
    /** Resolves to the current items, which can be newer than those of the last render. */
    getItems: async () => (await getIndex()).drafts[key] ?? initialItems,
    updateItems: (getNextItems) =>
      updateIndex(({ drafts }) => ({ drafts: { ...drafts, [key]: getNextItems(drafts[key] ?? initialItems) } })),
  };
}
