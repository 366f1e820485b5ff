import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areNamesSimilar, normalizeName } from '../../functions/domain/personNames.js';

test('normalizeName ignores case, spacing and punctuation', () => {
  assert.equal(normalizeName(' K.Neil  D’SOUZA '), normalizeName("k neil d'souza"));
});

test('normalizeName preserves Devanagari vowel signs', () => {
  assert.notEqual(normalizeName('रीमा'), normalizeName('रमा'));
});

for (const name of ['Ananya', 'Rao Ananya', 'Ananya R.', 'A. Rao', 'Annanya Rao', 'Ms Ananya S Rao', 'Ananyo Rao']) {
  test(`${name} is similar to Ananya Rao`, () => assert.equal(areNamesSimilar(name, 'Ananya Rao'), true));
}

for (const name of ['Vihaan Rao', 'Ananya Iyer', 'Anika Rao']) {
  test(`${name} is not similar to Ananya Rao`, () => assert.equal(areNamesSimilar(name, 'Ananya Rao'), false));
}
