import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** `gap` is a key of `spacing`. `isFlexible` makes the view take the remaining space of its parent. */
export function Column({ gap, align, isFlexible, style, ...viewProps }) {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({ gap = 'sm', align = 'center', justify, canWrap, style, ...columnProps }) {
  const rowStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...columnProps} />;
}

export function Divider({ color = 'border', style }) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  divider: { height: 1 },
});
