import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const IMPORT_PATTERN = /(?:from |import\(|import )'((?:@[\w-]+\/)?[a-z][\w-]*)[/']/g;

function readDependencies(packagePath) {
  return JSON.parse(readFileSync(packagePath, 'utf8')).dependencies;
}

test('functions/package.json lists exactly the packages that the server imports, at the tested versions', () => {
  const sourcePaths = readdirSync('functions', { recursive: true }).filter(
    (path) => path.endsWith('.js') && !path.startsWith('node_modules'),
  );
  const importedNames = sourcePaths.flatMap((path) =>
    [...readFileSync(`functions/${path}`, 'utf8').matchAll(IMPORT_PATTERN)].map(([, name]) => name),
  );
  const rootDependencies = readDependencies('package.json');

  assert.deepEqual(
    readDependencies('functions/package.json'),
    Object.fromEntries(importedNames.map((name) => [name, rootDependencies[name]])),
  );
});

test('the production entry point binds the secret to every endpoint', async () => {
  process.env.GCLOUD_PROJECT = 'demo-marigold';

  const endpoints = Object.entries(await import('../../functions/index.js'));

  assert.deepEqual(
    endpoints.filter(([, { __endpoint }]) => __endpoint.secretEnvironmentVariables?.[0].key !== 'MARIGOLD_SECRETS'),
    [],
  );
});
