import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addLocalDays } from '../../functions/domain/calendar.js';
import {
  buildInstalments,
  buildUpiLink,
  listDueInvoices,
  normalizeReference,
  sumAmounts,
  summarizeInvoices,
} from '../../functions/domain/fees.js';
import {
  addPendingEnrolment,
  allocateDiscount,
  allocatePayment,
  createEmptyLedger,
} from '../../functions/features/fees/ledger.js';

const TODAY = '2027-03-10';
const NOW = new Date(TODAY);
const PROPERTY_OPTIONS = { seed: 7 };

const amountArbitrary = fc.integer({ min: 1, max: 5_000_000 });
const batchArbitrary = fc.record({
  id: fc.constant('batch'),
  feeAmount: fc.oneof(
    amountArbitrary,
    fc.integer({ min: 1, max: 50_000 }).map((rupees) => rupees * 100),
  ),
  instalmentDueDates: fc
    .uniqueArray(fc.integer({ min: -200, max: 400 }), { maxLength: 11 })
    .map((dayOffsets) => dayOffsets.map((dayOffset) => addLocalDays(TODAY, dayOffset)).sort()),
});

test('₹10,000 in 3 instalments sums to exactly ₹10,000 in whole rupees', () => {
  const batch = { feeAmount: 1_000_000, instalmentDueDates: ['2027-04-10', '2027-05-10'] };

  const amounts = buildInstalments(batch, TODAY).map(({ amount }) => amount);

  assert.deepEqual(amounts, [333_400, 333_300, 333_300]);
});

test('instalments are positive, never due before enrolment, and sum to the fee', () => {
  const property = fc.property(batchArbitrary, (batch) => {
    const instalments = buildInstalments(batch, TODAY);

    assert.equal(sumAmounts(instalments), batch.feeAmount);
    assert.ok(instalments.every(({ amount, dueDate }) => amount > 0 && dueDate >= TODAY));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of payments and discounts creates or loses money', () => {
  const operationsArbitrary = fc.array(fc.record({ isDiscount: fc.boolean(), amount: amountArbitrary }));

  const property = fc.property(batchArbitrary, operationsArbitrary, (batch, operations) => {
    const ledger = createEmptyLedger();
    addPendingEnrolment(ledger, { batch, student: { id: 'student' }, today: TODAY, now: NOW });
    let allocatedAmount = 0;

    for (const { isDiscount, amount } of operations) {
      if (isDiscount) {
        allocateDiscount(ledger, batch.id, amount, NOW);
      } else {
        const payment = { method: 'cash', amount };
        allocatedAmount +=
          amount - allocatePayment(ledger, listDueInvoices(ledger.invoices), payment, NOW).surplusAmount;
      }
    }

    const { paidAmount, openAmount, discountAmount } = summarizeInvoices(ledger.invoices);
    assert.equal(paidAmount, allocatedAmount);
    assert.equal(paidAmount + openAmount + discountAmount, batch.feeAmount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const text of [
  '4021 5566 7788',
  '4021-5566-7788',
  'UTR: 402155667788',
  'UPI Ref No. 402155667788',
  '४०२१५५६६७७८८',
]) {
  test(`normalizes the reference ${text}`, () => {
    assert.equal(normalizeReference(text), '402155667788');
  });
}

test('keeps the bank code of a transfer reference', () => {
  assert.equal(normalizeReference('idfb 5270 0912'), 'IDFB52700912');
});

test('a UPI link has the amount in rupees and encodes its text', () => {
  const link = buildUpiLink({ upiId: 'fees@bank', payeeName: 'Rao & Sons', amount: 333_350, note: 'Om&am=1' });

  assert.equal(link, 'upi://pay?pa=fees@bank&pn=Rao%20%26%20Sons&am=3333.50&cu=INR&tn=Om%26am%3D1');
});
