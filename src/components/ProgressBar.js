import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** `progress` is a ratio from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ progress, label, color = 'primary', height = 8, style }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.track, { height, width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
});
