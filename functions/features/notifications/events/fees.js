import { formatAmount } from '../../../domain/money.js';
import { listParentIds } from '../recipients.js';
import { sendNotifications } from '../sendNotification.js';

const REMINDER_TYPES = { upcoming: 'feeUpcoming', overdue: 'feeOverdue' };

function getInvoiceEventType(before, after) {
  if (after.receiptNumber && !before.receiptNumber) {
    return 'feePaid';
  }
  if (before.status === 'processing' && after.status === 'due') {
    return 'feeClaimRejected';
  }
  return after.reminderStage === before.reminderStage ? null : REMINDER_TYPES[after.reminderStage];
}

export async function notifyOnInvoice(context, { before, after: invoice }) {
  const { id, studentId, studentName, batchName, dueDate } = invoice;
  const type = getInvoiceEventType(before, invoice);
  if (!type) {
    return;
  }

  const notification = {
    type,
    eventKey: `${id}/${dueDate}/${before.claim?.reference}`,
    subjectId: studentId,
    values: { name: studentName, batchName, dueDate, amount: formatAmount(invoice.amount, invoice.currency) },
  };
  const receiptHref = type === 'feePaid' ? `/receipts/${id}` : null;
  await sendNotifications(context, [
    { ...notification, recipientIds: [studentId], href: receiptHref ?? '/fees' },
    {
      ...notification,
      recipientIds: await listParentIds(context.db, [studentId]),
      href: receiptHref ?? `/ward-fees?wardId=${studentId}`,
    },
  ]);
}
