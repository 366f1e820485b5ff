import { useTranslation } from 'react-i18next';
import { QueryView, Section, StatsSkeleton } from '../../components/index.js';
import { TeacherChatList } from '../chat/TeacherChatList.js';
import { FeeStatCard } from '../fees/dashboardParts.js';
import { OfficeContact } from '../institute/OfficeContact.js';
import { NoWardState } from '../parents/NoWardState.js';
import { StudentProgress } from '../parents/progress/StudentProgress.js';
import { useSelectedWard } from '../parents/queries.js';
import { WardSwitcher } from '../parents/WardSwitcher.js';
import { GreetingScreen } from './GreetingScreen.js';

function WardSections({ ward }) {
  const { t } = useTranslation();
  return (
    <>
      <StudentProgress student={ward} thirdStat={<FeeStatCard studentId={ward.id} />} />
      <Section title={t('chat.withTeacher')}>
        <TeacherChatList ward={ward} />
      </Section>
    </>
  );
}

export function ParentHomeScreen() {
  const wardQuery = useSelectedWard();
  return (
    <GreetingScreen query={wardQuery} headerContent={<WardSwitcher />}>
      <QueryView query={wardQuery} skeleton={<StatsSkeleton />} isInline>
        {(ward) => (ward ? <WardSections key={ward.id} ward={ward} /> : <NoWardState />)}
      </QueryView>
      {wardQuery.data === null ? <OfficeContact /> : null}
    </GreetingScreen>
  );
}
