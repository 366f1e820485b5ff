// Files live in the browser's Cache Storage, and a file's uri is an object URL.
import { AppError } from '../../src/services/errors.js';
import { readBlobAsBase64 } from './documents.js';

const fileNamesByUri = new Map();

// Each tab acts as a separate phone.
function openCache() {
  window.sessionStorage.fileCacheName ??= crypto.randomUUID();
  return window.caches.open(window.sessionStorage.fileCacheName);
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

function createFileUri(fileName, blob) {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

async function storeBlob(fileName, blob) {
  await (await openCache()).put(`/${fileName}`, new Response(blob));
  return { uri: createFileUri(fileName, blob), size: blob.size };
}

function sendRequest({ method, url, headers = {}, body, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => (request.status ? resolve(request) : reject(new Error(`${method} ${url} failed`)));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileSystem = {
  importFile: async (sourceUri, fileName) => storeBlob(fileName, await readBlob(sourceUri)),

  async downloadFile({ fileName, ...request }) {
    const { status, response } = await sendRequest({ method: 'GET', ...request });
    if (status !== 200) {
      throw new AppError('not-found', `The download of ${fileName} ended with status ${status}`);
    }
    return storeBlob(fileName, response);
  },

  async uploadFile({ uri, ...request }) {
    return (await sendRequest({ method: 'PUT', body: await readBlob(uri), ...request })).status;
  },

  async listFiles() {
    const cache = await openCache();
    return Promise.all(
      (await cache.keys()).map(async (request) => {
        const fileName = request.url.split('/').at(-1);
        return { fileName, uri: createFileUri(fileName, await (await cache.match(request)).blob()) };
      }),
    );
  },

  async deleteFile(uri) {
    if (fileNamesByUri.has(uri)) {
      await (await openCache()).delete(`/${fileNamesByUri.get(uri)}`);
    }
  },

  getSize: async (uri) => (await readBlob(uri)).size,
  readBase64: async (uri, { position, length }) =>
    readBlobAsBase64((await readBlob(uri)).slice(position, position + length)),
};
