import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW } from '../constants/colors.js';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Touchable } from './Touchable.js';

export function Card({ onPress, gap = 'md', style, children }) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: spacing[gap], backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** The dark card at the top of a home screen. Its text uses `onHero` and `onHeroSecondary`. */
export function HeroCard({ style, children }) {
  const { colors } = useTheme();
  return <View style={[styles.heroCard, { backgroundColor: colors.heroCard }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  heroCard: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.hero, boxShadow: FLOATING_SHADOW },
});
