import { listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const INVOICE_READERS = ['student', 'suspendedStudent', 'linkedParent', 'admin'];

testServerOwnedDocument('an invoice', {
  readers: INVOICE_READERS,
  buildDocument: ({ batch, student }) => ({
    path: 'invoices/invoice',
    fields: { batchId: batch.id, studentId: student.id, status: 'paid' },
  }),
});

testAccess("listing a student's invoices", {
  allowed: INVOICE_READERS,
  sendRequest: (clientDb, { student }) => listWhere(clientDb, 'invoices', { studentId: student.id }),
});

testServerOwnedDocument('a payment review', {
  readers: ['admin'],
  buildDocument: ({ student }) => ({ path: 'paymentReviews/review', fields: { studentId: student.id } }),
});

for (const [description, path] of [
  ['a payment order', 'paymentOrders/order'],
  ['a payment event', 'paymentEvents/event'],
  ['the receipt counter', 'counters/receipts'],
]) {
  testServerOwnedDocument(description, {
    readers: [],
    listers: [],
    buildDocument: ({ student }) => ({ path, fields: { studentId: student.id } }),
  });
}
