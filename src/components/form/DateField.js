import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getInstant, getLocalTime } from '../../../functions/domain/calendar.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { getTimeZone } from '../../services/institute.js';
import { formatPattern, formatTime, getInstituteDate } from '../../utils/formatDate.js';
import { Row } from '../Layout.js';
import { Field, PickerButton } from './Field.js';

const DEFAULT_TIME = '18:00';

// The native picker uses the device's time zone, so only the wall-clock fields of its Date are read and written.
const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    valuePattern: 'yyyy-MM-dd',
    getPickerDate: (localDate) => parseISO(`${localDate ?? getInstituteDate()}T12:00`),
    formatValue: (localDate) => formatPattern(localDate, 'EEE, d MMM yyyy'),
  },
  time: {
    icon: 'clock-outline',
    valuePattern: 'HH:mm',
    getPickerDate: (localTime) => parseISO(`${getInstituteDate()}T${localTime ?? DEFAULT_TIME}`),
    formatValue: (localTime) => formatTime(getInstant(getInstituteDate(), localTime, getTimeZone())),
  },
};

function DateTimeInput({ mode, label, value, minimumDate, hasError, onChange }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, valuePattern, getPickerDate, formatValue } = MODES[mode];

  function handleConfirm(pickedDate) {
    setIsOpen(false);
    onChange(lightFormat(pickedDate, valuePattern));
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        valueText={value && formatValue(value)}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <DateTimePicker
          mode={mode}
          title={label}
          initialDate={getPickerDate(value)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

function SinglePickerField({ name, hint, style, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field ref={field.ref} label={inputProps.label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <DateTimeInput {...inputProps} value={field.value} onChange={field.onChange} hasError={fieldState.invalid} />
    </Field>
  );
}

/** Stores `'YYYY-MM-DD'`. */
export function DateField(fieldProps) {
  return <SinglePickerField mode="date" {...fieldProps} />;
}

/** Stores `'HH:mm'`. */
export function TimeField(fieldProps) {
  return <SinglePickerField mode="time" {...fieldProps} />;
}

/** Stores a Date. The user picks its date and time in the institute's time zone. */
export function DateTimeField({ name, label, hint, minimumDate }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const localDate = field.value ? getInstituteDate(field.value) : undefined;
  const localTime = field.value ? getLocalTime(field.value, getTimeZone()) : undefined;

  function updateInstant(nextDate = getInstituteDate(), nextTime = DEFAULT_TIME) {
    field.onChange(getInstant(nextDate, nextTime, getTimeZone()));
  }

  return (
    <Field ref={field.ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row canWrap>
        <View style={styles.date}>
          <DateTimeInput
            mode="date"
            label={t('dates.dateOf', { label })}
            value={localDate}
            minimumDate={minimumDate}
            hasError={fieldState.invalid}
            onChange={(nextDate) => updateInstant(nextDate, localTime)}
          />
        </View>
        <View style={styles.time}>
          <DateTimeInput
            mode="time"
            label={t('dates.timeOf', { label })}
            value={localTime}
            hasError={fieldState.invalid}
            onChange={(nextTime) => updateInstant(localDate, nextTime)}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 190 },
  time: { flexGrow: 2, flexBasis: 130 },
});
