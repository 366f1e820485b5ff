import { getDocument } from '../../../runtime/documents.js';
import { sendNotification } from '../sendNotification.js';

export async function notifyOnLinkRequest(context, { before, after: request }) {
  if (before.status === request.status) {
    return;
  }
  const event = { eventKey: request.id, recipientIds: [request.parentId] };
  if (request.status === 'rejected') {
    await sendNotification(context, { ...event, type: 'linkRejected', values: {}, href: '/link-child' });
    return;
  }
  const student = await getDocument(context.db, 'users', request.studentId);
  if (student) {
    await sendNotification(context, {
      ...event,
      type: 'linkApproved',
      subjectId: student.id,
      values: { name: student.name },
      href: `/ward?wardId=${student.id}`,
    });
  }
}

export async function notifyOnParentLink(context, { before, after: link }) {
  if (link.revokedAt && !before.revokedAt) {
    await sendNotification(context, {
      type: 'linkRevoked',
      eventKey: `${link.id}/${link.revokedAt.getTime()}`,
      recipientIds: [link.parentId],
      subjectId: link.studentId,
      values: { name: link.studentName },
      href: '/link-child',
    });
  }
}
