export { ParentChatsScreen as default } from '../../../../src/features/chat/ParentChatsScreen.js';
