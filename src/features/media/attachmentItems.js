// An attachment item is `{ id, name, kind, size, extension, fileName, uri, path }`. An image also has `width` and
// `height`. `path` is null until the upload. An item for a file that was attached earlier has no local file.
import { getMaxFileBytes, parseMediaPath } from '../../../functions/domain/mediaPaths.js';
import { generateId } from '../../services/backend.js';
import { AppError } from '../../services/errors.js';
import { assertFileSize } from '../../utils/fileSize.js';

// Some Android document providers report only a generic MIME type, so the name is checked too.
const FILE_TYPES = [
  { kind: 'image', extension: 'jpg', mimePattern: /^image\//, namePattern: /\.(jpe?g|png|webp|hei[cf])$/i },
  { kind: 'pdf', extension: 'pdf', mimePattern: /^application\/pdf$/, namePattern: /\.pdf$/i },
  { kind: 'video', extension: 'mp4', mimePattern: /^video\/mp4$/, namePattern: /\.mp4$/i },
];

function getFileType({ name, mimeType }, kinds) {
  const fileType =
    FILE_TYPES.find(({ mimePattern }) => mimePattern.test(mimeType)) ??
    FILE_TYPES.find(({ namePattern }) => namePattern.test(name));
  if (!kinds.includes(fileType?.kind)) {
    throw new AppError('file-type-unsupported', `mimeType (${mimeType}) is not one of the kinds: ${kinds.join(', ')}`);
  }
  return fileType;
}

export function buildUploadedItem(path) {
  return { id: path, name: null, kind: parseMediaPath(path)?.kind ?? 'image', size: null, path };
}

/**
 * Moves `file` (`{ uri, name, mimeType }`) into the library and returns its item. An image is encoded into a new file
 * with `edits` (`{ rotation, crop }`) applied, and the original stays in place.
 */
export async function importAttachment({ services, library }, file, { kinds, edits }) {
  const { backend, fileSystem, photoEncoder } = services;
  const { kind, extension } = getFileType(file, kinds);

  const encodePhoto = () =>
    photoEncoder.encodeJpeg(file.uri, edits).catch((error) => {
      throw new AppError('file-unreadable', `Encoding an image of type ${file.mimeType} failed: ${error.message}`);
    });
  const { uri, width, height } = kind === 'image' ? await encodePhoto() : file;

  const size = await fileSystem.getSize(uri);
  if (size === 0) {
    throw new AppError('file-unreadable', `The picked ${kind} file is empty`);
  }
  assertFileSize(size, getMaxFileBytes(kind));

  const id = generateId(backend.db);
  const fileName = library.buildFileName(`${id}.${extension}`);
  const storedFile = await fileSystem.importFile(uri, fileName);
  return { id, name: file.name, kind, extension, fileName, width, height, path: null, ...storedFile };
}
