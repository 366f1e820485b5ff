// A stored file's path is `users/<authorId>/<scope>/<parentId>/<fileId>.<extension>`. Its content never changes.

export const MAX_FILE_COUNT = 10;
export const MAX_FILE_BYTES = 20 * 1024 ** 2;
export const MAX_VIDEO_BYTES = 2 * 1024 ** 3;

const TYPES_BY_EXTENSION = {
  jpg: { kind: 'image', contentType: 'image/jpeg' },
  png: { kind: 'image', contentType: 'image/png' },
  pdf: { kind: 'pdf', contentType: 'application/pdf' },
  mp4: { kind: 'video', contentType: 'video/mp4' },
};

const KINDS_BY_SCOPE = new Map([
  ['material', ['image', 'pdf', 'video']],
  ['assignment', ['image', 'pdf']],
  ['recording', ['video']],
  ['submission', ['image', 'pdf']],
  ['doubt', ['image']],
  ['question', ['image', 'pdf']],
]);

const PATH_PATTERN = /^users\/([^\W_][\w-]{0,199})\/([a-z]+)\/([^\W_][\w-]{0,199})\/([\w-]{1,200}\.(jpg|png|pdf|mp4))$/;

export function buildMediaPath({ authorId, scope, parentId, fileName }) {
  return `users/${authorId}/${scope}/${parentId}/${fileName}`;
}

/**
 * Returns `{ authorId, scope, parentId, fileName, kind, contentType }`.
 * Returns null if `path` is malformed or its scope does not accept its file type.
 */
export function parseMediaPath(path) {
  const match = PATH_PATTERN.exec(path);
  if (!match) {
    return null;
  }
  const [, authorId, scope, parentId, fileName, extension] = match;
  const { kind, contentType } = TYPES_BY_EXTENSION[extension];
  return KINDS_BY_SCOPE.get(scope)?.includes(kind) ? { authorId, scope, parentId, fileName, kind, contentType } : null;
}

export function getMaxFileBytes(kind) {
  return kind === 'video' ? MAX_VIDEO_BYTES : MAX_FILE_BYTES;
}
