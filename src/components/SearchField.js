import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { TextInput } from './TextInput.js';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon="close" variant="plain" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
  );

  return (
    <TextInput
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={value ? clearButton : null}
      frameStyle={styles.frame}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingRight: spacing.xs },
});
