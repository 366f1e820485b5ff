import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Row, SkeletonBlock, Text } from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatNumber } from '../../../utils/formatNumber.js';

const RING_SIZE = 124;
const RING_WIDTH = 11;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH };

/** "90.8", with at most one decimal */
function formatPercentile(percentile) {
  return formatNumber(Math.round(percentile * 10) / 10);
}

function ScoreRing({ score, maxScore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scoreText = formatNumber(score);

  return (
    <View
      accessible
      role="img"
      aria-label={t('exams.result.scoreLabel', { score: scoreText, maxScore })}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.primaryOverlay} />
        {score > 0 ? (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.onPrimary}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * score) / maxScore, RING_LENGTH]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        ) : null}
      </Svg>
      <Text
        variant="display"
        color="onPrimary"
        allowFontScaling={false}
        style={scoreText.length <= 3 && styles.largeScore}
      >
        {scoreText}
      </Text>
      <Text variant="caption" color="onPrimarySecondary" maxFontSizeMultiplier={1.2}>
        {t('exams.result.outOf', { maxScore: formatNumber(maxScore) })}
      </Text>
    </View>
  );
}

function Figure({ label, children }) {
  return (
    <Column accessible>
      <Text variant="caption" color="onPrimarySecondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function ScoreSummaryPlaceholder() {
  return (
    <Row gap="xl" style={styles.summary}>
      <SkeletonBlock width={RING_SIZE} height={RING_SIZE} radius={RING_CENTER} color="primaryOverlay" />
      <Column gap="lg" isFlexible>
        <SkeletonBlock width="60%" height={36} color="primaryOverlay" />
        <SkeletonBlock width="45%" height={36} color="primaryOverlay" />
      </Column>
    </Row>
  );
}

/** The score, rank and percentile in the header. `pendingRankText` says when an unranked attempt gets its rank. */
export function ScoreSummary({ attempt, pendingRankText }) {
  const { t } = useTranslation();

  return (
    <Row gap="xl" style={styles.summary}>
      <ScoreRing score={attempt.score} maxScore={attempt.maxScore} />
      <Column gap="sm" isFlexible>
        {attempt.rank ? (
          <>
            <Figure label={t('exams.result.rank')}>
              <Text variant="display" color="onPrimary">
                {formatNumber(attempt.rank)}{' '}
                <Text variant="body" color="onPrimarySecondary">
                  {t('exams.ofTotal', { total: formatNumber(attempt.participantCount) })}
                </Text>
              </Text>
            </Figure>
            <Figure label={t('exams.result.percentile')}>
              <Text variant="display" color="onPrimary">
                {formatPercentile(attempt.percentile)}
              </Text>
            </Figure>
          </>
        ) : (
          <Figure label={t('exams.result.rankAndPercentile')}>
            <Text variant="heading" color="onPrimary">
              {pendingRankText}
            </Text>
          </Figure>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 8, paddingVertical: 4 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  largeScore: { fontSize: 38, lineHeight: 44 },
});
