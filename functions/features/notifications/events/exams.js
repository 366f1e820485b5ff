import { groupByKey } from '../../../domain/arrays.js';
import { getDocument, listDocuments } from '../../../runtime/documents.js';
import { listApprovedLinks } from '../../parents/parentLinks.js';
import { notifyBatchStudents } from '../recipients.js';
import { sendNotifications } from '../sendNotification.js';

export async function notifyOnTest(context, { before, after: test }) {
  if (test?.published && !before?.published) {
    const { id, batchId, title, startAt } = test;
    await notifyBatchStudents(context, batchId, {
      type: 'newTest',
      eventKey: id,
      values: { title, startAt },
      href: `/tests/${id}`,
    });
  }
}

/** A re-ranking after a late submission repeats the result event, so only the added student is notified. */
export async function notifyOnTestResult(context, { before, after: result }) {
  const isRegrade = Boolean(before && result) && before.keyVersion !== result.keyVersion;
  if (!result || (!isRegrade && before?.participantCount >= result.participantCount)) {
    return;
  }
  const { db } = context;
  const rankedAttempts = db.collection('attempts').where('testId', '==', result.id).where('isRanked', '==', true);
  const attempts = await listDocuments(rankedAttempts.select('studentId', 'studentName', 'score'));
  const studentIds = attempts.map(({ studentId }) => studentId);
  const linksByStudentId = groupByKey(await listApprovedLinks(db, studentIds), ({ studentId }) => studentId);

  const eventKey = isRegrade ? `${result.id}/${result.keyVersion}` : result.id;
  const { testTitle: title, maxScore } = result;
  const parentNotifications = attempts
    .filter(({ studentId }) => linksByStudentId.has(studentId))
    .map(({ studentId, studentName, score }) => ({
      type: isRegrade ? 'wardRegrade' : 'wardResult',
      eventKey: `${eventKey}/${studentId}`,
      recipientIds: linksByStudentId.get(studentId).map(({ parentId }) => parentId),
      subjectId: studentId,
      values: { name: studentName, title, score, maxScore },
      href: `/results/${result.id}?studentId=${studentId}`,
    }));

  await sendNotifications(context, [
    {
      type: isRegrade ? 'regrade' : 'result',
      eventKey,
      recipientIds: studentIds,
      values: { title },
      href: `/results/${result.id}`,
    },
    ...parentNotifications,
  ]);
}

/** Every submission after `endAt` starts a ranking, so watching the result avoids a trigger on each attempt's writes. */
export async function notifyOnLateAttempts(context, { after: result }) {
  if (!result) {
    return;
  }
  const { db } = context;
  const query = db.collection('attempts').where('testId', '==', result.id).where('isAwaitingTeacher', '==', true);
  const attempts = await listDocuments(query.select('batchId', 'studentId', 'studentName'));
  if (attempts.length === 0) {
    return;
  }
  const batch = await getDocument(db, 'batches', attempts[0].batchId);

  await sendNotifications(
    context,
    attempts.map(({ id, studentId, studentName }) => ({
      type: 'lateAttempt',
      eventKey: id,
      recipientIds: batch?.teacherIds ?? [],
      subjectId: studentId,
      values: { name: studentName, title: result.testTitle },
      href: `/test-report/${result.id}`,
    })),
  );
}
