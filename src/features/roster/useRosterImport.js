import { useEffect, useRef, useState } from 'react';
import { IMPORT_CHUNK_SIZE } from '../../../functions/domain/roster.js';
import { useAction } from '../../hooks/useAction.js';
import { useRosterActions } from './queries.js';

/**
 * Sends rows to the server one chunk at a time. `progress` is null before `startImport`, then
 * `{ batchId, rows, sentRowCount, skippedRows }`. After a failure, `resumeImport` repeats the failed chunk.
 */
export function useRosterImport() {
  const { importRows } = useRosterActions();
  const [progress, setProgress] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendRemainingRows(currentProgress) {
    setProgress(currentProgress);
    const { batchId, rows, sentRowCount, skippedRows } = currentProgress;
    const chunk = rows.slice(sentRowCount, sentRowCount + IMPORT_CHUNK_SIZE);
    if (chunk.length > 0 && isMountedRef.current) {
      const result = await importRows(batchId, chunk);
      await sendRemainingRows({
        ...currentProgress,
        sentRowCount: sentRowCount + chunk.length,
        skippedRows: [...skippedRows, ...result.skippedRows],
      });
    }
  }

  const sendAction = useAction(sendRemainingRows, { hasInlineError: true });
  return {
    progress,
    errorMessage: sendAction.errorMessage,
    startImport: (batchId, rows) => sendAction.run({ batchId, rows, sentRowCount: 0, skippedRows: [] }),
    resumeImport: () => sendAction.run(progress),
    resetImport: () => setProgress(null),
  };
}
