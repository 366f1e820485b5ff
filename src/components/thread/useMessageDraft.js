import { useEffect, useRef, useState } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { getSessionStorage } from '../../services/storage.js';

/**
 * Returns `[text, setText]`, like `useState`. The text is stored under `threadKey` and restored on mount.
 * `setText` also updates the stored text after unmount, for a send that completes once the user has left.
 */
export function useMessageDraft(threadKey) {
  const userId = useUser().id;
  const storageKey = `messageDraft:${threadKey}`;
  const latestTextRef = useRef('');
  const [text, setRenderedText] = useState('');

  useEffect(() => {
    function restoreText(storedText) {
      latestTextRef.current ||= storedText ?? '';
      setRenderedText(latestTextRef.current);
    }
    getSessionStorage(userId).getItem(storageKey).then(restoreText, console.warn);
  }, [userId, storageKey]);

  function setText(textOrUpdater) {
    const nextText = typeof textOrUpdater === 'function' ? textOrUpdater(latestTextRef.current) : textOrUpdater;
    const storage = getSessionStorage(userId);
    latestTextRef.current = nextText;
    setRenderedText(nextText);
    (nextText ? storage.setItem(storageKey, nextText) : storage.removeItem(storageKey)).catch(console.warn);
  }

  return [text, setText];
}
