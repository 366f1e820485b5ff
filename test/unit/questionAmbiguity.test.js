import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseQuestionText } from '../../functions/parsers/questions.js';

const COUNT_QUESTION = 'How many of the following are vectors?\n1. Force\n2. Mass\n3. Torque\n4. Work';
const OPTION_LINES = 'Q1. Pick\n(a) red\n(b) green\n(c) blue\n(d) black';

function listErrorLocations(text) {
  return parseQuestionText(text).errors.map(({ reason, lineNumber }) => [reason, lineNumber]);
}

function parseValidQuestion(text) {
  const { questions, errors } = parseQuestionText(text);
  assert.deepEqual(errors, []);
  return questions[0];
}

const AMBIGUOUS_BODIES = {
  'a count of numbered items': COUNT_QUESTION,
  'a count of lettered items': 'The number of noble gases among these is ___\nA. Neon\nB. Argon\nC. Ozone\nD. Radon',
  'a count in Hindi': 'इनमें से कितने सदिश हैं?\n1. बल\n2. द्रव्यमान\n3. वेग\n4. कार्य',
  'a calculation from listed data': 'Find the work done.\n1. m = 2 kg\n2. u = 0\n3. a = 1 m/s²\n4. s = 1 m',
  'two statements': 'A block slides. Its speed in m/s is ___, if:\n1. It starts from rest.\n2. The slope is smooth.',
};
for (const [description, body] of Object.entries(AMBIGUOUS_BODIES)) {
  test(`reports a number as the answer to ${description}`, () => {
    const answerLineNumber = body.split('\n').length + 1;

    assert.deepEqual(listErrorLocations(`Q1. ${body}\nAns: 2`), [['ambiguous-list', answerLineNumber]]);
  });
}

test('reports a number in the answer key as the answer to a count', () => {
  assert.deepEqual(listErrorLocations(`Q1. ${COUNT_QUESTION}\nAnswer key\n1. 2`), [['ambiguous-list', 7]]);
});

const OPTION_BODIES = {
  'that are quantities': 'How many legs has an ant?\n(1) 4\n(2) 6\n(3) 8\n(4) None of these',
  'that are number words': 'How many are right?\n(1) Only one\n(2) Only two\n(3) All three\n(4) None',
  'that are statements': 'Which is correct?\n1. Mass is a vector\n2. Force is a vector\n3. Ice sinks\n4. Air is solid',
  'for true and false': 'Ice sinks in water.\n1. True\n2. False',
};
for (const [description, body] of Object.entries(OPTION_BODIES)) {
  test(`reads a number as the label of options ${description}`, () => {
    assert.equal(parseValidQuestion(`Q1. ${body}\nAns: 2`).correct, '1');
  });
}

test('keeps the list in the text of a question with "Type: Numeric"', () => {
  const { type, text, correct } = parseValidQuestion(`Q1. ${COUNT_QUESTION}\nAns: 2\nType: Numeric`);

  assert.deepEqual({ type, text, correct }, { type: 'numeric', text: COUNT_QUESTION, correct: '2' });
});

test('reads a bracketed number as an option, whatever the question asks', () => {
  assert.equal(parseValidQuestion(`Q1. ${COUNT_QUESTION}\nAns: (2)`).type, 'mcq');
});

test('keeps a line such as "Type: Mammal" in the text', () => {
  assert.equal(parseValidQuestion('Q1. Count its legs.\nType: Mammal\nAns: 4').text, 'Count its legs.\nType: Mammal');
});

test('reports a line directly under the last option', () => {
  assert.deepEqual(listErrorLocations(`${OPTION_LINES}\nPage 2 of 8\nAns: a`), [['joined-line', 6]]);
});

test('reports both a line under the last option and a paragraph after it', () => {
  assert.deepEqual(listErrorLocations(`${OPTION_LINES}\nor grey\n\nPage 2 of 8\nAns: a`), [
    ['joined-line', 6],
    ['unrecognized-text', 8],
  ]);
});

test('reads a formula that spans lines in the last option', () => {
  assert.equal(parseValidQuestion(`${OPTION_LINES} $$x +\ny$$\nAns: a`).options[3], 'black $$x +\ny$$');
});
