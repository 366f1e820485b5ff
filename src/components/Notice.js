import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const DEFAULT_ICONS = { danger: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline' };

function ActionLabel({ label, tone, style }) {
  return (
    <Row gap="xs" style={style}>
      <Text variant="bodyStrong" color={tone}>
        {label}
      </Text>
      <Icon name="arrow-right" size={16} color={tone} />
    </Row>
  );
}

/**
 * A tinted banner. With `action` (`{ label, onPress }`), the whole banner is tappable.
 * The label goes below a title and message, unless `isCompact` keeps it beside them.
 */
export function Notice({
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? 'information-outline',
  title,
  message,
  action,
  isCompact,
}) {
  const { colors } = useTheme();
  const bannerStyle = [styles.banner, { backgroundColor: colors[`${tone}Tint`] }];
  const isLargeText = useIsLargeText();
  const hasActionBelow = Boolean(action) && (isLargeText || (!isCompact && Boolean(title && message)));
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column isFlexible>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'body'} color={tone}>
            {message}
          </Text>
        ) : null}
        {hasActionBelow ? <ActionLabel label={action.label} tone={tone} style={styles.bottomAction} /> : null}
      </Column>
    </>
  );

  if (!action) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={action.onPress} style={bannerStyle}>
      {content}
      {hasActionBelow ? null : <ActionLabel label={action.label} tone={tone} style={styles.sideAction} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  sideAction: { maxWidth: '40%' },
  bottomAction: { marginTop: spacing.xs },
});
