// Each table names its collection, the Date field that orders and filters it, and its `[header, getCell]` columns.
// `getCell(record, format)` receives the date formatters of the institute's time zone.
import { convertToMajorUnits } from '../../domain/money.js';

const STUDENT_COLUMNS = [
  ['Student', ({ studentName }) => studentName ?? 'Deleted student'],
  ['Batch', ({ batchName }) => batchName],
];

const INVOICE_TITLES = { fee: 'Course fee', transfer: 'Batch change fee', charge: 'Additional fee' };

function describeInvoice({ kind, instalmentNumber, instalmentCount, part }) {
  const title = instalmentCount > 1 ? `Instalment ${instalmentNumber} of ${instalmentCount}` : INVOICE_TITLES[kind];
  return part ? `${title} (${part})` : title;
}

const INVOICE_COLUMNS = [
  ...STUDENT_COLUMNS,
  ['Item', describeInvoice],
  ['Status', ({ status }) => status],
  ['Currency', ({ currency }) => currency],
  ['Amount', ({ amount, currency }) => convertToMajorUnits(amount, currency)],
  ['Discount', ({ discountAmount = 0, currency }) => convertToMajorUnits(discountAmount, currency)],
  ['Refunded', ({ refundedAmount = 0, currency }) => convertToMajorUnits(refundedAmount, currency)],
  ['Due date', ({ dueDate }) => dueDate],
  ['Paid on', ({ paidAt }, { formatDate }) => paidAt && formatDate(paidAt)],
  ['Method', ({ paymentMethod }) => paymentMethod],
  // A spreadsheet shows a bare 12-digit number in scientific notation and drops its leading zeros.
  ['Reference', ({ reference }) => reference && `Ref ${reference}`],
  ['Receipt number', ({ receiptNumber }) => receiptNumber],
  ['Refunded on', ({ refundedAt }, { formatDate }) => refundedAt && formatDate(refundedAt)],
];

export const EXPORT_TABLES = {
  fees: { collectionName: 'invoices', dateField: 'createdAt', hasPeriod: false, columns: INVOICE_COLUMNS },
  payments: { collectionName: 'invoices', dateField: 'paidAt', hasPeriod: true, columns: INVOICE_COLUMNS },
  attendance: {
    collectionName: 'attendance',
    dateField: 'startAt',
    hasPeriod: true,
    columns: [
      ...STUDENT_COLUMNS,
      ['Class', ({ sessionTitle }) => sessionTitle],
      ['Date', ({ startAt }, { formatDate }) => formatDate(startAt)],
      ['Start time', ({ startAt }, { formatTime }) => formatTime(startAt)],
      ['Attendance', ({ isPresent }) => (isPresent ? 'present' : 'absent')],
      ['Joined at', ({ joinedAt }, { formatTime }) => joinedAt && formatTime(joinedAt)],
      ['Minutes', ({ minutes }) => minutes],
    ],
  },
  scores: {
    collectionName: 'attempts',
    dateField: 'submittedAt',
    hasPeriod: true,
    columns: [
      ...STUDENT_COLUMNS,
      ['Test', ({ testTitle }) => testTitle],
      ['Date', ({ submittedAt }, { formatDate }) => formatDate(submittedAt)],
      ['Score', ({ score }) => score],
      ['Maximum score', ({ maxScore }) => maxScore],
      ['Rank', ({ rank }) => rank],
      ['Percentile', ({ percentile }) => percentile && Number(percentile.toFixed(2))],
    ],
  },
};
