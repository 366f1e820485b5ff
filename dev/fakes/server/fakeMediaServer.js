/**
 * Tracks the streams that a real media server would have open. Its token is unsigned JSON, which the app's stand-in
 * reads. `canPublish` and `isConnected` exist for tests.
 */
export function createFakeMediaServer() {
  const rooms = new Map();

  return {
    async createAccess({ roomId, userId, publishStream, readStreams }) {
      const room = rooms.get(roomId) ?? { streams: new Set(), userIds: new Set() };
      rooms.set(roomId, room);
      room.userIds.add(userId);
      [publishStream, ...readStreams].filter(Boolean).forEach((stream) => room.streams.add(stream));

      const token = JSON.stringify({ userId, publishStream, readStreams });
      return { serverUrl: 'stand-in:', token, iceServers: [], roomId };
    },
    async closeStream({ roomId, stream }) {
      rooms.get(roomId)?.streams.delete(stream);
    },
    async disconnectUser({ roomId, userId }) {
      rooms.get(roomId)?.userIds.delete(userId);
    },
    async closeRoom({ roomId }) {
      rooms.delete(roomId);
    },

    canPublish: ({ roomId, token }) => Boolean(rooms.get(roomId)?.streams.has(JSON.parse(token).publishStream)),
    isConnected: ({ roomId, token }) => Boolean(rooms.get(roomId)?.userIds.has(JSON.parse(token).userId)),
  };
}
