import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, toggleSwitch, typeText } from '../support/app/userActions.js';
import { createBatchWithMembers } from '../support/factories.js';
import { addMinutes, createScheduledClass } from '../support/liveClassFactories.js';

async function fillClassForm({ teacher, batch }) {
  await renderApp({ user: teacher });
  await tapControl('Console');
  await tapControl('Schedule class');
  await screen.findByHintText(batch.name);
  await typeText('Topic', 'Gravitation');
  await tapControl('Physics');
}

async function countSessions(batch) {
  return (await db.collection('liveSessions').where('batchId', '==', batch.id).get()).size;
}

test('a teacher schedules a weekly series', async () => {
  const members = await createBatchWithMembers(db);
  await fillClassForm(members);

  await toggleSwitch('Repeat every week');
  await tapControl('Monday');
  await tapControl('Thursday');
  await tapControl('Add to schedule');

  await screen.findByText('Added to the schedule');
  expect(await countSessions(members.batch)).toBe(24);
});

test('a clashing class is saved only after the teacher confirms it', async () => {
  const fixture = await createScheduledClass(db);
  await fillClassForm(fixture);

  await tapControl('Add to schedule');
  await screen.findByText('This clashes with another class');
  expect(await countSessions(fixture.batch)).toBe(1);
  await tapControl('Save anyway');

  await screen.findByText('Added to the schedule');
  expect(await countSessions(fixture.batch)).toBe(2);
});

test('a teacher edits a class from Today', async () => {
  const { teacher, session } = await createScheduledClass(db);
  await renderApp({ user: teacher });
  await tapControl(`Manage ${session.title}`);
  await tapControl('Edit');

  await typeText('Topic', 'Angular momentum');
  await tapControl('Save');

  expect(await screen.findAllByText('Angular momentum')).not.toHaveLength(0);
});

test('a teacher cancels a class from Today', async () => {
  const { teacher, session } = await createScheduledClass(db);
  await renderApp({ user: teacher });

  await tapControl(`Manage ${session.title}`);
  await tapControl('Cancel this class');
  await tapControl('Yes, cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('Join is disabled until 10 minutes before the class', async () => {
  const { student } = await createScheduledClass(db, { startAt: addMinutes(new Date(), 15) });

  await renderApp({ user: student });

  await screen.findByText('Join opens 10 minutes before the class.');
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('Join is disabled with an explanation while offline', async () => {
  const { student, session } = await createScheduledClass(db);
  await renderApp({ user: student });
  await screen.findByText(session.title);

  await chooseOutcome('network', 'offline');

  await screen.findByText('You’re offline. Connect to join the class.');
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});
