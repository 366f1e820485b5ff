import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const SOLID_TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  dark: { background: 'onPrimary', foreground: 'onHero' },
  live: { background: 'live', foreground: 'onHero' },
};

/** A status label. `tone` is a tinted tone (see `IconTile`), 'primary', 'dark' or 'live'. */
export function Pill({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { background, foreground } = SOLID_TONES[tone] ?? { background: `${tone}Tint`, foreground: tone };

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, tone, maxCount = 99 }) {
  return count > 0 ? (
    <Pill label={count > maxCount ? `${maxCount}+` : String(count)} tone={tone} style={styles.badge} />
  ) : null;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  badge: { minWidth: 26, paddingHorizontal: spacing.sm, justifyContent: 'center' },
});
