import { createPrivateKey } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import { SignJWT } from 'jose';
import { SECOND_MS } from '../domain/durations.js';
import { getHttpsSetting, getRequiredSetting } from '../runtime/settings.js';

// deploy/mediaServer/mediamtx.yml requires the same issuer and audience.
const TOKEN_ISSUER = 'marigold-functions';
const TOKEN_AUDIENCE = 'marigold-media-server';
const TOKEN_LIFETIME = '60s';
const API_TIMEOUT_MS = 5 * SECOND_MS;
const LIST_PAGE_SIZE = 100_000;
const STREAM_PATH_PATTERN = /^live\/[\w-]+\/(teacher|speaker\/[\w-]+)$/;

// MediaMTX treats an empty path as every path and a leading "~" as a pattern, so only exact stream paths are signed.
function buildStreamPath(roomId, stream) {
  const path = `live/${roomId ?? ''}/${stream}`;
  if (!STREAM_PATH_PATTERN.test(path)) {
    throw new Error(`roomId (${roomId}) and stream (${stream}) do not form a stream path`);
  }
  return path;
}

function isRoomPath(path, roomId) {
  return path.startsWith(`live/${roomId}/`);
}

function createUnreachableError(message) {
  return new HttpsError('unavailable', message, { reason: 'room-unreachable' });
}

/** Implements `MediaServer` for MediaMTX. `signingKey` is a private ES256 JWK with a `kid`. */
export function createMediaMtxClient({ serverUrl, apiUrl, signingKey, iceServers }) {
  const privateKey = createPrivateKey({ key: signingKey, format: 'jwk' });

  function signToken(subject, permissions) {
    return new SignJWT({ mediamtx_permissions: permissions })
      .setProtectedHeader({ alg: 'ES256', kid: signingKey.kid })
      .setIssuer(TOKEN_ISSUER)
      .setAudience(TOKEN_AUDIENCE)
      .setSubject(subject)
      .setExpirationTime(TOKEN_LIFETIME)
      .sign(privateKey);
  }

  /** `ignoredError` is the API's error text for a change that has already been made. */
  async function callApi(method, route, { body, ignoredError } = {}) {
    const token = await signToken('functions', [{ action: 'api' }]);
    try {
      const response = await fetch(`${apiUrl}/v3/${route}`, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(API_TIMEOUT_MS),
      });
      const result = await response.json();
      if (response.ok || (ignoredError && result.error === ignoredError)) {
        return result;
      }
      throw new Error(`status ${response.status}, ${result.error}`);
    } catch (error) {
      throw createUnreachableError(`MediaMTX request ${method} ${route} failed: ${error.message}`);
    }
  }

  function deletePath(path) {
    return callApi('DELETE', `config/paths/delete/${path}`, { ignoredError: 'path not found' });
  }

  return {
    /** Only a publisher's request adds a path, so a viewer can never restore a stream that was just closed. */
    async createAccess({ roomId, userId, publishStream, readStreams }) {
      const permissions = readStreams.map((stream) => ({ action: 'read', path: buildStreamPath(roomId, stream) }));
      if (publishStream) {
        const path = buildStreamPath(roomId, publishStream);
        await callApi('POST', `config/paths/add/${path}`, { body: {}, ignoredError: 'path already exists' });
        permissions.push({ action: 'publish', path });
      }
      return { serverUrl, roomId, iceServers, token: await signToken(userId, permissions) };
    },

    /** Disconnects the stream's publisher and viewers. Their unexpired tokens stop working, because the path is gone. */
    async closeStream({ roomId, stream }) {
      await deletePath(buildStreamPath(roomId, stream));
    },

    async closeRoom({ roomId }) {
      const { items } = await callApi('GET', `config/paths/list?itemsPerPage=${LIST_PAGE_SIZE}`);
      const roomPaths = items.map(({ name }) => name).filter((path) => isRoomPath(path, roomId));
      await Promise.all(roomPaths.map(deletePath));
    },

    /** Ends the user's connections to the room. MediaMTX reports a token's subject as `user`. */
    async disconnectUser({ roomId, userId }) {
      const { items } = await callApi('GET', `webrtcsessions/list?itemsPerPage=${LIST_PAGE_SIZE}`);
      const sessions = items.filter(({ user, path }) => user === userId && isRoomPath(path, roomId));
      await Promise.all(
        sessions.map(({ id }) => callApi('POST', `webrtcsessions/kick/${id}`, { ignoredError: 'session not found' })),
      );
    },
  };
}

function parseJsonSetting(name, text) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message quotes its input, which is a secret.
    throw new Error(`Setting ${name} does not contain valid JSON`);
  }
}

/** Returns null without MEDIA_SERVER_URL. */
export function createMediaMtxServer(environment) {
  if (!environment.MEDIA_SERVER_URL) {
    return null;
  }
  const encodedSigningKey = getRequiredSetting(environment, 'MEDIA_SERVER_SIGNING_KEY');
  return createMediaMtxClient({
    serverUrl: getHttpsSetting(environment, 'MEDIA_SERVER_URL'),
    apiUrl: getHttpsSetting(environment, 'MEDIA_SERVER_API_URL'),
    signingKey: parseJsonSetting('MEDIA_SERVER_SIGNING_KEY', Buffer.from(encodedSigningKey, 'base64url').toString()),
    iceServers: parseJsonSetting('MEDIA_SERVER_ICE_SERVERS', environment.MEDIA_SERVER_ICE_SERVERS || '[]'),
  });
}
