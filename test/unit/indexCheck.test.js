import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertQueryIndexed } from '../../dev/indexCheck.js';

const activeCourses = { path: 'courses', where: [['active', '==', true]] };

test('accepts equality filters without a composite index', () => {
  assert.doesNotThrow(() =>
    assertQueryIndexed({
      path: 'courses',
      where: [
        ['title', '==', 'A'],
        ['active', '==', true],
      ],
    }),
  );
});

test('accepts a query that has a composite index', () => {
  assert.doesNotThrow(() => assertQueryIndexed({ ...activeCourses, orderBy: [['createdAt', 'desc']] }));
});

test('rejects a sort direction that the index lacks', () => {
  assert.throws(
    () => assertQueryIndexed({ ...activeCourses, orderBy: [['createdAt', 'asc']] }),
    /courses: active, createdAt$/,
  );
});

test('rejects a filter on a field that is exempt from indexing', () => {
  assert.throws(() => assertQueryIndexed({ path: 'rateLimits', where: [['expiresAt', '<', new Date()]] }), /expiresAt/);
});
