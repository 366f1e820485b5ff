import { useContext, useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { fonts, radii, spacing } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { IsInsideSheetContext } from './Sheet.js';

/** Returns the style of the bordered box around an input or a picker. */
export function useInputFrameStyle({ hasError, isFocused }) {
  const { colors } = useTheme();
  const borderColor = isFocused ? colors.text : colors.controlBorder;
  return [styles.frame, { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : borderColor }];
}

/** A themed input. `label` is its accessible name; `leading` and `trailing` render inside the frame. */
export function TextInput({ label, hasError, leading, trailing, frameStyle, style, onFocus, onBlur, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const themedFrameStyle = useInputFrameStyle({ hasError, isFocused });
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[themedFrameStyle, frameStyle]}>
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={2}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
});
