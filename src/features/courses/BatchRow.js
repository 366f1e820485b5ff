import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';

export function BatchRow({ batch }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="school-outline"
      title={batch.name}
      subtitle={`${batch.courseTitle} · ${t('courses.studentCount', { count: batch.studentCount })}`}
      onPress={() => router.push(`/batches/${batch.id}`)}
    />
  );
}
