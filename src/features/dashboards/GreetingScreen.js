import { useTranslation } from 'react-i18next';
import { HeroScreen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useNow } from '../../hooks/useNow.js';
import { formatWeekdayDate } from '../../utils/formatDate.js';
import { getFirstName } from '../../utils/names.js';
import { NotificationBell } from '../notifications/NotificationBell.js';

/** A home screen whose header greets the user. */
export function GreetingScreen(screenProps) {
  const { t } = useTranslation();
  const title = t('dashboards.greeting', { name: getFirstName(useUser().name) });
  return (
    <HeroScreen title={title} subtitle={formatWeekdayDate(useNow())} actions={<NotificationBell />} {...screenProps} />
  );
}
