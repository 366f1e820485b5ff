import * as endpoints from '../../functions/endpoints.js';
import { defineWebhook } from '../../functions/runtime/defineEndpoint.js';
import { logError } from '../../functions/runtime/logger.js';

const endpointsByName = new Map(Object.entries(endpoints));

/** The emulator never fires `onSchedule`. This endpoint runs the jobs named in `body.jobNames`. */
export const runScheduledJobs = defineWebhook(async (_context, { body }) => {
  const failedJobNames = [];
  for (const jobName of body.jobNames) {
    try {
      await endpointsByName.get(jobName).run();
    } catch (error) {
      logError(`Job ${jobName} failed`, error);
      failedJobNames.push(jobName);
    }
  }
  return { status: failedJobNames.length === 0 ? 200 : 500, body: { failedJobNames } };
});
