import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TYPES_BY_CATEGORY } from '../../functions/domain/notifications.js';

const CATALOGUE_PATHS = readdirSync('src/locales/en')
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => `src/locales/en/${fileName}`);
const NOTIFICATION_CATALOGUE_PATH = 'functions/features/notifications/locales/en.json';

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function readCatalogue(path) {
  return flattenCatalogue(JSON.parse(readFileSync(path, 'utf8')));
}

/** Maps each key to its interpolation names. `count` is omitted, because a language can spell a number out. */
function getPlaceholdersByKey(path) {
  const listPlaceholders = (text) => [...new Set(text.match(/{{(?!count)\w+/g))].sort();
  return Object.fromEntries(readCatalogue(path).map(([key, text]) => [key, listPlaceholders(text)]));
}

function listMatchesInSources(directory, pattern) {
  const filePaths = readdirSync(directory, { recursive: true }).filter((path) =>
    /^(?!node_modules).*(?<!\.test)\.js$/.test(path),
  );
  return filePaths.flatMap((path) =>
    [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)].map(([, match]) => match),
  );
}

const englishKeys = CATALOGUE_PATHS.flatMap(readCatalogue).map(([key]) => key);

function isUndefinedKey(key) {
  return !englishKeys.some((definedKey) => definedKey === key || definedKey.startsWith(`${key}_`));
}

for (const englishPath of [...CATALOGUE_PATHS, NOTIFICATION_CATALOGUE_PATH]) {
  test(`the Hindi catalogue has the keys and placeholders of ${englishPath}`, () => {
    assert.deepEqual(
      getPlaceholdersByKey(englishPath.replace('locales/en', 'locales/hi')),
      getPlaceholdersByKey(englishPath),
    );
  });
}

test('no key is defined in two catalogues', () => {
  assert.deepEqual(
    englishKeys.filter((key, keyIndex) => englishKeys.indexOf(key) !== keyIndex),
    [],
  );
});

test('every literal key in the app is defined', () => {
  assert.deepEqual(listMatchesInSources('src', /\bt\('([\w.-]+)'/g).filter(isUndefinedKey), []);
});

test('every notification type has a text', () => {
  const catalogue = JSON.parse(readFileSync(NOTIFICATION_CATALOGUE_PATH, 'utf8'));

  assert.deepEqual(Object.keys(catalogue).sort(), Object.values(TYPES_BY_CATEGORY).flat().sort());
});
