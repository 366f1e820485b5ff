import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../../../../functions/domain/durations.js';
import { getSpeakerStream } from '../../../../../functions/domain/liveClasses.js';
import { Avatar, Button, ListRow, NetworkButton, Row, Text, TextLink } from '../../../../components/index.js';
import { radii, spacing } from '../../../../constants/theme.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatDuration, formatTimer } from '../../../../utils/formatDate.js';
import { usePublisher } from '../../streams/queries.js';
import { PanelPlaceholder } from '../PanelPlaceholder.js';
import { useTeacherActions } from '../queries.js';

function SpeakerRow({ sessionId, speaker: { studentId, studentName, grantId, since } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const muteAction = useAction(useTeacherActions(sessionId).muteSpeaker);
  const time = formatTimer(useNow(SECOND_MS) - since);
  const publisher = usePublisher(sessionId, studentId, getSpeakerStream(grantId));
  const isAudible = Boolean(publisher?.connectionId && publisher.isMicrophoneOn);

  return (
    <View style={[styles.row, { backgroundColor: colors.accentTint }]}>
      <ListRow
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={t(isAudible ? 'liveClasses.hands.speakingFor' : 'liveClasses.hands.silentFor', { time })}
        action={
          <Button
            isCompact
            icon="microphone-off"
            label={t('liveClasses.hands.mute')}
            accessibilityLabel={t('liveClasses.hands.muteName', { studentName })}
            isLoading={muteAction.isPending}
            onPress={() => muteAction.run(studentId)}
          />
        }
      />
    </View>
  );
}

export function HandQueue({ session: { id: sessionId, speaker }, queueQuery }) {
  const { t } = useTranslation();
  const { allowSpeaker, lowerAllHands } = useTeacherActions(sessionId);
  const [allowedStudentId, setAllowedStudentId] = useState(null);
  const allowAction = useAction((studentId) => {
    setAllowedStudentId(studentId);
    return allowSpeaker(studentId);
  });
  const lowerAllAction = useAction(lowerAllHands);
  const now = useNow(10 * SECOND_MS);
  const queue = queueQuery.data ?? [];

  function renderHandRaise({ item: { studentId, studentName, raisedAt }, index }) {
    const position = t('liveClasses.hands.position', { count: index + 1, ordinal: true });
    const waitMs = now - raisedAt;
    const subtitleKey = waitMs < MINUTE_MS ? 'liveClasses.hands.justRaised' : 'liveClasses.hands.waitingFor';
    return (
      <View style={styles.row}>
        <ListRow
          leading={<Avatar name={studentName} />}
          title={studentName}
          subtitle={t(subtitleKey, { position, duration: formatDuration(waitMs) })}
          action={
            <NetworkButton
              isCompact
              variant="secondary"
              label={t('liveClasses.hands.allow')}
              accessibilityLabel={t('liveClasses.hands.allowName', { studentName })}
              isLoading={allowAction.isPending && allowedStudentId === studentId}
              onPress={() => allowAction.run(studentId)}
            />
          }
        />
      </View>
    );
  }

  const isEmpty = queue.length === 0 && !speaker;
  const placeholder = (
    <PanelPlaceholder query={queueQuery} icon="hand-back-right-outline" emptyMessage={t('liveClasses.hands.empty')} />
  );
  const header = (
    <>
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="heading" role="heading">
          {t('liveClasses.hands.title')}
        </Text>
        <TextLink
          label={t('liveClasses.hands.lowerAll')}
          isDisabled={queue.length === 0}
          onPress={lowerAllAction.run}
        />
      </Row>
      {speaker ? <SpeakerRow sessionId={sessionId} speaker={speaker} /> : null}
    </>
  );
  return (
    // The list stays mounted while empty, so the first hand mounts only its row. FlashList would add measuring passes.
    <FlatList
      data={queue}
      renderItem={renderHandRaise}
      ListHeaderComponent={isEmpty ? null : header}
      ListEmptyComponent={isEmpty ? placeholder : null}
      onEndReached={queueQuery.loadMore}
      onEndReachedThreshold={0.5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.sm },
  titleRow: { paddingHorizontal: spacing.sm },
  row: { paddingHorizontal: spacing.sm, borderRadius: radii.button },
});
