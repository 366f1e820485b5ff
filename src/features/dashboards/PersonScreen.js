import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { HeaderButton, QueryView, Screen, ScrollBody, StatsSkeleton } from '../../components/index.js';
import { openDialer } from '../../utils/dialer.js';
import { PersonAccountSection } from '../accounts/dashboardParts.js';
import { usePerson } from '../accounts/queries.js';
import { TeacherBatchesSection } from '../courses/TeacherBatchesSection.js';
import { StudentFeesSection } from '../fees/dashboardParts.js';
import { PersonLinksSection } from '../parents/admin/PersonLinksSection.js';
import { StudentProgress } from '../parents/progress/StudentProgress.js';
import { DeletePersonButton } from '../privacy/DeletePersonButton.js';

function CallButton({ person }) {
  const { t } = useTranslation();
  return (
    <HeaderButton
      icon="phone-outline"
      label={t('dashboards.call', { name: person.name })}
      onPress={() => openDialer(person.phone)}
    />
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const personQuery = usePerson(userId);
  const person = personQuery.data;
  const isStudent = person?.role === 'student';

  return (
    <Screen
      title={person?.name ?? t('navigation.people')}
      subtitle={person && `${t(`roles.${person.role}`)} · ${formatPhoneNumber(person.phone)}`}
      actions={person ? <CallButton person={person} /> : null}
    >
      <QueryView query={personQuery} skeleton={<StatsSkeleton />}>
        {() => (
          <ScrollBody onRefresh={personQuery.retry}>
            {isStudent ? <StudentProgress student={person} /> : null}
            {isStudent ? <StudentFeesSection student={person} /> : null}
            {isStudent || person.role === 'parent' ? <PersonLinksSection person={person} /> : null}
            {person.role === 'teacher' ? <TeacherBatchesSection teacher={person} /> : null}
            <PersonAccountSection person={person} />
            <DeletePersonButton person={person} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
