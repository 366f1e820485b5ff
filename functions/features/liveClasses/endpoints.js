import { defineCallable, defineJob, defineTrigger, defineUpdateTrigger } from '../../runtime/defineEndpoint.js';
import * as jobs from './jobs.js';
import * as lifecycle from './lifecycle.js';
import * as mediaAccess from './mediaAccess.js';
import * as moderation from './moderation.js';
import * as polls from './polls.js';
import * as schedule from './schedule.js';
import * as speakers from './speakers.js';

export const scheduleClasses = defineCallable(schedule.scheduleClasses);
export const updateClasses = defineCallable(schedule.updateClasses);
export const cancelClasses = defineCallable(schedule.cancelClasses);

export const startClass = defineCallable(lifecycle.startClass);
export const endClass = defineCallable(lifecycle.endClass);
export const finalizeEndedClass = defineUpdateTrigger('liveSessions/{sessionId}', lifecycle.finalizeEndedClass);
export const getLiveAccess = defineCallable(mediaAccess.getLiveAccess);

export const allowSpeaker = defineCallable(speakers.allowSpeaker);
export const muteSpeaker = defineCallable(speakers.muteSpeaker);
export const lowerAllHands = defineCallable(speakers.lowerAllHands);
export const revokeSpeakerGrant = defineTrigger(
  'liveSessions/{sessionId}/handRaises/{studentId}',
  speakers.revokeSpeakerGrant,
);

export const setClassChatEnabled = defineCallable(moderation.setClassChatEnabled);
export const pinClassMessage = defineCallable(moderation.pinClassMessage);
export const removeClassMessage = defineCallable(moderation.removeClassMessage);
export const removeClassStudent = defineCallable(moderation.removeClassStudent);
export const readmitClassStudent = defineCallable(moderation.readmitClassStudent);

export const startPoll = defineCallable(polls.startPoll);
export const revealPoll = defineCallable(polls.revealPoll);
export const closePoll = defineCallable(polls.closePoll);

export const expireStaleParticipants = defineJob('every 1 minutes', jobs.expireStaleParticipants);
export const endExpiredLiveSessions = defineJob('every 1 minutes', jobs.endExpiredLiveSessions);
