// From Chromium's camera through MediaMTX, the recording hook, its endpoint and S3 to a student's player.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import express from 'express';
import { processQueue } from '../../deploy/mediaServer/processQueue.js';
import { listSegments, probeSegments } from '../../deploy/mediaServer/segments.js';
import { connectS3MediaStore } from '../../functions/adapters/s3MediaStore.js';
import { sumValues } from '../../functions/domain/arrays.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { createDownloadUrl } from '../../functions/features/media/mediaUrls.js';
import { handleRecordingHook } from '../../functions/features/recordings/hook.js';
import { getDocument, listDocuments } from '../../functions/runtime/documents.js';
import { db } from '../support/functions.js';
import { browser, createStreamedClass, createMediaContext, mediaMtx } from '../support/liveVideo/liveClass.js';
import { findFirstSoundSec } from '../support/liveVideo/mediaAnalysis.js';
import { listenOnLoopback } from '../support/loopbackServer.js';
import { HOOK_SECRET } from '../support/recordingFactories.js';
import { startSeaweedFs } from '../support/seaweedFs.js';
import { waitUntil } from '../support/waitUntil.js';

const seaweedFs = await startSeaweedFs();
after(() => seaweedFs.stopServer());
const s3MediaStore = connectS3MediaStore(seaweedFs.settings);

/** Runs the hook as its timer would, one minute after the class. */
async function runHook({ mediaStore = s3MediaStore, nowMs = Date.now() + MINUTE_MS } = {}) {
  const endpoint = await listenOnLoopback(
    express().post('/', express.json(), async (request, response) => {
      const { status, body = {} } = await handleRecordingHook(createMediaContext({ mediaStore }), request);
      response.status(status).json(body);
    }),
  );
  const settings = { hookUrl: endpoint.url, secret: HOOK_SECRET, recordingsDirectory: mediaMtx.recordingsDirectory };
  return processQueue(settings, nowMs).finally(endpoint.stopServer);
}

function listRoomSegments({ session }) {
  return listSegments(join(mediaMtx.recordingsDirectory, 'live', session.roomId));
}

/** Waits until the room has `segmentCount` segments of at least 3 s. */
function waitForSegments(liveClass, segmentCount) {
  return waitUntil(`${segmentCount} segments`, async () => {
    const segments = await probeSegments(await listRoomSegments(liveClass));
    return segments.filter(({ durationSec }) => durationSec >= 3).length >= segmentCount;
  });
}

async function holdShortClass() {
  const liveClass = await createStreamedClass();
  await liveClass.publishAs(liveClass.teacher);
  await waitForSegments(liveClass, 1);
  await liveClass.endClass();
  return liveClass;
}

async function getStudentUrl({ student, session }) {
  const { mediaUrl } = await getDocument(db, 'recordings', session.id);
  const context = createMediaContext({ caller: student, mediaStore: s3MediaStore });
  return (await createDownloadUrl(context, { path: mediaUrl })).url;
}

/** Seeks to `positionSec` in a video element and returns the `[red, green, blue]` average of that frame. */
async function readFrameColor(url, positionSec) {
  const { page } = await browser.openParticipant();
  return page.evaluate(
    async ([src, currentTime]) => {
      const video = Object.assign(document.createElement('video'), { crossOrigin: 'anonymous', src, currentTime });
      await video.play();
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(video, 0, 0, 1, 1);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [url, positionSec],
  );
}

test("a student plays the camera's picture from the middle of an ended class", async () => {
  const liveClass = await holdShortClass();

  await runHook();

  const [red, green, blue] = await readFrameColor(await getStudentUrl(liveClass), 2);
  assert.ok(green > red + 50 && green > blue + 50, `rgb(${[red, green, blue]}) is not the synthetic camera's green`);
});

test('a teacher who drops and reconnects gets one recording with both parts', async () => {
  const liveClass = await createStreamedClass();
  const droppedPublisher = await liveClass.publishAs(liveClass.teacher);
  await waitForSegments(liveClass, 1);
  await droppedPublisher.participant.page.close();
  await liveClass.publishAs(liveClass.teacher);
  await waitForSegments(liveClass, 2);
  await liveClass.endClass();
  const segments = await probeSegments(await listRoomSegments(liveClass));

  await runHook();

  const recordings = await listDocuments(db.collection('recordings'));
  const expectedSec = sumValues(segments.map(({ durationSec }) => durationSec));
  assert.equal(recordings.length, 1);
  assert.ok(
    Math.abs(recordings[0].durationSec - expectedSec) < 1.5,
    `${recordings[0].durationSec} s, expected ${expectedSec} s`,
  );
});

test("the recording of a silent teacher contains the speaker's sound", async () => {
  const liveClass = await createStreamedClass();
  await liveClass.publishAs(liveClass.teacher, { isMicrophoneEnabled: false });
  await waitForSegments(liveClass, 1);
  await liveClass.publishAs(liveClass.student, { streamName: await liveClass.allowStudent(liveClass.student) });
  await waitForSegments(liveClass, 2);
  await liveClass.endClass();

  await runHook();

  const firstSoundSec = await findFirstSoundSec(await getStudentUrl(liveClass));
  assert.ok(firstSoundSec > 2, `firstSoundSec (${firstSoundSec}) is not after the speaker was allowed`);
});

test('segments are deleted after their recording is attached', async () => {
  const liveClass = await holdShortClass();

  await runHook();

  assert.deepEqual(await listRoomSegments(liveClass), []);
});

test('a room that was written to just now is left for the next run', async () => {
  const liveClass = await holdShortClass();
  const [{ modifiedAtMs }] = await listRoomSegments(liveClass);

  assert.deepEqual(await runHook({ nowMs: modifiedAtMs }), []);
});

test('a refused upload keeps the segments, and the next run delivers them', async () => {
  const { session } = await holdShortClass();
  const misconfiguredStore = connectS3MediaStore({ ...seaweedFs.settings, secretAccessKey: 'incorrect' });
  const [failedResult] = await runHook({ mediaStore: misconfiguredStore });
  assert.ok(failedResult.error);

  const results = await runHook();

  assert.deepEqual(results, [{ recordingId: session.id, error: null }]);
  assert.equal((await getDocument(db, 'liveSessions', session.id)).recordingId, session.id);
});
