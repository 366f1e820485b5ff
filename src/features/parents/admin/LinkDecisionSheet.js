import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import {
  Avatar,
  Button,
  NetworkButton,
  Notice,
  OptionCard,
  QueryView,
  RowsSkeleton,
  Sheet,
  Text,
} from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { usePerson } from '../../accounts/queries.js';
import { formatLinkTarget } from '../formatLinkTarget.js';
import { useLinkActions } from '../queries.js';
import { useLinkCandidates } from './queries.js';

export function LinkDecisionSheet({ request, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { decideLink } = useLinkActions();
  const parent = usePerson(request.parentId).data;
  const candidatesQuery = useLinkCandidates(request);
  const [chosenStudentId, setChosenStudentId] = useState(null);
  const studentId = candidatesQuery.data?.length === 1 ? candidatesQuery.data[0].id : chosenStudentId;

  const approveAction = useAction(() => decideLink(request.id, studentId).then(onClose), {
    successMessage: t('parents.linkApproved'),
  });
  const rejectAction = useAction(() => decideLink(request.id, null).then(onClose), {
    successMessage: t('parents.requestRejected'),
  });

  function renderCandidates(students) {
    if (students.length === 0) {
      return <Notice tone="warning" message={t('parents.noMatch', { target: formatLinkTarget(request) })} />;
    }
    return students.map(({ id, name, phone }) => (
      <OptionCard
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatPhoneNumber(phone)}
        isSelected={id === studentId}
        onPress={() => setChosenStudentId(id)}
      />
    ));
  }

  return (
    <Sheet title={t('parents.decisionTitle', { name: request.parentName })} onClose={onClose}>
      <Text color="textSecondary">{t('parents.decisionHint')}</Text>
      {parent ? (
        <Text variant="bodyStrong" selectable>
          {t('parents.parentPhone', { phone: formatPhoneNumber(parent.phone) })}
        </Text>
      ) : null}
      <Text variant="captionStrong" color="textSecondary">
        {t('parents.linkTo')}
      </Text>
      <QueryView query={candidatesQuery} skeleton={<RowsSkeleton count={1} />} isInline>
        {renderCandidates}
      </QueryView>
      {candidatesQuery.data?.length > 0 ? (
        <Button
          label={t('parents.approve')}
          onPress={approveAction.run}
          isLoading={approveAction.isPending}
          isDisabled={isOffline}
          disabledReason={studentId ? null : t('parents.pickChild')}
        />
      ) : null}
      <NetworkButton
        label={t('parents.reject')}
        variant="danger"
        onPress={rejectAction.run}
        isLoading={rejectAction.isPending}
      />
    </Sheet>
  );
}
