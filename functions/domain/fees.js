import { sumValues } from './arrays.js';
import { splitAmount } from './money.js';
import { convertDevanagariDigits, truncateCodePoints } from './text.js';

export const OPEN_INVOICE_STATUSES = ['due', 'processing'];
export const PAYMENT_RETURN_URL = 'marigold://payment-result';

// Every supported currency has two minor digits.
const MINOR_UNITS_PER_MAJOR_UNIT = 100;

export function isOpenInvoice({ status }) {
  return OPEN_INVOICE_STATUSES.includes(status);
}

/** The invoice of a pending enrolment is never overdue, because the student has had no access. */
export function isOverdueInvoice({ status, isEnrolmentPending, dueDate }, today) {
  return status === 'due' && !isEnrolmentPending && dueDate < today;
}

/** Returns a copy of `invoices` in payment order. */
export function sortInvoices(invoices) {
  return [...invoices].sort(
    (first, second) =>
      first.dueDate.localeCompare(second.dueDate) ||
      first.instalmentNumber - second.instalmentNumber ||
      first.createdAt - second.createdAt ||
      isOpenInvoice(first) - isOpenInvoice(second),
  );
}

export function listDueInvoices(invoices) {
  return sortInvoices(invoices.filter(({ status }) => status === 'due'));
}

export function sumAmounts(invoices) {
  return sumValues(invoices.map(({ amount }) => amount));
}

/** `paidAmount` is net of refunds. `openAmount` includes invoices that await confirmation. */
export function summarizeInvoices(invoices) {
  const openAmount = sumAmounts(invoices.filter(isOpenInvoice));
  const totalAmount = sumAmounts(invoices) - sumValues(invoices.map(({ refundedAmount = 0 }) => refundedAmount));
  const discountAmount = sumValues(invoices.map((invoice) => invoice.discountAmount ?? 0));
  return { paidAmount: totalAmount - openAmount, openAmount, totalAmount, discountAmount };
}

/**
 * Returns `[{ amount, dueDate }]` for a student who enrols on `enrolmentDate`. The amounts sum to `feeAmount`, in
 * whole major units where possible. `instalmentDueDates` lists the due dates after the first instalment.
 */
export function buildInstalments({ feeAmount, instalmentDueDates = [] }, enrolmentDate) {
  const dueDates = [enrolmentDate, ...instalmentDueDates];
  const unit = feeAmount % MINOR_UNITS_PER_MAJOR_UNIT === 0 ? MINOR_UNITS_PER_MAJOR_UNIT : 1;

  return splitAmount(feeAmount / unit, dueDates.length)
    .map((unitCount, index) => ({
      amount: unitCount * unit,
      dueDate: dueDates[index] > enrolmentDate ? dueDates[index] : enrolmentDate,
    }))
    .filter(({ amount }) => amount > 0);
}

/** Returns the UPI deep link for `amount` in paise. UPI apps do not all decode `+` or `%40`, so neither is used. */
export function buildUpiLink({ upiId, payeeName, amount, note }) {
  const rupees = (amount / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(2);
  const shortNote = truncateCodePoints(note, 50);
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${rupees}&cu=INR&tn=${encodeURIComponent(shortNote)}`;
}

const REFERENCE_LABEL_PATTERN = /^(?:UPI|UTR|RRN|REFERENCE|REF|TRANSACTION|TXN|NUMBER|NO|ID)+(?=\d)/;

/** Removes separators and a pasted label, so that `UTR: 4021 5566 7788` equals `402155667788`. */
export function normalizeReference(text) {
  return convertDevanagariDigits(text.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(REFERENCE_LABEL_PATTERN, '');
}
