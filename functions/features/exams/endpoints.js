import { defineCallable, defineJob, definePublicCallable } from '../../runtime/defineEndpoint.js';
import * as ranking from './rankTests.js';
import * as starting from './startAttempt.js';
import * as submitting from './submitAttempt.js';
import * as testReport from './testReport.js';

export const startAttempt = defineCallable(starting.startAttempt);
// The handler authenticates the caller itself, in the same round trip as its other reads.
export const submitAttempt = definePublicCallable(submitting.submitAttempt);
export const rankDueTests = defineJob('every 1 minutes', ranking.rankDueTests);
export const correctAnswerKey = defineCallable(testReport.correctAnswerKey, { timeoutSeconds: 300 });
export const includeLateAttempt = defineCallable(testReport.includeLateAttempt, { timeoutSeconds: 300 });
export const exportTestReport = defineCallable(testReport.exportTestReport);
