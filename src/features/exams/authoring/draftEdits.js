// Pure functions over a draft, `{ id, batchId, title, mode, paperPath, questions, editedAt }`.
// A draft's questions can be incomplete. They are validated when it is published.
import * as v from 'valibot';
import { QUESTION_DEFAULTS, QUESTION_SCHEMAS } from '../../../../functions/domain/testAuthoring.js';

/** Stands for a picked file until it is uploaded. It fails validation, so the test cannot be published without it. */
export const PENDING_FILE_PATH = '';
export const ANSWER_FORMATS = ['single', 'multiple', 'numeric'];

const BLANK_OPTIONS = ['', '', '', ''];

export function getAnswerFormat({ type, allowMultiple }) {
  if (type === 'numeric') {
    return 'numeric';
  }
  return allowMultiple ? 'multiple' : 'single';
}

/** Returns `question` in another of `ANSWER_FORMATS`. The key is cleared unless it is still valid. */
export function changeAnswerFormat(question, answerFormat) {
  const type = answerFormat === 'numeric' ? 'numeric' : 'mcq';
  const allowMultiple = answerFormat === 'multiple';
  const isKeyValid = type === question.type && (allowMultiple || !question.correct.includes(','));
  const mcqOptions = question.options.length > 0 ? question.options : [...BLANK_OPTIONS];
  return {
    ...question,
    type,
    allowMultiple,
    options: type === 'mcq' ? mcqOptions : [],
    correct: isKeyValid ? question.correct : '',
    marksPerCorrectOption: allowMultiple ? question.marksPerCorrectOption : null,
  };
}

/** A new question has the format, marks, section and topic of the one before it. */
export function buildBlankQuestion(id, previousQuestion = QUESTION_DEFAULTS) {
  const { marks, negative, marksPerCorrectOption, section, topic } = previousQuestion;
  const question = { ...QUESTION_DEFAULTS, id, marks, negative, marksPerCorrectOption, section, topic };
  return changeAnswerFormat(question, getAnswerFormat(previousQuestion));
}

export function upsertQuestion(questions, question) {
  return questions.some(({ id }) => id === question.id)
    ? questions.map((candidate) => (candidate.id === question.id ? question : candidate))
    : [...questions, question];
}

export function removeQuestion(questions, questionId) {
  return questions.filter(({ id }) => id !== questionId);
}

/** Moves `question` to `targetIndex`, or inserts it there if it is new. */
export function positionQuestion(questions, question, targetIndex) {
  const otherQuestions = removeQuestion(questions, question.id);
  return [...otherQuestions.slice(0, targetIndex), question, ...otherQuestions.slice(targetIndex)];
}

/** Applies the non-blank `changes` to the questions from `firstNumber` to `lastNumber`, inclusive. */
export function editQuestionRange(questions, { firstNumber, lastNumber, answerFormat, ...changes }) {
  const fields = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== null && value !== ''));
  return questions.map((question, questionIndex) => {
    if (questionIndex + 1 < firstNumber || questionIndex + 1 > lastNumber) {
      return question;
    }
    return { ...(answerFormat ? changeAnswerFormat(question, answerFormat) : question), ...fields };
  });
}

/** Returns the parsed questions of an import, with the incomplete ones at their original positions. */
export function listImportedQuestions({ questions, errors }) {
  return errors
    .filter(({ question }) => question)
    .sort((first, second) => first.insertionIndex - second.insertionIndex)
    .reduce((merged, { question, insertionIndex }) => positionQuestion(merged, question, insertionIndex), questions);
}

/** Returns the name of the first invalid field of `question`, or undefined. */
export function findInvalidField(question, mode) {
  return v.safeParse(QUESTION_SCHEMAS[mode], question, { abortEarly: true }).issues?.[0].path[0].key;
}

export function buildDraftFromTest(test, paper, answerKey) {
  const { id, batchId, title, mode, updatedAt } = test;
  const questions = paper.questions.map((question, questionIndex) => {
    const { correct, solution } = answerKey.questions[questionIndex];
    return { ...question, correct, solution };
  });
  return { id, batchId, title, mode, paperPath: paper.paperPath, questions, editedAt: updatedAt };
}
