import { requestJson } from '../../requestJson.js';
import { FAMILY_PHONE } from '../../seed/accounts.js';
import { clickControl } from '../clickControl.js';
import { previewEnvironment } from '../previewPage.js';

const UNREGISTERED_PHONE = '+919000000999';
const PARENT_PAGE = { userId: 'admin-nisha', path: '/person/parent-geeta' };

async function verifyPhone(page, phone, expectedText) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await clickControl(page, 'Get code');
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
    preparePage: (page) => enqueueVerification(page, FAMILY_PHONE, 'Geeta Bhatt'),
  },
  {
    name: 'accounts-create-profile',
    path: '/sign-in',
    finalPath: '/create-profile',
    preparePage: (page) => enqueueVerification(page, UNREGISTERED_PHONE, 'Welcome to Marigold'),
  },
  {
    name: 'accounts-choose-pin',
    path: '/sign-in',
    async preparePage(page) {
      await enqueueVerification(page, FAMILY_PHONE, 'Mohan Bhatt');
      await clickControl(page, 'Mohan Bhatt');
    },
  },
  {
    name: 'accounts-drawer-after-switch',
    userId: 'student-isha',
    path: '/home',
    async preparePage(page) {
      await clickControl(page, 'Open menu');
      await page.getByRole('link', { name: 'Switch profile' }).click();
      await clickControl(page, 'Kunal Bhatt');
      await page.getByText('Hi, Kunal').waitFor();
      await clickControl(page, 'Open menu');
    },
  },
  { name: 'accounts-edit-profile', userId: 'student-ananya', path: '/edit-profile' },
  { name: 'accounts-switch-profile', userId: 'parent-geeta', path: '/switch-profile' },
  {
    name: 'accounts-enter-pin',
    userId: 'student-isha',
    path: '/switch-profile',
    preparePage: (page) => clickControl(page, 'Geeta Bhatt'),
  },
  { name: 'accounts-add-family-profile', userId: 'student-isha', path: '/add-family-profile' },
  { name: 'accounts-parent-pin', userId: 'parent-geeta', path: '/parent-pin' },
  { name: 'accounts-people', userId: 'admin-nisha', path: '/people' },
  { name: 'accounts-teacher-page', userId: 'admin-nisha', path: '/person/teacher-ravi' },
  { name: 'accounts-name-sheet', ...PARENT_PAGE, preparePage: (page) => clickControl(page, 'Correct the name') },
  { name: 'accounts-role-sheet', ...PARENT_PAGE, preparePage: (page) => clickControl(page, 'Change role') },
  { name: 'accounts-phone-sheet', ...PARENT_PAGE, preparePage: (page) => clickControl(page, 'Correct the number') },
  {
    name: 'accounts-pin-reset-sheet',
    ...PARENT_PAGE,
    preparePage: (page) => clickControl(page, 'Reset the parent PIN'),
  },
  { name: 'accounts-audit-log', userId: 'admin-nisha', path: '/audit-log' },
];
