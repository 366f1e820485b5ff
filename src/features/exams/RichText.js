import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { splitRichText } from '../../../functions/domain/richText.js';
import { Text } from '../../components/index.js';
import { MAX_FONT_SCALE } from '../../components/Text.js';
import { typography } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';

// TeX's fonts have a smaller x-height than the app's typeface.
const FORMULA_SCALE = 1.14;
// Formula coordinates are in thousandths of an em.
const UNITS_PER_EM = 1000;
const STROKE_WIDTH = 60;
const VERTICAL_PADDING = 60;
// The centre of a line of text is this far above its baseline. A formula centred on it shares the baseline.
const LINE_CENTER_HEIGHT = 358;

function FormulaSegment({ formula, segment, variant, color }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = (typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE) * FORMULA_SCALE) / UNITS_PER_EM;
  const halfHeight =
    Math.max(formula.ascent - LINE_CENTER_HEIGHT, formula.descent + LINE_CENTER_HEIGHT) + VERTICAL_PADDING;
  const viewBox = [segment.x, -LINE_CENTER_HEIGHT - halfHeight, segment.width, 2 * halfHeight].join(' ');

  return (
    <View style={[styles.shrinkable, { width: segment.width * scale, height: 2 * halfHeight * scale }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={segment.fillPath} fill={colors[color]} />
        {segment.strokePath ? (
          <Path d={segment.strokePath} fill="none" stroke={colors[color]} strokeWidth={STROKE_WIDTH} />
        ) : null}
        {segment.textRuns.map(({ text, ...textProps }, runIndex) => (
          <SvgText key={runIndex} {...textProps} fill={colors[color]}>
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

function listTokens(part) {
  if (part.formula) {
    return part.formula.segments.map((segment, index) => ({
      formula: part.formula,
      segment,
      canBreakBefore: index > 0,
    }));
  }
  return (part.text ?? part.source).match(/\n|[^\S\n]+|\S+[^\S\n]*/g).map((text) => ({ text }));
}

/** Returns lines of words. A word is an array of the text tokens and formula segments that must not wrap apart. */
function buildLines(parts) {
  const lines = [[]];
  for (const token of parts.flatMap(listTokens)) {
    const lastWord = lines.at(-1).at(-1);
    if (token.text === '\n') {
      lines.push([]);
    } else if (!lastWord || token.canBreakBefore || /\s$/.test(lastWord.at(-1).text ?? '')) {
      lines.at(-1).push([token]);
    } else {
      lastWord.push(token);
    }
  }
  return lines;
}

/**
 * Text with inline formulas. A formula that is missing from `formulas` is shown as its source.
 * Words wrap in a flex row, because a view nested in native text is clipped to the line height.
 */
export function RichText({ text, formulas, variant = 'question', color = 'text' }) {
  const parts = useMemo(
    () =>
      splitRichText(text).map((part) => ({ ...part, formula: formulas?.find(({ latex }) => latex === part.latex) })),
    [text, formulas],
  );

  if (!parts.some(({ formula }) => formula)) {
    return (
      <Text variant={variant} color={color}>
        {parts.map((part) => part.text ?? part.source).join('')}
      </Text>
    );
  }

  function renderToken({ text: tokenText, formula, segment }, tokenIndex) {
    return formula ? (
      <FormulaSegment key={tokenIndex} formula={formula} segment={segment} variant={variant} color={color} />
    ) : (
      <Text key={tokenIndex} variant={variant} color={color}>
        {/* Native text measurement can drop a trailing space, but not a no-break space. */}
        {tokenText.replace(/\s+$/, '\u00a0')}
      </Text>
    );
  }

  const accessibleText = parts.map((part) => part.text ?? part.latex).join('');
  return (
    <View accessible role="img" aria-label={accessibleText} style={styles.shrinkable}>
      {buildLines(parts).map((words, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { minHeight: typography[variant].lineHeight }]}>
          {words.map((tokens, wordIndex) => (
            <View key={wordIndex} style={styles.word}>
              {tokens.map(renderToken)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
