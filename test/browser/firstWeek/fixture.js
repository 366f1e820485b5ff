import { test } from 'node:test';
import { deleteApp } from 'firebase-admin/app';
import { connectAdminSdk } from '../../../dev/adminContext.js';
import { launchChromium, previewEnvironment } from '../../../dev/browser/previewPage.js';
import { makeUnique } from '../../support/factories.js';
import { openPerson } from './person.js';

const adminSdk = connectAdminSdk(previewEnvironment);
export const { db } = adminSdk;

let hasFailedStep = false;

/** Defines a test that continues from the previous one, and is therefore skipped after a failure. */
export function defineStep(name, runStep) {
  test(name, async (context) => {
    if (hasFailedStep) {
      context.skip('An earlier step failed');
      return;
    }
    try {
      await runStep();
    } catch (error) {
      hasFailedStep = true;
      throw error;
    }
  });
}

export async function openFixture() {
  const browser = await launchChromium();
  return {
    browser,
    admin: await openPerson(browser, 'Nisha Varma'),
    teacher: await openPerson(browser, makeUnique('Uma')),
    student: await openPerson(browser, makeUnique('Ira')),
    parent: await openPerson(browser, makeUnique('Jaya')),
    classmateName: makeUnique('Tara'),
    courseTitle: makeUnique('Astronomy'),
    batchName: makeUnique('Weekday'),
  };
}

/** Archives the course and the batch, so that later tests do not see them in the catalogue. */
export async function closeFixture({ browser, courseTitle }) {
  await browser.close();
  const courses = await db.collection('courses').where('title', '==', courseTitle).get();
  const batches = await db.collection('batches').where('courseTitle', '==', courseTitle).get();
  await Promise.all([...courses.docs, ...batches.docs].map(({ ref }) => ref.update({ active: false })));
  await deleteApp(adminSdk.app);
}
