import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { MAX_ROSTER_BYTES } from '../../../functions/domain/roster.js';
import { useServices } from '../../contexts/ServicesContext.js';

export function useRosterActions() {
  const { backend, documents, signInCountries } = useServices();
  const { callFunction } = backend;

  return {
    pickFile: () => documents.pickFile({ maxBytes: MAX_ROSTER_BYTES }),
    /** Resolves to the preview: `{ batchId, file, columns, columnMapping, rows }`. */
    async previewRoster({ batchId, file, columnMapping }) {
      const input = { ...file, batchId, columnMapping, defaultCountry: signInCountries[0] };
      return { batchId, file, ...(await callFunction('previewRoster', input, { timeoutMs: 5 * MINUTE_MS })) };
    },
    importRows: (batchId, rows) => callFunction('importRosterRows', { batchId, rows }, { timeoutMs: 2 * MINUTE_MS }),
    addPerson: (person) => callFunction('addPerson', person),
  };
}
