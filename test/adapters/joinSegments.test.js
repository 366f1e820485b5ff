import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { FRAME_RATE, joinSegments } from '../../deploy/mediaServer/joinSegments.js';
import { listSegments, probeMedia } from '../../deploy/mediaServer/segments.js';
import { countVideoFrames, findFirstSoundSec, listCodecNames, runFfmpeg } from '../support/liveVideo/mediaAnalysis.js';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'marigold-segments-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function createSegmentPath(stream, startSec) {
  await mkdir(join(directory, 'room', stream), { recursive: true });
  return join(directory, 'room', stream, `${startSec}.000000.mp4`);
}

async function writeSegment(stream, { startSec, durationSec, sources }) {
  await runFfmpeg([
    ...sources.flatMap((source) => ['-f', 'lavfi', '-i', source]),
    ...['-t', String(durationSec), '-c:a', 'libopus', '-bf', '0', '-movflags', 'frag_keyframe+empty_moov'],
    await createSegmentPath(stream, startSec),
  ]);
}

function writeSilentTeacherSegment({ frameSize = '320x180', ...timing }) {
  return writeSegment('teacher', { ...timing, sources: [`testsrc2=size=${frameSize}:rate=10`, 'anullsrc'] });
}

function writeSpeakerSegment(timing) {
  return writeSegment('speaker/grant', { ...timing, sources: ['sine'] });
}

async function joinRoom() {
  return joinSegments(await listSegments(join(directory, 'room')), directory);
}

function assertCloseTo(actualSec, expectedSec) {
  assert.ok(Math.abs(actualSec - expectedSec) < 0.25, `${actualSec} s is not within 0.25 s of ${expectedSec} s`);
}

test('writes H264 and AAC', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });

  const { path } = await joinRoom();

  assert.deepEqual(await listCodecNames(path), ['h264', 'aac']);
});

test('writes the seek index before the media data', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });

  const fileText = await readFile((await joinRoom()).path, 'latin1');

  assert.equal(fileText.match(/moov|mdat/)[0], 'moov');
});

test('mixes a speaker in at their time after a 30 s gap is cut', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 2 });
  await writeSilentTeacherSegment({ startSec: 132, durationSec: 3 });
  await writeSpeakerSegment({ startSec: 133, durationSec: 1 });

  const { path, durationSec } = await joinRoom();

  assertCloseTo(durationSec, 5);
  assertCloseTo(await findFirstSoundSec(path), 3);
});

test('keeps a question that was asked while the teacher was disconnected', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });
  await writeSpeakerSegment({ startSec: 102, durationSec: 1 });
  await writeSilentTeacherSegment({ startSec: 131, durationSec: 1 });

  const { path, durationSec } = await joinRoom();

  assertCloseTo(durationSec, 4);
  assertCloseTo(await findFirstSoundSec(path), 2);
});

test('uses the orientation of the longest segment', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });
  await writeSilentTeacherSegment({ startSec: 110, durationSec: 2, frameSize: '180x320' });

  const { path } = await joinRoom();

  assert.deepEqual((await probeMedia(path)).video, { width: 720, height: 1280 });
});

test('keeps the sound of a segment without video', async () => {
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });
  await writeSegment('teacher', { startSec: 110, durationSec: 2, sources: ['sine'] });

  const { path } = await joinRoom();

  assertCloseTo(await findFirstSoundSec(path), 1);
});

test('keeps the timing after a camera stops sending frames', async () => {
  await writeSegment('teacher', { startSec: 100, durationSec: 3, sources: ['testsrc2=duration=1', 'anullsrc'] });
  await writeSegment('teacher', { startSec: 110, durationSec: 1, sources: ['testsrc2', 'sine'] });

  const { path } = await joinRoom();

  assertCloseTo(await findFirstSoundSec(path), 3);
});

test('joins a segment whose resolution changes midway', async () => {
  const encodeSecond = async (size) =>
    (await runFfmpeg(['-f', 'lavfi', '-i', `testsrc2=size=${size}:duration=1`, '-bf', '0', '-f', 'h264', '-'])).stdout;
  const streamPath = join(directory, 'stream.h264');
  await writeFile(streamPath, [await encodeSecond('320x180'), await encodeSecond('360x640')]);
  await runFfmpeg(['-i', streamPath, '-c', 'copy', await createSegmentPath('teacher', 100)]);

  const { path } = await joinRoom();

  assertCloseTo((await countVideoFrames(path)) / FRAME_RATE, 2);
});

test('skips an empty segment', async () => {
  await writeFile(await createSegmentPath('teacher', 90), '');
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });

  assertCloseTo((await joinRoom()).durationSec, 1);
});

test('rejects a corrupt segment instead of omitting part of the class', async () => {
  await writeFile(await createSegmentPath('teacher', 90), Buffer.alloc(100_000, 'corrupt'));
  await writeSilentTeacherSegment({ startSec: 100, durationSec: 1 });

  await assert.rejects(joinRoom(), /Command failed: ffprobe/);
});

test('rejects a room without a teacher segment', async () => {
  await writeSpeakerSegment({ startSec: 100, durationSec: 1 });

  await assert.rejects(joinRoom(), /contains media from the teacher/);
});
