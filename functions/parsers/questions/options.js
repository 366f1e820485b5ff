import { maskFormulas } from '../../domain/richText.js';
import { parseOptionLabel } from './answers.js';

// "(a)", "[a]", "a)" or "a.", after white space. "1.5" is a number, and "A.C." is an abbreviation.
const MARKER_PATTERN = /(?<=^|\s)(?:\((\S)\)|\[(\S)\]|(\S)\)|(\d)\.(?!\d)|([^\s\d])\.(?![a-z]\.))/gi;
export const USUAL_OPTION_COUNT = 4;
const MIN_INLINE_OPTION_COUNT = 3;
const MAX_MARKER_COUNT = 200;

/** True for the last letter in "D. E. coli" or "D. Vitamin E.". */
function isInitial(text, { 0: marker, index }) {
  const precedingText = text.slice(text.lastIndexOf('\n', index) + 1, index);
  const isAtLineEnd = (text[index + marker.length] ?? '\n') === '\n';
  return /^[A-Z]\.$/.test(marker) && (/^[A-Z]\. $/.test(precedingText) || (isAtLineEnd && /\S $/.test(precedingText)));
}

function listMarkers(text) {
  return [...maskFormulas(text).matchAll(MARKER_PATTERN)].slice(0, MAX_MARKER_COUNT).flatMap((match) => {
    const labelText = match.slice(1).find(Boolean);
    const label = parseOptionLabel(labelText);
    if (!label || isInitial(text, match)) {
      return [];
    }
    return {
      ...label,
      style: match[0].replace(labelText, labelText === labelText.toLowerCase() ? 'x' : 'X'),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      isAtLineStart: match.index === 0 || text[match.index - 1] === '\n',
      isAfterGap: text.endsWith('  ', match.index),
    };
  });
}

/** An option can mention a label, as in "Both (a) and (b)", so the most clearly separated candidate is taken. */
function findNextMarker(markers, previous) {
  const candidates = markers.filter(
    ({ alphabet, optionIndex, startIndex }) =>
      alphabet === previous.alphabet && optionIndex === previous.optionIndex + 1 && startIndex > previous.startIndex,
  );
  const inlineCandidates = candidates.filter(({ style }) => style === previous.style);
  return (
    candidates.find(({ isAtLineStart }) => isAtLineStart) ??
    inlineCandidates.find(({ isAfterGap }) => isAfterGap) ??
    inlineCandidates[0]
  );
}

function buildSequence(markers, marker) {
  return marker ? [marker, ...buildSequence(markers, findNextMarker(markers, marker))] : [];
}

/** A question can list labelled statements before its options, so the options are the last list. */
function findOptionMarkers(markers) {
  const sequences = markers
    .filter(({ optionIndex }) => optionIndex === 0)
    .map((first) => buildSequence(markers, first));
  return (
    sequences.findLast((sequence) => sequence[0].isAtLineStart && sequence.length > 1) ??
    sequences.findLast((sequence) => sequence.length >= MIN_INLINE_OPTION_COUNT) ??
    []
  );
}

/** Returns how many options follow the first one in `lineText`. */
export function countFollowingOptions(lineText) {
  const markers = listMarkers(lineText);
  return buildSequence(markers, markers[0]).slice(1).length;
}

export function startsWithOptionMarker(lineText) {
  return listMarkers(lineText.slice(0, 8))[0]?.startIndex === 0;
}

/** True for "(d)" in "(a) x (b) y (d) z". */
function isAfterMissingLabel(marker, lastOptionMarker) {
  return (
    marker.style === lastOptionMarker?.style &&
    marker.style.endsWith(')') &&
    marker.alphabet === lastOptionMarker.alphabet &&
    marker.startIndex > lastOptionMarker.startIndex &&
    marker.optionIndex >= lastOptionMarker.optionIndex
  );
}

/** Splits the body of a question into `{ text, options, alphabet, hasStrayMarker }`. */
export function splitOptions(body) {
  const markers = listMarkers(body);
  const optionMarkers = findOptionMarkers(markers);
  const [firstMarker] = optionMarkers;

  function isStray(marker) {
    if (!marker.isAtLineStart && !marker.isAfterGap) {
      return false;
    }
    return firstMarker
      ? marker.alphabet === firstMarker.alphabet &&
          marker.startIndex > firstMarker.startIndex &&
          !optionMarkers.includes(marker)
      : marker.isAtLineStart && marker.style.endsWith(')');
  }

  return {
    text: body.slice(0, firstMarker?.startIndex).trim(),
    options: optionMarkers.map(({ endIndex }, index) =>
      body.slice(endIndex, optionMarkers[index + 1]?.startIndex).trim(),
    ),
    alphabet: firstMarker?.alphabet,
    hasStrayMarker: markers.some((marker) => isStray(marker) || isAfterMissingLabel(marker, optionMarkers.at(-1))),
  };
}
