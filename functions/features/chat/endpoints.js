import { defineCallable, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as channels from './channels.js';
import * as messages from './messages.js';

export const listStudentParents = defineCallable(channels.listStudentParents);
export const openChatChannel = defineCallable(channels.openChatChannel);
export const markChatRead = defineCallable(messages.markChatRead);
export const handleChatMessage = defineTrigger(
  'chatChannels/{channelId}/messages/{messageId}',
  messages.handleChatMessage,
);
