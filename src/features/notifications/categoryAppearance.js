export const CATEGORY_APPEARANCE = {
  classes: { icon: 'video-outline', tone: 'danger' },
  coursework: { icon: 'file-document-edit-outline', tone: 'info' },
  tests: { icon: 'timer-outline', tone: 'highlight' },
  doubts: { icon: 'chat-question-outline', tone: 'success' },
  announcements: { icon: 'bullhorn-outline', tone: 'accent' },
  parents: { icon: 'forum-outline', tone: 'info' },
  fees: { icon: 'wallet-outline', tone: 'warning' },
};
