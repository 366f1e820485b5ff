import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submitAttempt } from '../../../functions/features/exams/submitAttempt.js';
import { receivePaymentWebhook } from '../../../functions/features/fees/onlinePayments.js';
import { allowSpeaker } from '../../../functions/features/liveClasses/speakers.js';
import { generateTestId } from '../../support/factories.js';
import { runAnswerFaults } from '../../support/faults/answerFaults.js';
import { runPaymentFaults } from '../../support/faults/paymentFaults.js';
import { runSpeakerFaults } from '../../support/faults/speakerFaults.js';
import { createContext } from '../../support/functions.js';

const DEFAULT_SEEDS = Array.from({ length: 25 }, (_, runIndex) => `1-${75 + runIndex}`);
const SEEDS = process.env.FAULT_SEEDS?.split(',') ?? DEFAULT_SEEDS;

async function listFailedRuns(runFaults) {
  const results = await runFaults(createContext(), SEEDS);
  return results.filter(({ seed, ...counts }) => Object.values(counts).some((count) => count > 0));
}

async function isDefectCounted(runFaults, counterName, defectiveHandlers) {
  for (const seed of DEFAULT_SEEDS) {
    const [result] = await runFaults(createContext(), [seed], defectiveHandlers);
    if (result[counterName] > 0) {
      return true;
    }
  }
  return false;
}

test('loses no answer', async () => {
  assert.deepEqual(await listFailedRuns(runAnswerFaults), []);
});

test('settles each payment once and activates its enrolment', async () => {
  assert.deepEqual(await listFailedRuns(runPaymentFaults), []);
});

test('never has two speakers', async () => {
  assert.deepEqual(await listFailedRuns(runSpeakerFaults), []);
});

test('lostAnswerCount detects a server that ignores the timestamp of a queued submission', async () => {
  const handlers = {
    submitAttempt: (context, input) => submitAttempt(context, { ...input, submittedAt: context.now }),
  };

  assert.ok(await isDefectCounted(runAnswerFaults, 'lostAnswerCount', handlers));
});

test('duplicateSettlementCount detects a webhook that ignores paymentId', async () => {
  const { verifyResult } = createContext().checkout;
  const checkout = {
    verifyResult: async (result) => ({ ...(await verifyResult(result)), paymentId: generateTestId() }),
  };
  const handlers = {
    receivePaymentWebhook: (context, request) => receivePaymentWebhook({ ...context, checkout }, request),
  };

  assert.ok(await isDefectCounted(runPaymentFaults, 'duplicateSettlementCount', handlers));
});

test('paidWithoutAccessCount detects a webhook that stores nothing', async () => {
  const handlers = { receivePaymentWebhook: async () => ({ status: 200 }) };

  assert.ok(await isDefectCounted(runPaymentFaults, 'paidWithoutAccessCount', handlers));
});

test("multipleSpeakerCount detects a server that leaves the previous speaker's stream open", async () => {
  const mediaServer = { closeStream: async () => {} };
  const handlers = { allowSpeaker: (context, input) => allowSpeaker({ ...context, mediaServer }, input) };

  assert.ok(await isDefectCounted(runSpeakerFaults, 'multipleSpeakerCount', handlers));
});
