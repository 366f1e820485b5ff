import { FUNCTIONS_REGION } from '../functions/domain/region.js';
import { PROJECT_ID } from './environments.js';
import { requestJson } from './requestJson.js';

/** Runs the jobs in `jobNames`, by default all of them, inside the Functions emulator of `environment`. */
export function runScheduledJobs({ ports }, jobNames) {
  return requestJson(`http://127.0.0.1:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledJobs`, {
    jobNames,
  });
}
