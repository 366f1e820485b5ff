import { screen } from '@testing-library/react-native';
import { formatPhoneNumber } from '../../functions/domain/phone.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, tapControls, typeText } from '../support/app/userActions.js';
import { createDocument, createUser, generatePhoneNumber, makeUnique } from '../support/factories.js';

async function renderStudentPage() {
  const student = await createUser(db, 'student');
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/person/${student.id}` });
}

test("an admin corrects a name on the person's page", async () => {
  const correctedName = makeUnique('Kabir');
  await renderStudentPage();

  await tapControl('Correct the name');
  await typeText('Full name', correctedName);
  await tapControl('Save name');
  await screen.findByText('Name saved');

  expect(await screen.findByText(correctedName)).toBeOnTheScreen();
});

test('an admin deletes an account that was added by mistake', async () => {
  await renderStudentPage();

  await tapControls('Delete this account', 'Yes, delete it');
  await screen.findByText('Account hidden');

  expect(await screen.findByText('This account is being deleted')).toBeOnTheScreen();
});

test('a parent removes a link request with a mistyped number', async () => {
  const parent = await createUser(db, 'parent');
  const phone = generatePhoneNumber();
  const request = { parentId: parent.id, parentName: parent.name, phone, code: null };
  await createDocument(db, 'parentLinkRequests', { ...request, status: 'requested', createdAt: new Date() });
  await renderApp({ user: parent });

  await tapControls('Change or add a request', `Remove the request for ${formatPhoneNumber(phone)}`, 'Remove request');
  await screen.findByText('Request removed');
  await tapControl('Back');

  expect(await screen.findByText('Link your child')).toBeOnTheScreen();
});
