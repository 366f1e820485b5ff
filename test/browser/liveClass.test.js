// One teacher and two students, each in their own browser context. The steps share a class and run in order.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteApp } from 'firebase-admin/app';
import { connectAdminSdk } from '../../dev/adminContext.js';
import { launchChromium, openPreview, previewEnvironment, setPageOutcome } from '../../dev/browser/previewPage.js';
import { tapControl, waitForText } from '../support/browserActions.js';
import { createBatch, createEnrolledStudent, createUser } from '../support/factories.js';
import { createSession } from '../support/liveClassFactories.js';

const { app, db } = connectAdminSdk(previewEnvironment);
const browser = await launchChromium();
after(() => Promise.all([browser.close(), deleteApp(app)]));

function waitForVideo(page) {
  return page.getByLabel('Video of Uday Sen').waitFor();
}

function waitForSubscriptionCount(page, expectedCount) {
  return page.waitForFunction(
    (count) => window.marigold.services.liveRoom.listSubscriptions().length === count,
    expectedCount,
  );
}

function isSendingAudio(page) {
  return page.evaluate(() => window.marigold.services.liveRoom.isSendingAudio());
}

async function sendMessage(page, text) {
  await page.getByLabel('Message the class').fill(text);
  await tapControl(page, 'Send');
}

async function createClass() {
  const teacher = await createUser(db, 'teacher', { name: 'Uday Sen' });
  // The batch is archived, so that other tests do not see it in the catalogue.
  const batch = await createBatch(db, { teachers: [teacher], studentCount: 3, active: false });
  const students = await Promise.all(
    ['Asha Jain', 'Bilal Khan', 'Charu Das'].map((name) => createEnrolledStudent(db, batch, { name })),
  );
  await createSession(db, { batch, teacher, startAt: new Date() });
  return { batch, attendees: [teacher, ...students.slice(0, 2)] };
}

test('a teacher and two students hold a class', async (testContext) => {
  const { batch, attendees } = await createClass();
  const previews = await Promise.all(attendees.map(({ id }) => openPreview(browser, { userId: id })));
  const pages = previews.map(({ page }) => page);
  const [teacherPage, ashaPage, bilalPage] = pages;

  await testContext.test('students wait until the teacher starts', async () => {
    for (const page of [ashaPage, bilalPage]) {
      await tapControl(page, 'Join');
      await waitForText(page, 'You’re in the waiting room');
    }
    await tapControl(teacherPage, 'Start');
    await tapControl(teacherPage, 'Start class');

    await Promise.all(pages.map(waitForVideo));
    await waitForText(teacherPage, '2 attending');
  });

  await testContext.test('raised hands queue in order', async () => {
    await tapControl(teacherPage, /^Hands/, 'tab');
    await tapControl(ashaPage, 'Raise hand');
    await waitForText(teacherPage, 'Asha Jain');
    await tapControl(bilalPage, 'Raise hand');

    await waitForText(bilalPage, 'You are 2nd in line');
  });

  await testContext.test('Allow unmutes one student, whom the others hear', async () => {
    await tapControl(teacherPage, 'Allow Asha Jain');

    await waitForText(ashaPage, 'Your mic is on');
    await waitForSubscriptionCount(teacherPage, 1);
    await waitForSubscriptionCount(bilalPage, 2);
    assert.deepEqual(await Promise.all([ashaPage, bilalPage].map(isSendingAudio)), [true, false]);
  });

  await testContext.test('allowing the next student mutes the previous one', async () => {
    await tapControl(teacherPage, 'Allow Bilal Khan');

    await waitForText(bilalPage, 'Your mic is on');
    await waitForSubscriptionCount(ashaPage, 2);
    assert.deepEqual(await Promise.all([ashaPage, bilalPage].map(isSendingAudio)), [false, true]);
  });

  await testContext.test('a speaker who is done is muted', async () => {
    await tapControl(bilalPage, 'I’m done');

    await waitForText(teacherPage, 'No hands are raised');
    await bilalPage.waitForFunction(() => !window.marigold.services.liveRoom.isSendingAudio());
  });

  await testContext.test('the teacher pins a message', async () => {
    await tapControl(teacherPage, 'Chat', 'tab');
    await sendMessage(ashaPage, 'Is torque a vector?');
    await tapControl(teacherPage, /Is torque a vector/);
    await tapControl(teacherPage, 'Pin message');

    await waitForText(bilalPage, 'Pinned: Is torque a vector?');
  });

  await testContext.test('the teacher removes a message', async () => {
    await sendMessage(bilalPage, 'Cricket at five');
    await waitForText(ashaPage, 'Cricket at five');
    await tapControl(teacherPage, /Cricket at five/);
    await tapControl(teacherPage, 'Remove message');

    await waitForText(ashaPage, 'Cricket at five', 'hidden');
  });

  await testContext.test('the teacher turns chat off', async () => {
    await tapControl(teacherPage, 'Turn chat off');

    await waitForText(ashaPage, 'The teacher has turned chat off.');
  });

  await testContext.test('a poll collects votes and reveals the answer', async () => {
    await tapControl(teacherPage, 'Poll', 'tab');
    await tapControl(teacherPage, 'Ask A–D');
    await tapControl(ashaPage, 'Option B', 'radio');
    await tapControl(bilalPage, 'Option C', 'radio');
    await waitForText(teacherPage, '2 votes so far');
    await tapControl(teacherPage, 'Option B: 1 vote', 'radio');
    await tapControl(teacherPage, 'Reveal answer');

    await waitForText(ashaPage, 'Correct! The answer is B');
    await waitForText(bilalPage, /^The answer is B/);
  });

  await testContext.test("students see Reconnecting while the teacher's stream is down, then the video", async () => {
    await setPageOutcome(teacherPage, 'liveRoom', 'unreachable');
    await waitForText(ashaPage, 'Reconnecting…');
    await waitForText(teacherPage, 'We can’t reach the class');
    await setPageOutcome(teacherPage, 'liveRoom', 'reachable');

    await Promise.all([ashaPage, bilalPage].map(waitForVideo));
  });

  await testContext.test('a student who loses the network reconnects', async () => {
    await setPageOutcome(ashaPage, 'network', 'offline');
    await waitForText(ashaPage, 'Reconnecting…');
    await setPageOutcome(ashaPage, 'network', 'online');

    await waitForVideo(ashaPage);
  });

  await testContext.test('a removed student leaves the class', async () => {
    await tapControl(teacherPage, 'Students', 'tab');
    await tapControl(teacherPage, 'Remove Bilal Khan');
    await tapControl(teacherPage, 'Yes, remove');

    await waitForText(bilalPage, 'You were removed from this class');
    await waitForSubscriptionCount(bilalPage, 0);
  });

  await testContext.test('a readmitted student returns', async () => {
    await tapControl(teacherPage, 'Removed · 1', 'radio');
    await tapControl(teacherPage, 'Let back in');

    await waitForVideo(bilalPage);
    await waitForText(teacherPage, 'Present · 2');
  });

  await testContext.test('ending the class returns everyone to the batch', async () => {
    await tapControl(teacherPage, 'End class');
    await tapControl(teacherPage, 'End for everyone');

    await Promise.all(pages.map((page) => page.waitForURL(new RegExp(`/batches/${batch.id}`))));
  });

  await testContext.test('the teacher sees who was absent', async () => {
    await tapControl(teacherPage, '2 of 3 present');
    await tapControl(teacherPage, 'Absent · 1', 'radio');

    await waitForText(teacherPage, 'Charu Das');
  });

  assert.deepEqual(
    previews.flatMap(({ consoleErrors }) => consoleErrors),
    [],
  );
});
