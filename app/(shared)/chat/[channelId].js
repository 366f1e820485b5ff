export { ChatThreadScreen as default } from '../../../src/features/chat/ChatThreadScreen.js';
