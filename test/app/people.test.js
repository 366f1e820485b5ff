import { screen, waitFor, within } from '@testing-library/react-native';
import { buildSessionRevocation } from '../../functions/domain/sessions.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { openDrawerLink, tapControl, toggleSwitch, typeText } from '../support/app/userActions.js';
import { getUserField } from '../support/app/userFields.js';
import { createUser, generatePhoneNumber, makeUnique } from '../support/factories.js';
import { createFamily } from '../support/familyFactories.js';

// Approvals lists the oldest request first, and other tests leave requests in the shared database.
const OLDEST_REQUEST_DATE = new Date('2020-01-01');

async function renderAsAdmin() {
  return renderApp({ user: await createUser(db, 'admin') });
}

async function searchPeople(searchText) {
  await renderAsAdmin();
  await tapControl('People');
  await typeText('Search by name or number', searchText);
}

test('People finds a person by the start of a number', async () => {
  const parent = await createUser(db, 'parent');

  await searchPeople(parent.phone.slice(3, -1));

  expect(await screen.findByText(parent.name)).toBeOnTheScreen();
});

test("a role change on a person's page appears in the audit log", async () => {
  const { name } = await createUser(db, 'student');
  await searchPeople(name);
  await tapControl(name);

  await tapControl('Change role');
  await tapControl('Teacher');
  await tapControl('Save role');

  await screen.findByText('Role saved');
  await tapControl('Back');
  await tapControl('Console');
  await tapControl('Audit log');
  await tapControl('Roles');
  expect(await screen.findByText(`Changed ${name} from Student to Teacher`)).toBeOnTheScreen();
});

test('an admin corrects a number', async () => {
  const teacher = await createUser(db, 'teacher');
  const phone = generatePhoneNumber();
  await searchPeople(teacher.name);
  await tapControl(teacher.name);

  await tapControl('Correct the number');
  await typeText('New mobile number', phone);
  await tapControl('Save number');

  await screen.findByText('Number saved');
  expect(await getUserField(teacher, 'phone')).toBe(phone);
});

test("an admin resets a parent's PIN and sees the new one", async () => {
  const { parent } = await createFamily(db);
  await searchPeople(parent.name);
  await tapControl(parent.name);

  await tapControl('Reset the parent PIN');
  await tapControl('Reset PIN');

  await screen.findByText(/^Tell this PIN only to/);
  expect(within(screen.getByLabelText('New PIN')).getByText(/^\d{4}$/)).toBeOnTheScreen();
});

test('a phone is signed out as soon as its session is revoked', async () => {
  const student = await createUser(db, 'student');
  await renderApp({ user: student });
  await screen.findByRole('tab', { name: 'Performance' });

  await db.doc(`users/${student.id}`).update(buildSessionRevocation(new Date()));

  expect(await screen.findByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

test('an admin adds a teacher by phone', async () => {
  await renderAsAdmin();
  await tapControl('People');
  await tapControl('Add a person');

  await tapControl('Teacher');
  await typeText('Full name', makeUnique('Farah'));
  await typeText('Mobile number', generatePhoneNumber());
  await tapControl('Add teacher');

  expect(await screen.findByText(/^Teacher · \+91/)).toBeOnTheScreen();
});

test('an admin restores a hidden account in Approvals', async () => {
  const student = await createUser(db, 'student', { deletionRequestedAt: OLDEST_REQUEST_DATE });
  await renderAsAdmin();
  await tapControl('Deletion requests');

  await tapControl(`Restore: ${student.name}`);
  await tapControl('Yes, restore it');

  await screen.findByText('Account restored');
  expect(await getUserField(student, 'deletionRequestedAt')).toBeNull();
});

test('Download my data shares a file with the profile', async () => {
  const parent = await createUser(db, 'parent');
  const { documents } = await renderApp({ user: parent });
  await openDrawerLink('Profile');

  await tapControl('Download my data');

  await waitFor(() => expect(documents.shareText).toHaveBeenCalled());
  expect(JSON.parse(documents.shareText.mock.lastCall[0].text).profile.phone).toBe(parent.phone);
});

test('a student hides their name on leaderboards', async () => {
  const student = await createUser(db, 'student');
  await renderApp({ user: student });
  await openDrawerLink('Profile');

  await toggleSwitch('Hide my name on leaderboards');

  await waitFor(async () => expect(await getUserField(student, 'isNameHidden')).toBe(true));
});
