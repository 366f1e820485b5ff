import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../components/index.js';

const APPEARANCE_BY_TAB_KEY = {
  schedule: { icon: 'video-outline', tone: 'danger' },
  material: { icon: 'book-open-outline', tone: 'accent' },
  recordings: { icon: 'play-circle-outline', tone: 'success' },
  tests: { icon: 'timer-outline', tone: 'highlight' },
  assignments: { icon: 'file-document-edit-outline', tone: 'info' },
  leaderboard: { icon: 'trophy-outline', tone: 'warning' },
};

/** What an enrolment unlocks, for a student who has none. */
export function BatchBenefits() {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboards.included')}>
      <RowGroup>
        {Object.entries(APPEARANCE_BY_TAB_KEY).map(([tabKey, appearance]) => (
          <ListRow
            key={tabKey}
            {...appearance}
            title={t(`dashboards.benefits.${tabKey}.title`)}
            subtitle={t(`dashboards.benefits.${tabKey}.subtitle`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
