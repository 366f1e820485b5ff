// A card is `{ id, testId, questionId, testTitle, keyVersion, topic, schedule }`. Its `schedule` is null until the
// first review, then `{ dueAt, reviewedAt, stability, difficulty, reviewCount, lapseCount }`.
import { createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { joinIds } from '../../../../functions/domain/ids.js';

const RATINGS = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good, easy: Rating.Easy };

// Without short-term steps, every interval is whole days. The cap brings a card back before the exam.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 120 });

function convertToFsrsCard(schedule, now) {
  if (!schedule) {
    return createEmptyCard(now);
  }
  return {
    ...createEmptyCard(schedule.dueAt),
    state: State.Review,
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
    // ts-fsrs rejects a negative elapsed time, which a corrected device clock can cause.
    last_review: new Date(Math.min(schedule.reviewedAt, now)),
  };
}

/** Returns the schedule after a review at `now`. `rating` is 'again', 'hard', 'good' or 'easy'. */
export function getNextSchedule(schedule, rating, now) {
  const { card } = scheduler.next(convertToFsrsCard(schedule, now), now, RATINGS[rating]);
  const { due: dueAt, stability, difficulty, reps: reviewCount, lapses: lapseCount } = card;
  return { dueAt, reviewedAt: now, stability, difficulty, reviewCount, lapseCount };
}

/**
 * Returns `{ cards, dueCards }` in practice order: reviews due before `dueBefore`, new cards, then later reviews.
 * `cardDocuments` hold one test each. `queuedReviews` (by card id) are newer than their schedules.
 */
export function buildNotebook(cardDocuments, queuedReviews, dueBefore) {
  const allCards = cardDocuments.flatMap(({ id: testId, testTitle, keyVersion, questions, schedules }) =>
    questions.map(({ id: questionId, topic }) => {
      const id = joinIds(testId, questionId);
      const schedule = queuedReviews[id]?.schedule ?? schedules?.[questionId] ?? null;
      return { id, testId, questionId, testTitle, keyVersion, topic, schedule };
    }),
  );
  const reviewedCards = allCards
    .filter(({ schedule }) => schedule)
    .sort((first, second) => first.schedule.dueAt - second.schedule.dueAt);
  const dueCards = [
    ...reviewedCards.filter(({ schedule }) => schedule.dueAt < dueBefore),
    ...allCards.filter(({ schedule }) => !schedule),
  ];
  return { dueCards, cards: [...dueCards, ...reviewedCards.filter(({ schedule }) => schedule.dueAt >= dueBefore)] };
}

export function filterCardsByTopic(cards, topicName) {
  return cards.filter(({ topic }) => topic.toLowerCase() === topicName.toLowerCase());
}

/** Returns `[{ id, name, cardCount, dueCount }]`, the topic with the most cards first. A name can be empty. */
export function listNotebookTopics({ cards, dueCards }) {
  return [...groupByKey(cards, ({ topic }) => topic.toLowerCase())]
    .map(([key, topicCards]) => ({
      id: `topic:${key}`,
      name: topicCards[0].topic,
      cardCount: topicCards.length,
      dueCount: filterCardsByTopic(dueCards, key).length,
    }))
    .sort((first, second) => second.cardCount - first.cardCount || first.id.localeCompare(second.id));
}
