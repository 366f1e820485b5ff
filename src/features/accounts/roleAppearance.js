export const ROLE_APPEARANCE = {
  student: { icon: 'school-outline', tone: 'info' },
  parent: { icon: 'account-child-outline', tone: 'success' },
  teacher: { icon: 'human-male-board', tone: 'highlight' },
  admin: { icon: 'shield-account-outline', tone: 'accent' },
};
