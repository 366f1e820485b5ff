import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import * as classes from '../../../functions/features/notifications/events/classes.js';
import * as coursework from '../../../functions/features/notifications/events/coursework.js';
import { notifyOnTest, notifyOnTestResult } from '../../../functions/features/notifications/events/exams.js';
import { notifyOnInvoice } from '../../../functions/features/notifications/events/fees.js';
import { notifyOnAnnouncement, notifyOnBatch } from '../../../functions/features/notifications/events/institute.js';
import {
  notifyOnLinkRequest,
  notifyOnParentLink,
} from '../../../functions/features/notifications/events/parentLinks.js';
import { createDocument, createUser } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';
import { listFeedTitles } from '../../support/notificationFeed.js';
import { createLinkedFamily } from '../../support/parentFactories.js';

const NOW = new Date('2027-01-08T12:00:00Z');
const TIME_FIELDS = { startAt: NOW, dueAt: NOW, createdAt: NOW, updatedAt: NOW, openedAt: NOW };

/** Returns the people, and one `document` with the fields that any of the watched documents has. */
async function createFixture() {
  const { batch, ...family } = await createLinkedFamily(db, { name: 'Om Rao' });
  const people = { ...family, admin: await createUser(db, 'admin'), outsider: await createUser(db, 'student') };
  const ids = {
    id: 'doc',
    batchId: batch.id,
    studentId: family.student.id,
    parentId: family.parent.id,
    teacherId: family.teacher.id,
    authorId: family.teacher.id,
  };
  const document = {
    ...ids,
    ...TIME_FIELDS,
    audience: batch.id,
    studentName: 'Om Rao',
    batchName: 'Evening',
    title: 'Optics',
    subject: 'Physics',
  };
  await createDocument(db, 'attempts', { ...document, testId: 'doc', isRanked: true, score: 7 });
  return { people, document };
}

async function getTitlesByPerson(people) {
  const entries = await Promise.all(
    Object.entries(people).map(async ([name, user]) => [name, (await listFeedTitles(user)).join()]),
  );
  return Object.fromEntries(entries.filter(([, title]) => title));
}

const invoice = { amount: 500_000, currency: 'INR', dueDate: '2027-01-15', status: 'due', reminderStage: null };
const result = { testTitle: 'Optics', maxScore: 12, keyVersion: 1, participantCount: 1 };
const batch = { active: true, courseActive: true, courseId: 'new-course', courseTitle: 'NEET', name: 'Morning' };
const scheduled = { status: 'scheduled', durationMin: 60 };

// Each case is [description, handler, fields before, fields after, expected title per person].
const EVENT_CASES = [
  ['a scheduled class', classes.notifyOnLiveSession, null, scheduled, { student: 'New class: Optics' }],
  [
    'a changed class',
    classes.notifyOnLiveSession,
    scheduled,
    { durationMin: 90 },
    { student: 'Class changed: Optics' },
  ],
  [
    'a cancelled class',
    classes.notifyOnLiveSession,
    scheduled,
    { status: 'cancelled' },
    { student: 'Class cancelled: Optics' },
  ],
  [
    'a class that was never started',
    classes.notifyOnLiveSession,
    scheduled,
    { status: 'cancelled', wasMissed: true },
    {},
  ],
  ['a class going live', classes.notifyOnLiveSession, scheduled, { status: 'live' }, { student: 'Live now: Optics' }],
  [
    'a ready recording',
    classes.notifyOnRecording,
    { status: 'processing' },
    { status: 'ready' },
    { student: 'Recording ready' },
  ],
  ['an absence', classes.notifyOnAttendance, null, { isPresent: false }, { parent: 'Om Rao missed a class' }],
  ['an attendance', classes.notifyOnAttendance, null, { isPresent: true }, {}],
  ['new material', coursework.notifyOnMaterial, null, { version: 1 }, { student: 'New Physics material' }],
  ['a new assignment', coursework.notifyOnAssignment, null, {}, { student: 'New assignment: Optics' }],
  [
    'a grade',
    coursework.notifyOnSubmission,
    { status: 'submitted', assignmentTitle: 'Optics' },
    { status: 'graded', gradedAt: NOW },
    { student: 'Optics is graded' },
  ],
  [
    'an answer',
    coursework.notifyOnDoubt,
    { status: 'open' },
    { status: 'answered' },
    { student: 'Your Physics doubt has an answer' },
  ],
  [
    'an overdue doubt',
    coursework.notifyOnDoubt,
    { status: 'open' },
    { flaggedAt: NOW },
    { admin: 'A doubt has waited 24 hours' },
  ],
  ['a published test', notifyOnTest, null, { published: true }, { student: 'New test: Optics' }],
  ['an unpublished test', notifyOnTest, null, { published: false }, {}],
  [
    'a result',
    notifyOnTestResult,
    null,
    result,
    { student: 'Ranks are out for Optics', parent: 'Om Rao’s result is out' },
  ],
  [
    'a regrade',
    notifyOnTestResult,
    result,
    { keyVersion: 2 },
    { student: 'Optics was marked again', parent: 'Om Rao’s test was marked again' },
  ],
  [
    'a payment',
    notifyOnInvoice,
    invoice,
    { status: 'paid', receiptNumber: 1 },
    { student: 'We received ₹5,000', parent: 'We received ₹5,000' },
  ],
  [
    'a fee reminder',
    notifyOnInvoice,
    invoice,
    { reminderStage: 'upcoming' },
    { student: '₹5,000 is due on 15 January', parent: '₹5,000 is due on 15 January' },
  ],
  [
    "a batch's announcement",
    notifyOnAnnouncement,
    null,
    {},
    { student: 'Announcement: Optics', parent: 'Announcement: Optics' },
  ],
  [
    "a course's first batch",
    notifyOnBatch,
    null,
    { ...batch, startDate: '2027-02-01' },
    { student: 'New course: NEET', outsider: 'New course: NEET' },
  ],
  ['a batch that started earlier', notifyOnBatch, null, { ...batch, startDate: '2026-07-01' }, {}],
  [
    'an approved link',
    notifyOnLinkRequest,
    { status: 'requested' },
    { status: 'approved' },
    { parent: 'You’re linked to Om Rao' },
  ],
  [
    'a rejected link',
    notifyOnLinkRequest,
    { status: 'requested' },
    { status: 'rejected' },
    { parent: 'Your link request wasn’t approved' },
  ],
  ['a revoked link', notifyOnParentLink, {}, { revokedAt: NOW }, { parent: 'Your link to Om Rao has ended' }],
];

for (const [description, handler, fieldsBefore, fieldsAfter, expectedTitles] of EVENT_CASES) {
  test(`notifies the expected people of ${description}`, async () => {
    const { people, document } = await createFixture();

    await handler(createContext(), {
      before: fieldsBefore && { ...document, ...fieldsBefore },
      after: { ...document, ...fieldsBefore, ...fieldsAfter },
    });

    assert.deepEqual(await getTitlesByPerson(people), expectedTitles);
  });
}

function createSession(document, minutesAhead, fields) {
  const startAt = new Date(NOW.getTime() + minutesAhead * MINUTE_MS);
  return createDocument(db, 'liveSessions', {
    ...document,
    ...scheduled,
    id: `session-${minutesAhead}`,
    startAt,
    ...fields,
  });
}

test('sends one notice for a weekly series', async () => {
  const { people, document } = await createFixture();
  const sessions = await Promise.all(
    [100, 200].map((minutesAhead) => createSession(document, minutesAhead, { seriesId: 'series' })),
  );

  await Promise.all(sessions.map((after) => classes.notifyOnLiveSession(createContext(), { before: null, after })));

  assert.deepEqual(await listFeedTitles(people.student), ['New class: Optics']);
});

test('reminds the members once of a class within 10 minutes', async () => {
  const { people, document } = await createFixture();
  await Promise.all([createSession(document, 10), createSession(document, 11, { title: 'Later' })]);

  await classes.notifyUpcomingClasses(createContext({ now: NOW }));
  await classes.notifyUpcomingClasses(createContext({ now: NOW }));

  assert.deepEqual(await getTitlesByPerson(people), {
    student: 'Starting soon: Optics',
    teacher: 'Starting soon: Optics',
  });
});
