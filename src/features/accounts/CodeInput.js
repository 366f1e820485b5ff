import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { Field } from '../../components/form/index.js';
import { fonts, radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** One box per digit. The library enables SMS autofill on both platforms. */
export function CodeInput({ label, digitCount, errorMessage, ...otpProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const theme = {
    containerStyle: styles.boxes,
    pinCodeContainerStyle: {
      ...styles.box,
      backgroundColor: colors.surface,
      borderColor: errorMessage ? colors.danger : colors.controlBorder,
    },
    pinCodeTextStyle: { ...styles.digit, color: colors.text },
  };

  return (
    <Field label={label} errorMessage={errorMessage}>
      <OtpInput
        numberOfDigits={digitCount}
        focusColor={colors.text}
        theme={theme}
        textInputProps={{ 'aria-label': label, caretHidden: true, style: styles.input }}
        textProps={{ 'aria-label': t('accounts.codeDigit'), maxFontSizeMultiplier: 1.4 }}
        {...otpProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: spacing.sm },
  box: { flex: 1, height: 58, borderRadius: radii.input, borderWidth: 1.5 },
  // TalkBack skips a view whose opacity is 0, which is the library's default on Android.
  input: { opacity: 0.02, color: 'transparent' },
  digit: { fontFamily: fonts.extraBold, fontSize: 22 },
});
