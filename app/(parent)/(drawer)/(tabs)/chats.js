export { WardChatsScreen as default } from '../../../../src/features/chat/WardChatsScreen.js';
