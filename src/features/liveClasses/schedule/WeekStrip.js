import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addLocalDays } from '../../../../functions/domain/calendar.js';
import { Card, Row, Text, Touchable } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatPattern, formatShortDate, formatWeekdayDate, getInstituteDate } from '../../../utils/formatDate.js';
import { listWeekDates } from '../calendarGrid.js';
import { PeriodStepper } from '../PeriodStepper.js';

const MAX_DOT_COUNT = 3;

function DayButton({ date, classCount, isSelected, isToday, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.primary : colors.transparent,
    borderColor: isToday ? colors.primary : colors.transparent,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('liveClasses.schedule.dayLabel', { date: formatWeekdayDate(date), count: classCount })}
      onPress={onPress}
      style={[styles.day, surfaceStyle]}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {formatPattern(date, 'EEE')}
      </Text>
      <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {formatPattern(date, 'd')}
      </Text>
      <Row style={styles.dots}>
        {Array.from({ length: Math.min(classCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
          <View
            key={dotIndex}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimary : colors.chartLine }]}
          />
        ))}
      </Row>
    </Touchable>
  );
}

/** Picks a date. `sessions` are the classes in the week of `selectedDate`. */
export function WeekStrip({ selectedDate, today, sessions = [], onSelectDate }) {
  const { t } = useTranslation();
  const weekDates = listWeekDates(selectedDate);
  const classDates = sessions
    .filter(({ status }) => status !== 'cancelled')
    .map(({ startAt }) => getInstituteDate(startAt));

  function stepWeek(direction) {
    const nextWeekDates = listWeekDates(addLocalDays(selectedDate, 7 * direction));
    onSelectDate(nextWeekDates.includes(today) ? today : nextWeekDates[0]);
  }

  return (
    <Card gap={null} style={styles.card}>
      <PeriodStepper
        title={`${formatShortDate(weekDates[0])} – ${formatShortDate(weekDates.at(-1))}`}
        previousLabel={t('liveClasses.schedule.previousWeek')}
        nextLabel={t('liveClasses.schedule.nextWeek')}
        onStep={stepWeek}
      />
      <Row gap={null}>
        {weekDates.map((date) => (
          <DayButton
            key={date}
            date={date}
            classCount={classDates.filter((classDate) => classDate === date).length}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.input, borderWidth: 1.5 },
  dots: { gap: 3, height: 8 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
