import { randomUUID } from 'node:crypto';
import { connectAdminSdk } from '../../adminContext.js';
import { NEXT_SESSION_ID, seedNextClass, seedRunningClass } from '../../seed/currentClasses.js';
import { clickControl } from '../clickControl.js';
import { previewEnvironment, waitForContent } from '../previewPage.js';

const OPEN_POLL = { id: 'poll1', correctOption: null, voteCounts: null };
const REVEALED_POLL = { id: 'poll1', correctOption: 'B', voteCounts: { A: 2, B: 10, C: 2, D: 2 } };

function createSeedContext() {
  return { db: connectAdminSdk(previewEnvironment).db, now: new Date() };
}

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
  await waitForContent(page);
}

/** Each classroom scene writes its own class and deletes it afterwards, so scenes can run at once and at any time. */
function defineRoomScene({ poll, readyText = 'attending', interact, ...scene }) {
  const sessionId = randomUUID();

  async function preparePage(page) {
    const context = createSeedContext();
    page.once('close', () => context.db.recursiveDelete(context.db.doc(`liveSessions/${sessionId}`)));
    await seedRunningClass(context, { sessionId, poll });
    // The page opened before the class existed.
    await clickControl(page, 'Try again');
    await page.getByText(readyText).waitFor();
    await page.getByText('Connecting…').waitFor({ state: 'hidden' });
    await interact?.(page);
  }
  return { ...scene, path: `/live/${sessionId}`, preparePage };
}

function defineNextClassScene(scene) {
  return { ...scene, path: `/live/${NEXT_SESSION_ID}`, preparePage: () => seedNextClass(createSeedContext()) };
}

const studentRoomScenes = [
  { name: 'liveClasses-room-student', interact: (page) => clickControl(page, 'Raise hand') },
  {
    name: 'liveClasses-room-student-leave',
    async interact(page) {
      await clickControl(page, 'Back');
      await page.getByText('Leave the class?').waitFor();
    },
  },
  { name: 'liveClasses-room-student-poll', poll: OPEN_POLL },
  { name: 'liveClasses-room-student-answer', poll: REVEALED_POLL },
  {
    name: 'liveClasses-room-student-microphone',
    outcomes: { microphone: 'denied' },
    interact: (page) => clickControl(page, 'Raise hand'),
  },
  {
    name: 'liveClasses-room-landscape',
    async interact(page) {
      await clickControl(page, 'Full screen');
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width: height, height: width });
    },
  },
  {
    name: 'liveClasses-room-unreachable',
    outcomes: { liveRoom: 'unreachable' },
    readyText: 'We can’t reach the class',
  },
];

const teacherRoomScenes = [
  { name: 'liveClasses-room-teacher-chat' },
  { name: 'liveClasses-room-teacher-message', interact: (page) => clickControl(page, 'Please repeat the last step') },
  { name: 'liveClasses-room-teacher-hands', interact: (page) => openTab(page, 'Hands') },
  { name: 'liveClasses-room-teacher-poll', poll: OPEN_POLL, interact: (page) => openTab(page, 'Poll') },
  { name: 'liveClasses-room-teacher-students', interact: (page) => openTab(page, 'Students') },
];

const schedulePath = '/batches/batch-jee?tab=schedule';

export const scenes = [
  { name: 'liveClasses-schedule-student', userId: 'student-ananya', path: schedulePath },
  {
    name: 'liveClasses-schedule-past',
    userId: 'teacher-ravi',
    path: schedulePath,
    preparePage: (page) => clickControl(page, 'Previous week').then(() => waitForContent(page)),
  },
  {
    name: 'liveClasses-schedule-menu',
    userId: 'teacher-ravi',
    path: schedulePath,
    async preparePage(page) {
      await page.getByRole('button', { name: 'Next week', exact: true }).click();
      await waitForContent(page);
      await page.getByRole('button', { name: 'Manage' }).first().click();
    },
  },
  { name: 'liveClasses-form-edit', userId: 'teacher-ravi', path: '/class-form?sessionId=class-jee-teacher-ravi-1' },
  {
    name: 'liveClasses-form-series',
    userId: 'teacher-ravi',
    path: '/class-form?batchId=batch-jee',
    async preparePage(page) {
      await page.getByLabel('Topic').fill('Gravitation');
      await page.getByRole('radio', { name: 'Physics' }).click();
      await page.getByLabel('Repeat every week').click();
      await page.getByRole('checkbox', { name: 'Monday' }).click();
      await page.getByRole('checkbox', { name: 'Thursday' }).click();
      await page.getByText('The last is on').scrollIntoViewIfNeeded();
    },
  },
  { name: 'liveClasses-attendance-month', userId: 'student-ananya', path: '/attendance?batchId=batch-jee' },
  { name: 'liveClasses-attendance-class', userId: 'teacher-ravi', path: '/class-attendance/class-jee-past-1' },
  { name: 'liveClasses-entry-ended', userId: 'student-ananya', path: '/live/class-jee-past-1' },
  defineNextClassScene({ name: 'liveClasses-entry-waiting', userId: 'student-ananya' }),
  defineNextClassScene({ name: 'liveClasses-entry-check', userId: 'teacher-ravi' }),
  ...studentRoomScenes.map((scene) => defineRoomScene({ ...scene, userId: 'student-diya' })),
  ...teacherRoomScenes.map((scene) => defineRoomScene({ ...scene, userId: 'teacher-leela' })),
];
