// Formats in the user's language and the institute's time zone. A `date` is a Date or a 'YYYY-MM-DD' string.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { countDaysBetween, getLocalDate } from '../../functions/domain/calendar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { i18n } from '../services/i18n.js';
import { getTimeZone } from '../services/institute.js';
import { getServerNow } from '../services/serverClock.js';

const DATE_LOCALES = { en: enUS, hi };
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** Returns the `'YYYY-MM-DD'` date of `date` at the institute. The default is today. */
export function getInstituteDate(date = getServerNow()) {
  return typeof date === 'string' ? date : getLocalDate(date, getTimeZone());
}

/** Returns the number of calendar days from today to `date`. It is negative for a past date. */
export function countDaysUntil(date) {
  return countDaysBetween(getInstituteDate(), getInstituteDate(date));
}

/** Formats with a date-fns `pattern`. */
export function formatPattern(date, pattern) {
  const wallClockDate = typeof date === 'string' ? parseISO(date) : toZonedTime(date, getTimeZone());
  return format(wallClockDate, pattern, { locale: DATE_LOCALES[i18n.language] });
}

function formatWithOptionalYear(date, pattern) {
  const isYearAmbiguous = Math.abs(countDaysUntil(date)) > 182;
  return formatPattern(date, isYearAmbiguous ? `${pattern} yyyy` : pattern);
}

/** "15 Jan" */
export function formatShortDate(date) {
  return formatWithOptionalYear(date, 'd MMM');
}

/** "15 January" */
export function formatLongDate(date) {
  return formatWithOptionalYear(date, 'd MMMM');
}

/** "Friday, 8 January" */
export function formatWeekdayDate(date) {
  return formatWithOptionalYear(date, 'EEEE, d MMMM');
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the next six days, or "15 Jan" */
export function formatDay(date) {
  const dayCount = countDaysUntil(date);
  if (RELATIVE_DAY_KEYS[dayCount]) {
    return i18n.t(RELATIVE_DAY_KEYS[dayCount]);
  }
  return dayCount > 1 && dayCount < 7 ? formatPattern(date, 'EEEE') : formatShortDate(date);
}

function getDayPeriod(instant) {
  return i18n.t(Number(formatPattern(instant, 'H')) < 12 ? 'dates.am' : 'dates.pm');
}

/** "6:00 pm" */
export function formatTime(instant) {
  return `${formatPattern(instant, 'h:mm')} ${getDayPeriod(instant)}`;
}

/** "6:00 – 7:30 pm" */
export function formatTimeRange(startAt, endAt) {
  const isSamePeriod = getDayPeriod(startAt) === getDayPeriod(endAt);
  return `${isSamePeriod ? formatPattern(startAt, 'h:mm') : formatTime(startAt)} – ${formatTime(endAt)}`;
}

/** "Today, 6:00 pm" */
export function formatDateTime(instant) {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** The shortest form of a deadline, for a pill: "9:00 pm" today, "Sun" within six days, otherwise "15 Jan" */
export function formatDeadline(instant) {
  const dayCount = countDaysUntil(instant);
  if (dayCount === 0) {
    return formatTime(instant).replace(':00', '');
  }
  return dayCount > 0 && dayCount < 7 ? formatPattern(instant, 'EEE') : formatShortDate(instant);
}

/** "8 min", "3 hours" or "2 days", rounded down */
export function formatDuration(durationMs) {
  if (durationMs < HOUR_MS) {
    return i18n.t('dates.minutes', { count: Math.floor(durationMs / MINUTE_MS) });
  }
  if (durationMs < 2 * DAY_MS) {
    return i18n.t('dates.hours', { count: Math.floor(durationMs / HOUR_MS) });
  }
  return i18n.t('dates.days', { count: Math.floor(durationMs / DAY_MS) });
}

/** "Just now", "8 min ago", or the day after 24 hours */
export function formatAge(instant, now = getServerNow()) {
  const ageMs = now - instant;
  if (ageMs < MINUTE_MS) {
    return i18n.t('dates.justNow');
  }
  return ageMs < DAY_MS ? i18n.t('dates.ago', { duration: formatDuration(ageMs) }) : formatDay(instant);
}

/** "41:26" or "1:05:09" */
export function formatTimer(durationMs) {
  const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
