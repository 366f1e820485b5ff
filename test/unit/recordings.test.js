import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planTimeline } from '../../deploy/mediaServer/segments.js';
import { readSampleVideo } from '../../dev/fakes/server/fakeRecorder.js';
import { getResumePositionSec, selectLatestPosition } from '../../functions/domain/recordings.js';
import { readMovieHeader } from '../../functions/features/recordings/mp4Duration.js';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const sampleVideo = await readSampleVideo();

function readHeaderOf(bytes) {
  return readMovieHeader(async (offset, length) => bytes.subarray(offset, offset + length), bytes.length);
}

function buildBox(type, content) {
  const header = Buffer.from(`....${type}`);
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

function buildLongMovieBox({ timescale, duration }) {
  const movieHeader = Buffer.alloc(112);
  movieHeader.writeUInt8(1);
  movieHeader.writeUInt32BE(timescale, 20);
  movieHeader.writeBigUInt64BE(BigInt(duration), 24);
  return buildBox('moov', buildBox('mvhd', movieHeader));
}

test('an unwatched recording starts at 0', () => {
  assert.equal(getResumePositionSec(null), 0);
});

test('a 90-minute recording resumes with two minutes left', () => {
  assert.equal(getResumePositionSec({ positionSec: 5280, durationSec: 5400 }), 5280);
});

test('a recording that was left in its last seconds starts again', () => {
  assert.equal(getResumePositionSec({ positionSec: 5380, durationSec: 5400 }), 0);
});

test('the latest position is selected even when it is earlier in the video', () => {
  const olderPosition = { positionSec: 900, watchedAtMs: 1 };
  const newerPosition = { positionSec: 10, watchedAtMs: 2 };

  assert.equal(selectLatestPosition(olderPosition, newerPosition), newerPosition);
  assert.equal(selectLatestPosition(newerPosition, olderPosition), newerPosition);
});

test('reads the duration of a file that ffmpeg wrote', async () => {
  assert.deepEqual(await readHeaderOf(sampleVideo), { durationSec: 120 });
});

test('reads a 64-bit duration after a media box with a 64-bit size', async () => {
  const mediaBox = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data');
  const movieBox = buildLongMovieBox({ timescale: 1_000_000, duration: 5_400_000_000 });

  assert.deepEqual(await readHeaderOf(Buffer.concat([mediaBox, movieBox])), { durationSec: 5400 });
});

test('a fragmented file has a null duration', async () => {
  assert.deepEqual(await readHeaderOf(buildLongMovieBox({ timescale: 1000, duration: 0 })), { durationSec: null });
});

test('a file that ends inside its movie box has no header', async () => {
  assert.equal(await readHeaderOf(sampleVideo.subarray(0, 500)), null);
});

test('a file with corrupted header bytes gives no duration or a positive one', async () => {
  const corruptionsArbitrary = fc.array(fc.tuple(fc.nat(100), fc.oneof(fc.nat(1), fc.nat(255))));

  await fc.assert(
    fc.asyncProperty(corruptionsArbitrary, async (changes) => {
      const bytes = Buffer.from(sampleVideo);
      changes.forEach(([offset, value]) => bytes.writeUInt8(value, offset));
      const durationSec = (await readHeaderOf(bytes))?.durationSec ?? null;
      return durationSec === null || (Number.isFinite(durationSec) && durationSec > 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a speaker's offset does not depend on how long the teacher was disconnected earlier", () => {
  const secondsArbitrary = fc.integer({ min: 1, max: 3600 });

  fc.assert(
    fc.property(secondsArbitrary, secondsArbitrary, secondsArbitrary, (firstDurationSec, gapSec, delaySec) => {
      const reconnectionSec = firstDurationSec + gapSec;
      const { speakers } = planTimeline([
        { isTeacher: true, startSec: 0, durationSec: firstDurationSec },
        { isTeacher: true, startSec: reconnectionSec, durationSec: 4000 },
        { isTeacher: false, hasAudio: true, startSec: reconnectionSec + delaySec, durationSec: 20 },
      ]);
      assert.equal(speakers[0].offsetSec, firstDurationSec + delaySec);
    }),
    PROPERTY_OPTIONS,
  );
});
