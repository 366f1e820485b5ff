import { defineCallable, defineJob, defineWebhook } from '../../runtime/defineEndpoint.js';
import { handleRecordingHook } from './hook.js';
import * as processing from './processing.js';
import * as recordings from './recordings.js';

export const publishRecording = defineCallable(recordings.publishRecording);
export const updateRecording = defineCallable(recordings.updateRecording);
export const retryRecording = defineCallable(recordings.retryRecording);
export const deleteRecording = defineCallable(recordings.deleteRecording);
export const recordingHook = defineWebhook(handleRecordingHook);
export const failStaleRecordings = defineJob('every 60 minutes', processing.failStaleRecordings);
