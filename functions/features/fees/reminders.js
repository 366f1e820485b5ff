import { addLocalDays, getLocalDate } from '../../domain/calendar.js';
import { HOUR_MS } from '../../domain/durations.js';
import { logWarning } from '../../runtime/logger.js';
import { listHiddenUserIds } from '../accounts/userQueries.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';

const UPCOMING_DAY_COUNT = 3;
const REMINDER_HOUR = 9;
const PAGE_SIZE = 300;

/** The precondition skips an invoice that was paid after the query. The next run retries any that is still due. */
function markInvoice(snapshot, reminderStage) {
  return snapshot.ref
    .update({ reminderStage }, { lastUpdateTime: snapshot.updateTime })
    .catch((error) => logWarning(`Setting reminderStage of invoice ${snapshot.id} failed`, error));
}

async function markInvoices(query, reminderStage, hiddenUserIds) {
  const pageQuery = query.orderBy('dueDate').limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const visibleInvoices = page.docs.filter((snapshot) => !hiddenUserIds.has(snapshot.get('studentId')));
    await Promise.all(visibleInvoices.map((snapshot) => markInvoice(snapshot, reminderStage)));
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Advances `reminderStage` of due invoices. The notification trigger sends one reminder per change. */
export async function markFeeReminders({ db, now }) {
  const { timeZone } = await getInstituteSettings(db);
  const hiddenUserIds = await listHiddenUserIds(db);
  // The date advances at REMINDER_HOUR, so that reminders are not sent at midnight.
  const reminderDate = getLocalDate(new Date(now.getTime() - REMINDER_HOUR * HOUR_MS), timeZone);
  const dueInvoices = db.collection('invoices').where('status', '==', 'due').where('isEnrolmentPending', '==', false);

  await markInvoices(
    dueInvoices
      .where('reminderStage', '==', null)
      .where('dueDate', '>=', reminderDate)
      .where('dueDate', '<=', addLocalDays(reminderDate, UPCOMING_DAY_COUNT)),
    'upcoming',
    hiddenUserIds,
  );
  for (const previousStage of [null, 'upcoming']) {
    const query = dueInvoices.where('reminderStage', '==', previousStage).where('dueDate', '<', reminderDate);
    await markInvoices(query, 'overdue', hiddenUserIds);
  }
}
