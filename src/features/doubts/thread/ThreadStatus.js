import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, NetworkButton, Notice, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { formatAssignee } from '../formatAssignee.js';
import { useDoubtActions } from '../queries.js';

/** `action` holds the props of a `Button`. */
function StatusCard({ icon, message, action }) {
  return (
    <Card style={styles.statusCard}>
      <Row gap="md" canWrap>
        <Icon name={icon} color="textSecondary" />
        <Text color="textSecondary" style={styles.flexibleItem}>
          {message}
        </Text>
        {action ? <NetworkButton variant="muted" isCompact {...action} /> : null}
      </Row>
    </Card>
  );
}

function ResolutionPrompt({ closeButtonProps, onFollowUp }) {
  const { t } = useTranslation();
  const [isFollowingUp, setIsFollowingUp] = useState(false);

  function startFollowUp() {
    setIsFollowingUp(true);
    onFollowUp();
  }

  return (
    <Card>
      <Text variant="bodyStrong">{t('doubts.clearedQuestion')}</Text>
      <Row canWrap>
        <Button
          label={t('doubts.notYet')}
          isCompact
          variant="secondary"
          onPress={startFollowUp}
          style={styles.flexibleItem}
        />
        <NetworkButton label={t('doubts.confirmClose')} isCompact {...closeButtonProps} style={styles.flexibleItem} />
      </Row>
      {isFollowingUp ? <Notice icon="reply-outline" message={t('doubts.followUpHint')} /> : null}
    </Card>
  );
}

function StudentStatus({ doubt, onFollowUp }) {
  const { t } = useTranslation();
  const closeAction = useAction(useDoubtActions().closeDoubt, { successMessage: t('doubts.wasClosed') });
  const closeButtonProps = { onPress: () => closeAction.run(doubt.id), isLoading: closeAction.isPending };

  if (doubt.status === 'answered') {
    return <ResolutionPrompt closeButtonProps={closeButtonProps} onFollowUp={onFollowUp} />;
  }
  if (doubt.status === 'closed') {
    return <StatusCard icon="check-all" message={t('doubts.reopenHint')} />;
  }
  const name = doubt.assignedTeacherName;
  return (
    <StatusCard
      icon="clock-outline"
      message={name ? t('doubts.waitingForNamed', { name }) : t('doubts.waitingForTeacher')}
      action={{ label: t('doubts.solvedMyself'), ...closeButtonProps }}
    />
  );
}

function StaffStatus({ doubt, batch }) {
  const { t } = useTranslation();
  const user = useUser();
  const { takeDoubt, releaseDoubt } = useDoubtActions();
  const isAssignee = doubt.assignedTeacherId === user.id;
  const isUnassigned = Boolean(batch) && !batch.teacherIds.includes(doubt.assignedTeacherId);
  const assigneeAction = useAction(isAssignee ? releaseDoubt : takeDoubt);

  const canChangeAssignee = user.role === 'teacher' && doubt.status === 'open' && (isAssignee || isUnassigned);
  const action = {
    label: t(isAssignee ? 'doubts.release' : 'doubts.take'),
    onPress: () => assigneeAction.run(doubt.id),
    isLoading: assigneeAction.isPending,
  };
  return (
    <StatusCard
      icon="human-male-board"
      message={formatAssignee(doubt, user)}
      action={canChangeAssignee ? action : null}
    />
  );
}

/** The card below the last message: who has the doubt, and what the viewer can do next. */
export function ThreadStatus({ doubt, batch, onFollowUp }) {
  return useUser().id === doubt.studentId ? (
    <StudentStatus doubt={doubt} onFollowUp={onFollowUp} />
  ) : (
    <StaffStatus doubt={doubt} batch={batch} />
  );
}

const styles = StyleSheet.create({
  statusCard: { paddingVertical: spacing.md },
  flexibleItem: { flexGrow: 1, flexBasis: 120 },
});
