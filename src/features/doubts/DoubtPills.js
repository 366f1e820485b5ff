import { useTranslation } from 'react-i18next';
import { DOUBT_OVERDUE_AGE_MS } from '../../../functions/domain/doubts.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/durations.js';
import { Pill } from '../../components/index.js';
import { formatDuration } from '../../utils/formatDate.js';

const NEARLY_OVERDUE_AGE_MS = DOUBT_OVERDUE_AGE_MS - 6 * HOUR_MS;

const STATUS_APPEARANCES = {
  open: { tone: 'warning', icon: 'clock-outline' },
  answered: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'check-all' },
};

export function DoubtStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`doubts.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function formatWaitingTime({ openedAt }, now) {
  return formatDuration(Math.max(now - openedAt, MINUTE_MS));
}

/** Shows how long an open doubt has waited, and the status of any other doubt. */
export function DoubtAgePill({ doubt, now }) {
  if (doubt.status !== 'open') {
    return <DoubtStatusPill status={doubt.status} />;
  }
  const ageMs = now - doubt.openedAt;
  const label = formatWaitingTime(doubt, now);
  if (ageMs > DOUBT_OVERDUE_AGE_MS) {
    return <Pill label={label} tone="danger" icon="clock-alert-outline" />;
  }
  return <Pill label={label} tone={ageMs > NEARLY_OVERDUE_AGE_MS ? 'warning' : 'neutral'} icon="clock-outline" />;
}
