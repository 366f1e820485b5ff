import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../src/components/index.js';
import { useTheme } from '../../src/contexts/ThemeContext.js';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({ mode, title, initialDate, minimumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [text, setText] = useState(lightFormat(initialDate, PATTERNS[mode]));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && lightFormat(minimumDate, PATTERNS.date)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 18, borderRadius: 14, borderWidth: 1, colorScheme: isDark ? 'dark' : 'light' }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!text}
        onPress={() => onConfirm(parse(text, PATTERNS[mode], initialDate))}
      />
    </Sheet>
  );
}
