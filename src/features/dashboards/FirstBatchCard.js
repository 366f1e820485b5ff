import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, HeroCard, Text } from '../../components/index.js';
import { useEnrolments } from '../courses/queries.js';

/** The next step for a student without an active batch, which depends on their newest enrolment. */
export function FirstBatchCard({ studentId }) {
  const { t } = useTranslation();
  const enrolment = useEnrolments(studentId).data?.[0];
  const textKey = `dashboards.firstBatch.${enrolment?.status ?? 'none'}`;

  return (
    <HeroCard>
      <Text variant="title" color="onHero">
        {t(`${textKey}.title`)}
      </Text>
      <Text color="onHeroSecondary">{t(`${textKey}.message`, { batchName: enrolment?.batch.name })}</Text>
      <Button
        label={t(enrolment ? 'dashboards.viewFees' : 'dashboards.browseCourses')}
        trailingIcon="arrow-right"
        onPress={() => router.navigate(enrolment ? '/fees' : '/courses')}
      />
    </HeroCard>
  );
}
