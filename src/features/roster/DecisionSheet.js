import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { NEW_PERSON } from '../../../functions/domain/roster.js';
import { Avatar, Button, Column, Notice, OptionCard, Sheet } from '../../components/index.js';
import { isUndecided } from './rowGroups.js';

/** Lets the admin say whether the student or parent of `row` is one of its near matches. */
export function DecisionSheet({ row, onDecide, onClose }) {
  const { t } = useTranslation();
  const [decisions, setDecisions] = useState(row.decisions ?? {});

  function renderQuestion({ role, candidates }) {
    const [name, phone] = role === 'student' ? [row.name, row.phone] : [row.parentName, row.parentPhone];
    const getOptionProps = (decision) => ({
      isSelected: decisions[role] === decision,
      onPress: () => setDecisions({ ...decisions, [role]: decision }),
    });

    return (
      <Column key={role} gap="sm">
        <Notice
          icon="file-table-outline"
          title={name ?? t('roster.noName')}
          message={t(`roster.decision.${role}`, { phone: formatPhoneNumber(phone) })}
        />
        {candidates.map((candidate) => (
          <OptionCard
            key={`${candidate.phone} ${candidate.name}`}
            leading={<Avatar name={candidate.name} size={44} />}
            title={t('roster.decision.sameAs', { name: candidate.name })}
            subtitle={formatPhoneNumber(candidate.phone)}
            {...getOptionProps(candidate)}
          />
        ))}
        <OptionCard
          icon="account-plus-outline"
          title={t('roster.decision.newPerson')}
          subtitle={t('roster.decision.newPersonHint')}
          {...getOptionProps(NEW_PERSON)}
        />
      </Column>
    );
  }

  return (
    <Sheet title={t('roster.decision.title', { rowNumber: row.rowNumber })} onClose={onClose}>
      {row.nearMatches.map(renderQuestion)}
      <Button
        label={t('roster.decision.confirm')}
        onPress={() => onDecide(decisions)}
        disabledReason={isUndecided({ ...row, decisions }) ? t('roster.decision.required') : undefined}
      />
    </Sheet>
  );
}
