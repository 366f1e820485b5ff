import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { AppError } from '../../../src/services/errors.js';

const DIRECTORY_URI = 'file:///documents/media/';

/** Implements the `fileSystem` service in memory. Its transfers are real HTTP requests. */
export function createMemoryFileSystem() {
  const bytesByUri = new Map();

  function writeFile(uri, bytes) {
    bytesByUri.set(uri, bytes);
    return { uri, size: bytes.length };
  }

  return {
    writeTemporaryFile: (bytes) => writeFile(`file:///cache/${randomUUID()}`, bytes).uri,

    async importFile(sourceUri, fileName) {
      const file = writeFile(DIRECTORY_URI + fileName, bytesByUri.get(sourceUri));
      bytesByUri.delete(sourceUri);
      return file;
    },

    async downloadFile({ url, fileName, onProgress }) {
      const response = await fetch(url);
      if (!response.ok) {
        throw new AppError('not-found', `The download of ${fileName} ended with status ${response.status}`);
      }
      onProgress(1);
      return writeFile(DIRECTORY_URI + fileName, Buffer.from(await response.arrayBuffer()));
    },

    async uploadFile({ uri, url, headers, onProgress }) {
      const { status } = await fetch(url, { method: 'PUT', headers, body: bytesByUri.get(uri) });
      onProgress(1);
      return status;
    },

    async listFiles() {
      const uris = [...bytesByUri.keys()].filter((uri) => uri.startsWith(DIRECTORY_URI));
      return uris.map((uri) => ({ uri, fileName: uri.slice(DIRECTORY_URI.length) }));
    },

    deleteFile: async (uri) => bytesByUri.delete(uri),
    getSize: async (uri) => bytesByUri.get(uri).length,
    readBase64: async (uri, { position, length }) =>
      bytesByUri.get(uri).toString('base64', position, position + length),
  };
}
