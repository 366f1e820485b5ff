import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRankChange, listResults } from '../../../functions/domain/performance.js';
import { Avatar, Card, Column, Gradient, HeroCard, Icon, Row, Text } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useBottomInset } from '../../contexts/BottomInsetContext.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { formatNumber, formatScore } from '../../utils/formatNumber.js';

export const PODIUM_SIZE = 3;

const STEP_HEIGHTS_BY_RANK = { 1: 78, 2: 56, 3: 44 };
const NO_VALUE = '–';

function useEntryName({ rankingId, displayName }) {
  const { t } = useTranslation();
  const isOwn = useUser().rankingId === rankingId;
  return isOwn ? t('performance.you') : (displayName ?? t('performance.leaderboard.hiddenName'));
}

function EntryAvatar({ displayName, size }) {
  const { colors } = useTheme();
  if (displayName) {
    return <Avatar name={displayName} size={size} />;
  }
  return (
    <View style={[styles.hiddenAvatar, { width: size, height: size, backgroundColor: colors.surfaceMuted }]}>
      <Icon name="incognito" size={size / 2} color="textSecondary" />
    </View>
  );
}

function PodiumStep({ entry, maxScore }) {
  const { colors } = useTheme();
  const { displayName, score, rank } = entry;
  const Step = rank === 1 ? Gradient : View;

  return (
    <Column isFlexible align="center" accessible>
      <EntryAvatar displayName={displayName} size={52} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.podiumName}>
        {useEntryName(entry)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {formatScore({ score, maxScore })}
      </Text>
      <Step style={[styles.step, { minHeight: STEP_HEIGHTS_BY_RANK[rank], backgroundColor: colors.surfaceMuted }]}>
        <Text variant="title" color={rank === 1 ? 'onPrimary' : 'text'} align="center">
          {rank}
        </Text>
      </Step>
    </Column>
  );
}

/** The first entry is in the middle. Entries that share a rank have steps of the same height. */
export function Podium({ entries: [first, second, third], maxScore }) {
  return (
    <Card style={styles.podium}>
      <Row align="flex-end">
        {[second, first, third].map((entry, columnIndex) =>
          entry ? (
            <PodiumStep key={columnIndex} entry={entry} maxScore={maxScore} />
          ) : (
            <Column key={columnIndex} isFlexible />
          ),
        )}
      </Row>
    </Card>
  );
}

export function LeaderboardRow({ entry }) {
  return (
    <Row gap="md" accessible style={styles.row}>
      <Text variant="bodyStrong" style={styles.rank}>
        {entry.rank}
      </Text>
      <EntryAvatar displayName={entry.displayName} size={34} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {useEntryName(entry)}
      </Text>
      <Text variant="bodyStrong">{formatNumber(entry.score)}</Text>
    </Row>
  );
}

function StandingCaption({ standing, rankChange, participantCount }) {
  const { t } = useTranslation();

  if (rankChange?.gain) {
    const { gain, previousTitle } = rankChange;
    const color = gain > 0 ? 'success' : 'onHeroSecondary';
    return (
      <Row gap="xs">
        <Icon name={gain > 0 ? 'arrow-up' : 'arrow-down'} size={14} color={color} />
        <Text variant="caption" color={color} numberOfLines={2}>
          {t(gain > 0 ? 'performance.leaderboard.upSince' : 'performance.leaderboard.downSince', {
            count: Math.abs(gain),
            previousTitle,
          })}
        </Text>
      </Row>
    );
  }
  const unrankedKey = standing ? 'performance.leaderboard.notRanked' : 'performance.leaderboard.notTaken';
  return (
    <Text variant="caption" color="onHeroSecondary" numberOfLines={2}>
      {standing?.rank ? t('performance.leaderboard.participants', { count: participantCount }) : t(unrankedKey)}
    </Text>
  );
}

/** The student's own row for `testId`, or without it for the overall ranking. It stays below the list. */
export function OwnStanding({ summary, testId, participantCount }) {
  const { t } = useTranslation();
  const { name } = useUser();
  const bottomInset = useBottomInset();
  const overallStanding = summary?.overallRank ? { rank: summary.overallRank, score: summary.overallScore } : null;
  const standing = testId ? summary?.results?.[testId] : overallStanding;

  return (
    <HeroCard style={[styles.ownCard, { marginBottom: bottomInset + spacing.md }]}>
      <Row gap="md" accessible role="summary">
        <Text variant="bodyStrong" color="onHero" style={styles.rank}>
          {standing?.rank ?? NO_VALUE}
        </Text>
        <Avatar name={name} />
        <ThemeProvider scheme="dark">
          <Column isFlexible>
            <Text variant="bodyStrong" color="onHero">
              {t('performance.you')}
            </Text>
            <StandingCaption
              standing={standing}
              rankChange={getRankChange(listResults(summary), testId)}
              participantCount={participantCount}
            />
          </Column>
        </ThemeProvider>
        <Text variant="heading" color="onHero">
          {standing ? formatNumber(standing.score) : NO_VALUE}
        </Text>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hiddenAvatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  podium: { paddingBottom: 0 },
  podiumName: { maxWidth: '100%', marginTop: spacing.xs },
  step: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    paddingTop: 10,
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
  },
  row: { paddingVertical: spacing.md },
  rank: { minWidth: 22, flexShrink: 0 },
  name: { flex: 1 },
  ownCard: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
