import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { normalizePhoneNumber } from '../../functions/domain/phone.js';

for (const text of [
  '90000 00001',
  '090000-00001',
  '+91 90000 00001',
  '(+91) 9000000001',
  '919000000001',
  '\u202a+91 90000 00001\u202c',
]) {
  test(`normalizes ${JSON.stringify(text)} to E.164`, () => {
    assert.equal(normalizePhoneNumber(text, 'IN'), '+919000000001');
  });
}

for (const text of ['', '90000', '9.19877E+11', '9000000001 / 9000000002', 'call 9000000001', null]) {
  test(`returns null for ${JSON.stringify(text)}`, () => {
    assert.equal(normalizePhoneNumber(text, 'IN'), null);
  });
}

test('returns null or a fixed point for any text', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.stringMatching(/^\+?[\d -]{8,14}$/)), (text) => {
    const phone = normalizePhoneNumber(text, 'IN');
    assert.equal(normalizePhoneNumber(phone, 'US'), phone);
  });
  fc.assert(property, { seed: 1 });
});
