import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { wasSessionMissed } from '../../../../functions/domain/liveClasses.js';
import { Avatar, Button, Column, HeroCard, Row, Skeleton, SkeletonBlock, Text } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { combineQueries } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { getErrorMessage } from '../../../services/errors.js';
import { formatTimeRange } from '../../../utils/formatDate.js';
import { formatAuthorName } from '../../../utils/names.js';
import { useNextSessions } from '../queries.js';
import { EnterClassButton, useEntryDisabledReason } from './EnterClassButton.js';
import { SessionPill } from './SessionPill.js';

function LoadingCard() {
  return (
    <HeroCard>
      <Skeleton>
        <SkeletonBlock width="38%" height={26} color="heroDivider" />
        <SkeletonBlock width="75%" height={26} color="heroDivider" />
        <SkeletonBlock height={44} color="heroDivider" />
      </Skeleton>
    </HeroCard>
  );
}

function MessageCard({ title, message, action }) {
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHeroSecondary">{message}</Text>
      </Column>
      {action ? <Button isCompact {...action} /> : null}
    </HeroCard>
  );
}

function NoClassCard({ batches }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <MessageCard title={t('liveClasses.hero.nextClass')} message={t('liveClasses.hero.offline')} />;
  }
  if (batches.length === 0) {
    return <MessageCard title={t('liveClasses.hero.noBatchTitle')} message={t('liveClasses.hero.noBatchMessage')} />;
  }
  const href = role === 'teacher' ? '/class-form' : `/batches/${batches[0].id}?tab=recordings`;
  return (
    <MessageCard
      title={t('liveClasses.hero.noClassTitle')}
      message={t(`liveClasses.hero.noClassMessage.${role}`)}
      action={{ label: t(`liveClasses.hero.noClassAction.${role}`), onPress: () => router.push(href) }}
    />
  );
}

function SessionCard({ session, now }) {
  const isTeacher = useUser().role === 'teacher';
  const disabledReason = useEntryDisabledReason(session, now);
  const { title, subject, batchName, startAt, endAt } = session;
  const teacherName = formatAuthorName(session.teacherName);

  return (
    <HeroCard>
      <Row justify="space-between" canWrap>
        <SessionPill session={session} now={now} hasDay />
        <Text variant="caption" color="onHeroSecondary">
          {formatTimeRange(startAt, endAt)}
        </Text>
      </Row>
      <Text variant="title" color="onHero" numberOfLines={2}>
        {title}
      </Text>
      <Row gap="md" canWrap>
        <Avatar name={isTeacher ? batchName : teacherName} />
        <Column isFlexible style={styles.names}>
          <Text variant="bodyStrong" color="onHero" numberOfLines={1}>
            {isTeacher ? batchName : teacherName}
          </Text>
          <Text variant="caption" color="onHeroSecondary" numberOfLines={2}>
            {isTeacher ? subject : `${subject} · ${batchName}`}
          </Text>
        </Column>
        <EnterClassButton
          session={session}
          variant={disabledReason ? 'onHero' : 'primary'}
          icon={disabledReason ? 'lock-outline' : 'video'}
          isDisabled={Boolean(disabledReason)}
        />
      </Row>
      {disabledReason ? (
        <Text variant="caption" color="onHeroSecondary">
          {disabledReason}
        </Text>
      ) : null}
    </HeroCard>
  );
}

/** The hero card of a student's or teacher's home screen. */
export function NextClassCard({ batchesQuery }) {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND_MS);
  const { data, isLoading, error, retry } = combineQueries({
    batches: batchesQuery,
    sessions: useNextSessions(batchesQuery.data),
  });

  if (isLoading) {
    return <LoadingCard />;
  }
  if (error) {
    const retryAction = { label: t('common.tryAgain'), icon: 'refresh', onPress: retry };
    return (
      <MessageCard title={t('liveClasses.hero.nextClass')} message={getErrorMessage(error)} action={retryAction} />
    );
  }
  const nextSession = data.sessions.find((session) => !wasSessionMissed(session, now));
  return nextSession ? <SessionCard session={nextSession} now={now} /> : <NoClassCard batches={data.batches} />;
}

const styles = StyleSheet.create({
  names: { minWidth: 96 },
});
