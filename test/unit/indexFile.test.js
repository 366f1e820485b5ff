// The emulator ignores firestore.indexes.json, so these tests apply the checks of a deployment.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

function listDuplicates(values) {
  return values.filter((value, valueIndex) => values.indexOf(value) !== valueIndex);
}

function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collectionGroup}: ${fieldTexts.join(', ')}`;
}

test('declares no composite index twice', () => {
  assert.deepEqual(listDuplicates(indexes.map(describeIndex)), []);
});

test('has no composite index with a single field', () => {
  assert.deepEqual(indexes.filter(({ fields }) => fields.length < 2).map(describeIndex), []);
});

test('repeats no field within a composite index', () => {
  assert.deepEqual(
    indexes.flatMap(({ fields }) => listDuplicates(fields.map(({ fieldPath }) => fieldPath))),
    [],
  );
});

test('overrides no field twice', () => {
  const overriddenFields = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  assert.deepEqual(listDuplicates(overriddenFields), []);
});
