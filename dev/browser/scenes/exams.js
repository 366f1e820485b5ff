import { buildAttemptDocument } from '../../../functions/domain/attempts.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { connectAdminSdk } from '../../adminContext.js';
import { getPerson } from '../../seed/demoInstitute.js';
import { clickControl } from '../clickControl.js';
import { previewEnvironment, setPageOutcome, waitForContent } from '../previewPage.js';

const QUESTION_TEST_ID = 'test-jee-15';
const PAPER_TEST_ID = 'test-foundation-4';

let adminSdk;

/** Restarts the attempt's clock on the server, so that the scene can run any number of times. */
async function openRunner(page, { userId, testId }) {
  const { db } = (adminSdk ??= connectAdminSdk(previewEnvironment));
  const test = await getDocument(db, 'tests', testId);
  await db
    .doc(`attempts/${joinIds(testId, userId)}`)
    .set(buildAttemptDocument({ test, student: getPerson(userId), startedAt: new Date() }));
  await db.doc(`attemptDrafts/${joinIds(testId, userId)}`).delete();

  await clickControl(page, 'Resume test');
  await page.getByRole('button', { name: 'All questions' }).waitFor();
  await page.getByText('Stay online').waitFor({ state: 'detached' });
  await waitForContent(page);
}

/** Each runner scene has its own student, so that scenes can overlap and the demo logins keep their attempt. */
function buildRunnerScene(name, attempt, interact) {
  async function preparePage(page) {
    await openRunner(page, attempt);
    await interact(page);
  }
  return { name: `exams-${name}`, userId: attempt.userId, path: `/tests/${attempt.testId}`, preparePage };
}

async function answerFirstQuestions(page) {
  await clickControl(page, /3g\/2L/, 'radio');
  await clickControl(page, 'Next');
  await clickControl(page, 'Mark for review');
  await clickControl(page, 'Next');
  for (const key of ['Minus sign', /^2$/, 'Decimal point', /^5$/]) {
    await clickControl(page, key);
  }
}

async function openPalette(page) {
  await answerFirstQuestions(page);
  for (const name of ['Mark for review', 'Next', 'All questions']) {
    await clickControl(page, name);
  }
}

async function openSummary(page) {
  await openPalette(page);
  await clickControl(page, 'Submit test');
}

async function submitOffline(page) {
  await openSummary(page);
  await setPageOutcome(page, 'network', 'offline');
  await clickControl(page, 'Submit now');
}

async function answerWithFullStorage(page) {
  await setPageOutcome(page, 'network', 'offline');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    // Other keys stay writable, because a scene's theme is stored after it is prepared.
    Storage.prototype.setItem = function refuseDurableItem(key, text) {
      if (key.includes(':durable:')) {
        throw new DOMException('The storage is full', 'QuotaExceededError');
      }
      setItem.call(this, key, text);
    };
  });
  await clickControl(page, /3g\/2L/, 'radio');
  await page.getByText('1 answer isn’t saved').waitFor();
}

function buildReportScene(name, tabName, buttonName) {
  async function preparePage(page) {
    await clickControl(page, tabName, 'tab');
    await waitForContent(page);
    if (buttonName) {
      await clickControl(page, buttonName);
    }
  }
  return {
    name: `exams-report-${name}`,
    userId: 'teacher-ravi',
    path: '/test-report/test-jee-14',
    preparePage,
  };
}

export const scenes = [
  { name: 'exams-tab-student', userId: 'student-ananya', path: '/batches/batch-jee?tab=tests' },
  { name: 'exams-tab-teacher', userId: 'teacher-ravi', path: '/batches/batch-jee?tab=tests' },
  { name: 'exams-start', userId: 'student-ananya', path: '/tests/test-jee-15' },
  {
    name: 'exams-start-confirm',
    userId: 'student-ananya',
    path: '/tests/test-jee-15',
    preparePage: (page) => clickControl(page, 'Start test'),
  },
  { name: 'exams-start-upcoming', userId: 'student-ananya', path: '/tests/test-jee-16' },
  buildRunnerScene('runner', { userId: 'student-kabir', testId: QUESTION_TEST_ID }, (page) =>
    clickControl(page, /3g\/2L/, 'radio'),
  ),
  buildRunnerScene('runner-figure', { userId: 'student-tanvi', testId: QUESTION_TEST_ID }, (page) =>
    clickControl(page, 'Next'),
  ),
  buildRunnerScene('runner-keypad', { userId: 'student-aditya', testId: QUESTION_TEST_ID }, answerFirstQuestions),
  buildRunnerScene('runner-palette', { userId: 'student-nikhil', testId: QUESTION_TEST_ID }, openPalette),
  buildRunnerScene('runner-summary', { userId: 'student-pooja', testId: QUESTION_TEST_ID }, openSummary),
  buildRunnerScene('runner-queued', { userId: 'student-harsh', testId: QUESTION_TEST_ID }, submitOffline),
  buildRunnerScene('runner-unsaved', { userId: 'student-sneha', testId: QUESTION_TEST_ID }, answerWithFullStorage),
  buildRunnerScene('paper', { userId: 'student-myra', testId: PAPER_TEST_ID }, (page) =>
    clickControl(page, 'Question 1, option B', 'radio'),
  ),
  buildRunnerScene('paper-grid', { userId: 'student-navya', testId: PAPER_TEST_ID }, (page) =>
    clickControl(page, 'Answer sheet', 'radio'),
  ),
  { name: 'exams-result', userId: 'student-ananya', path: '/results/test-jee-14' },
  { name: 'exams-result-unranked', userId: 'student-meera', path: '/results/test-jee-15' },
  { name: 'exams-result-late', userId: 'student-dev', path: '/results/test-jee-14' },
  { name: 'exams-result-parent', userId: 'parent-lakshmi', path: '/results/test-jee-14?studentId=student-ananya' },
  { name: 'exams-review', userId: 'student-ananya', path: '/answer-review/test-jee-14' },
  { name: 'exams-review-locked', userId: 'student-meera', path: '/answer-review/test-jee-15' },
  { name: 'exams-report', userId: 'teacher-ravi', path: '/test-report/test-jee-14' },
  { name: 'exams-report-open', userId: 'teacher-ravi', path: '/test-report/test-jee-15' },
  buildReportScene('students', 'Students'),
  buildReportScene('questions', 'Questions'),
  buildReportScene('numeric-key', 'Questions', /Change key: Question 1$/),
  buildReportScene('choice-key', 'Questions', /Change key: Question 2$/),
];
