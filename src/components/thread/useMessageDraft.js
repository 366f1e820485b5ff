import { useEffect, useState } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { getSessionStorage } from '../../services/storage.js';

/** Returns `[text, setText]`. The text is stored under `threadKey` on every change and restored on mount. */
export function useMessageDraft(threadKey) {
  const userId = useUser().id;
  const storageKey = `messageDraft:${threadKey}`;
  // The text is null until the stored draft is read or the user types.
  const [text, setText] = useState(null);

  useEffect(() => {
    getSessionStorage(userId)
      .getItem(storageKey)
      .then((storedText) => setText((typedText) => typedText ?? storedText), console.warn);
  }, [userId, storageKey]);

  useEffect(() => {
    if (text !== null) {
      const storage = getSessionStorage(userId);
      (text ? storage.setItem(storageKey, text) : storage.removeItem(storageKey)).catch(console.warn);
    }
  }, [userId, storageKey, text]);

  return [text ?? '', setText];
}
