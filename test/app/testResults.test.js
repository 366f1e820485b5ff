import { screen, waitFor } from '@testing-library/react-native';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { runScheduledJobs } from '../../dev/scheduledJobs.js';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { openTestAsStudent } from '../support/app/testRunner.js';
import { chooseOutcome, openDrawerLink, tapControl, tapControls } from '../support/app/userActions.js';
import { buildQuestions, createSubmittedAttempt, createTest } from '../support/examFactories.js';
import { createBatchWithMembers } from '../support/factories.js';

/** The only question has the key B, and the only student chose C. */
async function createRankedTest(attemptFields) {
  const members = await createBatchWithMembers(db);
  const exam = await createTest(db, {
    batch: members.batch,
    questions: buildQuestions(1),
    endAt: new Date(Date.now() - HOUR_MS),
  });
  await createSubmittedAttempt(db, {
    test: exam,
    student: members.student,
    answers: { q1: '2' },
    needsRanking: true,
    ...attemptFields,
  });
  await runScheduledJobs(ENVIRONMENTS.test, ['rankDueTests']);
  return { ...members, test: exam };
}

async function openReport(fixture) {
  const services = await renderApp({ user: fixture.teacher });
  await openDrawerLink('Batches');
  await tapControls(fixture.batch.name, 'Tests', fixture.test.title);
  return services;
}

test('Ask a doubt opens the form with the question filled in', async () => {
  await openTestAsStudent(await createRankedTest());

  await tapControl('Review answers');
  await tapControl('Ask a doubt');

  expect(await screen.findByDisplayValue(/question 1\s+Which planet is hottest/)).toBeOnTheScreen();
});

test('a past result and its solutions open offline after a restart', async () => {
  const fixture = await createRankedTest();
  await openTestAsStudent(fixture);
  await screen.findByText('1 question from this test to revise');
  await chooseOutcome('network', 'offline');

  await openTestAsStudent({ ...fixture, student: undefined });
  await tapControl('Review answers');

  expect(await screen.findByText('Its atmosphere traps heat.')).toBeOnTheScreen();
});

test("a teacher's key correction changes the student's score", async () => {
  await openReport(await createRankedTest());

  await tapControls('Questions', 'Change key', 'Question 1, option C', 'Save and regrade');
  await screen.findByText('Key saved');
  await tapControl('Students');

  expect(await screen.findByText('4 / 4')).toBeOnTheScreen();
});

test('a teacher includes a late submission in the ranking with one tap', async () => {
  const changedAnswers = [{ questionNumber: 1, type: 'mcq', draftAnswer: '', answer: '2' }];
  await openReport(
    await createRankedTest({ isRanked: false, isAwaitingTeacher: true, receivedAt: new Date(), changedAnswers }),
  );
  await screen.findByText('Q1: blank → C');

  await tapControl('Include in ranking');
  await screen.findByText('Included in the ranking');
  await tapControl('Students');

  expect(await screen.findByText(/^Rank 1 /)).toBeOnTheScreen();
});

test('a teacher shares the report as CSV', async () => {
  const fixture = await createRankedTest();
  const { documents } = await openReport(fixture);

  await tapControl('Export CSV');

  await waitFor(() => expect(documents.shareText).toHaveBeenCalled());
  expect(documents.shareText.mock.calls[0][0].text).toContain(`${fixture.student.name},Submitted,1,100,-1`);
});
