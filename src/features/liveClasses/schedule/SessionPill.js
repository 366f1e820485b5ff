import { useTranslation } from 'react-i18next';
import { HOUR_MS, MINUTE_MS } from '../../../../functions/domain/durations.js';
import { wasSessionMissed } from '../../../../functions/domain/liveClasses.js';
import { Pill } from '../../../components/index.js';
import { formatDay } from '../../../utils/formatDate.js';

export function LivePill() {
  const { t } = useTranslation();
  return <Pill tone="live" icon="circle-medium" label={t('liveClasses.status.live')} />;
}

/** The status of a class. One that starts in an hour or more shows its day with `hasDay`, and otherwise nothing. */
export function SessionPill({ session, now, hasDay = false }) {
  const { t } = useTranslation();
  const remainingMs = session.startAt - now;

  if (session.status === 'live') {
    return <LivePill />;
  }
  if (session.status === 'ended') {
    return <Pill label={t('liveClasses.status.ended')} />;
  }
  if (wasSessionMissed(session, now)) {
    return <Pill tone="warning" label={t('liveClasses.status.missed')} />;
  }
  if (session.status === 'cancelled') {
    return <Pill tone="danger" label={t('liveClasses.status.cancelled')} />;
  }
  if (remainingMs >= HOUR_MS) {
    return hasDay ? <Pill tone="primary" icon="calendar-blank-outline" label={formatDay(session.startAt)} /> : null;
  }
  const label =
    remainingMs > 0
      ? t('liveClasses.status.startsIn', { minutes: Math.ceil(remainingMs / MINUTE_MS) })
      : t('liveClasses.status.startingSoon');
  return <Pill tone="primary" icon="clock-outline" label={label} />;
}
