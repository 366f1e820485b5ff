const userId = 'student-ananya';
const leaderboardPath = '/batches/batch-jee?tab=leaderboard';

export const scenes = [
  { name: 'performance-overview', userId, path: '/performance' },
  { name: 'performance-leaderboard', userId, path: leaderboardPath },
  {
    name: 'performance-leaderboard-overall',
    userId,
    path: leaderboardPath,
    prepare: (page) => page.getByRole('radio', { name: 'Overall' }).click(),
  },
  { name: 'performance-notebook', userId, path: '/notebook' },
  { name: 'performance-practice', userId, path: '/notebook-practice' },
];
