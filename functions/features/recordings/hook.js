// The server side of deploy/mediaServer/recordingHook.js.
import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import { splitIntoChunks } from '../../domain/arrays.js';
import { buildMediaPath, MAX_VIDEO_BYTES } from '../../domain/mediaPaths.js';
import { MAX_IN_FILTER_VALUE_COUNT } from '../../domain/queryLimits.js';
import { recordingIdSchema } from '../../domain/recordings.js';
import { idSchema } from '../../domain/schemas.js';
import { getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getRequiredService } from '../../runtime/settings.js';
import { markRecordingReady, buildQueuedRecordingsQuery } from './processing.js';

export const MAX_FAILURE_COUNT = 5;

const QUEUE_PAGE_SIZE = 20;

const listQueueSchema = v.object({ roomIds: v.pipe(v.array(v.pipe(v.string(), v.maxLength(255))), v.maxLength(1000)) });
const createUploadSchema = v.object({
  recordingId: idSchema,
  size: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_VIDEO_BYTES)),
});
const attachUploadSchema = v.object({ recordingId: idSchema, durationSec: v.pipe(v.number(), v.gtValue(0)) });

function assertQueued({ id, status }) {
  if (status !== 'processing') {
    throw new HttpsError('failed-precondition', `Recording ${id} has status ${status}, expected processing`);
  }
}

/** `finishedRoomIds` are those of `roomIds` whose segments are no longer needed. */
async function listQueue({ db }, input) {
  const { roomIds } = parseInput(listQueueSchema, input);
  const recordings = await listDocuments(buildQueuedRecordingsQuery(db).limit(QUEUE_PAGE_SIZE));
  const sessionChunks = await Promise.all(
    splitIntoChunks(roomIds, MAX_IN_FILTER_VALUE_COUNT).map((chunk) =>
      listDocuments(db.collection('liveSessions').where('roomId', 'in', chunk)),
    ),
  );

  const finishedSessions = sessionChunks.flat().filter((session) => session.recordingId || session.recordingDeletedAt);
  return {
    queuedRecordings: recordings.map(({ id, roomId }) => ({ recordingId: id, roomId })),
    finishedRoomIds: finishedSessions.map(({ roomId }) => roomId),
  };
}

/** Returns `{ url, headers }`. A stored file cannot be overwritten, so each attempt gets a new path. */
async function createUpload(context, input) {
  const { db } = context;
  const { recordingId, size } = parseInput(createUploadSchema, input);
  const recording = await getRequiredDocument(db, 'recordings', recordingId);
  assertQueued(recording);

  const mediaStore = getRequiredService(context, 'mediaStore');
  if (recording.uploadPath) {
    await mediaStore.deleteFile(recording.uploadPath);
  }
  const path = buildMediaPath({
    authorId: recording.teacherId,
    scope: 'recording',
    parentId: recording.batchId,
    fileName: `${randomUUID()}.mp4`,
  });
  await db.doc(`recordings/${recordingId}`).update({ uploadPath: path });
  return mediaStore.createUploadUrl({ path, size, contentType: 'video/mp4' });
}

async function attachUpload(context, input) {
  const { db } = context;
  const { recordingId, durationSec } = parseInput(attachUploadSchema, input);
  const recording = await getRequiredDocument(db, 'recordings', recordingId);

  const { uploadPath } = recording;
  const fileInfo = uploadPath && (await getRequiredService(context, 'mediaStore').getFileInfo(uploadPath));
  if (!fileInfo) {
    throw new HttpsError('failed-precondition', `Recording ${recordingId} has no uploaded file`);
  }
  await markRecordingReady(db, recording, { mediaUrl: uploadPath, size: fileInfo.size, durationSec });
}

async function reportFailure({ db }, input) {
  const { recordingId } = parseInput(recordingIdSchema, input);

  await db.runTransaction(async (transaction) => {
    const recording = await getRequiredDocument(db, 'recordings', recordingId, transaction);
    assertQueued(recording);
    const failureCount = recording.failureCount + 1;
    const status = failureCount < MAX_FAILURE_COUNT ? 'processing' : 'failed';
    transaction.update(db.doc(`recordings/${recordingId}`), { failureCount, status });
  });
}

const ACTION_HANDLERS = { listQueue, createUpload, attachUpload, reportFailure };
const actionSchema = v.object({ action: v.picklist(Object.keys(ACTION_HANDLERS)) });

export async function handleRecordingHook(context, { headers, body }) {
  if (!context.recorder?.isHookRequest(headers)) {
    return { status: 401, body: { error: 'The x-recording-hook-secret header is missing or incorrect' } };
  }
  try {
    const { action } = parseInput(actionSchema, body);
    return { status: 200, body: await ACTION_HANDLERS[action](context, body) };
  } catch (error) {
    if (error instanceof HttpsError) {
      return { status: error.httpErrorCode.status, body: { error: error.message } };
    }
    throw error;
  }
}
