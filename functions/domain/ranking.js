const HISTOGRAM_BIN_COUNT = 10;

/**
 * Returns `[{ rank, percentile }]` in the order of `scores`. Equal scores share a rank.
 * The percentile is 100 × (count strictly below) / (n − 1), or 100 for a single score.
 */
export function rankScores(scores) {
  const ascendingScores = [...scores].sort((first, second) => first - second);
  const indexRangesByScore = new Map();
  ascendingScores.forEach((score, scoreIndex) => {
    const firstIndex = indexRangesByScore.get(score)?.firstIndex ?? scoreIndex;
    indexRangesByScore.set(score, { firstIndex, lastIndex: scoreIndex });
  });

  return scores.map((score) => {
    const { firstIndex, lastIndex } = indexRangesByScore.get(score);
    return {
      rank: scores.length - lastIndex,
      percentile: scores.length === 1 ? 100 : (100 * firstIndex) / (scores.length - 1),
    };
  });
}

/** Bins divide 0 to `maxScore` equally. The first bin includes negative scores, and the last includes `maxScore`. */
export function getHistogramBinIndex(score, maxScore) {
  const binIndex = maxScore > 0 ? Math.floor((score * HISTOGRAM_BIN_COUNT) / maxScore) : 0;
  return Math.min(HISTOGRAM_BIN_COUNT - 1, Math.max(0, binIndex));
}

/** Returns the number of scores in each bin. */
export function buildHistogram(scores, maxScore) {
  const counts = Array(HISTOGRAM_BIN_COUNT).fill(0);
  for (const score of scores) {
    counts[getHistogramBinIndex(score, maxScore)] += 1;
  }
  return counts;
}
