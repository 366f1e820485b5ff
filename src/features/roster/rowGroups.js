export function isUndecided({ nearMatches = [], decisions }) {
  return nearMatches.some(({ role }) => !decisions?.[role]);
}

/** Splits the rows of a preview into `{ ready, undecided, error }`. */
export function groupRows(rows) {
  return {
    ready: rows.filter((row) => row.outcome !== 'error' && !isUndecided(row)),
    undecided: rows.filter(isUndecided),
    error: rows.filter((row) => row.outcome === 'error'),
  };
}
