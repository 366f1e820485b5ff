import { createMediaStore } from '../../../src/adapters/mediaStore.js';
import { getOutcome } from '../outcomes.js';

/** The production client against the in-memory store, with failures on demand. */
export function createFakeMediaStore({ backend, deviceServices: { fileSystem }, standInUrl }) {
  // The functions address the stand-in server by loopback, which a phone cannot reach.
  const replaceOrigin = (url) => url.replace(/^http:\/\/[^/]+/, standInUrl);

  async function uploadFile(request) {
    if (getOutcome('upload') === 'failure') {
      throw new Error('The upload outcome is "failure"');
    }
    return fileSystem.uploadFile({ ...request, url: replaceOrigin(request.url) });
  }

  const mediaStore = createMediaStore({ backend, deviceServices: { fileSystem: { uploadFile } } });
  return {
    upload: async (file, path, onProgress) => replaceOrigin(await mediaStore.upload(file, path, onProgress)),
    getUrl: async (path) => replaceOrigin(await mediaStore.getUrl(path)),
  };
}
