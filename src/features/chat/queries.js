import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery, useCollection, useDocument, usePagedCollection } from '../../hooks/queries.js';
import { useAggregate } from '../../hooks/useAggregates.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useStudentBatches } from '../courses/queries.js';

const MESSAGE_PAGE_SIZE = 30;

function useOwnChannelsSource(...extraFilters) {
  const { id, role } = useUser();
  return { path: 'chatChannels', where: [[`${role}Id`, '==', id], ['isActive', '==', true], ...extraFilters] };
}

export function useChannel(channelId) {
  return useDocument(`chatChannels/${channelId}`);
}

export function useMessages(channelId) {
  return usePagedCollection(
    { path: `chatChannels/${channelId}/messages`, orderBy: [['createdAt', 'desc']] },
    MESSAGE_PAGE_SIZE,
  );
}

export function useTeacherChannels() {
  return usePagedCollection({ ...useOwnChannelsSource(), orderBy: [['lastMessageAt', 'desc']] });
}

export function useUnreadChannelCount() {
  return useAggregate(useOwnChannelsSource(['teacherUnreadCount', '>', 0]));
}

/** One entry per teacher of the ward: the stored channel, or the fields of one that is not opened yet. */
export function useWardChannels(ward) {
  const parentId = useUser().id;
  const query = combineQueries({
    batches: useStudentBatches(ward.id),
    channels: useCollection(useOwnChannelsSource(['studentId', '==', ward.id])),
  });

  return mapQuery(query, ({ batches, channels }) => {
    const unopenedChannels = batches.flatMap(({ id: batchId, teacherIds, teacherNames }) =>
      teacherIds.map((teacherId) => ({
        batchId,
        teacherId,
        teacherName: teacherNames[teacherId],
        parentId,
        studentId: ward.id,
      })),
    );
    const channelsByTeacherId = new Map(
      [...unopenedChannels, ...channels].map((channel) => [channel.teacherId, channel]),
    );
    return [...channelsByTeacherId.values()].sort(
      (first, second) => (second.lastMessageAt ?? 0) - (first.lastMessageAt ?? 0),
    );
  });
}

/** Returns a function that opens a channel's thread, and creates the channel first if it has no `id`. */
export function useOpenChannel() {
  const { callFunction } = useBackend();
  return async ({ id, batchId, studentId, parentId, teacherId }) => {
    const channelId =
      id ?? (await callFunction('openChatChannel', { batchId, studentId, parentId, teacherId })).channelId;
    router.push(`/chat/${channelId}`);
  };
}

export function useListStudentParents() {
  const { callFunction } = useBackend();
  return async ({ batchId, studentId }) => (await callFunction('listStudentParents', { batchId, studentId })).parents;
}

/** Resets the user's unread count while the thread has focus. */
export function useMarkChannelRead(channel) {
  const { callFunction } = useBackend();
  const unreadCount = channel[`${useUser().role}UnreadCount`];
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (unreadCount > 0 && isFocused && !isOffline) {
      // After a failure the count stays until the next visit.
      callFunction('markChatRead', { channelId: channel.id }).catch(() => {});
    }
  }, [callFunction, channel.id, unreadCount, isFocused, isOffline]);
}
