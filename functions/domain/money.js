/** The currencies that an institute can choose, with the prefixes that people type before an amount. */
const CURRENCY_PREFIXES = {
  INR: ['₹', 'rs.', 'rs'],
  NPR: ['रु', 'rs.', 'rs'],
  BDT: ['৳', 'tk'],
  LKR: ['rs.', 'rs'],
  AED: [],
  SGD: ['s$', '$'],
  GBP: ['£'],
  USD: ['$'],
};
export const CURRENCIES = Object.keys(CURRENCY_PREFIXES);

// Digits without separators, with Western grouping (125,000) or with Indian grouping (1,25,000).
const AMOUNT_PATTERN = /^(\d*|\d{1,3}(?:,\d{3})+|\d{1,2}(?:,\d{2})+,\d{3})(?:\.(\d*))?$/;

const numberFormats = new Map();

function getNumberFormat(currency, fractionDigitCount) {
  const key = `${currency}:${fractionDigitCount}`;
  if (!numberFormats.has(key)) {
    const options = { minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount };
    const locale = currency === 'INR' ? 'en-IN' : 'en';
    numberFormats.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, ...options }));
  }
  return numberFormats.get(key);
}

function getMinorDigitCount(currency) {
  const [, fractionDigits = ''] = getNumberFormat(currency)
    .format(0)
    .match(/0(?:\.(0+))?/);
  return fractionDigits.length;
}

/** Converts an amount typed in major units to minor units. Returns 0 for zero, and null if invalid or ambiguous. */
export function parseNonNegativeAmount(text, currency) {
  const lowerCaseText = String(text ?? '')
    .trim()
    .toLowerCase();
  const prefixes = [currency.toLowerCase(), ...(CURRENCY_PREFIXES[currency] ?? [])];
  const prefix = prefixes.find((candidate) => lowerCaseText.startsWith(candidate)) ?? '';
  const numberText = lowerCaseText.slice(prefix.length).replace(/\/-$/, '').trim();

  const match = numberText.match(AMOUNT_PATTERN);
  if (!match || !/\d/.test(numberText)) {
    return null;
  }
  const [, integerDigits, fractionDigits = ''] = match;
  const minorDigitCount = getMinorDigitCount(currency);
  if (fractionDigits.length > minorDigitCount) {
    return null;
  }
  const amount = Number(integerDigits.replaceAll(',', '') + fractionDigits.padEnd(minorDigitCount, '0'));
  return Number.isSafeInteger(amount) ? amount : null;
}

/** Converts an amount typed in major units to positive minor units, or returns null. */
export function parseAmount(text, currency) {
  const amount = parseNonNegativeAmount(text, currency);
  return amount > 0 ? amount : null;
}

/** Returns `partCount` integers that sum to `totalAmount` and differ by at most 1, larger parts first. */
export function splitAmount(totalAmount, partCount) {
  const quotient = Math.floor(totalAmount / partCount);
  const remainder = totalAmount % partCount;
  return Array.from({ length: partCount }, (_, partIndex) => quotient + (partIndex < remainder ? 1 : 0));
}

export function convertToMajorUnits(amount, currency) {
  return amount / 10 ** getMinorDigitCount(currency);
}

/** Formats minor units, such as 12500000 INR as `₹1,25,000`. A zero fraction is omitted. */
export function formatAmount(amount, currency) {
  const majorAmount = convertToMajorUnits(amount, currency);
  const fractionDigitCount = Number.isInteger(majorAmount) ? 0 : getMinorDigitCount(currency);
  return getNumberFormat(currency, fractionDigitCount).format(majorAmount);
}
