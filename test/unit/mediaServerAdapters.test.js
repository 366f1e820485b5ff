import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { jwtVerify } from 'jose';
import { createHookRecorder } from '../../functions/adapters/hookRecorder.js';
import { createMediaMtxServer } from '../../functions/adapters/mediaMtxServer.js';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const signingKey = { ...privateKey.export({ format: 'jwk' }), kid: 'test-key' };
const ENVIRONMENT = {
  MEDIA_SERVER_URL: 'https://live.invalid:8889',
  MEDIA_SERVER_API_URL: 'https://live.invalid:9997',
  MEDIA_SERVER_SIGNING_KEY: Buffer.from(JSON.stringify(signingKey)).toString('base64url'),
};

// A viewer's access needs no request to the media server.
function createViewerAccess(overrides, environment = ENVIRONMENT) {
  const request = { roomId: 'room', userId: 'student', publishStream: null, readStreams: ['teacher'], ...overrides };
  return createMediaMtxServer(environment).createAccess(request);
}

test('the media server is null without its address', () => {
  assert.equal(createMediaMtxServer({}), null);
});

test('a malformed signing key is reported without its value', () => {
  assert.throws(() => createMediaMtxServer({ ...ENVIRONMENT, MEDIA_SERVER_SIGNING_KEY: 'c2VjcmV0' }), {
    message: 'Setting MEDIA_SERVER_SIGNING_KEY does not contain valid JSON',
  });
});

test("a viewer's token permits reading the listed stream only", async () => {
  const { payload } = await jwtVerify((await createViewerAccess()).token, publicKey);

  assert.deepEqual(payload.mediamtx_permissions, [{ action: 'read', path: 'live/room/teacher' }]);
});

test('a token has expired after 61 s', async () => {
  const { token } = await createViewerAccess();

  const verification = jwtVerify(token, publicKey, { currentDate: new Date(Date.now() + 61_000) });

  await assert.rejects(verification, { code: 'ERR_JWT_EXPIRED' });
});

for (const roomId of [undefined, '', '../other', '.*']) {
  test(`no token is signed for roomId ${JSON.stringify(roomId)}`, async () => {
    await assert.rejects(createViewerAccess({ roomId }), /do not form a stream path/);
  });
}

test('there are no ICE servers by default', async () => {
  assert.deepEqual((await createViewerAccess()).iceServers, []);
});

test('ICE servers come from the setting', async () => {
  const iceServers = [{ urls: 'turns:turn.invalid:443', username: 'marigold', credential: 'secret' }];

  const access = await createViewerAccess({}, { ...ENVIRONMENT, MEDIA_SERVER_ICE_SERVERS: JSON.stringify(iceServers) });

  assert.deepEqual(access.iceServers, iceServers);
});

test('the recorder is null without its secret', () => {
  assert.equal(createHookRecorder({}), null);
});

test('the recorder refuses a short secret', () => {
  assert.throws(() => createHookRecorder({ RECORDING_HOOK_SECRET: 'short' }), /at least 32 characters/);
});
