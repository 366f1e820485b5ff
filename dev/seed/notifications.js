import { DAY_MS } from '../../functions/domain/durations.js';
import { notifyOnRecording } from '../../functions/features/notifications/events/classes.js';
import {
  notifyOnAssignment,
  notifyOnDoubt,
  notifyOnMaterial,
} from '../../functions/features/notifications/events/coursework.js';
import { notifyOnTest, notifyOnTestResult } from '../../functions/features/notifications/events/exams.js';
import { notifyOnAnnouncement } from '../../functions/features/notifications/events/institute.js';
import { listDocuments, writeInBatches } from '../../functions/runtime/documents.js';

const EVENTS_PER_SOURCE = 3;
const EVENT_SOURCES = [
  { collectionName: 'announcements', timeField: 'createdAt', handleEvent: notifyOnAnnouncement },
  { collectionName: 'materials', timeField: 'createdAt', handleEvent: notifyOnMaterial },
  { collectionName: 'assignments', timeField: 'createdAt', handleEvent: notifyOnAssignment },
  { collectionName: 'recordings', timeField: 'recordedAt', handleEvent: notifyOnRecording },
  { collectionName: 'tests', timeField: 'publishedAt', handleEvent: notifyOnTest },
  { collectionName: 'testResults', timeField: 'endAt', handleEvent: notifyOnTestResult },
  {
    collectionName: 'doubts',
    timeField: 'flaggedAt',
    handleEvent: notifyOnDoubt,
    before: { status: 'open', flaggedAt: null },
  },
];

/** Runs the notification triggers for the latest seeded documents, at the time of each event. */
export async function seedNotifications(context) {
  const { db, now } = context;
  for (const { collectionName, timeField, handleEvent, before = null } of EVENT_SOURCES) {
    const documents = await listDocuments(
      db.collection(collectionName).where(timeField, '<=', now).orderBy(timeField, 'desc').limit(EVENTS_PER_SOURCE),
    );
    await Promise.all(documents.map((after) => handleEvent({ ...context, now: after[timeField] }, { before, after })));
  }

  const { docs: feedItems } = await db.collectionGroup('notifications').get();
  const oldItems = feedItems.filter((item) => now - item.get('createdAt').toDate() > DAY_MS);
  await writeInBatches(db, oldItems, (writeBatch, { ref }) => writeBatch.update(ref, { readAt: now }));
}
