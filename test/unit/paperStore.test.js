import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPaper, removeStoredFormulas } from '../../src/features/exams/offline/paperStore.js';
import { createSimulatedPhone, TEST_ID } from '../support/simulatedPhone.js';

const QUESTIONS = [{ id: 'q1', text: '$x$ or $y$?' }];
const FORMULAS = [{ latex: 'x' }, { latex: 'y' }];

function loadPaperOnline({ storage }) {
  const chunks = FORMULAS.map((formula, chunkIndex) => ({ id: String(chunkIndex), formulas: [formula] }));
  const fetchData = async ({ path }) =>
    path.endsWith('/formulas') ? chunks : { questions: QUESTIONS, paperPath: null };
  return loadPaper({ storage, fetchData }, TEST_ID);
}

function loadPaperOffline({ storage }) {
  return loadPaper({ storage, fetchData: () => Promise.reject(new Error('The phone is offline')) }, TEST_ID);
}

test('loads a downloaded paper without a network', async () => {
  const phone = createSimulatedPhone();
  const downloadedPaper = await loadPaperOnline(phone);

  assert.deepEqual(await loadPaperOffline(phone), downloadedPaper);
});

test('returns the paper when the storage is full', async () => {
  const phone = Object.assign(createSimulatedPhone(), { isStorageFull: true });

  assert.deepEqual((await loadPaperOnline(phone)).questions, QUESTIONS);
});

test('loads the questions offline after the formulas were evicted', async () => {
  const phone = createSimulatedPhone();
  await loadPaperOnline(phone);

  await removeStoredFormulas(phone.storage, TEST_ID);

  assert.deepEqual((await loadPaperOffline(phone)).questions, QUESTIONS);
});

test('downloads evicted formulas again', async () => {
  const phone = createSimulatedPhone();
  await loadPaperOnline(phone);

  await removeStoredFormulas(phone.storage, TEST_ID);

  assert.deepEqual((await loadPaperOnline(phone)).formulas, FORMULAS);
});
