import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';
import { runExpo } from '../support/releaseProject.js';

// The Hermes compiler has no build for Arm Linux.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function listBundledSources(outputDirectory, platform) {
  const bundleDirectory = `${outputDirectory}/_expo/static/js/${platform}`;
  const mapFileName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(`${bundleDirectory}/${mapFileName}`, 'utf8')).sources;
}

before(() => runExpo(['export', '--platform=android', '--platform=ios', '--source-maps', ...BYTECODE_FLAGS]));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains the routes`, () => {
    assert.ok(listBundledSources('dist', platform).some((source) => source.endsWith('app/(auth)/sign-in.js')));
  });

  test(`the ${platform} bundle contains nothing from dev/, test/ or bench/`, () => {
    const projectSources = listBundledSources('dist', platform).filter((source) => !source.includes('node_modules/'));

    assert.deepEqual(
      projectSources.filter((source) => /^\/?(dev|test|bench)\//.test(source.replace(process.cwd(), ''))),
      [],
    );
  });
}

test('the phone dev entry bundles without the native modules that Expo Go lacks', async () => {
  await runExpo(['export', '--platform=android', '--source-maps', '--no-bytecode', '--no-minify'], 'dev/phone');

  assert.deepEqual(
    listBundledSources('dev/phone/dist', 'android').filter((source) =>
      /react-native-(webrtc|incall-manager)|expo-notifications/.test(source),
    ),
    [],
  );
});
