import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, Section, TileGrid } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';
import { NotificationBell } from '../notifications/NotificationBell.js';
import { ConsoleTile } from './ConsoleTile.js';

export function AdminConsoleScreen() {
  const { t } = useTranslation();
  const instituteName = useInstitute((institute) => institute.name);

  return (
    <Screen title={t('navigation.console')} subtitle={instituteName} actions={<NotificationBell />}>
      <ScrollBody>
        <Section title={t('dashboards.teachingAndPeople')}>
          <TileGrid>
            <ConsoleTile name="catalog" icon="school-outline" gradient="yellow" href="/catalog" />
            <ConsoleTile name="announcements" icon="bullhorn-outline" gradient="yellow" href="/announcements" />
            <ConsoleTile name="importRoster" icon="table-account" gradient="blue" href="/roster-import" />
            <ConsoleTile name="addPerson" icon="account-plus-outline" gradient="blue" href="/add-person" />
          </TileGrid>
        </Section>
        <Section title={t('dashboards.moneyAndRecords')}>
          <TileGrid>
            <ConsoleTile name="feePlans" icon="calendar-multiple" gradient="green" href="/fee-plans" />
            <ConsoleTile name="overdueFees" icon="cash-clock" gradient="green" href="/overdue-fees" />
            <ConsoleTile name="exports" icon="file-export-outline" gradient="purple" href="/exports" />
            <ConsoleTile name="auditLog" icon="history" gradient="purple" href="/audit-log" />
          </TileGrid>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
