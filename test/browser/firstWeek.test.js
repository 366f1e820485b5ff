// Four people set up and use a new batch through the screens and the dev panel. The steps run in order.
// It passes on the demo institute and on an empty one.
import { after, test } from 'node:test';
import { deleteApp } from 'firebase-admin/app';
import { connectAdminSdk } from '../../dev/adminContext.js';
import { launchChromium, PREVIEW_URL, previewEnvironment, VIEWPORTS } from '../../dev/browser/previewPage.js';
import { requestJson } from '../../dev/requestJson.js';
import { runScheduledJobs } from '../../dev/scheduledJobs.js';
import { fillField, tapControl, tapText, waitForText } from '../support/browserActions.js';
import { generatePhoneNumber, makeUnique } from '../support/factories.js';

const { app, db } = connectAdminSdk(previewEnvironment);
const browser = await launchChromium();
after(() => Promise.all([browser.close(), deleteApp(app)]));

async function openPhone(name) {
  const page = await browser.newPage({ viewport: VIEWPORTS.regular, reducedMotion: 'reduce' });
  await page.goto(PREVIEW_URL, { timeout: 180_000 });
  return { page, name: makeUnique(name), phone: generatePhoneNumber() };
}

const admin = await openPhone('Admin');
const teacher = await openPhone('Uma');
const student = await openPhone('Ira');
const parent = await openPhone('Jaya');
const batchName = makeUnique('Weekday');
const testTitle = makeUnique('Planets');

async function tapTexts({ page }, ...texts) {
  for (const text of texts) {
    await tapText(page, text);
  }
}

async function signIn({ page, phone }) {
  await fillField(page, 'Mobile number', phone);
  await tapControl(page, 'Get code');
  await waitForText(page, 'Enter your code');
  const { code } = await requestJson(`http://127.0.0.1:${previewEnvironment.ports.standIns}/sms/latest`);
  await waitForText(page, `Last OTP ${code}`);
  await fillField(page, '6-digit code', code);
}

async function signUp(person, roleName) {
  await signIn(person);
  await fillField(person.page, 'Full name', person.name);
  await tapTexts(person, roleName, 'Continue');
}

test('the admin signs in from the dev panel and adds a teacher', async () => {
  await tapTexts(admin, 'Dev', 'Nisha Varma');
  await tapControl(admin.page, 'People', 'tab');
  await tapControl(admin.page, 'Add a person');
  await tapControl(admin.page, /Teacher/, 'radio');
  await fillField(admin.page, 'Full name', teacher.name);
  await fillField(admin.page, 'Mobile number', teacher.phone);
  await tapTexts(admin, 'Add teacher');

  await waitForText(admin.page, teacher.name);
});

test('the admin creates a course and a batch with that teacher', async () => {
  await admin.page.goto(PREVIEW_URL);
  await tapControl(admin.page, 'Console', 'tab');
  await tapTexts(admin, 'Courses and batches', 'New course');
  await fillField(admin.page, 'Course title', makeUnique('Astronomy'));
  await tapTexts(admin, 'Save course', 'New batch');
  await fillField(admin.page, 'Batch name', batchName);
  await fillField(admin.page, 'Total fee', '5000');
  await tapControl(admin.page, 'Teachers');
  await tapTexts(admin, teacher.name, 'Done', 'Save batch');

  await waitForText(admin.page, '₹5,000');
});

test('the teacher signs in by phone and publishes a test', async () => {
  await signIn(teacher);
  await tapControl(teacher.page, 'Console', 'tab');
  await tapTexts(teacher, 'Create test');
  await fillField(teacher.page, 'Test name', testTitle);
  await tapTexts(teacher, 'Continue', 'Type a question');
  const fields = {
    Question: 'Which planet is hottest?',
    'Option A': 'Mercury',
    'Option B': 'Venus',
    'Option C': 'Earth',
    'Option D': 'Mars',
  };
  for (const [label, text] of Object.entries(fields)) {
    await fillField(teacher.page, label, text);
  }
  await teacher.page.getByLabel('B is correct').click();
  await tapTexts(teacher, 'Done', 'Publish', 'Publish test');

  await waitForText(teacher.page, 'Test published');
});

test('a new student signs up, enrols and pays', async () => {
  await signUp(student, 'Student');
  await tapTexts(student, 'Browse courses', batchName);
  await waitForText(student.page, 'Enrol to unlock');
  await tapTexts(student, 'Enrol and pay', 'Pay ₹5,000');

  await waitForText(student.page, 'Receipt number');
});

test('the student takes the test and sees the score', async () => {
  await tapTexts(
    student,
    'Start learning',
    'Tests',
    testTitle,
    'Start test',
    'Yes, start',
    'Venus',
    'Submit test',
    'Submit now',
  );

  await student.page.getByLabel('Score 4 out of 4').waitFor();
});

test('the rank appears when the test ends', async () => {
  const { docs } = await db.collection('tests').where('title', '==', testTitle).get();
  await docs[0].ref.update({ endAt: new Date(), rankDueAt: new Date() });

  await runScheduledJobs(previewEnvironment, ['rankDueTests']);

  await waitForText(student.page, '1 of 1');
});

test("the teacher answers the student's doubt", async () => {
  await student.page.goto(PREVIEW_URL);
  await tapControl(student.page, 'Doubts', 'tab');
  await tapTexts(student, 'Ask a doubt', 'Physics');
  await student.page.getByRole('textbox').fill('Why is Venus hotter than Mercury?');
  await tapTexts(student, 'Send doubt');
  await teacher.page.goto(PREVIEW_URL);
  await tapControl(teacher.page, 'Doubts', 'tab');
  await tapTexts(teacher, student.name);
  await fillField(teacher.page, 'Write a reply', 'Its atmosphere traps heat.');
  await tapControl(teacher.page, 'Send');

  await waitForText(student.page, 'Its atmosphere traps heat.');
});

test('a new parent links to the student and sees the result', async () => {
  await signUp(parent, 'Parent');
  await tapTexts(parent, 'Link your child');
  await fillField(parent.page, 'Your child’s mobile number', student.phone);
  await tapTexts(parent, 'Send request');
  await admin.page.goto(PREVIEW_URL);
  await tapTexts(admin, 'Parent links', parent.name, student.name, 'Approve link');

  await waitForText(parent.page, '4 / 4');
});
