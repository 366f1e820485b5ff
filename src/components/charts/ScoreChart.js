import { scaleLinear, scalePoint } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatPattern } from '../../utils/formatDate.js';
import { formatPercent } from '../../utils/formatNumber.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';

const HEIGHT = 148;
const INSETS = { top: 10, right: 20, bottom: 26, left: 46 };
const DATE_LABEL_WIDTH = 48;
const TICK_STEP = 0.25;
const MAX_POINT_COUNT = 12;
const AVERAGE_DASHES = '3 4';

/** Returns the multiples of 25% from below the lowest ratio up to 100%. Negative marks can make a ratio negative. */
function listTicks(ratios) {
  const lowestTick = Math.min(0.5, Math.max(-0.5, Math.floor(Math.min(...ratios) / TICK_STEP) * TICK_STEP));
  return Array.from({ length: (1 - lowestTick) / TICK_STEP + 1 }, (_, index) => lowestTick + index * TICK_STEP);
}

function AxisLabel({ style, ...textProps }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

function Plot({ points, width }) {
  const { colors } = useTheme();
  const ticks = listTicks(points.flatMap(({ ratio, averageRatio }) => [ratio, averageRatio]));
  const scaleX = scalePoint([...points.keys()], [INSETS.left, width - INSETS.right]);
  const scaleY = scaleLinear([ticks[0], 1], [HEIGHT - INSETS.bottom, INSETS.top]).clamp(true);
  const scoreCoordinates = points.map(({ ratio }, index) => [scaleX(index), scaleY(ratio)]);
  const averageCoordinates = points.map(({ averageRatio }, index) => [scaleX(index), scaleY(averageRatio)]);
  const labelInterval = Math.ceil(DATE_LABEL_WIDTH / scaleX.step());

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {ticks.map((tick) => (
          <Line key={tick} x1={INSETS.left - 6} x2={width} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.border} />
        ))}
        <Path d={area().y0(scaleY(ticks[0]))(scoreCoordinates)} fill={colors.primary} fillOpacity={0.2} />
        <Path
          d={line()(averageCoordinates)}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray={AVERAGE_DASHES}
        />
        {points.length === 1 ? (
          <Circle cx={scaleX(0)} cy={scaleY(points[0].averageRatio)} r={3} fill={colors.textSecondary} />
        ) : null}
        <Path d={line()(scoreCoordinates)} fill="none" stroke={colors.chartLine} strokeWidth={2.5} />
        {scoreCoordinates.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={4} fill={colors.surface} stroke={colors.chartLine} strokeWidth={2} />
        ))}
      </Svg>
      {ticks.map((tick) => (
        <AxisLabel key={tick} style={{ top: scaleY(tick) - 8 }}>
          {formatPercent(tick)}
        </AxisLabel>
      ))}
      {points.map(({ dateText }, index) =>
        (points.length - 1 - index) % labelInterval === 0 ? (
          <AxisLabel key={index} align="center" style={[styles.date, { left: scaleX(index) - DATE_LABEL_WIDTH / 2 }]}>
            {dateText}
          </AxisLabel>
        ) : null,
      )}
    </>
  );
}

/** Plots the latest of `results` (`[{ endAt, score, averageScore, maxScore }]`, oldest first) against the batch average. */
export function ScoreChart({ results }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const points = results.slice(-MAX_POINT_COUNT).map(({ endAt, score, averageScore, maxScore }) => ({
    dateText: formatPattern(endAt, 'd MMM'),
    ratio: score / maxScore,
    averageRatio: averageScore / maxScore,
  }));
  const descriptions = points.map(({ dateText, ratio, averageRatio }) =>
    t('performance.chartPoint', { date: dateText, score: formatPercent(ratio), average: formatPercent(averageRatio) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join(' ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && points.length > 0 ? <Plot points={points} width={width} /> : null}
    </View>
  );
}

function LegendEntry({ label, ...lineProps }) {
  return (
    <Row gap="xs">
      <Svg width={12} height={4}>
        <Line x1={0} x2={12} y1={2} y2={2} {...lineProps} />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** Names the two lines of a `ScoreChart`. */
export function ScoreChartLegend({ studentLabel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row canWrap>
      <LegendEntry label={studentLabel} stroke={colors.chartLine} strokeWidth={2.5} />
      <LegendEntry
        label={t('performance.batchAverage')}
        stroke={colors.textSecondary}
        strokeWidth={1.5}
        strokeDasharray={AVERAGE_DASHES}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: { position: 'absolute' },
  date: { bottom: 0, width: DATE_LABEL_WIDTH },
});
