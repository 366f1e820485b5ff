import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../components/index.js';
import { useTheme } from '../contexts/ThemeContext.js';

function AndroidPicker({ mode, initialDate, minimumDate, onConfirm, onCancel }) {
  // The library reopens its dialog when `onChange` changes identity, which would reset the user's selection.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  });

  const handleChange = useCallback((event, date) => {
    if (event.type === 'set') {
      callbacksRef.current.onConfirm(date);
    } else {
      callbacksRef.current.onCancel();
    }
  }, []);

  return <NativeDateTimePicker mode={mode} value={initialDate} minimumDate={minimumDate} onChange={handleChange} />;
}

function IosPicker({ mode, title, initialDate, minimumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={date}
        minimumDate={minimumDate}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        onChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** Shows the platform's picker while it is mounted. `mode` is 'date' or 'time'. */
export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
