import { isOverdueInvoice } from '../../../functions/domain/fees.js';
import { formatAmount } from '../../../functions/domain/money.js';
import { i18n } from '../../services/i18n.js';
import { getInstituteDate } from '../../utils/formatDate.js';

/** Returns 'due', 'overdue', 'processing', 'paid', 'imported', 'waived' or 'refunded'. */
export function getInvoiceState(invoice) {
  if (invoice.status === 'paid') {
    return { waiver: 'waived', import: 'imported' }[invoice.paymentMethod] ?? 'paid';
  }
  return isOverdueInvoice(invoice, getInstituteDate()) ? 'overdue' : invoice.status;
}

/** Formats the amount of an invoice or a payment review. */
export function formatRecordAmount({ amount, currency }) {
  return formatAmount(amount, currency);
}

/** "Instalment 2", or with `hasCount` "Instalment 2 of 3" */
export function formatInvoiceTitle({ kind, instalmentNumber, instalmentCount, part }, { hasCount = false } = {}) {
  const instalmentKey = hasCount ? 'fees.titles.instalmentOf' : 'fees.titles.instalment';
  const title = i18n.t(instalmentCount > 1 ? instalmentKey : `fees.titles.${kind}`, {
    instalmentNumber,
    instalmentCount,
  });
  return part ? i18n.t(`fees.titles.${part}`, { title }) : title;
}

/** A deleted student's financial records have no name. */
export function formatStudentName({ studentName }) {
  return studentName ?? i18n.t('fees.deletedStudent');
}

export function formatReceiptNumber(receiptNumber) {
  return String(receiptNumber).padStart(6, '0');
}

/** Groups a 12-digit UPI reference in fours, for comparison with a bank statement. */
export function formatReference(reference) {
  return reference.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3');
}
