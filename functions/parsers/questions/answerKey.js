import { groupByKey } from '../../domain/arrays.js';
import { normalizeNumerals } from './answers.js';
import { assertQuestionCount, createFault } from './importResult.js';

// The question number in "1. (2)", "1) B", "Q1: B", "1-B", "1 (b)" or "1 B". "1.5" is an answer.
const ITEM_START_PATTERN = /(?<=^|[\s,;|])(?:q\.?\s?)?(\d{1,3})(?:\s*(?:[):=-]|\.(?!\d))|\s*(?=\(|[a-f]\b))\s*/gi;
// A table row that was copied from Word.
const TABLE_ROW_PATTERN = /^(\d{1,3}) {2}(\S+)$/;

/** Returns `[{ questionNumber, text, lineNumber }]`, which is empty unless the line starts with an item. */
function readKeyItems({ text: lineText, lineNumber }) {
  const text = normalizeNumerals(lineText).replace(TABLE_ROW_PATTERN, '$1: $2');
  const starts = [];
  for (const match of text.matchAll(ITEM_START_PATTERN)) {
    // A number directly after an item's start is its answer, as in "3. 10-12".
    if (match.index !== starts.at(-1)?.answerIndex) {
      starts.push({ questionNumber: Number(match[1]), index: match.index, answerIndex: match.index + match[0].length });
      assertQuestionCount(starts.length);
    }
  }
  if (starts[0]?.index !== 0) {
    return [];
  }
  return starts.map(({ questionNumber, answerIndex }, startIndex) => ({
    questionNumber,
    lineNumber,
    text: text.slice(answerIndex, starts[startIndex + 1]?.index).replace(/[\s,;|]{1,6}$/, ''),
  }));
}

/**
 * Adds each item of the key to the `answers` of its entry, and returns the faults.
 * Where numbering restarts in each section, items with the same number are matched in order.
 */
export function applyAnswerKey(entries, keyLines) {
  const faults = [];
  const items = [];
  for (const line of keyLines.filter(({ kind, text }) => text && kind !== 'section')) {
    const lineItems = readKeyItems(line);
    if (lineItems.length === 0) {
      faults.push(createFault('unrecognized-text', line));
    }
    items.push(...lineItems);
    assertQuestionCount(items.length - entries.length);
  }

  const entriesByNumber = groupByKey(entries, ({ questionNumber }) => questionNumber);
  for (const [questionNumber, numberItems] of groupByKey(items, (item) => item.questionNumber)) {
    const numberEntries = entriesByNumber.get(questionNumber) ?? [];
    if (numberEntries.length === 1) {
      numberEntries[0].answers.push(...numberItems);
    } else if (numberEntries.length === numberItems.length) {
      numberEntries.forEach((entry, entryIndex) => entry.answers.push(numberItems[entryIndex]));
    } else {
      faults.push(
        ...numberItems.map((item) =>
          createFault('unmatched-key', { ...item, text: `${questionNumber}. ${item.text}` }),
        ),
      );
    }
  }
  return faults;
}
