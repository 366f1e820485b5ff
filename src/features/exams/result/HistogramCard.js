import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { getHistogramBinIndex } from '../../../../functions/domain/ranking.js';
import { Card, Pill, Row, Text } from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatNumber } from '../../../utils/formatNumber.js';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 32;
const LABEL_WIDTH = 96;
const CHART_HEIGHT = MAX_BAR_HEIGHT + LABEL_HEIGHT;
const TICK_AREA_HEIGHT = 12;

/** The two spacers keep the average's label below its tick, and clear of the labels at the ends. */
function ScoreAxis({ averageScore, averageRatio, maxScore }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.axis}>
      <Text variant="caption" color="textSecondary">
        0
      </Text>
      <View style={{ flex: averageRatio }} />
      <Text variant="caption" color="textSecondary">
        {t('exams.result.average', { score: averageScore })}
      </Text>
      <View style={{ flex: 1 - averageRatio }} />
      <Text variant="caption" color="textSecondary">
        {formatNumber(maxScore)}
      </Text>
    </Row>
  );
}

/**
 * The score distribution of `testResult`. `marker` (`{ score, label }`) highlights one student's bar.
 * Without it, every bar shows its count.
 */
export function HistogramCard({ title, testResult, marker }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { histogram, maxScore, participantCount } = testResult;
  const averageScore = formatNumber(Math.round(testResult.averageScore * 10) / 10);
  const averageRatio = Math.max(0, testResult.averageScore / maxScore);
  const topScore = formatNumber(testResult.topScore);
  const markedBinIndex = marker && getHistogramBinIndex(marker.score, maxScore);
  const mutedOpacity = isDark ? 0.3 : 0.18;
  const binPercent = 100 / histogram.length;
  const barHeights = histogram.map((count) =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / Math.max(1, ...histogram)),
  );

  const isHighlighted = (binIndex) => (marker ? binIndex === markedBinIndex : histogram[binIndex] > 0);

  function renderBar(height, binIndex) {
    return (
      <Rect
        key={binIndex}
        x={`${(binIndex + 0.08) * binPercent}%`}
        y={CHART_HEIGHT - height}
        width={`${0.84 * binPercent}%`}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={isHighlighted(binIndex) ? colors.primary : colors.textSecondary}
        fillOpacity={isHighlighted(binIndex) ? 1 : mutedOpacity}
      />
    );
  }

  function renderLabel(height, binIndex) {
    if (!isHighlighted(binIndex)) {
      return null;
    }
    return (
      <View
        key={binIndex}
        style={[styles.label, { left: `${(binIndex + 0.5) * binPercent}%`, bottom: TICK_AREA_HEIGHT + height + 4 }]}
      >
        {marker ? (
          <Pill tone={isDark ? 'primary' : 'dark'} label={marker.label} />
        ) : (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {histogram[binIndex]}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card gap="sm">
      <Row justify="space-between" canWrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('exams.result.topScore', { score: topScore })}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('exams.result.chartLabel', { participantCount, averageScore, topScore })}
      >
        <Svg width="100%" height={CHART_HEIGHT + TICK_AREA_HEIGHT}>
          {barHeights.map(renderBar)}
          <Line
            x1={`${averageRatio * 100}%`}
            x2={`${averageRatio * 100}%`}
            y1={CHART_HEIGHT + 3}
            y2={CHART_HEIGHT + TICK_AREA_HEIGHT}
            stroke={colors.textSecondary}
            strokeWidth={2}
          />
        </Svg>
        {barHeights.map(renderLabel)}
      </View>
      <ScoreAxis averageScore={averageScore} averageRatio={averageRatio} maxScore={maxScore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: -6 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' },
});
