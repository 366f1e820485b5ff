import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMonthStart } from '../../../../functions/domain/calendar.js';
import { Card, Icon, Row, Text, Touchable } from '../../../components/index.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatPattern, formatWeekdayDate, getInstituteDate } from '../../../utils/formatDate.js';
import { getMonthEnd, listMonthWeeks } from '../calendarGrid.js';
import { PeriodStepper } from '../PeriodStepper.js';

const DAY_STATES = {
  present: { tone: 'success', icon: 'check' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  absent: { tone: 'danger', icon: 'close' },
};

function getDayState(records) {
  if (records.every(({ isPresent }) => isPresent)) {
    return 'present';
  }
  return records.some(({ isPresent }) => isPresent) ? 'partial' : 'absent';
}

function ClassDay({ date, records, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dayState = getDayState(records);
  const { tone, icon } = DAY_STATES[dayState];
  const backgroundColor = colors[`${tone}Tint`];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatWeekdayDate(date)}: ${t(`liveClasses.attendance.states.${dayState}`)}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.marker, { backgroundColor, borderColor: isSelected ? colors[tone] : backgroundColor }]}>
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.4}>
          {formatPattern(date, 'd')}
        </Text>
        <Icon name={icon} size={12} color={tone} />
      </View>
    </Touchable>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <Row gap="lg" justify="center" canWrap style={styles.legend}>
      {Object.entries(DAY_STATES).map(([dayState, { tone, icon }]) => (
        <Row key={dayState} gap="xs">
          <Icon name={icon} size={14} color={tone} />
          <Text variant="caption" color="textSecondary">
            {t(`liveClasses.attendance.states.${dayState}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** `recordsByDate` maps a `'YYYY-MM-DD'` date to its attendance records. */
export function MonthCalendar({ monthStart, recordsByDate, selectedDate, onSelectDate, onChangeMonth }) {
  const { t } = useTranslation();
  const weeks = listMonthWeeks(monthStart);

  function renderDay(date) {
    if (recordsByDate.has(date)) {
      return (
        <ClassDay
          key={date}
          date={date}
          records={recordsByDate.get(date)}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date)}
        />
      );
    }
    return (
      <View key={date} style={styles.cell}>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {getMonthStart(date) === monthStart ? formatPattern(date, 'd') : ''}
        </Text>
      </View>
    );
  }

  return (
    <Card gap={null} style={styles.card}>
      <PeriodStepper
        title={formatPattern(monthStart, 'MMMM yyyy')}
        previousLabel={t('liveClasses.attendance.previousMonth')}
        nextLabel={t('liveClasses.attendance.nextMonth')}
        hasNext={getMonthEnd(monthStart) < getInstituteDate()}
        onStep={(direction) => onChangeMonth(getMonthStart(monthStart, direction))}
      />
      <Row gap={null} aria-hidden>
        {weeks[0].map((date) => (
          <Text key={date} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatPattern(date, 'EEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((weekDates) => (
        <Row key={weekDates[0]} gap={null}>
          {weekDates.map(renderDay)}
        </Row>
      ))}
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: 2 },
  weekday: { flex: 1, paddingBottom: spacing.xs, textAlign: 'center' },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE + 2, justifyContent: 'center', padding: 2 },
  marker: { alignItems: 'center', paddingVertical: 3, borderRadius: 12, borderWidth: 1.5 },
  legend: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
