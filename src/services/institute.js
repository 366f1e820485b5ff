import { create } from 'zustand';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../functions/domain/institute.js';

/** The `settings/institute` document. One subscription at the root of the app keeps it current. */
export const useInstitute = create(() => DEFAULT_INSTITUTE_SETTINGS);

export function getTimeZone() {
  return useInstitute.getState().timeZone;
}
