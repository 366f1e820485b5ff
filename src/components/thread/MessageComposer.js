import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme.js';
import { IconButton } from '../Button.js';
import { Row } from '../Layout.js';
import { TextInput } from '../TextInput.js';
import { useGrowingInputStyle } from './useGrowingInputStyle.js';

/** A growing input and a Send button, for the `footer` of a `Screen`. The remaining props go to the input. */
export function MessageComposer({ label, value, onSend, canSend, isSending, leading, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-end">
      {leading}
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        multiline
        frameStyle={styles.frame}
        style={useGrowingInputStyle(value)}
        {...inputProps}
      />
      <IconButton
        icon="send"
        variant="primary"
        label={t('thread.send')}
        onPress={onSend}
        isDisabled={!canSend}
        isLoading={isSending}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: radii.hero },
});
