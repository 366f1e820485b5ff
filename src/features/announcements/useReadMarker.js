import { useIsFocused } from '@react-navigation/native';
import { serverTimestamp } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useUpdateProfile } from '../accounts/queries.js';
import { isAnnouncementUnread } from './queries.js';

/** Marks `announcements` as read while the screen has focus. Returns the marker from before this visit. */
export function useReadMarker(announcements = []) {
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [previousReadAt, setPreviousReadAt] = useState(user.announcementsReadAt);
  const needsMarking =
    isFocused && !isOffline && announcements.some((announcement) => isAnnouncementUnread(announcement, user));

  if (!isFocused && previousReadAt !== user.announcementsReadAt) {
    setPreviousReadAt(user.announcementsReadAt);
  }
  useEffect(() => {
    if (needsMarking) {
      // After a failure the announcements stay unread.
      updateProfile({ announcementsReadAt: serverTimestamp() }).catch(() => {});
    }
  }, [needsMarking, updateProfile]);

  return previousReadAt;
}
