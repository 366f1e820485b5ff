import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import { Avatar, ListRow, Pill } from '../../../components/index.js';
import { ROLE_APPEARANCE } from '../roleAppearance.js';

export function PersonRow({ person }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={formatPhoneNumber(person.phone)}
      trailing={<Pill label={t(`roles.${person.role}`)} tone={ROLE_APPEARANCE[person.role].tone} />}
      onPress={() => router.push(`/person/${person.id}`)}
    />
  );
}
