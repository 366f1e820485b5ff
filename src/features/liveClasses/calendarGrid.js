// Every date here is a 'YYYY-MM-DD' string. A week runs from Monday to Sunday.
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { addLocalDays, getMonthStart } from '../../../functions/domain/calendar.js';
import { getWeekday, listDates } from '../../../functions/domain/recurrence.js';

export function listWeekDates(date) {
  const monday = addLocalDays(date, -((getWeekday(date) + 6) % 7));
  return listDates(monday, addLocalDays(monday, 6));
}

export function getMonthEnd(date) {
  return addLocalDays(getMonthStart(date, 1), -1);
}

/** Returns the weeks that cover the month of `date`, including the adjacent months' dates in the first and last. */
export function listMonthWeeks(date) {
  const [firstDate] = listWeekDates(getMonthStart(date));
  return splitIntoChunks(listDates(firstDate, listWeekDates(getMonthEnd(date)).at(-1)), 7);
}
