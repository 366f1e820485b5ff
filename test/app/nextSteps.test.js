import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, tapControls, typeText } from '../support/app/userActions.js';
import { createBatch, createBatchWithMembers, createEnrolledStudent } from '../support/factories.js';

test.each([
  ['pending_payment', 'You’re nearly in'],
  ['suspended', 'Your classes are on hold'],
])('Home explains an enrolment with status %s', async (status, expectedTitle) => {
  const student = await createEnrolledStudent(db, await createBatch(db), { status });

  await renderApp({ user: student });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('going back from a new doubt returns to the Doubts tab', async () => {
  const { student } = await createBatchWithMembers(db);
  await renderApp({ user: student });
  await tapControls('Doubts', 'Ask a doubt', 'Physics');
  await typeText('Your question', 'Why is Venus hotter than Mercury?');
  await tapControl('Send doubt');
  await screen.findByText('A teacher will reply here.');

  await tapControl('Back');

  expect(await screen.findByText('Every doubt gets an answer')).toBeOnTheScreen();
});
