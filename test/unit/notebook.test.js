import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../functions/domain/durations.js';
import { listWeakTopics } from '../../functions/domain/performance.js';
import { createQuestionDownloader } from '../../src/features/performance/notebook/questionDownloader.js';
import { buildNotebook, getNextSchedule } from '../../src/features/performance/notebook/reviewCards.js';

const NOW = new Date('2027-01-09T12:00:00Z');

function addDays(dayCount) {
  return new Date(NOW.getTime() + dayCount * DAY_MS);
}

function buildCardDocument(questionIds, fields) {
  return { id: 'test', keyVersion: 1, questions: questionIds.map((id) => ({ id, topic: '' })), ...fields };
}

function buildCards(questionIds, fields) {
  return buildNotebook([buildCardDocument(questionIds, fields)], {}, NOW).cards;
}

function createDownloaderFixture(questionFields) {
  const entries = {};
  const questionStore = {
    getEntries: () => entries,
    waitForLoad: async () => {},
    setEntry: async (id, value) => Object.assign(entries, { [id]: value }),
    removeEntry: async (id) => delete entries[id],
  };
  const callFunction = mock.fn(async (_name, { questionIds }) => ({
    questions: questionIds.map((id) => ({ id, keyVersion: 1, ...questionFields })),
  }));
  const saveFile = mock.fn(async () => {});
  const downloader = createQuestionDownloader({ questionStore, callFunction, saveFile });
  return {
    entries,
    callFunction,
    saveFile,
    downloader,
    prefetchCards: (cards) => downloader.prefetchQuestions(cards, new AbortController().signal),
  };
}

test('a better rating never gives an earlier dueAt, whatever the history and clock', () => {
  const reviewArbitrary = fc.tuple(fc.constantFrom('again', 'hard', 'good', 'easy'), fc.integer({ min: -5, max: 400 }));

  fc.assert(
    fc.property(fc.array(reviewArbitrary), (reviews) => {
      const schedule = reviews.reduce(
        (previous, [rating, dayCount]) => getNextSchedule(previous, rating, addDays(dayCount)),
        null,
      );

      const delays = ['again', 'hard', 'good', 'easy'].map(
        (rating) => getNextSchedule(schedule, rating, NOW).dueAt - NOW,
      );

      assert.ok(
        delays.every((delay, index) => delay >= (delays[index - 1] ?? DAY_MS)),
        `delays: ${delays}`,
      );
    }),
    { seed: 20270109 },
  );
});

test('the interval grows after each correct review', () => {
  const firstSchedule = getNextSchedule(null, 'good', NOW);

  const secondSchedule = getNextSchedule(firstSchedule, 'good', firstSchedule.dueAt);

  assert.ok(secondSchedule.dueAt - firstSchedule.dueAt > firstSchedule.dueAt - NOW);
});

test('orders overdue cards before new ones, and omits those that are not due', () => {
  const schedules = { later: { dueAt: addDays(3) }, overdue: { dueAt: addDays(-1) } };

  const { dueCards } = buildNotebook([buildCardDocument(['later', 'new', 'overdue'], { schedules })], {}, NOW);

  assert.deepEqual(
    dueCards.map(({ questionId }) => questionId),
    ['overdue', 'new'],
  );
});

test("a queued review overrides the server's schedule", () => {
  const queuedReviews = { test_q1: { schedule: { dueAt: addDays(3) } } };

  assert.deepEqual(buildNotebook([buildCardDocument(['q1'])], queuedReviews, NOW).dueCards, []);
});

test('ranks a topic with many mistakes as weaker than one with a single mistake', () => {
  const results = [
    {
      topics: [
        { name: 'Optics', correctCount: 0, questionCount: 1 },
        { name: 'Limits', correctCount: 1, questionCount: 6 },
      ],
    },
    {
      topics: [
        { name: 'limits', correctCount: 1, questionCount: 5 },
        { name: 'Units', correctCount: 2, questionCount: 2 },
      ],
    },
  ];

  assert.deepEqual(listWeakTopics(results), [
    { name: 'Limits', correctCount: 2, questionCount: 11 },
    { name: 'Optics', correctCount: 0, questionCount: 1 },
  ]);
});

test('practises the stored cards when the others cannot be downloaded', async () => {
  const { downloader, prefetchCards, callFunction } = createDownloaderFixture();
  await prefetchCards(buildCards(['q2']));
  callFunction.mock.mockImplementation(() => Promise.reject(new Error('offline')));

  const practiceCards = await downloader.loadPracticeCards(buildCards(['q1', 'q2']));

  assert.deepEqual(
    practiceCards.map(({ question }) => question.id),
    ['q2'],
  );
});

test('downloads a question again only after its key was corrected', async () => {
  const { prefetchCards, callFunction } = createDownloaderFixture();

  for (const keyVersion of [1, 1, 2]) {
    await prefetchCards(buildCards(['q1'], { keyVersion }));
  }

  assert.equal(callFunction.mock.callCount(), 2);
});

test("saves a question's figure for offline practice", async () => {
  const { prefetchCards, saveFile } = createDownloaderFixture({ imageUrl: 'figure.jpg' });

  await prefetchCards(buildCards(['q1']));

  assert.deepEqual(saveFile.mock.calls[0].arguments, [{ path: 'figure.jpg' }]);
});

test('stops prefetching at the storage limit and evicts the other questions', async () => {
  const { prefetchCards, entries } = createDownloaderFixture({ text: 'x'.repeat(25_000) });
  const cards = buildCards(Array.from({ length: 100 }, (_, index) => `q${index}`));
  await prefetchCards(cards.slice(-1));

  await prefetchCards(cards);

  assert.deepEqual(
    Object.keys(entries),
    cards.slice(0, 40).map(({ id }) => id),
  );
});
