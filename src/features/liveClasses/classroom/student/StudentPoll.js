import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumValues } from '../../../../../functions/domain/arrays.js';
import { POLL_OPTIONS } from '../../../../../functions/domain/liveClasses.js';
import { Card, Icon, Row, Text, Touchable } from '../../../../components/index.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../constants/theme.js';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { showToast } from '../../../../services/toast.js';
import { formatPercent } from '../../../../utils/formatNumber.js';
import { playSelectionHaptic } from '../../../../utils/haptics.js';
import { useOwnVote, writeVote } from '../queries.js';

const OPTION_STYLES = {
  unselected: { background: 'surfaceMuted', foreground: 'text' },
  selected: { background: 'primary', foreground: 'onPrimary' },
  correct: { background: 'successTint', foreground: 'success' },
  wrong: { background: 'dangerTint', foreground: 'danger' },
};

function getOptionState(option, isSelected, correctOption) {
  if (option === correctOption) {
    return 'correct';
  }
  if (!isSelected) {
    return 'unselected';
  }
  return correctOption ? 'wrong' : 'selected';
}

function getPollState(vote, correctOption) {
  if (correctOption) {
    return vote?.option === correctOption ? 'correct' : 'revealed';
  }
  if (!vote) {
    return 'open';
  }
  return vote.hasPendingWrites ? 'sending' : 'sent';
}

export function StudentPoll({ sessionId, poll: { id: pollId, correctOption, voteCounts } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backend = useBackend();
  const studentId = useUser().id;
  const lastVote = useOwnVote(sessionId).data;
  const vote = lastVote?.pollId === pollId ? lastVote : null;
  const totalCount = sumValues(Object.values(voteCounts ?? {}));

  function submitVote(option) {
    playSelectionHaptic();
    writeVote(backend, sessionId, studentId, { pollId, option }).catch(() =>
      showToast(t('liveClasses.poll.voteFailed'), 'danger'),
    );
  }

  function renderOption(option) {
    const isSelected = option === vote?.option;
    const { background, foreground } = OPTION_STYLES[getOptionState(option, isSelected, correctOption)];
    const share = totalCount > 0 ? formatPercent(voteCounts[option] / totalCount) : null;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isSelected}
        label={[t('liveClasses.poll.option', { option }), share].filter(Boolean).join(', ')}
        isDisabled={Boolean(correctOption)}
        onPress={() => submitVote(option)}
        style={[styles.option, { backgroundColor: colors[background] }]}
      >
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.3}>
          {option}
        </Text>
        {share ? (
          <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.2}>
            {share}
          </Text>
        ) : null}
      </Touchable>
    );
  }

  return (
    <Card gap="sm" style={[styles.card, { borderColor: colors.primary }]}>
      <Row accessible aria-live="polite">
        <Icon name="poll" size={18} color="accent" />
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {t(`liveClasses.poll.states.${getPollState(vote, correctOption)}`, { option: correctOption ?? vote?.option })}
        </Text>
      </Row>
      <Row>{POLL_OPTIONS.map(renderOption)}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    columnGap: 6,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.input,
  },
});
