export { ParentNoticesScreen as default } from '../../../../src/features/announcements/AnnouncementsScreen.js';
