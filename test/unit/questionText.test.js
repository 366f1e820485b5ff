import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseQuestionText } from '../../functions/parsers/questions.js';

const INLINE_PAPER = readFileSync('test/fixtures/questions/inline-answers.txt', 'utf8');
const KEYED_PAPER = readFileSync('test/fixtures/questions/key-at-end.txt', 'utf8');
const OPTIONS_LINE = '(a) red (b) green (c) blue (d) black';

function parseValidQuestions(text) {
  const { questions, errors } = parseQuestionText(text);
  assert.deepEqual(errors, []);
  return questions;
}

function listFieldValues(text, fieldName) {
  return parseValidQuestions(text).map((question) => question[fieldName]);
}

function listErrorLocations(text) {
  return parseQuestionText(text).errors.map(({ reason, lineNumber }) => [reason, lineNumber]);
}

test('reads single, multiple, numeric and Hindi answers', () => {
  const keys = parseValidQuestions(INLINE_PAPER).map(({ type, allowMultiple, correct }) => [
    type,
    allowMultiple,
    correct,
  ]);

  assert.deepEqual(keys, [
    ['mcq', false, '2'],
    ['mcq', true, '0,2'],
    ['numeric', false, '-4'],
    ['mcq', false, '1'],
  ]);
});

test('reports the title lines as skipped', () => {
  assert.deepEqual(parseQuestionText(INLINE_PAPER).skippedTexts, ['Science Quiz 2', 'Time: 15 minutes']);
});

test('continues a question on a line that starts with a decimal', () => {
  assert.equal(
    listFieldValues(INLINE_PAPER, 'text')[2],
    'A concave lens has a focal length of\n0.25 m. Find its power in dioptres.',
  );
});

test('applies a key at the end of the paper', () => {
  assert.deepEqual(
    parseQuestionText(KEYED_PAPER).questions.map(({ correct }) => correct),
    ['0', '2', '2'],
  );
});

test('returns a question without a key inside its error', () => {
  const errors = parseQuestionText(KEYED_PAPER).errors.map(({ reason, lineNumber, questionNumber, question }) => [
    reason,
    lineNumber,
    questionNumber,
    question.options,
  ]);

  assert.deepEqual(errors, [['missing-answer', 6, 4, ['Ar', 'N', 'F', 'H']]]);
});

const EQUIVALENT_FORMS = {
  'Windows line ends and a byte-order mark': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'blank lines between options': (text) => text.replace(/\n(?=\(|Ans|Sol)/g, '\n\n'),
  "Word's tab after each list marker": (text) => text.replace(/^(\(\w\)|Q?\d[.)]) /gm, '$1\t'),
  'WhatsApp message prefixes': (text) => text.replace(/^Q/gm, '[08/01, 6:15\u202fpm] Ravi Sir: Q'),
  'exported chat prefixes': (text) => text.replace(/^Q/gm, '08/01/27, 18:15 - Ravi Sir: Q'),
  'WhatsApp bold markers': (text) => text.replace(/^(Q\d[.)]|Ans.*)/gm, '*$1*'),
  'an emoji before each number and answer': (text) => text.replace(/^(Q\d[.)]|Ans.*)/gm, '👉🏽 *$1*'),
  'Devanagari digits': (text) => text.replace('4. कार्य', 'प्रश्न ४. कार्य').replace('उत्तर: 2', 'उत्तर: २'),
};
for (const [formName, convertText] of Object.entries(EQUIVALENT_FORMS)) {
  test(`reads the same questions with ${formName}`, () => {
    assert.deepEqual(parseValidQuestions(convertText(INLINE_PAPER)), parseValidQuestions(INLINE_PAPER));
  });
}

test('reads the Aiken format', () => {
  const text = 'Largest planet?\nA. Mars\nB. Jupiter\nANSWER: B\nSmallest prime?\nA) 2\nB) 1\nC) 3\nANSWER: A';

  const questions = parseValidQuestions(text).map((question) => [question.text, question.correct]);

  assert.deepEqual(questions, [
    ['Largest planet?', '1'],
    ['Smallest prime?', '0'],
  ]);
});

for (const [answerLine, expectedKey] of [
  ['Ans b', '1'],
  ['Ans:- (B)', '1'],
  ['Ans-2', '1'],
  ['Correct option: B.', '1'],
  ['Answer: Option C', '2'],
  ['Ans: (b) green', '1'],
  ['Answer: Blue', '2'],
  ['Ans: (a) and (d)', '0,3'],
  ['Answers: ABD', '0,1,3'],
  ['Answer:\nc', '2'],
  ['Ans: *d*', '3'],
]) {
  test(`reads the option answer ${JSON.stringify(answerLine)}`, () => {
    assert.deepEqual(listFieldValues(`1. Colour?\n${OPTIONS_LINE}\n${answerLine}`, 'correct'), [expectedKey]);
  });
}

for (const [answerLine, expectedKey] of [
  ['Ans: 0', '0'],
  ['Answer - 5', '5'],
  ['Ans:- 5', '5'],
  ['Ans: −2.5', '-2.5'],
  ['Ans: 2.4 to 2.6', '2.4..2.6'],
  ['Ans: -3 - -1', '-3..-1'],
  ['Ans .5', '.5'],
]) {
  test(`reads the numeric answer "${answerLine}"`, () => {
    assert.deepEqual(listFieldValues(`1. Value?\n${answerLine}`, 'correct'), [expectedKey]);
  });
}

const OPTION_LAYOUTS = {
  'on the line of the question': ['1. Pick (a) x (b) y (c) z', ['x', 'y', 'z']],
  'two to a line': ['1. Pick\n(a) w  (b) x\n(c) y  (d) z', ['w', 'x', 'y', 'z']],
  'that mention other labels': [
    '1. Pick\n(a) x (b) y (c) Both (a) and (b) (d) none',
    ['x', 'y', 'Both (a) and (b)', 'none'],
  ],
  'that contain initials': [
    '1. Pick\nA. Dr. B. R. Ambedkar\nB. C. V. Raman\nC. Nehru',
    ['Dr. B. R. Ambedkar', 'C. V. Raman', 'Nehru'],
  ],
  'that end in an initial': ['1. Pick\nA. x\nB. y\nC. z\nD. E. coli', ['x', 'y', 'z', 'E. coli']],
  'with a label inside a formula': ['1. Pick\n(a) $f (b) + 1$ (b) $0$', ['$f (b) + 1$', '$0$']],
  'after lettered statements': ['1. Pick\nA. It melts\nB. It burns\n(1) A only (2) B only', ['A only', 'B only']],
  'after numbered statements': ['1. Pick\n1. It melts\n2. It burns\n(a) 1 only\n(b) 2 only', ['1 only', '2 only']],
  'numbered like the questions': ['1) Pick\n1) w\n2) x\n3) y\n4) z', ['w', 'x', 'y', 'z']],
  'with Hindi labels': ['1. चुनें\n(क) एक (ख) दो (ग) तीन', ['एक', 'दो', 'तीन']],
};
for (const [layoutName, [body, expectedOptions]] of Object.entries(OPTION_LAYOUTS)) {
  test(`reads options ${layoutName}`, () => {
    assert.deepEqual(listFieldValues(`${body}\nAns: a`, 'options'), [expectedOptions]);
  });
}

test('starts the next question after options that are numbered like it on one line', () => {
  assert.deepEqual(listFieldValues('1) One\n1) w 2) x 3) y\n2) Two\n1) w 2) x 3) y\nKey\n1) 3 2) 1', 'correct'), [
    '2',
    '0',
  ]);
});

test('keeps numbered steps inside a solution', () => {
  const text = '1. First?\nAns: 7\nSolution:\n1. Add\n2. Halve\n2. Second?\nAns: 8';

  assert.deepEqual(listFieldValues(text, 'solution'), ['1. Add\n2. Halve', '']);
});

test('assigns section headings, and matches restarted numbers to the key in order', () => {
  const text = 'PHYSICS\n1. First?\nSection B: Chemistry\n1. Second?\nAnswer key\nPhysics\n1. 10\nChemistry\n1. 20';

  const questions = parseValidQuestions(text).map(({ section, correct }) => [section, correct]);

  assert.deepEqual(questions, [
    ['PHYSICS', '10'],
    ['Section B: Chemistry', '20'],
  ]);
});

test('continues with the next section after a key', () => {
  const text =
    'Physics\n1. What is the first?\nAnswer key\n1. 10\nChemistry\n2. What is the second?\n(a) x (b) y\nAnswer key\n2. b';

  assert.deepEqual(listFieldValues(text, 'correct'), ['10', '1']);
});

for (const keyText of [
  '1-B, 2-A,C, 3-12',
  '1) b\n2) a, c\n3) 12',
  'Q1: B | Q2: AC | Q3: 12',
  '1\tB\n2\tA,C\n3\t12',
  '1 (b) 2 (a), (c) 3 (12)',
]) {
  test(`reads the key ${JSON.stringify(keyText)}`, () => {
    const text = `1. One?\n${OPTIONS_LINE}\n2. Two?\n${OPTIONS_LINE}\n3. Three?\nAnswers:\n${keyText}`;

    assert.deepEqual(listFieldValues(text, 'correct'), ['1', '0,2', '12']);
  });
}

test("prefers a question's own marks to the defaults", () => {
  const text = '1. One? [2 marks]\nAns: 1\n2. Two?\nAns: 2\nMarks: 5\nNegative: -0.5\n3. Three?\nAns: 3';

  const { questions } = parseQuestionText(text, { marks: 3, negative: 0 });

  assert.deepEqual(
    questions.map(({ marks, negative }) => [marks, negative]),
    [
      [2, 0],
      [5, 0.5],
      [3, 0],
    ],
  );
});

const FAULTY_PAPERS = {
  'an answer beyond the options': [`1. Colour?\n${OPTIONS_LINE}\nAns: e`, 'unknown-option', 3],
  'alternative answers': [`1. Colour?\n${OPTIONS_LINE}\nAns: (b) or (c)`, 'unknown-option', 3],
  'a label with the text of another option': [`1. Colour?\n${OPTIONS_LINE}\nAns: (b) blue`, 'unknown-option', 3],
  'a number that is both a position and an option': ['1. Root?\n(a) 2 (b) 4 (c) 8\nAns: 2', 'ambiguous-answer', 3],
  'a hyphen that may be a minus sign': ['1. Value?\nAns:-5', 'ambiguous-sign', 2],
  'a spaced hyphen that may be a minus sign': ['1. Value?\nAns: - 5', 'ambiguous-sign', 2],
  'a number with a comma': ['1. Value?\nAns: 1,250', 'unreadable-number', 2],
  'a skipped option': ['1. Colour?\n(a) red\n(b) green\n(d) black\nAns: a', 'incomplete-options', 1],
  'a skipped option on one line': ['1. Colour?\n(a) red (b) green (d) black\nAns: a', 'incomplete-options', 1],
  'a missing first option': ['1. Count?\n(2) five\n(3) six\nAns: 2', 'incomplete-options', 1],
  'a key that contradicts the inline answer': ['1. Value?\nAns: 4\nAnswer key\n1. 5', 'conflicting-answers', 4],
  'a key item without a question': ['1. Value?\nAnswer key\n1. 5  2. 6', 'unmatched-key', 3],
  'a gap in the numbering': ['1. One?\nAns: 1\n3. Three?\nAns: 3', 'skipped-number', 3],
  'text after an answer': ['1. Value?\nAns: 4\nAll the best!', 'unrecognized-text', 3],
  'a paragraph after the options': [`1. Colour?\n${OPTIONS_LINE}\n\nPage 2\nKey\n1. a`, 'unrecognized-text', 4],
  'marks in words': ['1. Value?\nAns: 4\nMarks: four', 'unreadable-marks', 1],
  'an oversized question': [`1. ${'word '.repeat(5000)}\nAns: 4`, 'question-too-long', 1],
  'prose without questions': ['See you in class tomorrow.', 'no-questions', null],
  'more than 300 questions': ['Q1. Value?\nAns: 4\n'.repeat(301), 'too-many-questions', null],
  'more than 2 MB': ['अ'.repeat(700_000), 'text-above-limit', null],
};
for (const [faultName, [text, ...expectedLocation]] of Object.entries(FAULTY_PAPERS)) {
  test(`reports ${faultName}`, () => {
    assert.deepEqual(listErrorLocations(text), [expectedLocation]);
  });
}

test('accepts exactly 300 questions', () => {
  assert.equal(parseValidQuestions('Q1. Value?\nAns: 4\n'.repeat(300)).length, 300);
});
