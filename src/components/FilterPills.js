import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `role` is 'radio', 'checkbox' or 'button'. */
export function FilterPill({
  label,
  accessibilityLabel = label,
  isSelected = false,
  trailingIcon,
  role = 'radio',
  onPress,
}) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, surfaceStyle]}>
        <Text variant="bodyStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={16} color={foreground} /> : null}
      </View>
    </Touchable>
  );
}

/**
 * A single-choice row of `options` (`[{ value, label }]`) that scrolls across the screen gutter.
 * If the options come from `pagedQuery`, a last pill loads the next page.
 */
export function FilterPills({ options, pagedQuery, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <FilterPill
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {pagedQuery?.hasMore ? (
        <FilterPill role="button" label={t('common.showMore')} onPress={pagedQuery.loadMore} />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { fontSize: 13 },
});
