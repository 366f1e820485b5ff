import { screen, waitFor } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, typeText, waitForTextRemoval } from '../support/app/userActions.js';
import { createUser } from '../support/factories.js';
import { createChannel, createLinkedFamily } from '../support/parentFactories.js';

async function sendMessage(text) {
  await typeText('Write a message', text);
  await tapControl('Send');
}

test("a chat that a teacher starts reaches the student's parent", async () => {
  const { teacher, student, parent } = await createLinkedFamily(db);
  await renderApp({ user: teacher });
  await tapControl('Parents');
  await tapControl('New chat');
  await tapControl(student.name);
  await sendMessage('She is doing well.');
  await screen.findByText('She is doing well.');
  await waitForTextRemoval(/^Sending/);

  await renderApp({ user: parent });

  expect(await screen.findByText('She is doing well.')).toBeOnTheScreen();
});

test('a message written offline is delivered on reconnect', async () => {
  const family = await createLinkedFamily(db);
  const channel = await createChannel(db, family);
  await renderApp({ user: family.parent, initialUrl: `/chat/${channel.id}` });
  await screen.findByText('Say hello');
  await chooseOutcome('network', 'offline');
  await sendMessage('Is there a class today?');
  await screen.findByText('Not sent');

  await chooseOutcome('network', 'online');

  await waitFor(async () => expect((await db.collection(`chatChannels/${channel.id}/messages`).get()).size).toBe(1));
});

test("an admin's revocation removes the ward from the parent's home", async () => {
  const { parent, student } = await createLinkedFamily(db);
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/person/${student.id}` });
  await tapControl('Unlink');
  await tapControl('Yes, unlink');
  await screen.findByText('Nobody is linked');

  await renderApp({ user: parent });

  expect(await screen.findByText('Link your child')).toBeOnTheScreen();
});

test.each(['Fees', 'Chats'])('the %s tab invites a parent without a ward to link a child', async (tabName) => {
  await renderApp({ user: await createUser(db, 'parent'), initialUrl: '/notices' });

  await tapControl(tabName);

  expect(await screen.findByText('Link your child')).toBeOnTheScreen();
});

test("a shared report card keeps markup in the ward's name as text", async () => {
  const { parent } = await createLinkedFamily(db, { name: '<b>Om</b>' });
  const { documents } = await renderApp({ user: parent });

  await tapControl('Report card');

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  expect(documents.sharePdf.mock.calls[0][0].html).toContain('Report card: &lt;b&gt;Om&lt;/b&gt;');
});
