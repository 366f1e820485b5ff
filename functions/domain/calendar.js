import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { DAY_MS } from './durations.js';

/** Returns the `'YYYY-MM-DD'` date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return lightFormat(toZonedTime(instant, timeZone), 'yyyy-MM-dd');
}

/** Returns the `'HH:mm'` time of `instant` in `timeZone`. */
export function getLocalTime(instant, timeZone) {
  return lightFormat(toZonedTime(instant, timeZone), 'HH:mm');
}

/** Returns the Date at which `timeZone` has the date `localDate` and the time `localTime`. */
export function getInstant(localDate, localTime, timeZone) {
  return fromZonedTime(`${localDate}T${localTime}:00`, timeZone);
}

export function addLocalDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstLocalDate, secondLocalDate) {
  return Math.round((Date.parse(secondLocalDate) - Date.parse(firstLocalDate)) / DAY_MS);
}

/** Returns the first date of the month that is `monthOffset` months after the month of `localDate`. */
export function getMonthStart(localDate, monthOffset = 0) {
  const [year, month] = localDate.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset)).toISOString().slice(0, 10);
}
