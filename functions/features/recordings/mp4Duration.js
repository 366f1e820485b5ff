import { SECOND_MS } from '../../domain/durations.js';

const LONG_HEADER_BYTES = 16;
const MOVIE_HEADER_BYTES = 32;
const MAX_BOX_COUNT = 16;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the content range `{ start, end }` of the first box of `type` within `range`, or null. */
async function findBox(readBytes, type, range) {
  let offset = range.start;
  for (let boxIndex = 0; boxIndex < MAX_BOX_COUNT && offset + LONG_HEADER_BYTES <= range.end; boxIndex += 1) {
    const header = await readBytes(offset, LONG_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box extends to the end.
    const hasLongSize = header.readUInt32BE(0) === 1;
    const size = hasLongSize ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0) || range.end - offset;

    if (header.toString('latin1', 4, 8) === type) {
      return offset + size <= range.end ? { start: offset + (hasLongSize ? 16 : 8), end: offset + size } : null;
    }
    offset += size;
  }
  return null;
}

/**
 * Returns `{ durationSec }` from the movie header of an MP4 file, or null if the file has no complete `moov` box.
 * `durationSec` is null for a fragmented file that declares none. `readBytes(offset, length)` resolves to a Buffer.
 */
export async function readMovieHeader(readBytes, fileSize) {
  const movieBox = await findBox(readBytes, 'moov', { start: 0, end: fileSize });
  const headerBox = movieBox && (await findBox(readBytes, 'mvhd', movieBox));
  if (!headerBox || headerBox.end - headerBox.start < MOVIE_HEADER_BYTES) {
    return null;
  }

  const header = await readBytes(headerBox.start, MOVIE_HEADER_BYTES);
  const hasLongTimes = header[0] === 1;
  const timescale = header.readUInt32BE(hasLongTimes ? 20 : 12);
  const duration = hasLongTimes ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);
  return { durationSec: duration > 0 && timescale > 0 ? duration / timescale : null };
}

/** Returns a `readBytes` that makes one HTTP range request per call, so that a large file is never downloaded. */
export function createRangeReader(url) {
  return async (offset, length) => {
    const response = await fetch(url, {
      headers: { range: `bytes=${offset}-${offset + length - 1}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status !== 206) {
      throw new Error(`The range request at offset ${offset} returned status ${response.status}, expected 206`);
    }
    return Buffer.from(await response.arrayBuffer());
  };
}
