import { createContext } from '../../functions/runtime/context.js';
import { defineWebhook, jobHandlers } from '../../functions/runtime/defineEndpoint.js';
import { logError } from '../../functions/runtime/logger.js';

/** The emulator never fires `onSchedule`. This endpoint runs the jobs in `body.jobNames`, by default all of them. */
export const runScheduledJobs = defineWebhook(async (_context, { body }) => {
  const failedJobNames = [];
  for (const jobName of body.jobNames ?? jobHandlers.map(({ name }) => name)) {
    try {
      const runJob = jobHandlers.find(({ name }) => name === jobName);
      await runJob(createContext());
    } catch (error) {
      logError(`Job ${jobName} failed`, error);
      failedJobNames.push(jobName);
    }
  }
  return { status: failedJobNames.length === 0 ? 200 : 500, body: { failedJobNames } };
});
