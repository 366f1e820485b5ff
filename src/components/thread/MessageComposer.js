import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme.js';
import { IconButton } from '../Button.js';
import { Row } from '../Layout.js';
import { TextInput } from '../TextInput.js';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 11;

/** A growing input and a Send button, for the `footer` of a `Screen`. The remaining props go to the input. */
export function MessageComposer({ label, value, onSend, canSend, isSending, leading, ...inputProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const singleLineHeight = LINE_HEIGHT * Math.min(fontScale, 2) + 2 * VERTICAL_PADDING;

  return (
    <Row align="flex-end">
      {leading}
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        multiline
        frameStyle={styles.frame}
        style={[styles.input, value ? null : { height: singleLineHeight }]}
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
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132, paddingVertical: VERTICAL_PADDING, textAlignVertical: 'center' },
});
