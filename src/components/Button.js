import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useIsOffline } from '../services/connectivity.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// Buttons are in bars that do not scroll and beside text, where larger labels would displace the content.
const MAX_LABEL_SCALE = 1.4;

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'controlBorder' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  onPrimary: { background: 'primaryOverlay', foreground: 'onPrimary' },
  onHero: { background: 'heroDivider', foreground: 'onHero' },
  disabled: { background: 'surfaceMuted', foreground: 'textSecondary' },
};

function useVariant(variant) {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANTS[variant];
  return {
    foreground,
    spinnerColor: colors[foreground],
    surfaceStyle: { backgroundColor: colors[background], borderColor: colors[border], borderWidth: border ? 1 : 0 },
  };
}

/** `disabledReason` disables the button and shows the reason below it. */
export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  isDisabled,
  disabledReason,
  style,
}) {
  const isUnavailable = Boolean(isDisabled || disabledReason);
  const { foreground, spinnerColor, surfaceStyle } = useVariant(
    isUnavailable && variant !== 'onHero' ? 'disabled' : variant,
  );

  return (
    <View style={[styles.container, style]}>
      <Touchable
        label={accessibilityLabel}
        onPress={onPress}
        isDisabled={isUnavailable || Boolean(isLoading)}
        aria-busy={Boolean(isLoading)}
        style={[styles.button, isCompact && styles.compactButton, surfaceStyle]}
      >
        {isLoading ? <ActivityIndicator size="small" color={spinnerColor} aria-hidden /> : null}
        {icon && !isLoading ? <Icon name={icon} size={20} color={foreground} /> : null}
        <Text
          variant={isCompact ? 'bodyStrong' : 'heading'}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={20} color={foreground} /> : null}
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

/** A `Button` that is disabled offline. A compact one has no room for the reason, so it shows the Offline icon. */
export function NetworkButton(buttonProps) {
  const { t } = useTranslation();
  const offlineProps = buttonProps.isCompact
    ? { isDisabled: true, icon: 'cloud-off-outline' }
    : { disabledReason: t('common.needsConnection') };
  return <Button {...buttonProps} {...(useIsOffline() ? offlineProps : null)} />;
}

export function IconButton({ icon, label, onPress, variant = 'muted', isDisabled, isLoading, style, children }) {
  const { foreground, spinnerColor, surfaceStyle } = useVariant(variant);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={Boolean(isDisabled || isLoading)}
      style={[styles.iconButton, surfaceStyle, isDisabled && styles.dimmed, style]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={spinnerColor} aria-hidden />
      ) : (
        <Icon name={icon} color={foreground} />
      )}
      {children}
    </Touchable>
  );
}

export function TextLink({ label, accessibilityLabel = label, onPress, color = 'accent', icon, isDisabled, style }) {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} isDisabled={isDisabled} style={[styles.link, style]}>
      {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
      <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const centeredRow = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    ...centeredRow,
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE },
  iconButton: { ...centeredRow, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.pill },
  dimmed: { opacity: 0.4 },
  link: { ...centeredRow, gap: spacing.xs, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
