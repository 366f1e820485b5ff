import { FUNCTIONS_REGION } from '../functions/domain/region.js';
import { PROJECT_ID } from './environments.js';
import { requestJson } from './requestJson.js';

export const JOB_NAMES = [];

/** Runs scheduled jobs inside the Functions emulator of `environment`. */
export function runScheduledJobs({ ports }, jobNames = JOB_NAMES) {
  return requestJson(`http://127.0.0.1:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledJobs`, {
    jobNames,
  });
}
