import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putSeedFile } from '../../../dev/seed/mediaFiles.js';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { createUploadUrl, HOURLY_UPLOAD_LIMITS } from '../../../functions/features/media/mediaUrls.js';
import { assertUploadedFiles } from '../../../functions/features/media/uploadedFiles.js';
import { createBatchWithMembers } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { generateMediaPath } from '../../support/materialFactories.js';

async function createUploadFixture(extension = 'pdf') {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  return {
    student,
    context: createContext({ caller: teacher }),
    target: { scope: 'material', parentId: batch.id },
    path: generateMediaPath(teacher, 'material', batch.id, extension),
  };
}

async function createStoredFileFixture() {
  const upload = await createUploadFixture();
  await putSeedFile(upload.context, { path: upload.path, contentType: 'application/pdf', bytes: Buffer.from('%PDF') });
  return upload;
}

const SIZE_LIMITS = [
  { extension: 'pdf', size: 20 * 1024 ** 2, limit: '20 MB' },
  { extension: 'mp4', size: 2 * 1024 ** 3, limit: '2 GB' },
];

for (const { extension, size, limit } of SIZE_LIMITS) {
  test(`presigns a .${extension} file of exactly ${limit}`, async () => {
    const { context, path } = await createUploadFixture(extension);

    const { url } = await createUploadUrl(context, { path, size });

    assert.ok(url.includes(path));
  });

  test(`refuses a .${extension} file of ${limit} plus one byte, and names the limit`, async () => {
    const { context, path } = await createUploadFixture(extension);

    await assert.rejects(createUploadUrl(context, { path, size: size + 1 }), {
      details: { reason: 'file-above-limit', limit },
    });
  });
}

for (const size of [0, -1, 1.5, '100']) {
  test(`refuses the size ${JSON.stringify(size)}`, async () => {
    const { context, path } = await createUploadFixture();

    await assertRejectsWithReason(createUploadUrl(context, { path, size }), 'invalid-input');
  });
}

test('refuses an unsupported file type', async () => {
  const { context, path } = await createUploadFixture('html');

  await assertRejectsWithReason(createUploadUrl(context, { path, size: 1 }), 'invalid-input');
});

test('refuses an upload after the hourly limit', async () => {
  const { context, path } = await createUploadFixture();
  const counter = { count: HOURLY_UPLOAD_LIMITS.teacher, expiresAt: new Date(Date.now() + HOUR_MS) };
  await db.doc(`rateLimits/upload-${context.caller.id}`).set(counter);

  await assertRejectsWithReason(createUploadUrl(context, { path, size: 1 }), 'rate-limited');
});

test('reports storage without settings as unavailable', async () => {
  const { context, path } = await createUploadFixture();

  await assertRejectsWithReason(
    createUploadUrl({ ...context, mediaStore: null }, { path, size: 1 }),
    'service-unavailable',
  );
});

test('returns the stored size and type of an attached file', async () => {
  const { context, path, target } = await createStoredFileFixture();

  assert.deepEqual(await assertUploadedFiles(context, [path], target), [
    { path, size: 4, contentType: 'application/pdf' },
  ]);
});

test('refuses an 11th attached file, and names the limit', async () => {
  const { context, path, target } = await createStoredFileFixture();

  await assert.rejects(assertUploadedFiles(context, Array(11).fill(path), target), {
    details: { reason: 'too-many-files', limit: 10 },
  });
});

test('refuses to attach a file that was never uploaded', async () => {
  const { context, path, target } = await createUploadFixture();

  await assertRejectsWithReason(assertUploadedFiles(context, [path], target), 'file-not-uploaded');
});

test("refuses to attach another user's file", async () => {
  const { context, path, target, student } = await createStoredFileFixture();

  await assertRejectsWithReason(
    assertUploadedFiles({ ...context, caller: student }, [path], target),
    'permission-denied',
  );
});

test('refuses to attach a file that was uploaded for another document', async () => {
  const { context, path, target } = await createStoredFileFixture();

  await assertRejectsWithReason(
    assertUploadedFiles(context, [path], { ...target, parentId: 'other' }),
    'permission-denied',
  );
});
