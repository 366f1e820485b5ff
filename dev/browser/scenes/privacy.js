export const scenes = [
  { name: 'privacy-page', userId: 'student-ananya', path: '/privacy' },
  {
    name: 'privacy-section',
    userId: 'student-isha',
    path: '/profile',
    preparePage: (page) => page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded(),
  },
  { name: 'privacy-delete-account', userId: 'student-ananya', path: '/delete-account' },
  {
    name: 'privacy-delete-confirmation',
    userId: 'teacher-ravi',
    path: '/delete-account',
    preparePage: (page) => page.getByRole('button', { name: 'Delete my account' }).click(),
  },
  { name: 'privacy-deletion-requests', userId: 'admin-nisha', path: '/approvals?tab=deletions' },
];
