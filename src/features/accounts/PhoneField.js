import { getCountryCallingCode } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizePhoneNumber } from '../../../functions/domain/phone.js';
import { TextField } from '../../components/form/index.js';
import { Icon, OptionSheet, Text, Touchable } from '../../components/index.js';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** Stores the E.164 number, or the typed text while that is not a valid number. */
export function PhoneField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signInCountries } = useServices();
  const { field } = useController({ name });
  const [{ text, country }, setEntry] = useState({ text: '', country: signInCountries[0] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function updateEntry(entry) {
    setEntry(entry);
    field.onChange(normalizePhoneNumber(entry.text, entry.country) ?? entry.text);
  }

  const countryOptions = signInCountries.map((countryCode) => ({
    value: countryCode,
    label: `${t(`countries.${countryCode}`, countryCode)} (+${getCountryCallingCode(countryCode)})`,
  }));
  const countryButton = (
    <Touchable label={t('accounts.country')} onPress={() => setIsPickerOpen(true)} style={styles.countryButton}>
      <Text variant="heading">{`+${getCountryCallingCode(country)}`}</Text>
      <Icon name="chevron-down" size={18} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
    </Touchable>
  );

  return (
    <>
      <TextField
        name={name}
        label={t('accounts.mobileNumber')}
        keyboardType="phone-pad"
        maxLength={24}
        leading={countryButton}
        {...fieldProps}
        value={text}
        onChangeText={(nextText) => updateEntry({ text: nextText, country })}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('accounts.country')}
        options={countryOptions}
        value={country}
        onChange={(nextCountry) => updateEntry({ text, country: nextCountry })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countryButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  divider: { width: 1, height: 20, marginHorizontal: spacing.xs },
});
