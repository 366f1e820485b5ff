import { useTranslation } from 'react-i18next';
import { ListRow, Pill } from '../../../components/index.js';
import { formatTime } from '../../../utils/formatDate.js';

/** One attendance `record`. The remaining props go to `ListRow`. */
export function AttendanceRow({ record: { joinedAt, minutes, isPresent }, ...rowProps }) {
  const { t } = useTranslation();
  const subtitle = joinedAt
    ? t('liveClasses.attendance.joined', { time: formatTime(joinedAt), minutes })
    : t('liveClasses.attendance.notJoined');
  const pill = isPresent ? (
    <Pill tone="success" label={t('liveClasses.attendance.states.present')} />
  ) : (
    <Pill tone="danger" label={t('liveClasses.attendance.states.absent')} />
  );

  return <ListRow subtitle={subtitle} trailing={pill} {...rowProps} />;
}
