import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../functions/domain/accounts.js';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import {
  Avatar,
  EmptyState,
  FilterPills,
  ListRow,
  Pill,
  QueryList,
  Screen,
  SearchField,
} from '../../components/index.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePeople } from './queries.js';
import { ROLE_APPEARANCE } from './roleAppearance.js';
import { RoleSheet } from './RoleSheet.js';

export function PeopleScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState(null);
  const [selectedPerson, setSelectedPerson] = useState(null);
  const peopleQuery = usePeople({ role, searchText: useDebouncedValue(searchText) });
  const roleOptions = [
    { value: null, label: t('common.all') },
    ...ROLES.map((value) => ({ value, label: t(`people.groups.${value}`) })),
  ];

  function renderPerson(person) {
    return (
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={formatPhoneNumber(person.phone)}
        trailing={<Pill label={t(`roles.${person.role}`)} tone={ROLE_APPEARANCE[person.role].tone} />}
        onPress={() => setSelectedPerson(person)}
      />
    );
  }

  return (
    <Screen title={t('navigation.people')} subtitle={t('people.subtitle')}>
      <QueryList
        query={peopleQuery}
        renderItem={renderPerson}
        header={
          <>
            <SearchField label={t('people.search')} value={searchText} onChangeText={setSearchText} />
            <FilterPills options={roleOptions} value={role} onChange={setRole} />
          </>
        }
        emptyState={
          <EmptyState icon="account-search-outline" title={t('people.emptyTitle')} message={t('people.emptyMessage')} />
        }
      />
      {selectedPerson ? <RoleSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} /> : null}
    </Screen>
  );
}
