import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Screen } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { AssignTeacherButton } from './AssignTeacherButton.js';
import { AssignTeacherSheet } from './AssignTeacherSheet.js';
import { StaffDoubtCard } from './DoubtCard.js';
import { useOverdueDoubts } from './queries.js';

function OverdueDoubtCard({ doubt, now, onAssign }) {
  return (
    <StaffDoubtCard doubt={doubt} batchName={doubt.batchName} now={now}>
      <AssignTeacherButton doubt={doubt} onPress={() => onAssign(doubt)} isCompact />
    </StaffDoubtCard>
  );
}

export function OverdueDoubtsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedDoubt, setSelectedDoubt] = useState(null);

  return (
    <Screen title={t('doubts.overdue')} subtitle={t('doubts.overdueHint')}>
      <QueryList
        query={useOverdueDoubts()}
        variant="cards"
        renderItem={(doubt) => <OverdueDoubtCard doubt={doubt} now={now} onAssign={setSelectedDoubt} />}
        emptyState={
          <EmptyState icon="check-all" title={t('doubts.noOverdueTitle')} message={t('doubts.noOverdueMessage')} />
        }
      />
      {selectedDoubt ? <AssignTeacherSheet doubt={selectedDoubt} onClose={() => setSelectedDoubt(null)} /> : null}
    </Screen>
  );
}
