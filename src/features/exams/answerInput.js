import { parseOptionIndexes } from '../../../functions/domain/scoring.js';

const MAX_DIGIT_COUNT = 12;

export function getOptionLetter(optionIndex) {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** Returns the answer after a tap on an option. A tap on a chosen option deselects it. */
export function toggleOption(question, answer, optionIndex) {
  const chosenIndexes = parseOptionIndexes(answer);
  if (chosenIndexes.includes(optionIndex)) {
    return chosenIndexes.filter((chosenIndex) => chosenIndex !== optionIndex).join();
  }
  return question.allowMultiple ? parseOptionIndexes(`${answer ?? ''},${optionIndex}`).join() : String(optionIndex);
}

/** Returns the numeric answer after `key`: a digit, '.', 'sign' or 'backspace'. */
export function applyKeypadKey(answer, key) {
  if (key === 'backspace') {
    return answer.slice(0, -1);
  }
  if (key === 'sign') {
    return answer.startsWith('-') ? answer.slice(1) : `-${answer}`;
  }
  const isRejected = key === '.' ? answer.includes('.') : answer.replace(/\D/g, '').length >= MAX_DIGIT_COUNT;
  return isRejected ? answer : answer + key;
}

/** Formats an answer or a key as "A, C", "−2.5" or "2.4 … 2.6". */
export function formatAnswer(question, answer) {
  return question.type === 'numeric'
    ? answer.replace(/-/g, '−').replace('..', ' … ')
    : parseOptionIndexes(answer).map(getOptionLetter).join(', ');
}
