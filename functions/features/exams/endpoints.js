import { defineCallable, defineJob, definePublicCallable } from '../../runtime/defineEndpoint.js';
import * as ranking from './rankTests.js';
import * as starting from './startAttempt.js';
import * as submitting from './submitAttempt.js';
import * as testReport from './testReport.js';

// Ranking 2,000 attempts needs more than the default 256 MiB.
const RANKING_MEMORY = { memory: '1GiB' };
const REPORT_OPTIONS = { ...RANKING_MEMORY, timeoutSeconds: 300 };

export const startAttempt = defineCallable(starting.startAttempt);
// The handler authenticates the caller itself, in the same round trip as its other reads.
export const submitAttempt = definePublicCallable(submitting.submitAttempt);
export const rankDueTests = defineJob('every 1 minutes', ranking.rankDueTests, RANKING_MEMORY);
export const correctAnswerKey = defineCallable(testReport.correctAnswerKey, REPORT_OPTIONS);
export const includeLateAttempt = defineCallable(testReport.includeLateAttempt, REPORT_OPTIONS);
export const exportTestReport = defineCallable(testReport.exportTestReport, REPORT_OPTIONS);
