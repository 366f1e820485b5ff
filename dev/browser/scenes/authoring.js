import { DRAFT_PAPER_TEXT } from '../../seed/testDrafts.js';
import { clickControl } from '../clickControl.js';
import { setPageOutcome } from '../previewPage.js';

const userId = 'teacher-ravi';
const draftQuery = 'testId=draft-jee-revision';

// Offline, the draft stays in this page's storage, so the scene can be repeated.
async function startDraftOffline(page) {
  await setPageOutcome(page, 'network', 'offline');
  await page.getByLabel('Test name').fill('Full Syllabus Mock Test for the January Session, Paper 2 of 3');
  await clickControl(page, 'Continue');
}

async function openRangeSheet(page) {
  await clickControl(page, 'More options');
  await clickControl(page, 'Change several questions');
}

async function checkPastedPaper(page) {
  await page.getByLabel('Question paper').fill(DRAFT_PAPER_TEXT);
  await clickControl(page, 'Check questions');
  await page.getByRole('button', { name: 'Add 4 questions' }).waitFor();
}

export const scenes = [
  { name: 'authoring-new-test', userId, path: '/test-editor' },
  { name: 'authoring-editor-empty', userId, path: '/test-editor?batchId=batch-jee', preparePage: startDraftOffline },
  { name: 'authoring-editor', userId, path: `/test-editor?${draftQuery}` },
  { name: 'authoring-editor-paper', userId, path: '/test-editor?testId=draft-foundation-light' },
  { name: 'authoring-editor-locked', userId, path: '/test-editor?testId=test-jee-14' },
  {
    name: 'authoring-question-menu',
    userId,
    path: `/test-editor?${draftQuery}`,
    preparePage: (page) => clickControl(page, 'Options for question 1'),
  },
  {
    name: 'authoring-range-sheet',
    userId,
    path: '/test-editor?testId=draft-foundation-light',
    preparePage: openRangeSheet,
  },
  { name: 'authoring-question', userId, path: `/test-question?${draftQuery}&questionId=q1` },
  { name: 'authoring-question-numeric', userId, path: `/test-question?${draftQuery}&questionId=q2` },
  { name: 'authoring-paste', userId, path: `/test-import?${draftQuery}&source=text` },
  { name: 'authoring-file-import', userId, path: `/test-import?${draftQuery}&source=file` },
  {
    name: 'authoring-import-preview',
    userId,
    path: `/test-import?${draftQuery}&source=text`,
    preparePage: checkPastedPaper,
  },
  { name: 'authoring-preview', userId, path: `/test-preview?${draftQuery}&questionId=q3` },
  { name: 'authoring-schedule', userId, path: `/test-schedule?${draftQuery}` },
];
