import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { QueryView, Screen, ScrollBody } from '../../components/index.js';
import { PersonAccountSection } from '../accounts/dashboardParts.js';
import { usePerson } from '../accounts/queries.js';
import { StudentFeesSection } from '../fees/dashboardParts.js';
import { PersonLinksSection } from '../parents/admin/PersonLinksSection.js';
import { StudentProgress } from '../parents/progress/StudentProgress.js';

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
    >
      <QueryView query={personQuery}>
        {() => (
          <ScrollBody onRefresh={personQuery.retry}>
            {isStudent ? <StudentProgress student={person} /> : null}
            {isStudent ? <StudentFeesSection student={person} /> : null}
            {isStudent || person.role === 'parent' ? <PersonLinksSection person={person} /> : null}
            <PersonAccountSection person={person} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
