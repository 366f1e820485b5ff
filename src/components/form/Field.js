import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { ScrollContext } from '../../contexts/ScrollContext.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';
import { useInputFrameStyle } from '../TextInput.js';
import { Touchable } from '../Touchable.js';

/**
 * The label, hint and error around a control. `errorMessage` is a translation key or translated text.
 * A control without a text input passes react-hook-form's `ref`, so that the form scrolls to it when it is invalid.
 */
export function Field({ ref, label, hint, errorMessage, style, children }) {
  const { t, i18n } = useTranslation();
  const scrollToView = useContext(ScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToView(viewRef.current) }), [scrollToView]);

  return (
    <Column ref={viewRef} gap="sm" style={style}>
      {label ? <Text variant="bodyStrong">{label}</Text> : null}
      {children}
      {errorMessage ? (
        <Row gap="xs" align="flex-start" accessible role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <Text variant="caption" color="danger">
            {i18n.exists(errorMessage) ? t(errorMessage) : errorMessage}
          </Text>
        </Row>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, placeholder, icon = 'chevron-down', hasError, isDisabled, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={label}
      accessibilityHint={valueText || undefined}
      isDisabled={isDisabled}
      onPress={onPress}
      style={useInputFrameStyle({ hasError })}
    >
      <Text variant="bodyLarge" color={valueText && !isDisabled ? 'text' : 'textSecondary'} style={styles.value}>
        {valueText || placeholder || t('common.choose')}
      </Text>
      <Icon name={isDisabled ? 'lock-outline' : icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
