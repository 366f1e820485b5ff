import { groupByKey, sumValues } from './arrays.js';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DIGITLESS_INPUT_PATTERN = /^[+\-−]?\.?$/;

// Marks are summed as integer hundredths so that equal scores compare equal.
function convertToHundredths(marks) {
  return Math.round((marks ?? 0) * 100);
}

export function sumMarks(marksList) {
  return sumValues(marksList.map(convertToHundredths)) / 100;
}

/** Returns the distinct indexes of `'3,0,1'` in ascending order. */
export function parseOptionIndexes(text) {
  const indexes = (text ?? '')
    .split(',')
    .filter((part) => part.trim() !== '')
    .map(Number);
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/** Returns the value of a decimal such as `'-.50'`, or null for any other text. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace('−', '-');
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Returns the inclusive `{ min, max }` of the key `'2.5'` or `'2.4..2.6'`, or null for an invalid key. */
export function parseNumericRange(correct) {
  const bounds = correct.split('..').map(parseDecimal);
  const [min, max = min] = bounds;
  return bounds.length <= 2 && !bounds.includes(null) && min <= max ? { min, max } : null;
}

/** A missing or blank answer is unanswered, and so is a sign or decimal point without a digit. */
export function isAnswered(answer) {
  return typeof answer === 'string' && !DIGITLESS_INPUT_PATTERN.test(answer.trim());
}

function getNumericOutcome({ correct }, answer) {
  const value = parseDecimal(answer);
  const range = parseNumericRange(correct);
  return value !== null && range && value >= range.min && value <= range.max ? 'correct' : 'wrong';
}

function getChoiceOutcome({ correct, allowMultiple }, answer) {
  if (!allowMultiple) {
    return Number(answer) === Number(correct) ? 'correct' : 'wrong';
  }
  const correctIndexes = parseOptionIndexes(correct);
  const chosenIndexes = parseOptionIndexes(answer);

  if (chosenIndexes.some((optionIndex) => !correctIndexes.includes(optionIndex))) {
    return 'wrong';
  }
  return chosenIndexes.length === correctIndexes.length ? 'correct' : 'partial';
}

function getOutcome(question, answer) {
  if (question.isBonus) {
    return 'correct';
  }
  if (!isAnswered(answer)) {
    return 'skipped';
  }
  return question.type === 'numeric' ? getNumericOutcome(question, answer) : getChoiceOutcome(question, answer);
}

function getEarnedHundredths(question, answer, outcome) {
  const fullMarks = convertToHundredths(question.marks);
  switch (outcome) {
    case 'correct':
      return fullMarks;
    case 'partial':
      return Math.min(
        fullMarks,
        parseOptionIndexes(answer).length * convertToHundredths(question.marksPerCorrectOption),
      );
    case 'wrong':
      // Subtraction avoids the negative zero that negation gives for a question without negative marks.
      return 0 - convertToHundredths(question.negative);
    default:
      return 0;
  }
}

/** Returns `{ outcome, score }`. `outcome` is 'correct', 'partial', 'wrong' or 'skipped'. */
export function scoreQuestion(question, answer) {
  const outcome = getOutcome(question, answer);
  return { outcome, score: getEarnedHundredths(question, answer, outcome) / 100 };
}

function getTotals(results) {
  return {
    score: sumMarks(results.map(({ score }) => score)),
    maxScore: sumMarks(results.map(({ question }) => question.marks)),
  };
}

/**
 * Scores `answers` (question id to answer text) against the questions of an answer key. Returns `{ score, maxScore,
 * correctCount, partialCount, wrongCount, skippedCount, sections: [{ name, score, maxScore }], outcomes }`.
 */
export function scoreAttempt(questions, answers) {
  const results = questions.map((question) => ({ question, ...scoreQuestion(question, answers[question.id]) }));
  const resultsBySection = groupByKey(results, ({ question }) => question.section ?? '');
  const countOutcome = (expectedOutcome) => results.filter(({ outcome }) => outcome === expectedOutcome).length;

  return {
    ...getTotals(results),
    correctCount: countOutcome('correct'),
    partialCount: countOutcome('partial'),
    wrongCount: countOutcome('wrong'),
    skippedCount: countOutcome('skipped'),
    sections: [...resultsBySection].map(([name, sectionResults]) => ({ name, ...getTotals(sectionResults) })),
    outcomes: Object.fromEntries(results.map(({ question, outcome }) => [question.id, outcome])),
  };
}
