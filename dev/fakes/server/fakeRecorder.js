import { readFile } from 'node:fs/promises';
import { buildMediaPath } from '../../../functions/domain/mediaPaths.js';
import { markRecordingReady } from '../../../functions/features/recordings/processing.js';

export const SAMPLE_DURATION_SEC = 120;

export function readSampleVideo() {
  return readFile(new URL('../../seed/assets/sampleClass.mp4', import.meta.url));
}

/** Stores the sample video as the file of `recording`, and returns `{ mediaUrl, size, durationSec }`. */
export async function storeSampleVideo({ mediaStore }, { id, teacherId, batchId }) {
  const bytes = await readSampleVideo();
  const path = buildMediaPath({ authorId: teacherId, scope: 'recording', parentId: batchId, fileName: `${id}.mp4` });
  const { url, headers } = await mediaStore.createUploadUrl({ path, size: bytes.length, contentType: 'video/mp4' });
  await fetch(url, { method: 'PUT', headers, body: bytes });
  return { mediaUrl: path, size: bytes.length, durationSec: SAMPLE_DURATION_SEC };
}

/** Implements `Recorder` without a media server: every ended class gets the sample video at once. */
export function createFakeRecorder() {
  return {
    isHookRequest: () => false,

    async handleQueuedRecording(context, recording) {
      await markRecordingReady(context.db, recording, await storeSampleVideo(context, recording));
    },
  };
}
