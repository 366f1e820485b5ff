import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { listClassStarts, newClassesSchema } from '../../../../functions/domain/classSchedule.js';
import { getWeekday } from '../../../../functions/domain/recurrence.js';
import { ChoiceField, DateField, SwitchField, TextField, TimeField } from '../../../components/form/index.js';
import { Column, Notice, Row, Text } from '../../../components/index.js';
import { useInstitute } from '../../../services/institute.js';
import { formatPattern, formatWeekdayDate, getInstituteDate } from '../../../utils/formatDate.js';
import { SubjectField } from '../../courses/SubjectField.js';
import { listWeekDates } from '../calendarGrid.js';

const DURATIONS_MIN = [30, 45, 60, 75, 90, 120, 150, 180];

/** The fields that a new class and an edited class share. */
export function ClassFields() {
  const { t } = useTranslation();
  const timeZone = useInstitute((institute) => institute.timeZone);

  return (
    <>
      <TextField
        name="title"
        label={t('liveClasses.form.title')}
        placeholder={t('liveClasses.form.titleExample')}
        maxLength={80}
      />
      <SubjectField />
      <Column gap="sm">
        <Row align="flex-start" canWrap>
          <DateField
            name="date"
            label={t('liveClasses.form.date')}
            minimumDate={getInstituteDate()}
            style={styles.date}
          />
          <TimeField name="localTime" label={t('liveClasses.form.startTime')} style={styles.time} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('liveClasses.form.timeZoneHint', { city: timeZone.split('/').at(-1).replace('_', ' ') })}
        </Text>
      </Column>
      <ChoiceField
        name="durationMin"
        label={t('liveClasses.form.duration')}
        options={DURATIONS_MIN.map((count) => ({ value: count, label: t('dates.minutes', { count }) }))}
      />
    </>
  );
}

function SeriesSummary() {
  const { t } = useTranslation();
  const timeZone = useInstitute((institute) => institute.timeZone);
  const { success: isValid, output: schedule } = v.safeParse(newClassesSchema, useWatch());

  if (!isValid) {
    return null;
  }
  const classStarts = listClassStarts(schedule, timeZone);
  const summary = { count: classStarts.length, lastDate: formatWeekdayDate(classStarts.at(-1)) };
  return <Notice icon="repeat" message={t('liveClasses.form.seriesSummary', summary)} />;
}

export function RecurrenceFields() {
  const { t } = useTranslation();
  const [isWeekly, date] = useWatch({ name: ['isWeekly', 'date'] });
  const weekdayOptions = listWeekDates(date).map((weekDate) => ({
    value: getWeekday(weekDate),
    label: formatPattern(weekDate, 'EEE'),
    accessibilityLabel: formatPattern(weekDate, 'EEEE'),
  }));

  return (
    <>
      <SwitchField name="isWeekly" label={t('liveClasses.form.isWeekly')} />
      {isWeekly ? (
        <>
          <ChoiceField name="weekdays" label={t('liveClasses.form.weekdays')} options={weekdayOptions} isMultiple />
          <DateField name="lastDate" label={t('liveClasses.form.lastDate')} minimumDate={date} />
          <SeriesSummary />
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 195 },
  time: { flexGrow: 2, flexBasis: 135 },
});
