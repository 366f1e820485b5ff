const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function convertDevanagariDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

/** Returns the first `maxCount` code points of `text`. Unlike `slice`, it never splits a surrogate pair. */
export function truncateCodePoints(text, maxCount) {
  return [...text].slice(0, maxCount).join('');
}
