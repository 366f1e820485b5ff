import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { loadScenes } from '../../dev/browser/scenes.js';

function buildRoutePattern(routeFile) {
  const path = routeFile
    .replace(/\([^)]+\)\//g, '')
    .replace(/(\/index)?\.js$/, '')
    .replace(/\[\w+\]/g, '[^/?]+');
  return new RegExp(`^/${path}(\\?|$)`);
}

test('every route has a screenshot scene', async () => {
  const scenePaths = (await loadScenes()).map(({ path, finalPath = path }) => finalPath);
  const routeFiles = readdirSync('app', { recursive: true }).filter((filePath) =>
    /^\(.*\/[^_/][^/]*\.js$/.test(filePath),
  );

  assert.deepEqual(
    routeFiles.filter((routeFile) => !scenePaths.some((path) => buildRoutePattern(routeFile).test(path))),
    [],
  );
});
