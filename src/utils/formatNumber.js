// Both languages use Latin digits with Indian grouping.
const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });

/** "1,25,000", "90.8" or "−1", with a typographic minus sign */
export function formatNumber(value) {
  return numberFormat.format(value + 0).replace('-', '−');
}

/** Formats a ratio, such as 0.92 as "92%". */
export function formatPercent(ratio) {
  return `${formatNumber(Math.round(ratio * 100))}%`;
}

/** "35 / 40" */
export function formatScore({ score, maxScore }) {
  return `${formatNumber(score)} / ${formatNumber(maxScore)}`;
}
