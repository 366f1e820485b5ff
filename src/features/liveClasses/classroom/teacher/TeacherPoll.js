import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sumValues } from '../../../../../functions/domain/arrays.js';
import { POLL_OPTIONS } from '../../../../../functions/domain/liveClasses.js';
import { Icon, NetworkButton, ProgressBar, Row, Text, Touchable } from '../../../../components/index.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../../constants/theme.js';
import { useAction } from '../../../../hooks/useAction.js';
import { PanelMessage } from '../PanelPlaceholder.js';
import { useTeacherActions, useVoteCounts } from '../queries.js';

function OptionRow({ option, voteCount, totalCount, isSelected, isRevealed, onPress }) {
  const { t } = useTranslation();
  const label = t('liveClasses.poll.optionVotes', { option, count: voteCount });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      isDisabled={isRevealed}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'success' : 'textSecondary'} />
      <Text variant="heading" style={styles.optionText}>
        {option}
      </Text>
      <ProgressBar
        progress={voteCount / totalCount}
        label={label}
        color={isSelected ? 'success' : 'primary'}
        height={12}
        style={styles.flexible}
      />
      <Text variant="bodyStrong" align="right" style={styles.optionText}>
        {voteCount}
      </Text>
    </Touchable>
  );
}

function AskButton({ sessionId, label, style }) {
  const startAction = useAction(useTeacherActions(sessionId).startPoll);
  return (
    <NetworkButton isCompact label={label} isLoading={startAction.isPending} onPress={startAction.run} style={style} />
  );
}

function PollResults({ sessionId, poll }) {
  const { t } = useTranslation();
  const { revealPoll, closePoll } = useTeacherActions(sessionId);
  const revealAction = useAction(revealPoll);
  const closeAction = useAction(closePoll);
  const [pickedOption, setPickedOption] = useState(null);
  const voteCounts = useVoteCounts(sessionId, poll);
  const totalCount = sumValues(Object.values(voteCounts));
  const isRevealed = Boolean(poll.correctOption);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="caption" color="textSecondary">
        {isRevealed
          ? t('liveClasses.poll.result', { correctCount: voteCounts[poll.correctOption], totalCount })
          : t('liveClasses.poll.progress', { count: totalCount })}
      </Text>
      {POLL_OPTIONS.map((option) => (
        <OptionRow
          key={option}
          option={option}
          voteCount={voteCounts[option]}
          totalCount={totalCount}
          isSelected={option === (poll.correctOption ?? pickedOption)}
          isRevealed={isRevealed}
          onPress={() => setPickedOption(option)}
        />
      ))}
      <Row>
        <NetworkButton
          isCompact
          variant="secondary"
          label={t('liveClasses.poll.close')}
          isLoading={closeAction.isPending}
          onPress={() => closeAction.run(poll.id)}
        />
        {isRevealed ? (
          <AskButton sessionId={sessionId} label={t('liveClasses.poll.askAgain')} style={styles.flexible} />
        ) : (
          <NetworkButton
            isCompact
            label={t('liveClasses.poll.reveal')}
            isDisabled={!pickedOption}
            isLoading={revealAction.isPending}
            onPress={() => revealAction.run(poll.id, pickedOption)}
            style={styles.flexible}
          />
        )}
      </Row>
    </ScrollView>
  );
}

export function TeacherPoll({ session: { id: sessionId, poll } }) {
  const { t } = useTranslation();

  if (poll) {
    return <PollResults key={poll.id} sessionId={sessionId} poll={poll} />;
  }
  return (
    <ScrollView contentContainerStyle={[styles.content, styles.prompt]}>
      <PanelMessage icon="poll" message={t('liveClasses.poll.hint')} />
      <AskButton sessionId={sessionId} label={t('liveClasses.poll.ask')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  prompt: { justifyContent: 'center', gap: spacing.lg },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  optionText: { minWidth: 22 },
});
