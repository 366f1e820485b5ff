import { setPageOutcome } from '../previewPage.js';

const userId = 'student-ananya';
const leaderboardPath = '/batches/batch-jee?tab=leaderboard';

// Offline, the review stays in this page's storage, so the scene can be repeated.
async function revealSolutionOffline(page) {
  await setPageOutcome(page, 'network', 'offline');
  await page.getByRole('button', { name: 'I don’t know, show me' }).click();
}

export const scenes = [
  { name: 'performance-overview', userId, path: '/performance' },
  { name: 'performance-leaderboard', userId, path: leaderboardPath },
  {
    name: 'performance-leaderboard-overall',
    userId,
    path: leaderboardPath,
    preparePage: (page) => page.getByRole('radio', { name: 'Overall' }).click(),
  },
  { name: 'performance-notebook', userId, path: '/notebook' },
  { name: 'performance-practice', userId, path: '/notebook-practice' },
  {
    name: 'performance-practice-solution',
    userId,
    path: '/notebook-practice?scope=topic&topic=Limits',
    preparePage: revealSolutionOffline,
  },
];
