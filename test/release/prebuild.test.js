import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from '../support/releaseProject.js';

const projectDirectory = mkdtempSync(join(tmpdir(), 'marigold-prebuild-'));

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function listAndroidPermissions({ isBlocked }) {
  const elements = readProjectFile('android/app/src/main/AndroidManifest.xml').match(/<uses-permission [^>]+>/g);
  const selectedElements = elements.filter((element) => element.includes('tools:node="remove"') === isBlocked);
  return selectedElements.map((element) => element.match(/android:name="[\w.]+\.(\w+)"/)[1]).sort();
}

function getIosPurposeStrings() {
  const matches = readProjectFile('ios/Marigold/Info.plist').matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g,
  );
  return Object.fromEntries([...matches].map(([, resourceName, purpose]) => [resourceName, purpose]));
}

before(async () => {
  for (const path of ['app.json', 'app.config.js', 'package.json', 'index.js', 'assets']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("the app's Android manifest requests only the permissions in use", () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: false }), [
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

for (const permission of ['AD_ID', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES']) {
  test(`the Android manifest blocks ${permission} for every library`, () => {
    assert.ok(listAndroidPermissions({ isBlocked: true }).includes(permission));
  });
}

test('the Android manifest allows no cleartext traffic', () => {
  assert.doesNotMatch(readProjectFile('android/app/src/main/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
});

test('iOS asks only for the camera, the microphone and photos', () => {
  assert.deepEqual(Object.keys(getIosPurposeStrings()).sort(), ['Camera', 'Microphone', 'PhotoLibrary']);
});

test("no iOS purpose string is a library's default", () => {
  assert.deepEqual(
    Object.values(getIosPurposeStrings()).filter((purpose) => !purpose.startsWith('Marigold ')),
    [],
  );
});
