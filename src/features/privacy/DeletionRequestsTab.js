import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRemovalDate } from '../../../functions/domain/deletion.js';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  NetworkButton,
  Notice,
  QueryList,
  Row,
  Text,
} from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { showToast } from '../../services/toast.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { useDeletionRequests, usePrivacyActions } from './queries.js';

/** `actionName` is 'restore' or 'removeNow'. */
function RequestButton({ actionName, person, onConfirm, isDestructive = false }) {
  const { t } = useTranslation();
  const getText = (key) => t(`deletion.${actionName}.${key}`, { name: person.name });

  async function confirmAction() {
    const texts = { title: getText('title'), message: getText('message'), confirmLabel: getText('confirm') };
    if (await requestConfirmation({ ...texts, isDestructive })) {
      await onConfirm(person.id);
      showToast(getText('success'));
    }
  }

  const action = useAction(confirmAction);
  return (
    <NetworkButton
      label={getText('label')}
      accessibilityLabel={`${getText('label')}: ${person.name}`}
      variant={isDestructive ? 'danger' : 'secondary'}
      isCompact
      onPress={action.run}
      isLoading={action.isPending}
      style={styles.button}
    />
  );
}

function DeletionRequestCard({ person }) {
  const { t } = useTranslation();
  const { restoreUser, removeUserNow } = usePrivacyActions();
  const removalDate = formatLongDate(getRemovalDate(person));

  return (
    <Card>
      <Row gap="md">
        <Avatar name={person.name} size={44} />
        <Column isFlexible>
          <Text variant="heading">{person.name}</Text>
          <Text variant="caption" color="textSecondary">
            {`${t(`roles.${person.role}`)} · ${formatPhoneNumber(person.phone)}`}
          </Text>
        </Column>
      </Row>
      <Notice
        tone="warning"
        icon="calendar-clock-outline"
        title={person.removalStartedAt ? t('deletion.inProgress') : t('deletion.removalOn', { date: removalDate })}
        message={t('deletion.requestedOn', { date: formatLongDate(person.deletionRequestedAt) })}
      />
      <Row canWrap>
        {person.removalStartedAt ? null : (
          <RequestButton actionName="restore" person={person} onConfirm={restoreUser} />
        )}
        <RequestButton actionName="removeNow" person={person} onConfirm={removeUserNow} isDestructive />
      </Row>
    </Card>
  );
}

export function DeletionRequestsTab() {
  const { t } = useTranslation();
  const requestsQuery = useDeletionRequests();

  return (
    <QueryList
      query={requestsQuery}
      variant="cards"
      renderItem={(person) => <DeletionRequestCard key={person.id} person={person} />}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title={t('deletion.emptyTitle')}
          message={t('deletion.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 120 },
});
