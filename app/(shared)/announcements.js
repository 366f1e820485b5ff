export { AnnouncementsScreen as default } from '../../src/features/announcements/AnnouncementsScreen.js';
