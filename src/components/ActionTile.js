import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Gradient } from './Gradient.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { CountBadge } from './Pill.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MIN_TILE_WIDTH = 130;

/** `gradient` is 'yellow', 'blue', 'purple' or 'green'. */
export function ActionTile({ icon, title, subtitle, count = 0, gradient, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable onPress={onPress} style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }]}>
      <Gradient name={gradient} style={styles.surface}>
        <Row justify="space-between">
          <View style={[styles.iconCircle, { backgroundColor: colors.primaryOverlay }]}>
            <Icon name={icon} color="onPrimary" />
          </View>
          <CountBadge count={count} tone="dark" />
        </Row>
        <Column>
          <Text variant="heading" color="onPrimary">
            {title}
          </Text>
          <Text variant="caption" color="onPrimarySecondary">
            {subtitle}
          </Text>
        </Column>
      </Gradient>
    </Touchable>
  );
}

export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '45%' },
  surface: { flexGrow: 1, gap: spacing.lg, padding: 14, borderRadius: radii.card },
  iconCircle: { width: 44, height: 44, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
