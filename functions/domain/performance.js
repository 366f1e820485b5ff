import { groupByKey, sumValues } from './arrays.js';

/** Returns the results of a student summary as `[{ testId, ...result }]`, oldest first. */
export function listResults(summary) {
  return Object.entries(summary?.results ?? {})
    .map(([testId, result]) => ({ testId, ...result }))
    .sort((first, second) => first.endAt - second.endAt);
}

/** Returns the mean of `score / maxScore`, so that each test has the same weight. */
export function getAverageRatio(results) {
  return sumValues(results.map(({ score, maxScore }) => score / maxScore)) / results.length;
}

/** A question without a topic counts towards its section. */
export function getTopicName({ topic, section }) {
  return topic || section || '';
}

/** Adds up the `{ name, correctCount, questionCount }` entries that have the same name, ignoring case. */
export function mergeTopicCounts(topicCounts) {
  return [...groupByKey(topicCounts, ({ name }) => name.toLowerCase()).values()].map((entries) => ({
    name: entries[0].name,
    correctCount: sumValues(entries.map(({ correctCount }) => correctCount)),
    questionCount: sumValues(entries.map(({ questionCount }) => questionCount)),
  }));
}

// Laplace smoothing ranks 2 of 11 as weaker than 0 of 1.
function estimateAccuracy({ correctCount, questionCount }) {
  return (correctCount + 1) / (questionCount + 2);
}

/** Returns the topics of `results` that have at least one mistake, weakest first. */
export function listWeakTopics(results) {
  return mergeTopicCounts(results.flatMap(({ topics = [] }) => topics))
    .filter(({ correctCount, questionCount }) => correctCount < questionCount)
    .sort((first, second) => estimateAccuracy(first) - estimateAccuracy(second));
}

/** Returns `{ gain, previousTitle }` for the rank in `testId` against the preceding ranked test, or null. */
export function getRankChange(results, testId) {
  const rankedResults = results.filter(({ rank }) => rank !== null);
  const resultIndex = rankedResults.findIndex((result) => result.testId === testId);
  if (resultIndex < 1) {
    return null;
  }
  const previousResult = rankedResults[resultIndex - 1];
  return { gain: previousResult.rank - rankedResults[resultIndex].rank, previousTitle: previousResult.title };
}
