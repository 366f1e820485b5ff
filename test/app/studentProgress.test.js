import { screen, waitFor, within } from '@testing-library/react-native';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { runScheduledJobs } from '../../dev/scheduledJobs.js';
import { DAY_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, tapControls } from '../support/app/userActions.js';
import { createSubmittedAttempt, createTest } from '../support/examFactories.js';
import { createBatchWithMembers, createEnrolledStudent } from '../support/factories.js';

/** The student scores 3 and then 12 out of 12, and has two mistakes. A classmate with a hidden name scores 8 twice. */
async function renderRankedStudent() {
  const { batch, student } = await createBatchWithMembers(db);
  const classmate = await createEnrolledStudent(db, batch, { isNameHidden: true });

  for (const [testIndex, answers] of [
    { q1: '1', q2: '0' },
    { q1: '1', q2: '1', q3: '1' },
  ].entries()) {
    const test = await createTest(db, {
      batch,
      title: `Test ${testIndex + 1}`,
      endAt: new Date(Date.now() - (2 - testIndex) * DAY_MS),
      rankDueAt: null,
    });
    await createSubmittedAttempt(db, { test, student, answers });
    await createSubmittedAttempt(db, { test, student: classmate, answers: { q1: '1', q2: '1' } });
    await db.doc(`tests/${test.id}`).update({ rankDueAt: test.endAt });
  }
  await runScheduledJobs(ENVIRONMENTS.test, ['rankDueTests']);
  await renderApp({ user: student });
  return { batch, student };
}

async function openLeaderboard() {
  const { batch } = await renderRankedStudent();
  await tapControl('Courses');
  await tapControl(batch.name);
  await tapControl('Leaderboard');
}

test('Performance shows the average score, the rank history and the weakest topic', async () => {
  await renderRankedStudent();

  await tapControl('Performance');

  expect(await screen.findByText('63%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 2 in Test 1')).toBeOnTheScreen();
  expect(screen.getByText('Weakest topic · 4 of 6 right')).toBeOnTheScreen();
});

test("the leaderboard pins the student's change in rank", async () => {
  await openLeaderboard();

  expect(await screen.findByText('Up 1 since Test 1')).toBeOnTheScreen();
});

test("the leaderboard omits a classmate's hidden name", async () => {
  await openLeaderboard();

  expect(await screen.findByText('Name hidden')).toBeOnTheScreen();
});

test('the overall leaderboard adds up the tests', async () => {
  await openLeaderboard();

  await tapControl('Overall');

  expect(await screen.findByText('15 / 24')).toBeOnTheScreen();
  expect(within(await screen.findByRole('summary')).getByText('2')).toBeOnTheScreen();
});

test('a wrong answer in topic practice shows the solution and brings the card back tomorrow', async () => {
  await renderRankedStudent();
  await tapControl('Performance');
  await tapControl('Practise');

  await tapControl('Mars');
  await tapControl('Check answer');

  expect(await screen.findByText('Its atmosphere traps heat.')).toBeOnTheScreen();
  expect(screen.getByText('Not this time. You’ll see it again tomorrow.')).toBeOnTheScreen();
});

test('the notebook works offline across restarts and uploads the review on reconnect', async () => {
  const { student } = await renderRankedStudent();
  await tapControl('Performance');
  await tapControl('Mistake notebook');
  await screen.findByText('2 of 2 saved for offline practice');
  await chooseOutcome('network', 'offline');

  await renderApp();
  await tapControls('Performance', 'Mistake notebook', 'Start revision', 'Venus', 'Check answer', 'Easy');
  await renderApp();
  await tapControl('Performance');
  await screen.findByText('1 question to revise today');
  await chooseOutcome('network', 'online');

  await waitFor(async () => {
    const { docs } = await db.collection(`users/${student.id}/reviewCards`).get();
    expect(docs.flatMap((cards) => Object.keys(cards.get('schedules') ?? {}))).toEqual(['q2']);
  });
});
