export const scenes = [
  { name: 'announcements-feed', userId: 'teacher-ravi', path: '/announcements' },
  { name: 'announcements-parent-notices', userId: 'parent-lakshmi', path: '/notices' },
  { name: 'announcements-detail', userId: 'student-ananya', path: '/announcement/announcement-mock-exam' },
  {
    name: 'announcements-form',
    userId: 'teacher-ravi',
    path: '/announcement-form?announcementId=announcement-mock-exam',
  },
  { name: 'notifications-feed', userId: 'student-ananya', path: '/notifications' },
  {
    name: 'notifications-prompt',
    userId: 'student-ananya',
    path: '/home',
    outcomes: { pushPermission: 'undetermined' },
    preparePage: (page) => page.getByRole('dialog').waitFor(),
  },
];
