import { addLocalDays, countDaysBetween, getInstant } from './calendar.js';

/** Returns the weekday of a `'YYYY-MM-DD'` date. Sunday is 0. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Returns each `'YYYY-MM-DD'` date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate, lastDate) {
  const dayCount = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length: dayCount }, (_, dayOffset) => addLocalDays(firstDate, dayOffset));
}

/** Returns the start of each occurrence in ascending order. `localTime` holds across daylight saving changes. */
export function expandRecurrence({ firstDate, lastDate, weekdays, localTime, timeZone }) {
  return listDates(firstDate, lastDate)
    .filter((localDate) => weekdays.includes(getWeekday(localDate)))
    .map((localDate) => getInstant(localDate, localTime, timeZone));
}
