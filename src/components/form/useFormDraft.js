import { useCallback, useEffect, useRef } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { getSessionStorage } from '../../services/storage.js';

/** Stores the values of `form` on every change and restores them on mount. Returns `clearDraft`, for after a save. */
export function useFormDraft({ reset, watch }, draftKey) {
  const userId = useUser().id;
  const storageKey = `form:${draftKey}`;
  const isClearedRef = useRef(false);

  useEffect(() => {
    const storage = getSessionStorage(userId);
    let isMounted = true;
    let subscription;

    storage.getItem(storageKey).then((draftValues) => {
      if (!isMounted) {
        return;
      }
      if (draftValues) {
        reset(draftValues, { keepDefaultValues: true });
      }
      subscription = watch((values) => isClearedRef.current || storage.setItem(storageKey, values).catch(console.warn));
    });

    return () => {
      isMounted = false;
      subscription?.unsubscribe();
    };
  }, [reset, watch, userId, storageKey]);

  return useCallback(() => {
    isClearedRef.current = true;
    return getSessionStorage(userId).removeItem(storageKey);
  }, [userId, storageKey]);
}
