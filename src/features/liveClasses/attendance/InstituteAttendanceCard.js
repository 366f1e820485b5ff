import { useTranslation } from 'react-i18next';
import { StatCard } from '../../../components/index.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { useInstituteAttendance } from './queries.js';

export function InstituteAttendanceCard() {
  const { t } = useTranslation();
  const [presentCount, studentCount] = useInstituteAttendance().data ?? [];

  return (
    <StatCard
      label={t('liveClasses.attendance.title')}
      value={studentCount > 0 ? formatPercent(presentCount / studentCount) : '–'}
    />
  );
}
