import { defineCallable, defineJob, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as assignees from './assignees.js';
import * as status from './status.js';

export const takeDoubt = defineCallable(assignees.takeDoubt);
export const releaseDoubt = defineCallable(assignees.releaseDoubt);
export const assignDoubt = defineCallable(assignees.assignDoubt);
export const applyDoubtReplies = defineTrigger('doubts/{doubtId}/replies/{replyId}', status.applyDoubtReplies);
export const flagOverdueDoubts = defineJob('every 15 minutes', status.flagOverdueDoubts);
