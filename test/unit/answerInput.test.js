import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyKeypadKey, toggleOption } from '../../src/features/exams/answerInput.js';

test('the keypad enters a negative decimal', () => {
  assert.equal(['sign', '2', '.', '5'].reduce(applyKeypadKey, ''), '-2.5');
});

test('options chosen in any order give the same answer', () => {
  assert.equal(
    [3, 2, 0, 2, 1].reduce((answer, optionIndex) => toggleOption({ allowMultiple: true }, answer, optionIndex), ''),
    '0,1,3',
  );
});

test('every keypad sequence gives the prefix of a short decimal', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...'0123456789.', 'sign', 'backspace'), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(keysArbitrary, (keys) => assert.match(keys.reduce(applyKeypadKey, ''), /^(?=.{0,14}$)-?\d*\.?\d*$/)),
    { seed: 20270109, numRuns: 300 },
  );
});
