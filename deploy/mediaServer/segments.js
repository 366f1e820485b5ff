import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

// A publisher that disconnects at once, or a power failure, leaves a file with only a header.
const MAX_EMPTY_SEGMENT_BYTES = 4096;

/** Returns `[{ path, isTeacher, startSec, size, modifiedAtMs }]` for a room, oldest first. `startSec` is Unix time. */
export async function listSegments(roomDirectory) {
  const relativePaths = existsSync(roomDirectory) ? await readdir(roomDirectory, { recursive: true }) : [];
  const segments = [];
  for (const relativePath of relativePaths.filter((name) => name.endsWith('.mp4'))) {
    const path = join(roomDirectory, relativePath);
    const { size, mtimeMs } = await stat(path);
    const startSec = Number(basename(path, '.mp4'));
    segments.push({ path, isTeacher: relativePath.startsWith('teacher'), startSec, size, modifiedAtMs: mtimeMs });
  }
  return segments.sort((first, second) => first.startSec - second.startSec);
}

/** Returns `{ durationSec, hasAudio, video }`, where `video` is `{ width, height }` or null. */
export async function probeMedia(path) {
  const entries = 'format=duration:stream=codec_type,width,height,nb_read_packets';
  const args = ['-v', 'error', '-count_packets', '-show_entries', entries, '-of', 'json', path];
  const { format, streams } = JSON.parse((await runProgram('ffprobe', args)).stdout);
  const findStream = (type) => streams.find((stream) => stream.codec_type === type && stream.nb_read_packets > 0);
  const video = findStream('video');

  return {
    durationSec: Number(format.duration ?? 0),
    hasAudio: Boolean(findStream('audio')),
    video: video ? { width: video.width, height: video.height } : null,
  };
}

/** Adds the result of `probeMedia` to each segment and omits empty ones. Rejects if a segment with data is unreadable. */
export async function probeSegments(segments) {
  const probedSegments = [];
  for (const segment of segments.filter(({ size }) => size > MAX_EMPTY_SEGMENT_BYTES)) {
    probedSegments.push({ ...segment, ...(await probeMedia(segment.path)) });
  }
  return probedSegments.filter(({ durationSec }) => durationSec > 0);
}

/**
 * Returns the consecutive parts of the recording: the teacher's segments, and a part without `path` for each time that
 * a student spoke while the teacher was disconnected. Other gaps are cut. `speakers` get their `offsetSec` in the result.
 */
export function planTimeline(segments) {
  const getEndSec = ({ startSec, durationSec }) => startSec + durationSec;
  const teacherSegments = segments.filter(({ isTeacher }) => isTeacher);
  const speakerSegments = segments.filter(({ isTeacher, hasAudio }) => !isTeacher && hasAudio);

  const parts = teacherSegments.flatMap((segment, segmentIndex) => {
    const gapStartSec = getEndSec(segment);
    const gapEndSec = teacherSegments[segmentIndex + 1]?.startSec ?? gapStartSec;
    const speechEndSec = Math.max(...speakerSegments.filter(({ startSec }) => startSec < gapEndSec).map(getEndSec));
    const durationSec = Math.min(speechEndSec, gapEndSec) - gapStartSec;
    return durationSec >= 1 ? [segment, { startSec: gapStartSec, durationSec }] : [segment];
  });

  function getOffsetSec(timeSec) {
    const getElapsedSec = ({ startSec, durationSec }) => Math.min(Math.max(timeSec - startSec, 0), durationSec);
    return parts.reduce((totalSec, part) => totalSec + getElapsedSec(part), 0);
  }

  return {
    parts,
    speakers: speakerSegments.map(({ path, startSec }) => ({ path, offsetSec: getOffsetSec(startSec) })),
  };
}
