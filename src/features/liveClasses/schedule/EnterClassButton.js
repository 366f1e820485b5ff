import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { canEnterSession } from '../../../../functions/domain/liveClasses.js';
import { Button } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useIsOffline } from '../../../services/connectivity.js';

/** Returns why the student or teacher cannot open the class now, or null if they can. */
export function useEntryDisabledReason(session, now) {
  const { t } = useTranslation();
  const { role } = useUser();
  const isOffline = useIsOffline();

  if (!canEnterSession(session, role, now)) {
    return t(`liveClasses.entry.tooEarly.${role}`);
  }
  return isOffline ? t(`liveClasses.entry.offline.${role}`) : null;
}

/** Join for a student, and Start or Resume for a teacher. */
export function EnterClassButton({ session, ...buttonProps }) {
  const { t } = useTranslation();
  const teacherLabel = t(session.status === 'live' ? 'liveClasses.entry.resume' : 'liveClasses.entry.start');

  return (
    <Button
      isCompact
      icon="video"
      label={useUser().role === 'teacher' ? teacherLabel : t('liveClasses.entry.join')}
      onPress={() => router.navigate(`/live/${session.id}`)}
      {...buttonProps}
    />
  );
}
