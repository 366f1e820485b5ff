import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../functions/domain/durations.js';
import { getMaterialBadge, matchesSearchText } from '../../functions/domain/materials.js';

const now = new Date('2027-01-20T12:00:00Z');
const subtractDays = (dayCount) => new Date(now - dayCount * DAY_MS);

test('marks unopened material of the last seven days as new', () => {
  const material = { version: 1, createdAt: subtractDays(6), updatedAt: subtractDays(6) };

  assert.equal(getMaterialBadge(material, undefined, now), 'new');
});

test('gives no badge to the version that the user has opened', () => {
  assert.equal(getMaterialBadge({ version: 2, createdAt: now, updatedAt: now }, 2, now), null);
});

test('marks a later version than the opened one as updated, however old', () => {
  const material = { version: 2, createdAt: subtractDays(90), updatedAt: subtractDays(60) };

  assert.equal(getMaterialBadge(material, 1, now), 'updated');
});

test('gives no badge to old material that was only renamed', () => {
  assert.equal(getMaterialBadge({ version: 1, createdAt: subtractDays(8), updatedAt: now }, undefined, now), null);
});

const material = { title: 'Torque (बल आघूर्ण)', subject: 'Physics', chapter: 'Rotational Motion', text: '' };

for (const searchText of ['', 'TORQ', 'motion  torque', 'आघूर्ण', '(']) {
  test(`matches the search text "${searchText}"`, () => {
    assert.equal(matchesSearchText(material, searchText), true);
  });
}

test('requires every word of the search text', () => {
  assert.equal(matchesSearchText(material, 'torque chemistry'), false);
});
