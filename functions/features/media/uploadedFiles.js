import { HttpsError } from 'firebase-functions/v2/https';
import { getMaxFileBytes, MAX_FILE_COUNT, parseMediaPath } from '../../domain/mediaPaths.js';
import { createPermissionError } from '../../runtime/authorization.js';
import { getRequiredService } from '../../runtime/settings.js';

export function assertSizeWithinLimit(size, kind) {
  const maxBytes = getMaxFileBytes(kind);
  if (size > maxBytes) {
    throw new HttpsError('out-of-range', `size (${size}) exceeds maxBytes (${maxBytes}) for kind ${kind}`, {
      reason: 'file-above-limit',
      limit: kind === 'video' ? `${maxBytes / 1024 ** 3} GB` : `${maxBytes / 1024 ** 2} MB`,
    });
  }
}

async function getUploadedFile(context, path, { scope, parentId }) {
  const file = parseMediaPath(path);
  if (file?.authorId !== context.caller.id || file.scope !== scope || file.parentId !== parentId) {
    throw createPermissionError(`path (${path}) is not a ${scope} file of user ${context.caller.id} for ${parentId}`);
  }
  const fileInfo = await getRequiredService(context, 'mediaStore').getFileInfo(path);
  if (fileInfo?.contentType !== file.contentType) {
    throw new HttpsError('failed-precondition', `path (${path}) has no stored ${file.contentType} file`, {
      reason: 'file-not-uploaded',
    });
  }
  assertSizeWithinLimit(fileInfo.size, file.kind);
  return { path, ...fileInfo };
}

/** Checks that the caller uploaded each of `paths` for `target` (`{ scope, parentId }`). Returns `[{ path, size, contentType }]`. */
export async function assertUploadedFiles(context, paths, target) {
  if (paths.length > MAX_FILE_COUNT) {
    throw new HttpsError('out-of-range', `paths.length (${paths.length}) exceeds ${MAX_FILE_COUNT}`, {
      reason: 'too-many-files',
      limit: MAX_FILE_COUNT,
    });
  }
  return Promise.all(paths.map((path) => getUploadedFile(context, path, target)));
}
