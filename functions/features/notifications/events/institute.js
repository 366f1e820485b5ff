import { ROLES } from '../../../domain/accounts.js';
import { EVERYONE } from '../../../domain/announcements.js';
import { getLocalDate } from '../../../domain/calendar.js';
import { getDocument, listDocuments } from '../../../runtime/documents.js';
import { getInstituteSettings } from '../../institute/instituteSettings.js';
import { listBatchStudentIds, listParentIds, listUserIds } from '../recipients.js';
import { sendNotification } from '../sendNotification.js';

/**
 * Students see a course only through its batches, so a course is announced with its first batch.
 * A batch that started before its creation is an existing one being entered, and is not announced.
 */
export async function notifyOnBatch(context, { before, after: batch }) {
  if (before || !batch?.active || !batch.courseActive) {
    return;
  }
  const { db } = context;
  const { timeZone } = await getInstituteSettings(db);
  if (batch.startDate < getLocalDate(batch.createdAt, timeZone)) {
    return;
  }

  const earlierBatches = await listDocuments(
    db
      .collection('batches')
      .where('courseId', '==', batch.courseId)
      .where('createdAt', '<', batch.createdAt)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  await sendNotification(context, {
    type: earlierBatches.length === 0 ? 'newCourse' : 'newBatch',
    eventKey: batch.id,
    recipientIds: await listUserIds(db, ['student']),
    values: { courseTitle: batch.courseTitle, batchName: batch.name },
    href: `/batches/${batch.id}`,
  });
}

async function listAudienceIds(db, audience) {
  if (audience === EVERYONE) {
    return listUserIds(db, ROLES);
  }
  const [batch, studentIds] = await Promise.all([
    getDocument(db, 'batches', audience),
    listBatchStudentIds(db, audience),
  ]);
  return [...studentIds, ...(await listParentIds(db, studentIds)), ...(batch?.teacherIds ?? [])];
}

export async function notifyOnAnnouncement(context, { before, after: announcement }) {
  if (before || !announcement) {
    return;
  }
  const { id, audience, authorId, title } = announcement;
  const recipientIds = (await listAudienceIds(context.db, audience)).filter((userId) => userId !== authorId);
  await sendNotification(context, {
    type: 'announcement',
    eventKey: id,
    recipientIds,
    values: { title },
    href: `/announcement/${id}`,
  });
}
