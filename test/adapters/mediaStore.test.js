// One contract, run against the in-memory stand-in and against the S3 adapter with a real SeaweedFS.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import express from 'express';
import { createFakeMediaStore } from '../../dev/fakes/server/fakeMediaStore.js';
import { createMediaRouter } from '../../dev/server/mediaRouter.js';
import { connectS3MediaStore, createS3MediaStore } from '../../functions/adapters/s3MediaStore.js';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { listenOnLoopback } from '../support/loopbackServer.js';
import { generateMediaPath } from '../support/materialFactories.js';
import { startSeaweedFs } from '../support/seaweedFs.js';

const CONTENT = '%PDF-1.7 contract';
const FILE_INFO = { size: CONTENT.length, contentType: 'application/pdf' };

let mediaStore;

function generatePath(authorId = randomUUID()) {
  return generateMediaPath({ id: authorId }, 'material', 'batch', 'pdf');
}

/** Sends a PUT to a URL that was presigned for `FILE_INFO`, and returns the status. */
async function putFile(path, { body = CONTENT, headerOverrides } = {}) {
  const { url, headers } = await mediaStore.createUploadUrl({ path, ...FILE_INFO });
  return (await fetch(url, { method: 'PUT', headers: { ...headers, ...headerOverrides }, body })).status;
}

async function storeFile(path = generatePath()) {
  assert.equal(await putFile(path), 200);
  return path;
}

async function downloadText(path, options) {
  return (await fetch(await mediaStore.createDownloadUrl(path), options)).text();
}

function declareContractTests() {
  test('downloads the uploaded bytes', async () => {
    assert.equal(await downloadText(await storeFile()), CONTENT);
  });

  test('serves a byte range, for seeking and resuming', async () => {
    assert.equal(await downloadText(await storeFile(), { headers: { range: 'bytes=9-' } }), 'contract');
  });

  test('reports the size and type of a file', async () => {
    assert.deepEqual(await mediaStore.getFileInfo(await storeFile()), FILE_INFO);
  });

  test('responds with 404 for a missing file', async () => {
    assert.equal((await fetch(await mediaStore.createDownloadUrl(generatePath()))).status, 404);
  });

  test('refuses one byte more than the authorized size', async () => {
    assert.equal(await putFile(generatePath(), { body: `${CONTENT}!` }), 403);
  });

  test('refuses another type than the authorized one', async () => {
    assert.equal(await putFile(generatePath(), { headerOverrides: { 'content-type': 'text/html' } }), 403);
  });

  test('refuses to overwrite a file', async () => {
    const path = await storeFile();

    assert.equal(await putFile(path, { body: CONTENT.toUpperCase() }), 412);
    assert.equal(await downloadText(path), CONTENT);
  });

  test('makes a copy that outlives its source', async () => {
    const [sourcePath, targetPath] = [await storeFile(), generatePath()];

    await mediaStore.copyFile(sourcePath, targetPath);
    await mediaStore.deleteFile(sourcePath);

    assert.equal(await downloadText(targetPath), CONTENT);
    assert.deepEqual(await mediaStore.getFileInfo(targetPath), FILE_INFO);
  });

  test('rejects a copy of a missing file', async () => {
    await assert.rejects(mediaStore.copyFile(generatePath(), generatePath()));
  });

  test('deletes a file, also when asked twice', async () => {
    const path = await storeFile();

    await mediaStore.deleteFile(path);
    await mediaStore.deleteFile(path);

    assert.equal(await mediaStore.getFileInfo(path), null);
  });

  test("lists every path under one user's prefix", async () => {
    const authorId = randomUUID();
    const paths = await Promise.all(Array.from({ length: 5 }, () => storeFile(generatePath(authorId))));
    await storeFile(generatePath(`${authorId}0`));

    assert.deepEqual((await mediaStore.listPaths(`users/${authorId}/`)).sort(), paths.sort());
  });

  test('lists nothing for a user without files', async () => {
    assert.deepEqual(await mediaStore.listPaths('users/nobody/'), []);
  });
}

describe('the in-memory stand-in', () => {
  let server;

  before(async () => {
    server = await listenOnLoopback(express().use('/media', createMediaRouter()));
    mediaStore = createFakeMediaStore({ standInUrl: server.url });
  });
  after(() => server.stopServer());

  declareContractTests();
});

describe('the S3 adapter with SeaweedFS', () => {
  let seaweedFs;

  before(async () => {
    seaweedFs = await startSeaweedFs();
    mediaStore = connectS3MediaStore({ ...seaweedFs.settings, listPageSize: 2 });
  });
  after(() => seaweedFs?.stopServer());

  declareContractTests();

  test('refuses a URL without its signature', async () => {
    const url = await mediaStore.createDownloadUrl(await storeFile());

    assert.equal((await fetch(url.split('?')[0])).status, 403);
  });

  test("refuses one file's signature on another file's path", async () => {
    const [ownPath, otherPath] = [await storeFile(), await storeFile()];
    const url = await mediaStore.createDownloadUrl(ownPath);

    assert.equal((await fetch(url.replace(ownPath, otherPath))).status, 403);
  });

  test('refuses an upload that omits the no-overwrite header', async () => {
    const { url } = await mediaStore.createUploadUrl({ path: await storeFile(), ...FILE_INFO });

    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'content-type': FILE_INFO.contentType },
      body: CONTENT,
    });

    assert.equal(response.status, 403);
  });

  test('refuses a URL that was signed an hour ago', async ({ mock }) => {
    const path = await storeFile();
    mock.timers.enable({ apis: ['Date'], now: Date.now() - HOUR_MS });
    const url = await mediaStore.createDownloadUrl(path);
    mock.timers.reset();

    assert.equal((await fetch(url)).status, 403);
  });
});

describe('the S3 settings', () => {
  test('disable storage when S3_ENDPOINT is absent', () => {
    assert.equal(createS3MediaStore({}), null);
  });

  test('name a missing setting', () => {
    assert.throws(() => createS3MediaStore({ S3_ENDPOINT: 'https://storage.invalid' }), /S3_BUCKET/);
  });
});
