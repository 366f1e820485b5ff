import { parseNumericRange, parseOptionIndexes } from '../../functions/domain/scoring.js';
import { createRandomGenerator } from '../random.js';

const SKIP_PROBABILITY = 0.4;

function getCorrectAnswer({ type, correct }) {
  return type === 'numeric' ? String(parseNumericRange(correct).max) : correct;
}

/** A wrong answer, or an incomplete one for a question with several correct options. */
function getImperfectAnswer({ type, correct, allowMultiple, options }, generateRandom) {
  if (type === 'numeric') {
    return String(parseNumericRange(correct).max * 2);
  }
  const [correctIndex] = parseOptionIndexes(correct);
  const offset = allowMultiple ? 0 : 1 + Math.floor(generateRandom() ** 2 * (options.length - 1));
  return String((correctIndex + offset) % options.length);
}

/** Returns `{ answers, timeSpentSec }` with `correctRatio` of the questions right, mostly the easier ones. */
export function generateResponses(questions, { seed, correctRatio }) {
  const generateRandom = createRandomGenerator(seed);
  const easiestFirst = questions
    .map((question) => ({ question, difficulty: createRandomGenerator(question.text)() + 1.5 * generateRandom() }))
    .sort((first, second) => first.difficulty - second.difficulty);
  const correctCount = Math.round(correctRatio * questions.length);
  const responses = { answers: {}, timeSpentSec: {} };

  easiestFirst.forEach(({ question, difficulty }, difficultyIndex) => {
    responses.timeSpentSec[question.id] = Math.round(35 + 55 * difficulty);
    if (difficultyIndex < correctCount) {
      responses.answers[question.id] = getCorrectAnswer(question);
    } else if (generateRandom() > SKIP_PROBABILITY) {
      responses.answers[question.id] = getImperfectAnswer(question, generateRandom);
    }
  });
  return responses;
}
