/** A tab's `routeName` is its file in the role's `(tabs)` directory. The first tab is the role's home. */
export const ROLE_TABS = {
  student: [
    { routeName: 'home', labelKey: 'navigation.home', icon: 'home' },
    { routeName: 'courses', labelKey: 'navigation.courses', icon: 'school' },
    { routeName: 'doubts', labelKey: 'navigation.doubts', icon: 'chat-question' },
    { routeName: 'performance', labelKey: 'navigation.performance', icon: 'chart-box' },
  ],
  parent: [
    { routeName: 'ward', labelKey: 'navigation.home', icon: 'home' },
    { routeName: 'ward-fees', labelKey: 'navigation.fees', icon: 'wallet' },
    { routeName: 'chats', labelKey: 'navigation.chats', icon: 'forum' },
    { routeName: 'notices', labelKey: 'navigation.notices', icon: 'bullhorn' },
  ],
  teacher: [
    { routeName: 'today', labelKey: 'navigation.today', icon: 'home' },
    { routeName: 'console', labelKey: 'navigation.console', icon: 'view-grid' },
    { routeName: 'doubt-inbox', labelKey: 'navigation.doubts', icon: 'chat-question' },
    { routeName: 'parent-chats', labelKey: 'navigation.parents', icon: 'forum' },
  ],
  admin: [
    { routeName: 'overview', labelKey: 'navigation.home', icon: 'home' },
    { routeName: 'admin-console', labelKey: 'navigation.console', icon: 'view-grid' },
    { routeName: 'approvals', labelKey: 'navigation.approvals', icon: 'check-circle' },
    { routeName: 'people', labelKey: 'navigation.people', icon: 'account-group' },
  ],
};

const announcementsLink = { href: '/announcements', labelKey: 'navigation.announcements', icon: 'bullhorn' };
const downloadsLink = { href: '/downloads', labelKey: 'navigation.downloads', icon: 'download' };
const profileLink = { href: '/profile', labelKey: 'navigation.profile', icon: 'account-circle' };

export const ROLE_DRAWER_LINKS = {
  student: [
    { href: '/assignments', labelKey: 'navigation.assignments', icon: 'file-document-edit' },
    announcementsLink,
    { href: '/fees', labelKey: 'navigation.fees', icon: 'wallet' },
    downloadsLink,
    profileLink,
  ],
  parent: [{ href: '/link-child', labelKey: 'navigation.linkChild', icon: 'account-plus' }, profileLink],
  teacher: [
    { href: '/my-batches', labelKey: 'navigation.batches', icon: 'school' },
    announcementsLink,
    downloadsLink,
    profileLink,
  ],
  admin: [{ href: '/institute-settings', labelKey: 'navigation.instituteSettings', icon: 'cog' }, profileLink],
};
