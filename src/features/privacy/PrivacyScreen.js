import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';
import { TopicCard } from './TopicCard.js';

const TOPICS = {
  advertising: { icon: 'advertisements-off', tone: 'success' },
  stored: { icon: 'database-outline', tone: 'info' },
  readers: { icon: 'eye-outline', tone: 'highlight' },
  liveClasses: { icon: 'microphone-outline', tone: 'warning' },
  transit: { icon: 'lock-outline', tone: 'accent' },
  choices: { icon: 'account-check-outline', tone: 'success' },
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  const instituteName = useInstitute((institute) => institute.name);

  return (
    <Screen title={t('privacy.pageTitle')} subtitle={instituteName} hasOfflineBanner={false}>
      <ScrollBody>
        {Object.entries(TOPICS).map(([topic, appearance]) => (
          <TopicCard
            key={topic}
            {...appearance}
            title={t(`privacy.topics.${topic}.title`)}
            message={t(`privacy.topics.${topic}.message`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
