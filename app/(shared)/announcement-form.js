export { AnnouncementFormScreen as default } from '../../src/features/announcements/AnnouncementFormScreen.js';
