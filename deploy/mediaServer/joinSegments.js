import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { planTimeline, probeMedia, probeSegments } from './segments.js';

export const FRAME_RATE = 15;
const KEYFRAME_INTERVAL_SEC = 4;
const FFMPEG_OPTIONS = { timeout: 6 * 60 * 60 * 1000, killSignal: 'SIGKILL', maxBuffer: 256 * 1024 * 1024 };

function runFfmpeg(...argumentGroups) {
  const args = ['-nostdin', '-v', 'error', ...argumentGroups.flat().map(String)];
  return promisify(execFile)('ffmpeg', args, FFMPEG_OPTIONS);
}

/** Returns 720p in the orientation of the longest part. */
function chooseFrameSize(parts) {
  const [longestPart] = parts
    .filter(({ video }) => video)
    .sort((first, second) => second.durationSec - first.durationSec);
  const isPortrait = longestPart && longestPart.video.height > longestPart.video.width;
  return isPortrait ? { width: 720, height: 1280 } : { width: 1280, height: 720 };
}

/**
 * Encodes one part with a fixed frame size, and with black or silence for a missing track. Parts are encoded separately
 * because a phone changes its resolution mid-stream, and each change resets every filter of an ffmpeg graph.
 */
function encodePart({ path, video, hasAudio, durationSec }, { width, height }, outputPath) {
  const fitFilter = `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
  return runFfmpeg(
    video ? ['-i', path] : ['-f', 'lavfi', '-i', 'color=black'],
    hasAudio ? ['-i', path] : ['-f', 'lavfi', '-i', 'anullsrc'],
    ['-map', '0:v:0', '-vf', `${fitFilter},pad=${width}:${height}:-1:-1,setsar=1,format=yuv420p`],
    ['-fps_mode', 'cfr', '-r', FRAME_RATE, '-g', FRAME_RATE * KEYFRAME_INTERVAL_SEC],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'main', '-crf', 28, '-maxrate', '600k', '-bufsize', '2M'],
    // aresample replaces lost packets with silence, which keeps the sound synchronized with the picture.
    ['-map', '1:a:0', '-af', 'aresample=48000:async=1:first_pts=0,apad', '-ac', 1, '-c:a', 'pcm_s16le'],
    ['-t', durationSec, outputPath],
  );
}

function buildMixFilter(speakers) {
  const labels = speakers.map((_, speakerIndex) => `[speaker${speakerIndex}]`);
  const delayFilters = speakers.map(
    ({ offsetSec }, speakerIndex) =>
      `[${speakerIndex + 1}:a:0]aresample=48000:async=1:first_pts=0,aformat=channel_layouts=mono,` +
      `adelay=${Math.round(offsetSec * 1000)}${labels[speakerIndex]}`,
  );
  const mixFilter = `amix=inputs=${speakers.length + 1}:duration=first:normalize=0,alimiter=level=false`;
  return [...delayFilters, '[0:a]aresample=async=1[teacher]', `[teacher]${labels.join('')}${mixFilter}[mix]`].join(';');
}

/**
 * Joins the teacher's `segments` and mixes in the speakers' as one seekable H264 and AAC file in `workDirectory`.
 * Returns `{ path, durationSec }`.
 */
export async function joinSegments(segments, workDirectory) {
  const { parts, speakers } = planTimeline(await probeSegments(segments));
  if (parts.length === 0) {
    throw new Error(`None of the ${segments.length} segments contains media from the teacher`);
  }

  const frameSize = chooseFrameSize(parts);
  const partNames = parts.map((_, partIndex) => `part${partIndex}.mov`);
  for (const [partIndex, part] of parts.entries()) {
    await encodePart(part, frameSize, join(workDirectory, partNames[partIndex]));
  }

  const listPath = join(workDirectory, 'parts.txt');
  const path = join(workDirectory, 'recording.mp4');
  await writeFile(listPath, partNames.map((partName) => `file ${partName}\n`).join(''));
  await runFfmpeg(
    ['-f', 'concat', '-i', listPath],
    speakers.flatMap((speaker) => ['-i', speaker.path]),
    ['-filter_complex', buildMixFilter(speakers)],
    ['-map', '0:v', '-c:v', 'copy', '-map', '[mix]', '-c:a', 'aac', '-b:a', '48k'],
    ['-movflags', '+faststart', path],
  );
  return { path, durationSec: (await probeMedia(path)).durationSec };
}
