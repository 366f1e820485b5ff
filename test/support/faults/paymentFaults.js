// A student enrols and pays the first of three instalments, so a duplicate settlement has an invoice to pay.
import { sumAmounts } from '../../../functions/domain/fees.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { recordPayment } from '../../../functions/features/fees/adjustments.js';
import { enrolStudent } from '../../../functions/features/fees/enrolments.js';
import * as onlinePayments from '../../../functions/features/fees/onlinePayments.js';
import * as upiClaims from '../../../functions/features/fees/upiClaims.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { completeCheckout } from '../../../dev/fakes/server/fakeCheckout.js';
import { createCheckoutClient } from '../../../src/adapters/checkoutClient.js';
import { createPaymentResultQueue } from '../../../src/features/fees/payment/paymentResults.js';
import { createBatch, createUser, generateTestId } from '../factories.js';
import { generateUpiReference, getDateFromToday } from '../feeFactories.js';
import { createMemoryStorage } from '../simulatedPhone.js';
import { connectCallables, createFaultyNetwork, retryUntilAnswered } from './faultyNetwork.js';
import { createRandom } from './random.js';

const INSTALMENT_AMOUNT = 500_000;

async function payOnline({ context, handlers, random, network, callAsStudent, invoiceId }) {
  const phone = { isStorageFull: random.drawBoolean(0.3), writtenLength: 0 };
  const storage = createMemoryStorage(phone);
  const launchApp = () => createPaymentResultQueue({ callFunction: callAsStudent, storage });

  function postWebhook(result) {
    const deliverWebhook = () => handlers.receivePaymentWebhook(context, { body: { result } });
    return retryUntilAnswered(() => network.sendRequest(deliverWebhook));
  }

  async function openBrowserSession(checkoutUrl) {
    if (random.drawBoolean(0.3)) {
      await postWebhook((await completeCheckout(checkoutUrl, { status: 'failed' })).signedResult);
    }
    return { type: 'success', url: (await completeCheckout(checkoutUrl)).redirectUrl };
  }

  const payments = createCheckoutClient({ backend: { callFunction: callAsStudent }, openBrowserSession });
  const signedResult = await payments.pay(await retryUntilAnswered(() => payments.createOrder(invoiceId)));

  const restartPoint = random.drawItem(['never', 'never', 'inCheckout', 'afterResult']);
  let resultQueue = launchApp();
  if (restartPoint !== 'inCheckout') {
    await resultQueue.submitResult({ invoiceId, signedResult });
  }
  if (restartPoint === 'afterResult') {
    resultQueue = launchApp();
  }

  // The webhook would conceal a defect of the app, so half of the runs in which the app has the result omit it.
  const hasAppLostResult = restartPoint === 'inCheckout' || (restartPoint === 'afterResult' && phone.isStorageFull);
  if (hasAppLostResult || random.drawBoolean(0.5)) {
    await postWebhook(signedResult);
  }
  await network.repairNetwork();
  await resultQueue.resendResults();
}

async function payByUpi({ network, callAsStudent, callAsAdmin, invoiceId }) {
  const reference = generateUpiReference();
  const confirmation = { reviewId: joinIds(invoiceId, reference), amount: INSTALMENT_AMOUNT };

  await retryUntilAnswered(() => callAsStudent('submitUpiClaim', { invoiceId, reference }));
  await retryUntilAnswered(() => callAsAdmin('confirmUpiClaim', confirmation));
  await network.repairNetwork();
}

async function payInCash({ network, callAsAdmin, invoiceId }) {
  const payment = { requestId: generateTestId(), invoiceId, method: 'cash', amount: INSTALMENT_AMOUNT, reference: '' };

  await retryUntilAnswered(() => callAsAdmin('recordPayment', payment));
  await network.repairNetwork();
}

async function countViolations(db, { batchId, studentId }) {
  const [enrolment, invoices, reviews] = await Promise.all([
    getDocument(db, 'enrolments', joinIds(batchId, studentId)),
    listDocuments(db.collection('invoices').where('studentId', '==', studentId).where('status', '==', 'paid')),
    listDocuments(db.collection('paymentReviews').where('studentId', '==', studentId).where('status', '==', 'pending')),
  ]);

  return {
    duplicateSettlementCount: Number(sumAmounts([...invoices, ...reviews]) > INSTALMENT_AMOUNT),
    paidWithoutAccessCount: Number(enrolment?.status !== 'active' || sumAmounts(invoices) < INSTALMENT_AMOUNT),
  };
}

/**
 * Makes one payment per seed and resolves to `[{ seed, duplicateSettlementCount, paidWithoutAccessCount }]`.
 * `handlerOverrides` replaces handlers by name.
 */
export async function runPaymentFaults(context, seeds, handlerOverrides = {}) {
  const { db } = context;
  const handlers = { ...onlinePayments, ...upiClaims, enrolStudent, recordPayment, ...handlerOverrides };
  const admin = await createUser(db, 'admin');
  const batch = await createBatch(db, {
    feeAmount: 3 * INSTALMENT_AMOUNT,
    instalmentDueDates: [getDateFromToday(30), getDateFromToday(60)],
  });

  const results = [];
  for (const seed of seeds) {
    const random = createRandom(seed);
    const network = createFaultyNetwork(random);
    const student = await createUser(db, 'student');
    const callAsStudent = connectCallables(network, handlers, () => ({ ...context, caller: student }));
    const callAsAdmin = connectCallables(network, handlers, () => ({ ...context, caller: admin }));
    const enrolmentKey = { batchId: batch.id, studentId: student.id };

    const { invoiceId } = await retryUntilAnswered(() => callAsStudent('enrolStudent', enrolmentKey));
    const payInvoice = random.drawItem([payOnline, payOnline, payOnline, payByUpi, payInCash]);
    await payInvoice({ context, handlers, random, network, callAsStudent, callAsAdmin, invoiceId });
    results.push({ seed, ...(await countViolations(db, enrolmentKey)) });
  }
  return results;
}
