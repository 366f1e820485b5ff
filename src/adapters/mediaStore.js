import { AppError } from '../services/errors.js';

// The store refuses to overwrite a path. Paths are unique, so an earlier attempt succeeded and its response was lost.
const ALREADY_STORED_STATUS = 412;

/** Implements `MediaStore`: a callable authorizes the path and presigns a URL, and the file streams from disk to it. */
export function createMediaStore({ backend, deviceServices: { fileSystem } }) {
  return {
    /** Uploads `file` (`{ uri, size }`) and resolves to an expiring URL of it. `onProgress` receives a ratio. */
    async upload({ uri, size }, path, onProgress = () => {}) {
      const { url, headers, downloadUrl } = await backend.callFunction('createUploadUrl', { path, size });
      const status = await fileSystem.uploadFile({ uri, url, headers, onProgress }).catch((error) => {
        throw new AppError('upload-failed', `The upload to path (${path}) was interrupted: ${error.message}`);
      });
      if (status !== 200 && status !== ALREADY_STORED_STATUS) {
        throw new AppError('upload-failed', `The upload to path (${path}) failed with status ${status}`);
      }
      return downloadUrl;
    },

    async getUrl(path) {
      return (await backend.callFunction('createDownloadUrl', { path })).url;
    },
  };
}
