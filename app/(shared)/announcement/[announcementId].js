export { AnnouncementScreen as default } from '../../../src/features/announcements/AnnouncementScreen.js';
