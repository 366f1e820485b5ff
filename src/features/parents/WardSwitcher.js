import { ScrollView, StyleSheet } from 'react-native';
import { Avatar, Text, Touchable } from '../../components/index.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';
import { getFirstName } from '../../utils/names.js';
import { selectWard, useSelectedWard, useWards } from './queries.js';

/** One pill per ward, for the gradient header. */
export function WardSwitcher() {
  const { colors } = useTheme();
  const wards = useWards().data ?? [];
  const selectedWardId = useSelectedWard().data?.id;

  function renderWard({ id, name }) {
    const isSelected = id === selectedWardId;
    return (
      <Touchable
        key={id}
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={() => selectWard(id)}
        style={[styles.pill, { backgroundColor: isSelected ? colors.onPrimary : colors.primaryOverlay }]}
      >
        <Avatar name={name} size={32} />
        <Text variant="bodyStrong" color={isSelected ? 'onHero' : 'onPrimary'}>
          {getFirstName(name)}
        </Text>
      </Touchable>
    );
  }

  if (wards.length === 0) {
    return null;
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      <ThemeProvider scheme="light">{wards.map(renderWard)}</ThemeProvider>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
  },
});
