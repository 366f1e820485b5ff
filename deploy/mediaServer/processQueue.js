import { openAsBlob } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { joinSegments } from './joinSegments.js';
import { listSegments } from './segments.js';

const REQUEST_TIMEOUT_MS = 60_000;
const SEGMENT_IDLE_MS = 15_000;
const MAX_ROOM_COUNT = 1000;

async function assertSuccess(response, description) {
  if (!response.ok) {
    throw new Error(`${description} returned status ${response.status}: ${await response.text()}`);
  }
}

async function callEndpoint({ hookUrl, secret }, action, input) {
  const response = await fetch(hookUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-recording-hook-secret': secret },
    body: JSON.stringify({ action, ...input }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await assertSuccess(response, `Action ${action}`);
  return response.json();
}

function removeDirectory(directory) {
  return rm(directory, { recursive: true, force: true });
}

async function deliverRecording(settings, recordingId, segments) {
  // The name is constant, so that a run removes whatever a killed run left.
  const workDirectory = join(settings.recordingsDirectory, 'work');
  await removeDirectory(workDirectory);
  await mkdir(workDirectory);

  try {
    const { path, durationSec } = await joinSegments(segments, workDirectory);
    const file = await openAsBlob(path);
    const { url, headers } = await callEndpoint(settings, 'createUpload', { recordingId, size: file.size });
    await assertSuccess(await fetch(url, { method: 'PUT', headers, body: file, redirect: 'error' }), 'The upload');
    await callEndpoint(settings, 'attachUpload', { recordingId, durationSec });
  } finally {
    await removeDirectory(workDirectory);
  }
}

/**
 * Delivers the recording of every ended class, and returns `[{ recordingId, error }]` with a null `error` for a success.
 * A room's segments are deleted only after its recording is attached or a teacher has deleted it.
 * `settings` is `{ hookUrl, secret, recordingsDirectory }`. Two runs must not overlap.
 */
export async function processQueue(settings, nowMs = Date.now()) {
  const roomsDirectory = join(settings.recordingsDirectory, 'live');
  await mkdir(roomsDirectory, { recursive: true });
  const roomIds = (await readdir(roomsDirectory)).slice(0, MAX_ROOM_COUNT);
  const { queuedRecordings, finishedRoomIds } = await callEndpoint(settings, 'listQueue', { roomIds });

  for (const roomId of roomIds.filter((localRoomId) => finishedRoomIds.includes(localRoomId))) {
    await removeDirectory(join(roomsDirectory, roomId));
  }

  const results = [];
  for (const { recordingId, roomId } of queuedRecordings) {
    const roomDirectory = join(roomsDirectory, roomId);
    try {
      const segments = await listSegments(roomDirectory);
      const isStillRecording = segments.some(({ modifiedAtMs }) => nowMs - modifiedAtMs < SEGMENT_IDLE_MS);
      if (!isStillRecording) {
        await deliverRecording(settings, recordingId, segments);
        await removeDirectory(roomDirectory);
        results.push({ recordingId, error: null });
      }
    } catch (error) {
      results.push({ recordingId, error });
      // If the report fails too, the recording stays queued for the next run.
      await callEndpoint(settings, 'reportFailure', { recordingId }).catch(() => {});
    }
  }
  return results;
}
