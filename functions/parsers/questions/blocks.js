// A block is the lines of one question, or of other text between questions:
// `{ questionNumber, style, section, bodyLines, fields: [{ fieldName, lines }], innerNumber, hasOptions }`.
// `innerNumber` is the number of the last item of an open list inside the body or the solution.
import { countFollowingOptions, startsWithOptionMarker, USUAL_OPTION_COUNT } from './options.js';

const LOOKAHEAD_LINE_COUNT = 40;

function getOpenFieldName(block) {
  return block.fields.at(-1)?.fieldName ?? 'body';
}

function isFollowedByAnswer(followingLines) {
  const nextLine = followingLines.find(
    ({ kind, text }) => kind === 'number' || kind === 'field' || startsWithOptionMarker(text),
  );
  return nextLine?.fieldName === 'answer' || nextLine?.kind === 'text';
}

/** Tells a numbered statement, option or solution step from the next question. */
function isInnerListItem(block, line, followingLines) {
  if (block?.questionNumber === undefined || line.style === 'prefixed') {
    return false;
  }
  if (line.number !== 1 && line.number !== block.innerNumber + 1) {
    return false;
  }
  if (getOpenFieldName(block) !== 'body') {
    return getOpenFieldName(block) === 'solution' && !isFollowedByAnswer(followingLines);
  }
  const canBeNextQuestion = line.style === block.style && line.number === block.questionNumber + 1;
  return line.number === 1 || (!block.hasOptions && (!canBeNextQuestion || line.number <= USUAL_OPTION_COUNT));
}

/** "Part A" or "Physics" inside a question's text is a heading only if a question follows it. */
function isSectionHeading(block, followingLines) {
  const isInsideQuestion =
    block?.questionNumber !== undefined && getOpenFieldName(block) === 'body' && !block.hasOptions;
  return !isInsideQuestion || ['number', 'section'].includes(followingLines.find(({ text }) => text)?.kind);
}

/** Only a body and a solution span lines. In an unnumbered paper, a blank line ends the solution. */
function canContinue(block) {
  const { fieldName, lines } = block.fields.at(-1) ?? {};
  if (!fieldName || lines.every(({ text }) => text === '')) {
    return true;
  }
  return fieldName === 'solution' && (block.questionNumber !== undefined || lines.at(-1).text !== '');
}

function appendLine(block, line) {
  (block.fields.at(-1)?.lines ?? block.bodyLines).push(line);
  if (line.kind === 'number') {
    // One line can hold several numbered options.
    block.innerNumber = line.number + countFollowingOptions(line.text);
    block.hasOptions = false;
  } else if (startsWithOptionMarker(line.text)) {
    block.hasOptions = true;
  }
}

/** Groups the lines before the answer key into blocks. */
export function splitIntoBlocks(lines) {
  const blocks = [];
  let section = '';
  let block = null;

  function startBlock(firstLine, { number, style } = {}) {
    block = {
      questionNumber: number,
      style,
      section,
      bodyLines: [firstLine],
      fields: [],
      innerNumber: 0,
      hasOptions: false,
    };
    blocks.push(block);
  }

  for (const [lineIndex, line] of lines.entries()) {
    const followingLines = lines.slice(lineIndex + 1, lineIndex + 1 + LOOKAHEAD_LINE_COUNT);

    if (line.kind === 'number' && !isInnerListItem(block, line, followingLines)) {
      startBlock({ ...line, text: line.value }, line);
    } else if (line.kind === 'section' && isSectionHeading(block, followingLines)) {
      section = line.value;
      block = null;
    } else if (line.kind === 'field' && block) {
      block.fields.push({ ...line, lines: [{ ...line, text: line.value }] });
      block.innerNumber = /^1[.)]\s/.test(line.value) ? 1 : 0;
    } else if (block && (line.kind === 'blank' || canContinue(block))) {
      appendLine(block, line);
    } else if (line.kind !== 'blank') {
      startBlock(line);
    }
  }
  return blocks;
}
