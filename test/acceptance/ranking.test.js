import { screen } from '@testing-library/react-native';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { runScheduledJobs } from '../../dev/scheduledJobs.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOptions, openTestAsStudent, startTestFromHome, submitTest } from '../support/app/testRunner.js';
import { buildQuestions, createTest } from '../support/examFactories.js';
import { createBatchWithMembers, createEnrolledStudent } from '../support/factories.js';

const PARTICIPANTS = [
  { options: ['Venus', 'Venus'], score: 10, expectedRank: '1 of 3' },
  { options: ['Venus', 'Venus'], score: 10, expectedRank: '1 of 3' },
  { options: ['Venus', 'Mars'], score: 5, expectedRank: '3 of 3' },
];

/** The emulator's clock cannot be advanced, so endAt moves to the present instead. */
async function endTestNow(testId) {
  const endAt = new Date();
  await db.doc(`tests/${testId}`).update({ endAt, rankDueAt: endAt });
  await runScheduledJobs(ENVIRONMENTS.test, ['rankDueTests']);
}

test('scores of 10, 10 and 5 show ranks 1, 1 and 3 after the test ends', async () => {
  const { batch } = await createBatchWithMembers(db);
  const exam = await createTest(db, { batch, questions: buildQuestions(2, { marks: 5, negative: 0 }) });
  const participants = await Promise.all(
    PARTICIPANTS.map(async (participant) => ({ ...participant, student: await createEnrolledStudent(db, batch) })),
  );
  for (const { student, options, score } of participants) {
    await renderApp({ user: student });
    await startTestFromHome(exam.title);
    await chooseOptions(options);
    await submitTest();
    await screen.findByLabelText(`Score ${score} out of 10`);
  }

  await endTestNow(exam.id);

  for (const { student, expectedRank } of participants) {
    await openTestAsStudent({ student, batch, test: exam });
    expect(await screen.findByText(expectedRank)).toBeOnTheScreen();
  }
});
