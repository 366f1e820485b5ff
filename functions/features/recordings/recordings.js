import { HttpsError } from 'firebase-functions/v2/https';
import { recordingDetailsSchema, recordingIdSchema, uploadedRecordingSchema } from '../../domain/recordings.js';
import { assertBatchTeacher, assertRole, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getRequiredService } from '../../runtime/settings.js';
import { assertUploadedFiles } from '../media/uploadedFiles.js';
import { createRangeReader, readMovieHeader } from './mp4Duration.js';
import { buildQueuedFields } from './processing.js';

/** Allows an admin, and the recording's teacher while they teach its batch. */
async function assertRecordingManager({ db, caller }, recording) {
  if (caller.role === 'admin') {
    return;
  }
  await assertBatchTeacher(db, caller, recording.batchId);
  if (recording.teacherId !== caller.id) {
    throw createPermissionError(`User ${caller.id} is not the teacher of recording ${recording.id}`);
  }
}

/** Publishes a file that a teacher has uploaded. A repeat with the same `recordingId` replaces the document. */
export async function publishRecording(context, input) {
  const { db, caller, now } = context;
  const { recordingId, ...fields } = parseInput(uploadedRecordingSchema, input);
  await assertBatchTeacher(db, caller, fields.batchId);

  const [file] = await assertUploadedFiles(context, [fields.mediaUrl], {
    scope: 'recording',
    parentId: fields.batchId,
  });
  const readBytes = createRangeReader(await context.mediaStore.createDownloadUrl(file.path));
  const movieHeader = await readMovieHeader(readBytes, file.size);
  if (!movieHeader) {
    throw new HttpsError('invalid-argument', `mediaUrl (${file.path}) has no MP4 movie header`, {
      reason: 'recording-unplayable',
    });
  }

  await db.runTransaction(async (transaction) => {
    const storedRecording = await getDocument(db, 'recordings', recordingId, transaction);
    const session = await getDocument(db, 'liveSessions', recordingId, transaction);
    if (session || (storedRecording && storedRecording.teacherId !== caller.id)) {
      throw createPermissionError(`recordingId (${recordingId}) belongs to a class or to another teacher`);
    }
    transaction.set(db.doc(`recordings/${recordingId}`), {
      ...fields,
      sessionId: null,
      teacherId: caller.id,
      teacherName: caller.name,
      status: 'ready',
      durationSec: movieHeader.durationSec,
      size: file.size,
      recordedAt: storedRecording?.recordedAt ?? now,
    });
  });
}

export async function updateRecording(context, input) {
  const { db } = context;
  const { recordingId, ...details } = parseInput(recordingDetailsSchema, input);
  await assertRecordingManager(context, await getRequiredDocument(db, 'recordings', recordingId));

  await db.doc(`recordings/${recordingId}`).update(details);
}

/** Puts a failed recording back in the hook's queue. Any other status is left unchanged. */
export async function retryRecording(context, input) {
  const { db, now } = context;
  const { recordingId } = parseInput(recordingIdSchema, input);
  const recording = await getRequiredDocument(db, 'recordings', recordingId);
  await assertRecordingManager(context, recording);
  const recorder = getRequiredService(context, 'recorder');

  const isQueued = await db.runTransaction(async (transaction) => {
    const { status } = await getRequiredDocument(db, 'recordings', recordingId, transaction);
    if (status === 'failed') {
      transaction.update(db.doc(`recordings/${recordingId}`), buildQueuedFields(now));
    }
    return status === 'failed';
  });
  if (isQueued) {
    await recorder.handleQueuedRecording(context, recording);
  }
}

export async function deleteRecording(context, input) {
  const { db, caller, now } = context;
  const { recordingId } = parseInput(recordingIdSchema, input);
  assertRole(caller, 'teacher', 'admin');
  const recording = await getDocument(db, 'recordings', recordingId);
  if (!recording) {
    return;
  }
  await assertRecordingManager(context, recording);

  // The file is deleted first, so that a failure leaves a document from which to try again.
  const path = recording.mediaUrl ?? recording.uploadPath;
  if (path) {
    await getRequiredService(context, 'mediaStore').deleteFile(path);
  }
  const writeBatch = db.batch().delete(db.doc(`recordings/${recordingId}`));
  if (recording.sessionId) {
    writeBatch.update(db.doc(`liveSessions/${recording.sessionId}`), { recordingId: null, recordingDeletedAt: now });
  }
  await writeBatch.commit();
}
