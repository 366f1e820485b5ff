import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText } from '../support/app/userActions.js';
import { createBatchWithMembers } from '../support/factories.js';

const ANSWER = 'The contact point is at rest, so friction does no work.';

async function askDoubtWithPhoto(student) {
  await renderApp({ user: student });
  await tapControl('Doubts');
  await tapControl('Ask a doubt');
  await tapControl('Physics');
  await tapControl('Camera');
  await screen.findByLabelText('Remove Photo 1');
  await tapControl('Send doubt');
  await screen.findByText('A teacher will reply here.');
}

async function replyFromInbox(teacher, student) {
  await renderApp({ user: teacher });
  await tapControl('Doubts');
  await tapControl(student.name);
  await typeText('Write a reply', ANSWER);
  await screen.findByLabelText('Photo 1');
  await tapControl('Send');
  await screen.findByText('Answered by you');
}

test("a doubt with a photo reaches the teacher's inbox, and the reply marks it answered", async () => {
  const { student, teacher } = await createBatchWithMembers(db);
  await askDoubtWithPhoto(student);

  await replyFromInbox(teacher, student);

  await renderApp({ user: student });
  await tapControl('Doubts');
  await tapControl(`Answered by ${teacher.name}`);
  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(await screen.findByText('Answered')).toBeOnTheScreen();
});

test("the teacher's reply notifies the student", async () => {
  const { student, teacher } = await createBatchWithMembers(db);
  await askDoubtWithPhoto(student);

  await replyFromInbox(teacher, student);

  await renderApp({ user: student });
  await tapControl(/^Notifications/);
  await tapControl('Your Physics doubt has an answer');
  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});
