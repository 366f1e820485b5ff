import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../../functions/domain/accounts.js';
import { EmptyState, FilterPills, HeaderButton, QueryList, Screen, SearchField } from '../../../components/index.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { usePeople } from '../queries.js';
import { PersonRow } from './PersonRow.js';

function openPersonForm() {
  router.push('/add-person');
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState(null);
  const peopleQuery = usePeople({ role, searchText: useDebouncedValue(searchText) });
  const addButtonProps = { icon: 'account-plus-outline', label: t('people.add'), onPress: openPersonForm };
  const roleOptions = [
    { value: null, label: t('common.all') },
    ...ROLES.map((value) => ({ value, label: t(`people.groups.${value}`) })),
  ];

  return (
    <Screen
      title={t('navigation.people')}
      subtitle={t('people.subtitle')}
      actions={<HeaderButton {...addButtonProps} />}
    >
      <QueryList
        query={peopleQuery}
        renderItem={(person) => <PersonRow person={person} />}
        header={
          <>
            <SearchField label={t('people.search')} value={searchText} onChangeText={setSearchText} />
            <FilterPills options={roleOptions} value={role} onChange={setRole} />
          </>
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t(searchText ? 'people.emptyTitle' : 'people.nobodyYetTitle')}
            message={t(searchText ? 'people.emptyMessage' : 'people.nobodyYetMessage')}
            action={addButtonProps}
          />
        }
      />
    </Screen>
  );
}
