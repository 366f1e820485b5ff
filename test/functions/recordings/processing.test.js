import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHookRecorder } from '../../../functions/adapters/hookRecorder.js';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { handleRecordingHook, MAX_FAILURE_COUNT } from '../../../functions/features/recordings/hook.js';
import { failStaleRecordings, markRecordingProcessing } from '../../../functions/features/recordings/processing.js';
import { deleteRecording, retryRecording } from '../../../functions/features/recordings/recordings.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createSession } from '../../support/liveClassFactories.js';
import { createClassRecording, HOOK_SECRET } from '../../support/recordingFactories.js';

const recorder = createHookRecorder({ RECORDING_HOOK_SECRET: HOOK_SECRET });

function callHook(body, headers = { 'x-recording-hook-secret': HOOK_SECRET }) {
  return handleRecordingHook(createContext({ recorder }), { headers, body });
}

async function createEndedSession(fields) {
  const { teacher, batch } = await createBatchWithMembers(db);
  return createSession(db, { batch, teacher, status: 'ended', ...fields });
}

async function createFixture(fields) {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  const { id } = await createClassRecording(db, { batch, teacher, ...fields });
  return { teacher, student, recordingId: id };
}

async function getStatus(recordingId) {
  return (await getDocument(db, 'recordings', recordingId))?.status;
}

async function uploadFile(recordingId) {
  const { body: upload } = await callHook({ action: 'createUpload', recordingId, size: 5 });
  await fetch(upload.url, { method: 'PUT', headers: upload.headers, body: 'video' });
}

test('an ended class is queued for the hook', async () => {
  const session = await createEndedSession();

  await markRecordingProcessing(createContext({ recorder }), session);

  const { body } = await callHook({ action: 'listQueue', roomIds: [] });
  assert.deepEqual(body.queuedRecordings, [{ recordingId: session.id, roomId: session.roomId }]);
});

test('an institute without a recorder gets no recording', async () => {
  const session = await createEndedSession();

  await markRecordingProcessing(createContext({ recorder: null }), session);

  assert.equal(await getStatus(session.id), undefined);
});

test('the stand-in recorder attaches a stored video', async () => {
  const session = await createEndedSession();
  const context = createContext();

  await markRecordingProcessing(context, session);

  const { mediaUrl, size } = await getDocument(db, 'recordings', session.id);
  assert.deepEqual(await context.mediaStore.getFileInfo(mediaUrl), { size, contentType: 'video/mp4' });
});

test('finalizing a class again leaves its ready recording unchanged', async () => {
  const session = await createEndedSession();
  await markRecordingProcessing(createContext(), session);

  await markRecordingProcessing(createContext({ recorder }), session);

  assert.equal(await getStatus(session.id), 'ready');
});

test('finalizing a class again does not restore a deleted recording', async () => {
  const session = await createEndedSession({ recordingDeletedAt: new Date() });

  await markRecordingProcessing(createContext({ recorder }), session);

  assert.equal(await getStatus(session.id), undefined);
});

for (const [description, headers] of Object.entries({
  no: {},
  'an incorrect': { 'x-recording-hook-secret': 'guess' },
})) {
  test(`the endpoint refuses a request with ${description} secret`, async () => {
    assert.equal((await callHook({ action: 'listQueue', roomIds: [] }, headers)).status, 401);
  });
}

test('the endpoint refuses an unknown action', async () => {
  assert.equal((await callHook({ action: 'constructor' })).status, 400);
});

test('attaching an upload links the recording to its class', async () => {
  const { recordingId } = await createFixture();
  await uploadFile(recordingId);

  await callHook({ action: 'attachUpload', recordingId, durationSec: 3600 });

  assert.equal(await getStatus(recordingId), 'ready');
  assert.equal((await getDocument(db, 'liveSessions', recordingId)).recordingId, recordingId);
});

test('an upload that never arrived is not attached', async () => {
  const { recordingId } = await createFixture();
  await callHook({ action: 'createUpload', recordingId, size: 5 });

  await callHook({ action: 'attachUpload', recordingId, durationSec: 3600 });

  assert.equal(await getStatus(recordingId), 'processing');
});

test("a second attempt deletes the first attempt's file", async () => {
  const { teacher, recordingId } = await createFixture();
  await uploadFile(recordingId);

  await uploadFile(recordingId);

  assert.equal((await createContext().mediaStore.listPaths(`users/${teacher.id}/`)).length, 1);
});

test('a ready recording gets no new upload URL', async () => {
  const { recordingId } = await createFixture({ status: 'ready' });

  assert.equal((await callHook({ action: 'createUpload', recordingId, size: 5 })).status, 400);
});

test('a first failure leaves the recording queued', async () => {
  const { recordingId } = await createFixture();

  await callHook({ action: 'reportFailure', recordingId });

  assert.equal(await getStatus(recordingId), 'processing');
});

test('the last allowed failure fails the recording', async () => {
  const { recordingId } = await createFixture({ failureCount: MAX_FAILURE_COUNT - 1 });

  await callHook({ action: 'reportFailure', recordingId });

  assert.equal(await getStatus(recordingId), 'failed');
});

test('a failure report after a lost attachUpload response leaves the recording ready', async () => {
  const { recordingId } = await createFixture({ status: 'ready' });

  await callHook({ action: 'reportFailure', recordingId });

  assert.equal(await getStatus(recordingId), 'ready');
});

test('the segments of a failed recording and of an unknown room are kept', async () => {
  const { recordingId } = await createFixture({ status: 'failed' });

  const { body } = await callHook({ action: 'listQueue', roomIds: [recordingId, 'unknown'] });

  assert.deepEqual(body.finishedRoomIds, []);
});

test('the segments of a deleted recording are no longer needed', async () => {
  const { teacher, recordingId } = await createFixture({ status: 'failed' });

  await deleteRecording(createContext({ caller: teacher }), { recordingId });

  const { body } = await callHook({ action: 'listQueue', roomIds: [recordingId] });
  assert.deepEqual(body.finishedRoomIds, [recordingId]);
});

test('a teacher queues a failed recording again', async () => {
  const { teacher, recordingId } = await createFixture({ status: 'failed', failureCount: MAX_FAILURE_COUNT });

  await retryRecording(createContext({ caller: teacher, recorder }), { recordingId });

  const { status, failureCount } = await getDocument(db, 'recordings', recordingId);
  assert.deepEqual({ status, failureCount }, { status: 'processing', failureCount: 0 });
});

test('a retry leaves a ready recording ready', async () => {
  const { teacher, recordingId } = await createFixture({ status: 'ready' });

  await retryRecording(createContext({ caller: teacher, recorder }), { recordingId });

  assert.equal(await getStatus(recordingId), 'ready');
});

test('a student cannot retry a recording', async () => {
  const { student, recordingId } = await createFixture({ status: 'failed' });

  await assertRejectsWithReason(
    retryRecording(createContext({ caller: student }), { recordingId }),
    'permission-denied',
  );
});

test('only a recording that has been queued for more than 12 hours is failed', async () => {
  const staleFixture = await createFixture({ queuedAt: new Date(Date.now() - 13 * HOUR_MS) });
  const recentFixture = await createFixture({ queuedAt: new Date(Date.now() - 11 * HOUR_MS) });

  await failStaleRecordings(createContext());

  assert.deepEqual(
    [await getStatus(staleFixture.recordingId), await getStatus(recentFixture.recordingId)],
    ['failed', 'processing'],
  );
});
