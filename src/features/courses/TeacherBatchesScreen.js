import { useTranslation } from 'react-i18next';
import { EmptyState, Pill, QueryList, Screen } from '../../components/index.js';
import { BatchCard } from './BatchCard.js';
import { useMyBatches } from './queries.js';

export function TeacherBatchesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.batches')} subtitle={t('courses.taughtByYou')}>
      <QueryList
        variant="cards"
        query={useMyBatches()}
        renderItem={(batch) => (
          <BatchCard batch={batch} badge={batch.active ? null : <Pill label={t('courses.archived')} />} />
        )}
        emptyState={
          <EmptyState
            icon="school-outline"
            title={t('courses.noBatchesTitle')}
            message={t('courses.noBatches.teacher')}
          />
        }
      />
    </Screen>
  );
}
