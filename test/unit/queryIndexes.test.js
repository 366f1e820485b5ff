import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertQueryIndexed } from '../../dev/indexCheck.js';
import { DYNAMIC_QUERIES } from '../support/queries/dynamicQueries.js';
import { findQueries } from '../support/queries/findQueries.js';
import { getModule, parseModule } from '../support/queries/sourceModules.js';

const SOURCE_DIRECTORIES = ['src', 'functions/adapters', 'functions/features', 'functions/runtime', 'deploy'];

function findProductQueries() {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((filePath) => `${directory}/${filePath}`),
  );
  const queryFilePaths = filePaths.filter(
    (filePath) => filePath.endsWith('.js') && /\b(where|orderBy|sum)\b/.test(readFileSync(filePath, 'utf8')),
  );
  return findQueries(queryFilePaths.map(getModule));
}

function findQueriesInText(text) {
  return findQueries([parseModule('sample.js', text)]);
}

function listIndexErrors(queries) {
  return queries.flatMap(({ location, source }) => {
    try {
      assertQueryIndexed(source);
      return [];
    } catch (error) {
      return `${location}: ${error.message}`;
    }
  });
}

test('every query in the app and the functions has an index', () => {
  const { queries } = findProductQueries();

  assert.ok(queries.length > 100);
  assert.deepEqual(listIndexErrors(queries), []);
});

test('DYNAMIC_QUERIES lists exactly the queries that are built from run-time values', () => {
  assert.deepEqual(findProductQueries().unresolvedLocations.sort(), Object.keys(DYNAMIC_QUERIES).sort());
});

test('every form of a dynamic query has an index', () => {
  const queries = Object.entries(DYNAMIC_QUERIES).flatMap(([location, sources]) =>
    sources.map((source) => ({ location, source })),
  );

  assert.deepEqual(listIndexErrors(queries), []);
});

test('detects a missing index in one branch of an app query', () => {
  const { queries } = findQueriesInText(`
    function useTests(title) {
      return useCollection({ path: 'tests', where: title ? [['title', '==', title]] : [], orderBy: [['endAt', 'asc']] });
    }`);

  assert.match(listIndexErrors(queries).join(), /^sample.js useTests: .* tests: title, endAt$/);
});

test('detects a missing index in a server query that extends another function', () => {
  const { queries } = findQueriesInText(`
    function buildQuery(db, field) {
      return db.collection('tests').where(field, '==', 1);
    }
    const listTests = (db) => buildQuery(db, 'title').orderBy('endAt').get();`);

  assert.match(listIndexErrors(queries).join(), /^sample.js listTests: .* tests: title, endAt$/);
});

test('reports a query whose field is a run-time value', () => {
  const { unresolvedLocations } = findQueriesInText(`
    const listTests = (db, input) => db.collection('tests').orderBy(input.field).get();`);

  assert.deepEqual(unresolvedLocations, ['sample.js listTests']);
});
