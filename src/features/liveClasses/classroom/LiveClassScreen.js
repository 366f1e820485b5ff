import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, ScrollBody, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { radii } from '../../../constants/theme.js';
import { ThemeProvider } from '../../../contexts/ThemeContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useClockValue } from '../../../hooks/useNow.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { showToast } from '../../../services/toast.js';
import { formatDateTime } from '../../../utils/formatDate.js';
import { formatAuthorName } from '../../../utils/names.js';
import { useLiveSession } from '../queries.js';
import { getRoomState } from './roomState.js';
import { StudentRoom } from './student/StudentRoom.js';
import { WaitingRoom } from './student/WaitingRoom.js';
import { TeacherRoom } from './teacher/TeacherRoom.js';

const CLOSED_ROOM_ICONS = {
  early: 'clock-outline',
  ended: 'check-circle-outline',
  cancelled: 'calendar-remove-outline',
  missed: 'calendar-remove-outline',
  removed: 'account-remove-outline',
  notInvited: 'lock-outline',
  offline: 'cloud-off-outline',
};

function returnToBatch(batchId) {
  router.dismissTo(`/batches/${batchId}?tab=schedule`);
}

function ClosedRoom({ session, reason }) {
  const { t } = useTranslation();
  const action = session.recordingId
    ? {
        label: t('liveClasses.closed.watchRecording'),
        icon: 'play',
        onPress: () => router.replace(`/recordings/${session.recordingId}`),
      }
    : { label: t('liveClasses.closed.viewSchedule'), onPress: () => returnToBatch(session.batchId) };

  return (
    <Screen isPlain title={session.title} subtitle={formatDateTime(session.startAt)} hasOfflineBanner={false}>
      <ScrollBody>
        <EmptyState
          icon={CLOSED_ROOM_ICONS[reason]}
          title={t(`liveClasses.closed.${reason}.title`)}
          message={t(`liveClasses.closed.${reason}.message`, { teacherName: formatAuthorName(session.teacherName) })}
          action={action}
        />
      </ScrollBody>
    </Screen>
  );
}

function PendingRoom({ query }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={210} radius={radii.card} />
      <SkeletonBlock height={76} />
      <SkeletonBlock height={210} radius={radii.card} />
    </Skeleton>
  );
  return (
    <Screen isPlain title={t('liveClasses.room.title')}>
      <QueryView query={query} skeleton={skeleton}>
        {() => <ScrollBody>{skeleton}</ScrollBody>}
      </QueryView>
    </Screen>
  );
}

function SessionRoom({ session }) {
  const { t } = useTranslation();
  const user = useUser();
  const isFocused = useIsFocused();
  const roomState = useClockValue((now) => getRoomState(session, user, now));
  const [initialStatus] = useState(session.status);
  const hasJustEnded = roomState === 'ended' && initialStatus !== 'ended';

  useEffect(() => {
    if (hasJustEnded && isFocused) {
      showToast(t('liveClasses.end.done'), 'info');
      returnToBatch(session.batchId);
    }
  }, [hasJustEnded, isFocused, session.batchId, t]);

  if (roomState !== 'open') {
    return <ClosedRoom session={session} reason={roomState} />;
  }
  if (user.role === 'student' && session.status === 'live') {
    return <StudentRoom session={session} />;
  }
  return (
    <ThemeProvider scheme="dark">
      {user.role === 'teacher' ? <TeacherRoom session={session} /> : <WaitingRoom session={session} />}
    </ThemeProvider>
  );
}

export function LiveClassScreen() {
  const sessionQuery = useLiveSession(useLocalSearchParams().sessionId);
  const isOffline = useIsOffline();
  const { data: session, isStale } = sessionQuery;

  // A cached session can name a past speaker or status, so the room opens only on the server's copy.
  if (session && !isStale) {
    return <SessionRoom key={session.id} session={session} />;
  }
  return session && isOffline ? (
    <ClosedRoom session={session} reason="offline" />
  ) : (
    <PendingRoom query={sessionQuery} />
  );
}
