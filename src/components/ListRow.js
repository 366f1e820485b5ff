import { Children, Fragment } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { Card } from './Card.js';
import { Icon, IconTile } from './Icon.js';
import { Column, Divider, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row with an icon tile or a `leading` element. A tappable row ends in `trailing` or an `indicator` icon,
 * by default a chevron. At large text sizes, `trailing` moves below the title.
 * `action` is a separate control next to the tappable area.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  indicator,
  action,
  titleColor,
  subtitleLineCount = 3,
  onPress,
  label,
}) {
  const isStacked = useIsLargeText();
  const hasChevron = trailing === undefined && Boolean(onPress) && !action;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </Column>
      {isStacked ? null : trailing}
      {indicator ?? (hasChevron ? <Icon name="chevron-right" color="textSecondary" /> : null)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} label={label} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

/** Two short values for a row's `trailing`. */
export function TrailingValues({ gap, children }) {
  return useIsLargeText() ? (
    <Row canWrap isFlexible>
      {children}
    </Row>
  ) : (
    <Column gap={gap} align="flex-end">
      {children}
    </Column>
  );
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.textSecondary, true: colors.primary }}
      thumbColor={colors.paper}
      activeThumbColor={colors.paper}
    />
  );
  return <ListRow {...rowProps} action={toggle} />;
}

/** A card of a few rows with dividers. Use `QueryList` for a list that can grow. */
export function RowGroup({ children }) {
  return (
    <Card gap={null} style={styles.group}>
      {Children.toArray(children).map((child, childIndex) => (
        <Fragment key={child.key}>
          {childIndex > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.xs },
  group: { paddingVertical: 2 },
});
