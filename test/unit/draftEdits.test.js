import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUESTION_DEFAULTS } from '../../functions/domain/testAuthoring.js';
import { parseQuestionText } from '../../functions/parsers/questions.js';
import {
  buildBlankQuestion,
  changeAnswerFormat,
  editQuestionRange,
  findInvalidField,
  listImportedQuestions,
  PENDING_FILE_PATH,
  positionQuestion,
} from '../../src/features/exams/authoring/draftEdits.js';

const QUESTION = { ...QUESTION_DEFAULTS, id: 'a', text: 'Pick', options: ['w', 'x', 'y', 'z'], correct: '1' };
const QUESTIONS = ['a', 'b', 'c'].map((id) => ({ ...QUESTION, id }));

test('moves a question to another index', () => {
  assert.deepEqual(
    positionQuestion(QUESTIONS, QUESTIONS[0], 2).map(({ id }) => id),
    ['b', 'c', 'a'],
  );
});

test('changes only the filled-in fields of the questions in a range', () => {
  const questions = editQuestionRange(QUESTIONS, {
    firstNumber: 2,
    lastNumber: 2,
    marks: null,
    negative: 0,
    topic: '',
  });

  assert.deepEqual(questions, QUESTIONS.with(1, { ...QUESTIONS[1], negative: 0 }));
});

test('does not turn an option index into a numeric key', () => {
  assert.equal(changeAnswerFormat(QUESTION, 'numeric').correct, '');
});

test('keeps the key when a question allows several options', () => {
  assert.equal(changeAnswerFormat(QUESTION, 'multiple').correct, '1');
});

test('a new question inherits the marks and section, but not the key', () => {
  const { marks, section, correct } = buildBlankQuestion('b', { ...QUESTION, marks: 3, section: 'Maths' });

  assert.deepEqual([marks, section, correct], [3, 'Maths', '']);
});

test('keeps incomplete imported questions in the order of the paper', () => {
  const importResult = parseQuestionText('Q1. One\nQ2. Two\nAns: 2\nQ3. Three\nQ4. Four\nAns: 4');

  assert.deepEqual(
    listImportedQuestions(importResult).map(({ text }) => text),
    ['One', 'Two', 'Three', 'Four'],
  );
});

for (const [changes, expectedField] of [
  [{}, undefined],
  [{ text: '', imageUrl: 'figure.jpg' }, undefined],
  [{ text: ' ' }, 'text'],
  [{ imageUrl: PENDING_FILE_PATH }, 'imageUrl'],
  [{ correct: '4' }, 'correct'],
  [{ correct: '0,1' }, 'correct'],
  [{ type: 'numeric', options: [], correct: '3..2' }, 'correct'],
  [{ marks: 0 }, 'marks'],
  [{ negative: 0.333 }, 'negative'],
  [{ allowMultiple: true, correct: '0,1,2', marksPerCorrectOption: 2 }, 'marksPerCorrectOption'],
]) {
  test(`the invalid field of a question with ${JSON.stringify(changes)} is ${expectedField}`, () => {
    assert.equal(findInvalidField({ ...QUESTION, ...changes }, 'questions'), expectedField);
  });
}
