import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumValues } from '../../functions/domain/arrays.js';
import { CURRENCIES, formatAmount, parseAmount, splitAmount } from '../../functions/domain/money.js';

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });

for (const text of ['5,000', '₹5000', '5000.00', 'Rs. 5,000/-', ' INR 5000 ']) {
  test(`parses "${text}" as 500000 minor units`, () => {
    assert.equal(parseAmount(text, 'INR'), 500_000);
  });
}

for (const text of ['', '0', '-5', '50,00', '5.001', '5e3', '$5000', '.', '9'.repeat(20)]) {
  test(`returns null for the amount "${text}"`, () => {
    assert.equal(parseAmount(text, 'INR'), null);
  });
}

test('uses the minor unit of the currency', () => {
  assert.deepEqual([parseAmount('5', 'JPY'), parseAmount('5', 'KWD')], [5, 5000]);
});

test('formats rupees with Indian grouping', () => {
  assert.equal(formatAmount(12_500_000, 'INR'), '₹1,25,000');
});

test('parses every formatted amount back to itself', () => {
  const property = fc.property(amountArbitrary, fc.constantFrom(...CURRENCIES), (amount, currency) => {
    assert.equal(parseAmount(formatAmount(amount, currency), currency), amount);
  });
  fc.assert(property, { seed: 1 });
});

test('splits ₹10,000 into 3 instalments that sum to ₹10,000', () => {
  assert.deepEqual(splitAmount(1_000_000, 3), [333_334, 333_333, 333_333]);
});

test('splits any amount into parts that sum to it', () => {
  const property = fc.property(amountArbitrary, fc.integer({ min: 1, max: 24 }), (amount, partCount) => {
    assert.equal(sumValues(splitAmount(amount, partCount)), amount);
  });
  fc.assert(property, { seed: 1 });
});
