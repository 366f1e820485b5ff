import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

/** Calls `write` with the latest scheduled value, `delayMs` after the first one or at `flushWrite`. */
function createDelayedWriter(write, delayMs) {
  let timer = null;
  let latestValue;

  function flushWrite() {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      write(latestValue).catch(console.warn);
    }
  }

  function scheduleWrite(value) {
    latestValue = value;
    timer ??= setTimeout(flushWrite, delayMs);
  }

  return { scheduleWrite, flushWrite };
}

/**
 * Returns `scheduleWrite(value)`, which throttles the memoized async function `write` to one call per `delayMs`.
 * Unmounting or leaving the app writes the last value at once.
 */
export function useDelayedWrite(write, delayMs) {
  const { scheduleWrite, flushWrite } = useMemo(() => createDelayedWriter(write, delayMs), [write, delayMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushWrite);
    return () => {
      subscription.remove();
      flushWrite();
    };
  }, [flushWrite]);

  return scheduleWrite;
}
