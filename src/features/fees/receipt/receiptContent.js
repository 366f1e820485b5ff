import { formatAmount } from '../../../../functions/domain/money.js';
import { i18n } from '../../../services/i18n.js';
import { formatPattern, formatTime } from '../../../utils/formatDate.js';
import { html } from '../../../utils/html.js';
import { buildFigureRow, buildPrintedPage } from '../../../utils/printedPage.js';
import {
  formatInvoiceTitle,
  formatReceiptNumber,
  formatRecordAmount,
  formatReference,
  formatStudentName,
  getInvoiceState,
} from '../invoiceText.js';

function formatFullDate(instant) {
  return `${formatPattern(instant, 'd MMMM yyyy')}, ${formatTime(instant)}`;
}

export function formatReceiptHeadline(invoice) {
  return i18n.t(`fees.receipt.headlines.${getInvoiceState(invoice)}`);
}

/** Returns the `[{ label, value }]` lines that the screen and the PDF share. */
export function listReceiptLines(invoice) {
  const { receiptNumber, paymentMethod, reference, discountAmount, refundedAmount, refundedAt, currency } = invoice;
  const valuesByLabelKey = {
    number: receiptNumber && formatReceiptNumber(receiptNumber),
    student: formatStudentName(invoice),
    batch: invoice.receiptBatchName,
    item: formatInvoiceTitle(invoice, { hasCount: true }),
    discount: discountAmount && formatAmount(discountAmount, currency),
    [receiptNumber ? 'paidOn' : 'recordedOn']: formatFullDate(invoice.paidAt),
    method: i18n.t(`fees.methods.${paymentMethod}`),
    reference: reference && formatReference(reference),
    refunded: refundedAmount && formatAmount(refundedAmount, currency),
    refundedOn: refundedAt && formatFullDate(refundedAt),
  };
  return Object.entries(valuesByLabelKey)
    .filter(([, value]) => value)
    .map(([labelKey, value]) => ({ label: i18n.t(`fees.receipt.lines.${labelKey}`), value }));
}

/** Returns `{ fileName, html }` for `documents.sharePdf`. */
export function buildReceiptDocument(invoice) {
  const rows = listReceiptLines(invoice).map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td class="number">${value}</td>
      </tr>`,
  );
  const body = html`${buildFigureRow([{ value: formatRecordAmount(invoice), label: formatReceiptHeadline(invoice) }])}
    <table>
      ${rows}
    </table>
    <p class="secondary">${i18n.t('fees.receipt.footnote')}</p>`;

  return {
    fileName: invoice.receiptNumber ? `receipt-${formatReceiptNumber(invoice.receiptNumber)}.pdf` : 'receipt.pdf',
    html: buildPrintedPage({ title: i18n.t('fees.receipt.documentTitle'), body }),
  };
}
