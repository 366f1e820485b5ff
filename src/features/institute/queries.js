import { useEffect, useMemo } from 'react';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../../functions/domain/institute.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { mapQuery, useDocument } from '../../hooks/queries.js';
import { useInstitute } from '../../services/institute.js';

export function useInstituteSettings() {
  const query = useDocument('settings/institute');
  return useMemo(() => mapQuery(query, (settings) => ({ ...DEFAULT_INSTITUTE_SETTINGS, ...settings })), [query]);
}

/** Copies the settings document to the `useInstitute` store. */
export function useInstituteSync() {
  const settings = useInstituteSettings().data;
  useEffect(() => {
    if (settings) {
      useInstitute.setState(settings);
    }
  }, [settings]);
}

export function useSaveInstituteSettings() {
  const { callFunction } = useBackend();
  return (settings) => callFunction('saveInstituteSettings', settings);
}
