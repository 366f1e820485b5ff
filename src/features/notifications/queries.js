import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { useMemo } from 'react';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useCollection, usePagedCollection } from '../../hooks/queries.js';
import { useAggregate } from '../../hooks/useAggregates.js';
import { commitWrite } from '../../services/backend.js';

const NEWEST_FIRST = [['createdAt', 'desc']];
const UNREAD = [['readAt', '==', null]];
const MAX_COUNTED_UNREAD = 100;
const MARK_READ_BATCH_SIZE = 200;

function useFeedPath() {
  return `users/${useUser().id}/notifications`;
}

export function useNotifications() {
  return usePagedCollection({ path: useFeedPath(), orderBy: NEWEST_FIRST });
}

/** Costs two reads: a listener on the newest unread item, and a count that is fetched again when that item changes. */
export function useUnreadCount() {
  const path = useFeedPath();
  const newestUnreadId = useCollection({ path, where: UNREAD, orderBy: NEWEST_FIRST, limit: 1 }).data?.[0]?.id;
  const countQuery = useAggregate(
    newestUnreadId && {
      path,
      where: UNREAD,
      limit: MAX_COUNTED_UNREAD,
      cacheKey: 'unreadNotifications',
      newestUnreadId,
    },
  );
  return newestUnreadId ? countQuery.data || 1 : 0;
}

export function useNotificationActions() {
  const { db, reader } = useBackend();
  const path = useFeedPath();

  return useMemo(() => {
    function markRead(notificationIds) {
      const batch = writeBatch(db);
      notificationIds.forEach((id) => batch.update(doc(db, path, id), { readAt: serverTimestamp() }));
      return commitWrite(() => batch.commit());
    }

    async function markAllRead() {
      const unreadItems = await reader.fetchData({ path, where: UNREAD, limit: MARK_READ_BATCH_SIZE });
      await markRead(unreadItems.map(({ id }) => id));
      if (unreadItems.length === MARK_READ_BATCH_SIZE) {
        await markAllRead();
      }
    }

    return { markRead, markAllRead, fetchNotification: (id) => reader.fetchData({ path: `${path}/${id}` }) };
  }, [db, reader, path]);
}
