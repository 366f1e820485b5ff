import { requestJson } from '../../requestJson.js';

/** Implements the server side of `MediaStore` with the in-memory store of the stand-in server. */
export function createFakeMediaStore({ standInUrl }) {
  const getFileUrl = (path) => `${standInUrl}/media/${path}`;

  return {
    async createUploadUrl({ path, size, contentType }) {
      return {
        url: `${getFileUrl(path)}?${new URLSearchParams({ size, contentType })}`,
        headers: { 'content-type': contentType, 'if-none-match': '*' },
      };
    },

    createDownloadUrl: async (path) => getFileUrl(path),

    async getFileInfo(path) {
      const { ok, headers } = await fetch(getFileUrl(path), { method: 'HEAD' });
      return ok ? { size: Number(headers.get('content-length')), contentType: headers.get('content-type') } : null;
    },

    async copyFile(sourcePath, targetPath) {
      const source = await fetch(getFileUrl(sourcePath));
      if (!source.ok) {
        throw new Error(`sourcePath (${sourcePath}) has no stored file`);
      }
      const headers = { 'content-type': source.headers.get('content-type') };
      await fetch(getFileUrl(targetPath), { method: 'PUT', headers, body: await source.arrayBuffer() });
    },

    async deleteFile(path) {
      await fetch(getFileUrl(path), { method: 'DELETE' });
    },

    listPaths: (prefix) => requestJson(`${standInUrl}/media?${new URLSearchParams({ prefix })}`),
  };
}
