import { previewEnvironment } from '../../../dev/browser/previewPage.js';
import { runScheduledJobs } from '../../../dev/scheduledJobs.js';
import { makeUnique } from '../../support/factories.js';
import { db, defineStep } from './fixture.js';

// The key of question 2 is wrong, for the teacher to correct.
const PAPER_TEXT = `1. Which planet is hottest?
(a) Mercury (b) Venus (c) Earth (d) Uranus
Ans: b

2. Which planet is red?
(a) Jupiter (b) Saturn (c) Neptune (d) Mars
Ans: a`;

async function closeTestNow(title) {
  const { docs } = await db.collection('tests').where('title', '==', title).get();
  const now = new Date();
  await db.doc(`answerKeys/${docs[0].id}`).update({ solutionsReleaseAt: now });
  await docs[0].ref.update({ endAt: now, rankDueAt: now, solutionsReleaseAt: now });
  await runScheduledJobs(previewEnvironment, ['rankDueTests']);
}

export function defineExamSteps({ teacher, student, batchName }) {
  const testTitle = makeUnique('Planets');

  defineStep('the teacher pastes a paper and publishes it', async () => {
    await teacher.page.waitForURL(/\/grading$/);
    await teacher.navigateBack();
    await teacher.tapButtons(/^Create test/);
    await teacher.fillFields({ 'Test name': testTitle });
    await teacher.tapButtons('Continue', /Paste a paper/);
    await teacher.fillFields({ 'Question paper': PAPER_TEXT });
    await teacher.tapButtons('Check questions', 'Add 2 questions', 'Publish', 'Publish test');

    await teacher.page.waitForURL(/\/console$/);
  });

  defineStep('the student takes the test and sees the score', async () => {
    await student.navigateBack();
    await student.tapButtons(new RegExp(testTitle), 'Start test', 'Yes, start');
    await student.pickOption(/Venus/);
    await student.tapButtons('Next');
    await student.pickOption(/Mars/);
    await student.tapButtons('Submit test', 'Submit now');

    await student.page.getByLabel('Score 3 out of 8').waitFor();
  });

  defineStep('the rank appears when the test closes', async () => {
    await closeTestNow(testTitle);

    await student.waitForText('1 of 1');
  });

  defineStep("the teacher's correction of the key changes the score", async () => {
    await teacher.tapButtons(new RegExp(batchName));
    await teacher.tapTab('Tests');
    await teacher.tapButtons(new RegExp(testTitle));
    await teacher.tapTab('Questions');
    await teacher.page.getByRole('button', { name: 'Change key' }).nth(1).click();
    await teacher.pickOption(/D$/);
    await teacher.tapButtons('Save and regrade');

    await student.page.getByLabel('Score 8 out of 8').waitFor();
  });

  defineStep('the student reaches the solutions from a notification', async () => {
    await student.navigateBack();
    await student.tapButtons(/^Notifications/, /was marked again/, 'Review answers');

    await student.waitForText('Chosen, correct');
  });

  defineStep("the teacher answers the student's doubt about a question", async () => {
    await student.tapButtons('Ask a doubt');
    await student.pickOption('Physics');
    await student.tapButtons('Send doubt');
    await teacher.navigateBack();
    await teacher.navigateBack();
    await teacher.tapTab('Doubts');
    await teacher.tapButtons(new RegExp(student.name));
    await teacher.fillFields({ 'Write a reply': 'Look at what covers its surface.' });
    await teacher.tapButtons('Send');

    await student.waitForText('Did this clear your doubt?');
  });
}
