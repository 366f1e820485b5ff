import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components/index.js';
import { useMyBatches } from '../../courses/queries.js';
import { StudentAssignmentList } from './StudentAssignmentList.js';

export function AssignmentListScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.assignments')} subtitle={t('assignments.tagline')}>
      <QueryView query={useMyBatches()}>{(batches) => <StudentAssignmentList batches={batches} />}</QueryView>
    </Screen>
  );
}
