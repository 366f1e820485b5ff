import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createCheckout } from '../../functions/adapters/checkout.js';
import { createMediaMtxServer } from '../../functions/adapters/mediaMtxServer.js';
import { createS3MediaStore } from '../../functions/adapters/s3MediaStore.js';
import { redactContactDetails } from '../../functions/runtime/logger.js';

const TRACKER_WORDS = [
  ...[
    'ads?',
    'admob',
    'adjust',
    'advertising',
    'applovin',
    'appsflyer',
    'fbads',
    'fbsdk',
    'idfa',
    'inmobi',
    'ironsource',
  ],
  ...[
    'amplitude',
    'analytics',
    'appcenter',
    'branch',
    'braze',
    'bugsnag',
    'clevertap',
    'crashlytics',
    'datadog',
    'flurry',
  ],
  ...[
    'insights',
    'logrocket',
    'mixpanel',
    'moengage',
    'onesignal',
    'posthog',
    'segment',
    'sentry',
    'tracking',
    'webengage',
  ],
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

for (const phone of ['+919000000001', '90000 00001', '+91 (900) 000-0001', '900.000.0001']) {
  test(`the logger redacts the phone ${phone}`, () =>
    assert.equal(redactContactDetails(`to ${phone}!`), 'to [phone]!'));
}

test('the logger redacts an e-mail address', () => {
  assert.equal(redactContactDetails('from <om.rao+jee@example.co.in>'), 'from <[e-mail]>');
});

test('the logger redacts the fields of an error', () => {
  const script = `
    import { logError } from './functions/runtime/logger.js';
    logError('Failed', Object.assign(new Error('No route to +919000000001'), { rejected: ['om@example.com'] }));`;

  const { stderr } = spawnSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' });

  assert.match(stderr, /No route to \[phone\].*rejected: \[ '\[e-mail\]' \]/);
});

test('the server logs only through the redacting logger', () => {
  const loggingPaths = listSourcesMatching(/\bconsole\.\w+|firebase-functions\/logger/, ['functions']);

  assert.deepEqual(loggingPaths, ['functions/runtime/logger.js']);
});

const MEDIA_SERVER_SETTINGS = { MEDIA_SERVER_URL: 'https://live.example', MEDIA_SERVER_SIGNING_KEY: 'key' };
const ADDRESS_SETTINGS = [
  ['S3_ENDPOINT', createS3MediaStore, {}],
  ['MEDIA_SERVER_URL', createMediaMtxServer, MEDIA_SERVER_SETTINGS],
  ['MEDIA_SERVER_API_URL', createMediaMtxServer, MEDIA_SERVER_SETTINGS],
  ['CHECKOUT_URL', createCheckout, { CHECKOUT_ORDER_KEY: 'a'.repeat(64), CHECKOUT_RESULT_KEY: 'b'.repeat(64) }],
];

for (const [settingName, createAdapter, otherSettings] of ADDRESS_SETTINGS) {
  test(`${settingName} must use TLS`, () => {
    const environment = { ...otherSettings, [settingName]: 'http://service.example' };

    assert.throws(() => createAdapter(environment), new RegExp(`${settingName} must be an https address`));
  });
}
