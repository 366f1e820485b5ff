export { NewChatScreen as default } from '../../src/features/chat/NewChatScreen.js';
