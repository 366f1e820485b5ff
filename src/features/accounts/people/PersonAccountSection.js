import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemovalDate } from '../../../../functions/domain/deletion.js';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import { ListRow, Notice, RowGroup, Section } from '../../../components/index.js';
import { formatLongDate } from '../../../utils/formatDate.js';
import { openLink } from '../../../utils/navigation.js';
import { usePeopleWithPhone } from '../queries.js';
import { ROLE_APPEARANCE } from '../roleAppearance.js';
import { NameSheet } from './NameSheet.js';
import { PersonRow } from './PersonRow.js';
import { PhoneSheet } from './PhoneSheet.js';
import { PinResetSheet } from './PinResetSheet.js';
import { RoleSheet } from './RoleSheet.js';

/** An admin's controls for the role, name, number and PIN of `person`, and the relatives who share the number. */
export function PersonAccountSection({ person }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const relatives = (usePeopleWithPhone(person.phone).data ?? []).filter(({ id }) => id !== person.id);
  const sheetProps = { person, onClose: () => setOpenSheet(null) };

  if (person.deletionRequestedAt) {
    return (
      <Notice
        tone="warning"
        title={t('people.hiddenTitle')}
        message={t('people.hiddenMessage', { date: formatLongDate(getRemovalDate(person)) })}
        action={{ label: t('people.review'), onPress: () => openLink('/approvals?tab=deletions') }}
      />
    );
  }
  return (
    <>
      <Section title={t('people.account')}>
        <RowGroup>
          <ListRow
            {...ROLE_APPEARANCE[person.role]}
            title={t('people.changeRole')}
            subtitle={t(`roles.${person.role}`)}
            onPress={() => setOpenSheet('role')}
          />
          <ListRow icon="pencil-outline" title={t('people.correctName')} onPress={() => setOpenSheet('name')} />
          <ListRow
            icon="cellphone"
            title={t('people.correctPhone')}
            subtitle={formatPhoneNumber(person.phone)}
            onPress={() => setOpenSheet('phone')}
          />
          {person.role === 'parent' && relatives.length > 0 ? (
            <ListRow
              icon="lock-reset"
              tone="warning"
              title={t('people.resetPinTitle')}
              subtitle={t('people.resetPinHint')}
              onPress={() => setOpenSheet('pin')}
            />
          ) : null}
        </RowGroup>
      </Section>
      {relatives.length > 0 ? (
        <Section title={t('people.samePhone')}>
          <RowGroup>
            {relatives.map((relative) => (
              <PersonRow key={relative.id} person={relative} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {openSheet === 'role' ? <RoleSheet {...sheetProps} /> : null}
      {openSheet === 'name' ? <NameSheet {...sheetProps} /> : null}
      {openSheet === 'phone' ? <PhoneSheet {...sheetProps} /> : null}
      {openSheet === 'pin' ? <PinResetSheet {...sheetProps} /> : null}
    </>
  );
}
