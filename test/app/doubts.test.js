import { screen } from '@testing-library/react-native';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { runScheduledJobs } from '../../dev/scheduledJobs.js';
import { DAY_MS } from '../../functions/domain/durations.js';
import { getSessionStorage } from '../../src/services/storage.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, typeText, waitForTextRemoval } from '../support/app/userActions.js';
import { createDoubt } from '../support/doubtFactories.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';

const QUESTION = 'Why does friction do no work?';
const FOLLOW_UP = 'What if the sphere slips?';
const WAITING_MESSAGE = 'A teacher will reply here.';

async function openNewDoubt() {
  const { batch, student } = await createBatchWithMembers(db);
  await renderApp({ user: student, initialUrl: '/new-doubt' });
  await tapControl('Physics');
  return { batch, student };
}

async function openThread(role, doubtFields) {
  const members = await createBatchWithMembers(db);
  const doubt = await createDoubt(db, { batch: members.batch, student: members.student, ...doubtFields });
  const threadUrl = `/doubt/${doubt.id}`;
  await renderApp({ user: members[role], initialUrl: threadUrl });
  await screen.findByText(doubt.text);
  return threadUrl;
}

async function sendFollowUpOffline() {
  await chooseOutcome('network', 'offline');
  await typeText('Write a reply', FOLLOW_UP);
  await tapControl('Send');
  await screen.findByText('Not sent');
}

test('a doubt of under 10 characters asks for more text or a photo', async () => {
  await openNewDoubt();

  await typeText('Your question', 'Q4?');
  await tapControl('Send doubt');

  expect(await screen.findByText('Write at least 10 characters, or add a photo.')).toBeOnTheScreen();
});

test('a doubt whose upload failed is sent from its draft after a restart', async () => {
  await openNewDoubt();
  await typeText('Your question', QUESTION);
  await tapControl('Camera');
  await screen.findByLabelText('Remove Photo 1');
  await chooseOutcome('upload', 'failure');
  await tapControl('Send doubt');
  await screen.findAllByRole('alert');

  await chooseOutcome('upload', 'success');
  await renderApp({ initialUrl: '/new-doubt' });
  await screen.findByDisplayValue(QUESTION);
  await tapControl('Send doubt');

  await screen.findByText(WAITING_MESSAGE);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});

test('text edited after an unacknowledged attempt is added to the same doubt', async () => {
  const { batch, student } = await openNewDoubt();
  await typeText('Your question', FOLLOW_UP);
  const { doubtId } = await getSessionStorage(student.id).getItem('form:newDoubt:');
  await createDoubt(db, { id: doubtId, batch, student, text: QUESTION });

  await tapControl('Send doubt');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(FOLLOW_UP)).toBeOnTheScreen();
});

test('a typed reply survives a restart', async () => {
  const threadUrl = await openThread('teacher');
  await typeText('Write a reply', 'The lever arm');

  await renderApp({ initialUrl: threadUrl });

  expect(await screen.findByDisplayValue('The lever arm')).toBeOnTheScreen();
});

test('a follow-up sent offline reopens the doubt on reconnect', async () => {
  await openThread('student', { status: 'answered' });
  await sendFollowUpOffline();

  await chooseOutcome('network', 'online');

  expect(await screen.findByText(WAITING_MESSAGE)).toBeOnTheScreen();
});

test('an unsent follow-up is delivered after a restart, without opening its thread', async () => {
  await openThread('student', { status: 'answered' });
  await sendFollowUpOffline();
  await renderApp({ initialUrl: '/doubts' });

  await chooseOutcome('network', 'online');

  expect(await screen.findByText('Sent to your teachers')).toBeOnTheScreen();
});

test('a student closes an answered doubt', async () => {
  await openThread('student', { status: 'answered' });

  await tapControl('Yes, close it');

  await screen.findByText('Doubt closed');
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('a teacher takes a doubt', async () => {
  await openThread('teacher');

  await tapControl('I’ll take this');

  expect(await screen.findByText('Taken by you')).toBeOnTheScreen();
});

async function openInboxWithTwoDoubts() {
  const { batch, student, teacher } = await createBatchWithMembers(db);
  await createDoubt(db, { batch, student, subject: 'Maths', text: 'Newer question' });
  await createDoubt(db, {
    batch,
    student,
    subject: 'Physics',
    text: 'Older question',
    createdAt: new Date(Date.now() - DAY_MS / 2),
  });
  await renderApp({ user: teacher, initialUrl: '/doubt-inbox' });
  await screen.findByText('Older question');
}

test('the inbox lists the oldest doubt first', async () => {
  await openInboxWithTwoDoubts();

  expect(screen.getAllByText(/ question$/).map(({ props }) => props.children)).toEqual([
    'Older question',
    'Newer question',
  ]);
});

test('the inbox filters by subject', async () => {
  await openInboxWithTwoDoubts();

  await tapControl('All subjects');
  await tapControl('Maths');

  await waitForTextRemoval('Older question');
  expect(await screen.findByText('Newer question')).toBeOnTheScreen();
});

test('an admin assigns a teacher to an overdue doubt', async () => {
  const { batch, student, teacher } = await createBatchWithMembers(db);
  const doubt = await createDoubt(db, { batch, student, createdAt: new Date(Date.now() - 2 * DAY_MS) });
  await runScheduledJobs(ENVIRONMENTS.test, ['flagOverdueDoubts']);
  await renderApp({ user: await createUser(db, 'admin') });

  await tapControl('Unanswered doubts');
  await tapControl(doubt.text);
  await screen.findByText('Physics doubt');
  await tapControl('Assign a teacher');
  await tapControl(teacher.name);

  expect(await screen.findByText(`Taken by ${teacher.name}`)).toBeOnTheScreen();
});
