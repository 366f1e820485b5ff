import { requestJson } from '../../requestJson.js';
import { FAMILY_PHONE } from '../../seed/accounts.js';
import { previewEnvironment } from '../previewPage.js';

const UNREGISTERED_PHONE = '+919000000999';
const PARENT_PAGE = { userId: 'admin-nisha', path: '/person/parent-geeta' };

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function verifyPhone(page, phone, expectedText) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await clickButton(page, 'Get code');
  await page.getByText('Enter your code').waitFor();
  const smsUrl = `http://127.0.0.1:${previewEnvironment.ports.standIns}/sms/latest`;
  const { code } = await requestJson(`${smsUrl}?${new URLSearchParams({ phone })}`);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByText(expectedText).waitFor();
}

// A code works once, so concurrent pages verify the number one after another.
let lastVerification = Promise.resolve();

function enqueueVerification(...args) {
  lastVerification = Promise.allSettled([lastVerification]).then(() => verifyPhone(...args));
  return lastVerification;
}

export const scenes = [
  { name: 'accounts-sign-in', path: '/sign-in' },
  { name: 'accounts-verify-code', path: '/verify-code?digits=919000000001&resendAfterSeconds=30' },
  {
    name: 'accounts-choose-profile',
    path: '/sign-in',
    prepare: (page) => enqueueVerification(page, FAMILY_PHONE, 'Geeta Bhatt'),
  },
  {
    name: 'accounts-create-profile',
    path: '/sign-in',
    finalPath: '/create-profile',
    prepare: (page) => enqueueVerification(page, UNREGISTERED_PHONE, 'Welcome to Marigold'),
  },
  {
    name: 'accounts-choose-pin',
    path: '/sign-in',
    async prepare(page) {
      await enqueueVerification(page, FAMILY_PHONE, 'Mohan Bhatt');
      await clickButton(page, 'Mohan Bhatt');
    },
  },
  {
    name: 'accounts-drawer-after-switch',
    userId: 'student-isha',
    path: '/home',
    async prepare(page) {
      await clickButton(page, 'Open menu');
      await page.getByRole('link', { name: 'Switch profile' }).click();
      await clickButton(page, 'Kunal Bhatt');
      await page.getByText('Hi, Kunal').waitFor();
      await clickButton(page, 'Open menu');
    },
  },
  { name: 'accounts-edit-profile', userId: 'student-ananya', path: '/edit-profile' },
  { name: 'accounts-switch-profile', userId: 'parent-geeta', path: '/switch-profile' },
  {
    name: 'accounts-enter-pin',
    userId: 'student-isha',
    path: '/switch-profile',
    prepare: (page) => clickButton(page, 'Geeta Bhatt'),
  },
  { name: 'accounts-add-family-profile', userId: 'student-isha', path: '/add-family-profile' },
  { name: 'accounts-parent-pin', userId: 'parent-geeta', path: '/parent-pin' },
  { name: 'accounts-people', userId: 'admin-nisha', path: '/people' },
  { name: 'accounts-teacher-page', userId: 'admin-nisha', path: '/person/teacher-ravi' },
  { name: 'accounts-name-sheet', ...PARENT_PAGE, prepare: (page) => clickButton(page, 'Correct the name') },
  { name: 'accounts-role-sheet', ...PARENT_PAGE, prepare: (page) => clickButton(page, 'Change role') },
  { name: 'accounts-phone-sheet', ...PARENT_PAGE, prepare: (page) => clickButton(page, 'Correct the number') },
  { name: 'accounts-pin-reset-sheet', ...PARENT_PAGE, prepare: (page) => clickButton(page, 'Reset the parent PIN') },
  { name: 'accounts-audit-log', userId: 'admin-nisha', path: '/audit-log' },
];
