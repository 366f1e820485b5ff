import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canManageSession } from '../../../../functions/domain/classSchedule.js';
import { canEnterSession } from '../../../../functions/domain/liveClasses.js';
import { Avatar, Button, Card, Column, IconButton, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useUser } from '../../../contexts/UserContext.js';
import { formatTimeRange } from '../../../utils/formatDate.js';
import { EnterClassButton, useEntryDisabledReason } from './EnterClassButton.js';
import { SessionPill } from './SessionPill.js';

function EntryAction({ session, now, variant }) {
  return <EnterClassButton session={session} variant={variant} disabledReason={useEntryDisabledReason(session, now)} />;
}

function EndedActions({ session: { id, recordingId, presentCount, studentCount } }) {
  const { t } = useTranslation();
  const hasAttendance = useUser().role !== 'student' && studentCount !== undefined;

  if (!hasAttendance && !recordingId) {
    return null;
  }
  return (
    <Row canWrap>
      {hasAttendance ? (
        <Button
          isCompact
          variant="muted"
          icon="account-check-outline"
          label={t('liveClasses.attendance.presentOfTotal', { presentCount, studentCount })}
          onPress={() => router.push(`/class-attendance/${id}`)}
          style={styles.action}
        />
      ) : null}
      {recordingId ? (
        <Button
          isCompact
          variant="muted"
          icon="play-circle-outline"
          label={t('liveClasses.schedule.recording')}
          onPress={() => router.push(`/recordings/${recordingId}`)}
          style={styles.action}
        />
      ) : null}
    </Row>
  );
}

/** One class of `batch`. `byline` is the teacher's or the batch's name. `onManage(session)` opens its `ClassMenu`. */
export function ClassCard({ session, batch, byline, now, entryVariant = 'primary', onManage }) {
  const { t } = useTranslation();
  const { id: userId, role } = useUser();
  const canManage = canManageSession(session, batch, userId);
  const canEnter = (role === 'student' || canManage) && canEnterSession(session, role, now);

  return (
    <Card>
      <Row style={styles.topRow}>
        <Row isFlexible justify="space-between" canWrap>
          <Text variant="bodyStrong" color="textSecondary">
            {formatTimeRange(session.startAt, session.endAt)}
          </Text>
          <SessionPill session={session} now={now} />
        </Row>
        {canManage && session.status === 'scheduled' ? (
          <IconButton
            icon="dots-vertical"
            variant="plain"
            label={t('liveClasses.schedule.manage', { title: session.title })}
            onPress={() => onManage(session)}
            style={styles.menuButton}
          />
        ) : null}
      </Row>
      <Row gap="md">
        <Avatar name={byline} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={3} style={session.status === 'cancelled' && styles.cancelledTitle}>
            {session.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {session.subject} · {byline}
          </Text>
        </Column>
      </Row>
      {canEnter ? <EntryAction session={session} now={now} variant={entryVariant} /> : null}
      {session.status === 'ended' ? <EndedActions session={session} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: { marginBottom: -spacing.xs },
  // The touch target keeps its size without making the row taller.
  menuButton: { margin: -spacing.md, marginLeft: -spacing.sm },
  cancelledTitle: { textDecorationLine: 'line-through' },
  action: { flexGrow: 1 },
});
