import { setPageOutcome } from '../previewPage.js';

const studentId = 'student-ananya';

export const scenes = [
  { name: 'doubts-list', userId: studentId, path: '/doubts' },
  { name: 'doubts-new', userId: studentId, path: '/new-doubt' },
  {
    name: 'doubts-new-errors',
    userId: studentId,
    path: '/new-doubt',
    preparePage: (page) => page.getByRole('button', { name: 'Send doubt' }).click(),
  },
  { name: 'doubts-thread', userId: studentId, path: '/doubt/doubt-rolling' },
  { name: 'doubts-thread-closed', userId: studentId, path: '/doubt/doubt-integral' },
  {
    name: 'doubts-thread-unsent',
    userId: studentId,
    path: '/doubt/doubt-limiting-reagent',
    async preparePage(page) {
      await page.getByLabel('Write a reply').fill('Do I have to compare moles instead?');
      await setPageOutcome(page, 'network', 'offline');
      await page.getByRole('button', { name: 'Send', exact: true }).click();
    },
  },
  { name: 'doubts-inbox', userId: 'teacher-ravi', path: '/doubt-inbox' },
  { name: 'doubts-thread-teacher', userId: 'teacher-ravi', path: '/doubt/doubt-friction-direction' },
  { name: 'doubts-overdue', userId: 'admin-nisha', path: '/overdue-doubts' },
  {
    name: 'doubts-assign-teacher',
    userId: 'admin-nisha',
    path: '/doubt/doubt-limit',
    preparePage: (page) => page.getByRole('button', { name: 'Assign a teacher' }).click(),
  },
];
