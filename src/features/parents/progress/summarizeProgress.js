import { sumValues } from '../../../../functions/domain/arrays.js';

function listEntries(summaries, mapName) {
  return summaries.flatMap((summary) =>
    Object.entries(summary?.[mapName] ?? {}).map(([id, entry]) => ({ ...entry, id })),
  );
}

function sumField(summaries, fieldName) {
  return sumValues(summaries.map((summary) => summary?.[fieldName] ?? 0));
}

/** Combines `studentSummaries` documents, any of which can be null. A ratio is null while it has no data. */
export function summarizeProgress(summaries) {
  const results = listEntries(summaries, 'results').sort((first, second) => first.endAt - second.endAt);
  const heldClassCount = sumField(summaries, 'heldClassCount');
  const attendedClassCount = sumField(summaries, 'attendedClassCount');

  return {
    results,
    latestResult: results.at(-1) ?? null,
    latestRank: results.filter(({ rank }) => rank).at(-1)?.rank ?? null,
    heldClassCount,
    attendedClassCount,
    attendanceRatio: heldClassCount > 0 ? attendedClassCount / heldClassCount : null,
    missingAssignments: listEntries(summaries, 'missingAssignments').sort(
      (first, second) => second.dueAt - first.dueAt,
    ),
  };
}
