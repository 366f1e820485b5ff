import { useTranslation } from 'react-i18next';
import { ErrorState, HeroScreen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useNow } from '../../hooks/useNow.js';
import { formatWeekdayDate } from '../../utils/formatDate.js';
import { getFirstName } from '../../utils/names.js';
import { NotificationBell } from '../notifications/NotificationBell.js';

/** A home screen whose header greets the user. Every part depends on `query`, so its error replaces them all. */
export function GreetingScreen({ query, hero, headerContent, children }) {
  const { t } = useTranslation();
  const title = t('dashboards.greeting', { name: getFirstName(useUser().name) });
  return (
    <HeroScreen
      title={title}
      subtitle={formatWeekdayDate(useNow())}
      actions={<NotificationBell />}
      headerContent={headerContent}
      hero={query.error ? null : hero}
      onRefresh={query.retry}
    >
      {query.error ? <ErrorState error={query.error} onRetry={query.retry} /> : children}
    </HeroScreen>
  );
}
