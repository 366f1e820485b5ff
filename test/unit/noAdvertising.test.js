import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const TRACKER_WORDS = [
  'adjust',
  'admob',
  'ads?',
  'advertising',
  'amplitude',
  'analytics',
  'appcenter',
  'applovin',
  'appsflyer',
  'branch',
  'braze',
  'bugsnag',
  'clevertap',
  'crashlytics',
  'datadog',
  'fbads',
  'fbsdk',
  'flurry',
  'idfa',
  'inmobi',
  'insights',
  'ironsource',
  'logrocket',
  'mixpanel',
  'moengage',
  'onesignal',
  'posthog',
  'segment',
  'sentry',
  'tracking',
  'webengage',
];
const TRACKER_PATTERN = new RegExp(`\\b(${TRACKER_WORDS.join('|')})\\b`);

// The `firebase` package depends on these. They reach a bundle only through an import, which another test forbids.
const FIREBASE_DEPENDENCIES = ['@firebase/analytics', '@firebase/analytics-compat', '@firebase/analytics-types'];

function listSourcesMatching(pattern, directories = ['app', 'src', 'functions']) {
  return directories
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`))
    .concat('index.js', 'registerApp.js')
    .filter((path) => path.endsWith('.js') && !/node_modules|\.test\.js$/.test(path))
    .filter((path) => pattern.test(readFileSync(path, 'utf8')));
}

test('the tracker pattern matches known SDKs', () => {
  const sdkNames = [
    'react-native-google-mobile-ads',
    '@react-native-firebase/analytics',
    '@sentry/core',
    'expo-insights',
  ];

  assert.deepEqual(
    sdkNames.filter((name) => !TRACKER_PATTERN.test(name)),
    [],
  );
});

test('the lockfile has no advertising or analytics SDK', () => {
  const packagePaths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  const packageNames = packagePaths.map((path) => path.split('node_modules/').at(-1));

  assert.deepEqual(
    packageNames.filter((name) => TRACKER_PATTERN.test(name) && !FIREBASE_DEPENDENCIES.includes(name)),
    [],
  );
});

test('no source imports Firebase Analytics or Performance', () => {
  assert.deepEqual(listSourcesMatching(/firebase\/(compat|analytics|performance)/), []);
});

test('Android blocks the advertising id and the unused permissions that libraries request', () => {
  const { blockedPermissions } = JSON.parse(readFileSync('app.json', 'utf8')).expo.android;
  const expectedPermissions = [
    'com.google.android.gms.permission.AD_ID',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.ACCESS_ADSERVICES_AD_ID',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
  ];

  assert.deepEqual(
    expectedPermissions.filter((permission) => !blockedPermissions.includes(permission)),
    [],
  );
});

test('the server logs only through the redacting logger', () => {
  const loggingPaths = listSourcesMatching(/\bconsole\.\w+|firebase-functions\/logger/, ['functions']);

  assert.deepEqual(loggingPaths, ['functions/runtime/logger.js']);
});
