export const scenes = [
  { name: 'accounts-sign-in', path: '/sign-in' },
  { name: 'accounts-verify-code', path: '/verify-code?digits=919000000001&resendAfterSeconds=30' },
  { name: 'accounts-edit-profile', userId: 'student-ananya', path: '/edit-profile' },
  { name: 'accounts-people', userId: 'admin-nisha', path: '/people' },
];
