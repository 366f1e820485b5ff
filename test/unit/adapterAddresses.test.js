import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCheckout } from '../../functions/adapters/checkout.js';
import { createMediaMtxServer } from '../../functions/adapters/mediaMtxServer.js';
import { createS3MediaStore } from '../../functions/adapters/s3MediaStore.js';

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
