export { MessageBubble } from './MessageBubble.js';
export { MessageComposer } from './MessageComposer.js';
export { MessageList, MessagesSkeleton } from './MessageList.js';
export { useGrowingInputStyle } from './useGrowingInputStyle.js';
export { useMessageDraft } from './useMessageDraft.js';
export { useMessageOutbox, useMessageOutboxSync } from './useMessageOutbox.js';
