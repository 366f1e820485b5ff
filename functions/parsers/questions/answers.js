import { parseDecimal, parseNumericRange } from '../../domain/scoring.js';
import { joinOptionIndexes } from '../../domain/testAuthoring.js';
import { convertDevanagariDigits } from '../../domain/text.js';

const LETTER_ALPHABET = 'abcdefgh';
const DIGIT_ALPHABET = '12345678';
/** The sequences that label options. They exceed the option limit, so that a seventh option is reported. */
const ALPHABETS = [LETTER_ALPHABET, DIGIT_ALPHABET, 'कखगघङ', 'अबसद'];

const MAX_NUMBER_LENGTH = 40;
const RANGE_PATTERN = /^([+-]?\d*\.?\d+)\s*(?:\.\.|…|to|से|-)\s*([+-]?\d*\.?\d+)$/i;
const LABEL_SEPARATOR_PATTERN = /\band\b|\boptions?\b|और|विकल्प|[\s,;&()[\]]|\.(?!\d)/;
const LABELLED_TEXT_PATTERN = /^[([]?(\S)[)\].]\s*(.+)$/;

/** Converts Devanagari and full-width digits, and the dashes that stand for a minus sign, to ASCII. */
export function normalizeNumerals(text) {
  return convertDevanagariDigits(text)
    .replace(/[０-９．－]/g, (character) => character.normalize('NFKC'))
    .replace(/[−–—]/g, '-');
}

/** `parseDecimal` backtracks quadratically on a long run of digits, so the length is checked first. */
function parseShortDecimal(text) {
  return text.length <= MAX_NUMBER_LENGTH ? parseDecimal(normalizeNumerals(text)) : null;
}

/** Returns `{ alphabet, optionIndex }` for a one-character label, or null. */
export function parseOptionLabel(label) {
  const character = normalizeNumerals(label).toLowerCase();
  const alphabet = character.length === 1 && ALPHABETS.find((candidate) => candidate.includes(character));
  return alphabet ? { alphabet, optionIndex: alphabet.indexOf(character) } : null;
}

function parseNumericAnswer(answerText) {
  const text = normalizeNumerals(answerText).replace(/^\((.*)\)$/, '$1');
  const correct = text.length <= MAX_NUMBER_LENGTH && text.replace(RANGE_PATTERN, '$1..$2').replace(/^\+|\.$/g, '');
  return correct && parseNumericRange(correct) ? { correct } : { reason: 'unreadable-number' };
}

/** Parses "B", "(b), (d)", "2 and 4" or "ABD". Returns null if any part is not a label. */
function parseLabels(answerText) {
  const text = answerText.toLowerCase();
  const parts = /^a?b?c?d?e?f?$/.test(text) ? [...text] : text.split(LABEL_SEPARATOR_PATTERN).filter(Boolean);
  const labels = parts.map(parseOptionLabel);
  return labels.length > 0 && labels.every((label) => label && label.alphabet === labels[0].alphabet) ? labels : null;
}

function isSameValue(firstText, secondText) {
  const normalizeValue = (text) => parseShortDecimal(text) ?? text.toLowerCase().replace(/\s+|\.$/g, '');
  return normalizeValue(firstText) === normalizeValue(secondText);
}

function parseOptionAnswer(answerText, { options, alphabet }) {
  const [, label = '', labelledText] = LABELLED_TEXT_PATTERN.exec(answerText) ?? [];
  const labelledIndex = parseOptionLabel(label)?.optionIndex;
  if (labelledIndex < options.length && isSameValue(options[labelledIndex], labelledText)) {
    return { correct: String(labelledIndex) };
  }

  const labels = parseLabels(answerText);
  const keys = options.flatMap((option, optionIndex) => (isSameValue(option, answerText) ? String(optionIndex) : []));
  if (labels?.every(({ optionIndex }) => optionIndex < options.length)) {
    const correct = joinOptionIndexes(labels.map(({ optionIndex }) => optionIndex));
    if (labels.length === 1 && labels[0].alphabet === alphabet) {
      return { correct };
    }
    keys.push(correct);
  }

  // "2" for lettered options can be a position or an option's text, and "AC" can be two labels or an option's text.
  if (new Set(keys).size > 1) {
    return { reason: 'ambiguous-answer' };
  }
  return keys.length > 0 ? { correct: keys[0] } : { reason: 'unknown-option' };
}

/** Returns `{ correct }` in the format of the answer key, or `{ reason }`. */
export function parseAnswer(answerText, entry) {
  // WhatsApp marks bold text with asterisks.
  const text = answerText.replace(/^\*{1,2}([^*]+)\*{1,2}$/, '$1').trim();
  return entry.options.length > 0 ? parseOptionAnswer(text, entry) : parseNumericAnswer(text);
}
