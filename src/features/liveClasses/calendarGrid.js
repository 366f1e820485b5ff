// Every date here is a 'YYYY-MM-DD' string. A week runs from Monday to Sunday.
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { addLocalDays } from '../../../functions/domain/calendar.js';
import { getWeekday, listDates } from '../../../functions/domain/recurrence.js';

export function listWeekDates(date) {
  const monday = addLocalDays(date, -((getWeekday(date) + 6) % 7));
  return listDates(monday, addLocalDays(monday, 6));
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset)).toISOString().slice(0, 10);
}

export function getMonthEnd(date) {
  return addLocalDays(getMonthStart(date, 1), -1);
}

/** Returns the weeks that cover the month of `date`, including the adjacent months' dates in the first and last. */
export function listMonthWeeks(date) {
  const [firstDate] = listWeekDates(getMonthStart(date));
  return splitIntoChunks(listDates(firstDate, listWeekDates(getMonthEnd(date)).at(-1)), 7);
}
