import { useCallback } from 'react';
import { useLoadedData } from '../../hooks/useLoadedData.js';
import { useLocalAttempts } from './localAttempts.js';

/** A query of the paper of a started attempt. It is downloaded once, and read from the phone afterwards. */
export function usePaper(testId) {
  const manager = useLocalAttempts((state) => state.manager);
  return useLoadedData(useCallback(async () => manager?.loadPaper(testId), [manager, testId]));
}
