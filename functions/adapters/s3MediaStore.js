import { AwsClient } from 'aws4fetch';
import { SECOND_MS } from '../domain/durations.js';
import { parseMediaPath } from '../domain/mediaPaths.js';
import { getHttpsSetting, getRequiredSetting } from '../runtime/settings.js';

const URL_LIFETIME_SEC = 15 * 60;
// A player requests ranges of one URL for as long as the video is open.
const VIDEO_URL_LIFETIME_SEC = 6 * 60 * 60;
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Implements the server side of `MediaStore` with path-style S3 requests to `endpoint`. */
export function connectS3MediaStore({
  endpoint,
  bucket,
  region = 'us-east-1',
  accessKeyId,
  secretAccessKey,
  listPageSize = 1000,
}) {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 3 });
  const bucketUrl = `${endpoint}/${bucket}`;

  async function presignUrl(method, path, lifetimeSec, headers) {
    // Without `allHeaders`, aws4fetch leaves content-length and content-type out of the signature.
    const request = await client.sign(`${bucketUrl}/${path}?X-Amz-Expires=${lifetimeSec}`, {
      method,
      headers,
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  }

  async function sendRequest(method, target, { headers, canBeMissing = false } = {}) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(bucketUrl + target, { method, headers, signal });
    const body = await response.text();
    if (canBeMissing && response.status === 404) {
      return null;
    }
    // A copy that fails after it has started responds with status 200 and an Error element.
    if (!response.ok || body.includes('<Error>')) {
      throw new Error(`S3 ${method} ${target} failed with status ${response.status}: ${body.slice(0, 200)}`);
    }
    return { headers: response.headers, body };
  }

  return {
    /** Returns `{ url, headers }` for one PUT. The signature fixes the size and type, and forbids overwriting. */
    async createUploadUrl({ path, size, contentType }) {
      const headers = { 'content-type': contentType, 'if-none-match': '*' };
      const url = await presignUrl('PUT', path, URL_LIFETIME_SEC, { ...headers, 'content-length': String(size) });
      return { url, headers };
    },

    createDownloadUrl(path) {
      return presignUrl(
        'GET',
        path,
        parseMediaPath(path)?.kind === 'video' ? VIDEO_URL_LIFETIME_SEC : URL_LIFETIME_SEC,
      );
    },

    async getFileInfo(path) {
      const response = await sendRequest('HEAD', `/${path}`, { canBeMissing: true });
      if (!response) {
        return null;
      }
      return {
        size: Number(response.headers.get('content-length')),
        contentType: response.headers.get('content-type'),
      };
    },

    async copyFile(sourcePath, targetPath) {
      await sendRequest('PUT', `/${targetPath}`, { headers: { 'x-amz-copy-source': `/${bucket}/${sourcePath}` } });
    },

    async deleteFile(path) {
      await sendRequest('DELETE', `/${path}`, { canBeMissing: true });
    },

    async listPaths(prefix) {
      const query = new URLSearchParams({ 'list-type': 2, 'max-keys': listPageSize, prefix });
      const paths = [];
      for (;;) {
        const { body } = await sendRequest('GET', `?${query}`);
        // A media path contains no character that XML escapes.
        paths.push(...Array.from(body.matchAll(/<Key>([^<]+)<\/Key>/g), ([, path]) => path));
        const continuationToken = body.match(/<NextContinuationToken>([^<]+)</)?.[1];
        if (!continuationToken) {
          return paths;
        }
        query.set('continuation-token', continuationToken);
      }
    },
  };
}

/** Returns null if `S3_ENDPOINT` is not set. */
export function createS3MediaStore(environment) {
  if (!environment.S3_ENDPOINT) {
    return null;
  }
  return connectS3MediaStore({
    endpoint: getHttpsSetting(environment, 'S3_ENDPOINT'),
    bucket: getRequiredSetting(environment, 'S3_BUCKET'),
    region: environment.S3_REGION || undefined,
    accessKeyId: getRequiredSetting(environment, 'S3_ACCESS_KEY_ID'),
    secretAccessKey: getRequiredSetting(environment, 'S3_SECRET_ACCESS_KEY'),
  });
}
