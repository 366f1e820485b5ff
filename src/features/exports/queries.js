import { useBackend } from '../../contexts/ServicesContext.js';

/** Returns `fetchCsv(request, onProgress)`, which downloads every page and resolves to `{ text, rowCount }`. */
export function useFetchCsv() {
  const { callFunction } = useBackend();

  return async (request, onProgress) => {
    const csv = { text: '', rowCount: 0 };
    let cursor = null;
    do {
      const page = await callFunction('exportCsvPage', { ...request, cursor });
      csv.text += page.text;
      csv.rowCount += page.rowCount;
      cursor = page.nextCursor;
      onProgress(csv.rowCount);
    } while (cursor);
    return csv;
  };
}
