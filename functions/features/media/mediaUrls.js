import * as v from 'valibot';
import { HOUR_MS } from '../../domain/durations.js';
import { parseMediaPath } from '../../domain/mediaPaths.js';
import { parseInput } from '../../runtime/input.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { getRequiredService } from '../../runtime/settings.js';
import { assertFileReader, assertFileWriter } from './mediaAccess.js';
import { assertSizeWithinLimit } from './uploadedFiles.js';

export const HOURLY_UPLOAD_LIMITS = { student: 120, teacher: 600 };

const pathSchema = v.pipe(
  v.string(),
  v.check((path) => parseMediaPath(path) !== null, 'a media path with a file type that its scope accepts'),
);
const uploadSchema = v.object({ path: pathSchema, size: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const downloadSchema = v.object({ path: pathSchema });

/** Returns `{ url, headers, downloadUrl }`. `url` accepts one PUT of exactly `size` bytes with `headers`. */
export async function createUploadUrl(context, input) {
  const { caller } = context;
  const { path, size } = parseInput(uploadSchema, input);
  const file = { ...parseMediaPath(path), path };
  await assertFileWriter(context, file);
  assertSizeWithinLimit(size, file.kind);

  const mediaStore = getRequiredService(context, 'mediaStore');
  await consumeRateLimits(context, [
    { key: `upload-${caller.id}`, limit: HOURLY_UPLOAD_LIMITS[caller.role], windowMs: HOUR_MS },
  ]);
  const { url, headers } = await mediaStore.createUploadUrl({ path, size, contentType: file.contentType });
  return { url, headers, downloadUrl: await mediaStore.createDownloadUrl(path) };
}

export async function createDownloadUrl(context, input) {
  const { path } = parseInput(downloadSchema, input);
  await assertFileReader(context, { ...parseMediaPath(path), path });

  return { url: await getRequiredService(context, 'mediaStore').createDownloadUrl(path) };
}
