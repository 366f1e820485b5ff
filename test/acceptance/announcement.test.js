import { screen, waitFor } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { fetchPushTitles, registerDevice } from '../support/app/pushInbox.js';
import { pickDate, tapControl, typeText } from '../support/app/userActions.js';
import { createBatchWithMembers, createUser, makeUnique } from '../support/factories.js';

async function postExamDate(teacher) {
  const title = makeUnique('Mock exam');
  await renderApp({ user: teacher });
  await tapControl('Console');
  await tapControl('Announcement');
  await tapControl('Exam date');
  await typeText('Title', title);
  await pickDate('When: date', new Date(2099, 0, 22));
  await tapControl('Post announcement');
  await screen.findByText('Waiting for you');
  return title;
}

test("a batch's exam date is pushed to its students only", async () => {
  const { teacher, student } = await createBatchWithMembers(db);
  const studentToken = await registerDevice(student);
  const outsiderToken = await registerDevice(await createUser(db, 'student'));

  const pushTitle = `Announcement: ${await postExamDate(teacher)}`;

  await waitFor(async () => expect(await fetchPushTitles(studentToken)).toContain(pushTitle));
  expect(await fetchPushTitles(outsiderToken)).not.toContain(pushTitle);
});

test("a batch's exam date is shown to its students only", async () => {
  const { teacher, student } = await createBatchWithMembers(db);

  const title = await postExamDate(teacher);

  await renderApp({ user: student });
  expect(await screen.findByText(title)).toBeOnTheScreen();

  await renderApp({ user: await createUser(db, 'student') });
  await screen.findByText('Pick your batch');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryByText(title)).toBeNull();
});
