import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme.js';
import { Card } from './Card.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const MIN_CARD_WIDTH = 92;

export function StatCard({ value, label, color, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card gap={null} onPress={onPress} style={[styles.card, { minWidth: MIN_CARD_WIDTH * fontScale }]}>
      <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function StatRow({ children }) {
  return (
    <Row align="stretch" canWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.md, paddingRight: spacing.sm },
});
