import { maskFormulas } from '../../domain/richText.js';
import { MAX_QUESTION_TEXT_LENGTH } from '../../domain/testAuthoring.js';
import { applyAnswerKey } from './answerKey.js';
import { splitIntoBlocks } from './blocks.js';
import { assertQuestionCount, createFault } from './importResult.js';
import { readLines } from './lines.js';
import { splitOptions } from './options.js';
import { canBeNumericQuestion } from './statements.js';

const MAX_BODY_LENGTH = 3 * MAX_QUESTION_TEXT_LENGTH;
const TRAILING_MARKS_PATTERN = /\s?[[(](\d{1,3}(?:\.\d{1,2})?) ?(?:marks?|अंक)[\])]$/i;

function joinLines(lines) {
  const text = lines.map((line) => line.text).join('\n');
  return text.replace(/\n{3,}/g, '\n\n').trim();
}

function collapseGaps(text) {
  return text.replaceAll('  ', ' ').trim();
}

function listFields(block, name) {
  return block.fields.filter(({ fieldName }) => fieldName === name);
}

function readField(block, name) {
  return collapseGaps(joinLines(listFields(block, name).flatMap(({ lines }) => lines)));
}

function findBlockFault(block, { options, hasStrayMarker }) {
  const [answerField, secondAnswerField] = listFields(block, 'answer');
  if (hasStrayMarker) {
    return createFault('incomplete-options', block.bodyLines[0]);
  }
  // A second answer line means that an unrecognized question start was read as part of this question.
  if (secondAnswerField) {
    return createFault('conflicting-answers', secondAnswerField);
  }
  return options.length === 0 && answerField?.hasAmbiguousSign ? createFault('ambiguous-sign', answerField) : undefined;
}

/** No label marks the end of the last option. A line directly under it joins it, and a separate paragraph is dropped. */
function listTrailingFaults(block, [lastOption = '', trailingParagraph]) {
  const breakIndex = maskFormulas(lastOption).indexOf('\n');
  const textsByReason = {
    'joined-line': breakIndex >= 0 ? lastOption.slice(breakIndex + 1) : undefined,
    'unrecognized-text': trailingParagraph,
  };
  return Object.entries(textsByReason).flatMap(([reason, trailingText]) => {
    const firstText = trailingText?.split('\n')[0];
    const line = block.bodyLines.findLast(({ text }) => text === firstText);
    return line ? createFault(reason, line) : [];
  });
}

/** Returns `{ entry, trailingFaults }`. */
function readBlock(block) {
  const body = joinLines(block.bodyLines);
  // An oversized body is reported without a search for options.
  const canHaveOptions = body.length <= MAX_BODY_LENGTH && listFields(block, 'numericType').length === 0;
  const parts = canHaveOptions ? splitOptions(body) : { text: body.slice(0, MAX_BODY_LENGTH), options: [] };
  const lastParagraphs = parts.options.at(-1)?.split('\n\n') ?? [];
  const options = lastParagraphs.length === 0 ? [] : parts.options.with(-1, lastParagraphs[0]);

  const entry = {
    lineNumber: block.bodyLines[0].lineNumber,
    questionNumber: block.questionNumber,
    text: collapseGaps(parts.text.replace(TRAILING_MARKS_PATTERN, '')),
    options: options.map(collapseGaps),
    alphabet: parts.alphabet,
    answers: listFields(block, 'answer').map(({ lines, lineNumber }) => ({ lineNumber, text: joinLines(lines) })),
    marks: readField(block, 'marks') || TRAILING_MARKS_PATTERN.exec(parts.text)?.[1],
    negative: readField(block, 'negative'),
    section: collapseGaps(block.section),
    topic: readField(block, 'topic'),
    solution: readField(block, 'solution'),
    fault:
      body.length > MAX_BODY_LENGTH
        ? createFault('question-too-long', block.bodyLines[0])
        : findBlockFault(block, parts),
  };
  // A line with a stray marker is already the entry's fault.
  const trailingFaults = listTrailingFaults(block, lastParagraphs).filter(
    ({ reason }) => reason !== 'joined-line' || !parts.hasStrayMarker,
  );
  return { entry, trailingFaults };
}

function flagAmbiguousList(entry) {
  const answer = entry.answers.find(({ text }) => canBeNumericQuestion(entry, text));
  return answer && !entry.fault ? { ...entry, fault: createFault('ambiguous-list', answer) } : entry;
}

/** A skipped number can mean that a question was read as part of the previous one. */
function listNumberingFaults(entries) {
  return entries
    .filter(({ questionNumber }, entryIndex) => questionNumber > entries[entryIndex - 1]?.questionNumber + 1)
    .map((entry) => createFault('skipped-number', { ...entry, text: `${entry.questionNumber}. ${entry.text}` }));
}

/** A key lasts to the end of the paper, or to the next section heading if another key follows. */
function splitAtAnswerKey(lines) {
  const lastHeadingIndex = lines.findLastIndex(({ kind }) => kind === 'keyHeading');
  const questionLines = [];
  const keyLines = [];
  let isInsideKey = false;

  for (const [lineIndex, line] of lines.entries()) {
    if (line.kind === 'keyHeading') {
      isInsideKey = true;
      keyLines.push({ ...line, text: line.value });
    } else {
      isInsideKey &&= line.kind !== 'section' || lineIndex > lastHeadingIndex;
      (isInsideKey ? keyLines : questionLines).push(line);
    }
  }
  return { questionLines, keyLines };
}

/** Returns `{ entries, faults, skippedTexts }`. `skippedTexts` are the title lines before the first question. */
export function readTextEntries(paperText) {
  const { questionLines, keyLines } = splitAtAnswerKey(readLines(paperText));
  const entries = [];
  const faults = [];
  const skippedTexts = [];

  for (const block of splitIntoBlocks(questionLines)) {
    const { entry, trailingFaults } = readBlock(block);
    if (entry.questionNumber !== undefined || entry.options.length > 0 || entry.answers.length > 0) {
      entries.push(entry);
      assertQuestionCount(entries.length);
    } else if (entries.length === 0) {
      skippedTexts.push(...[...block.bodyLines, ...block.fields].map(({ text }) => text).filter(Boolean));
    } else {
      faults.push(createFault('unrecognized-text', entry));
    }
    faults.push(...trailingFaults);
  }
  faults.push(...listNumberingFaults(entries), ...applyAnswerKey(entries, keyLines));

  return { entries: entries.map(flagAmbiguousList), faults, skippedTexts };
}
