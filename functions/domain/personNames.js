const HONORIFICS = new Set(['mr', 'mrs', 'ms', 'miss', 'dr', 'shri', 'smt', 'श्री', 'श्रीमती']);
const MIN_TYPO_WORD_LENGTH = 4;

/** Returns `name` without differences of case, spacing, punctuation and Unicode form. */
export function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’`\p{Cf}]/gu, '')
    .replace(/[\s.,_-]+/g, ' ')
    .trim();
}

function listNameWords(name) {
  return normalizeName(name)
    .split(' ')
    .filter((word) => !HONORIFICS.has(word));
}

/** True if one insertion, deletion or substitution turns `first` into `second`. */
function isOneEditApart(first, second) {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const mismatchIndex = longer.split('').findIndex((character, index) => character !== shorter[index]);
  const longerRest = longer.slice(mismatchIndex + 1);
  return longerRest === shorter.slice(mismatchIndex + 1) || longerRest === shorter.slice(mismatchIndex);
}

function areWordsSimilar(first, second) {
  const isAbbreviation = first.startsWith(second) || second.startsWith(first);
  const canHaveTypo = Math.max(first.length, second.length) >= MIN_TYPO_WORD_LENGTH;
  return isAbbreviation || (canHaveTypo && isOneEditApart(first, second));
}

function containsSimilarWords(words, expectedWords) {
  return expectedWords.every((expectedWord) => words.some((word) => areWordsSimilar(word, expectedWord)));
}

/** True if the names differ only in word order, omitted words, initials, honorifics or one letter per word. */
export function areNamesSimilar(firstName, secondName) {
  const firstWords = listNameWords(firstName);
  const secondWords = listNameWords(secondName);
  return containsSimilarWords(firstWords, secondWords) || containsSimilarWords(secondWords, firstWords);
}
