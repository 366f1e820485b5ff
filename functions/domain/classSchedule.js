import * as v from 'valibot';
import { addLocalDays, countDaysBetween, getInstant } from './calendar.js';
import { MINUTE_MS } from './durations.js';
import { MAX_SUBJECT_LENGTH } from './institute.js';
import { expandRecurrence, getWeekday, listDates } from './recurrence.js';
import { createTextSchema, idSchema, localDateSchema, localTimeSchema } from './schemas.js';

const MAX_SERIES_DAY_COUNT = 366;

const classEntries = {
  title: createTextSchema(80, 2),
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
  date: localDateSchema,
  localTime: localTimeSchema,
  durationMin: v.pipe(v.number(), v.integer(), v.minValue(10), v.maxValue(240)),
  isClashAllowed: v.nullish(v.boolean(), false),
};

/** 'following' is the class and the later scheduled classes of its series. */
const scopeSchema = v.picklist(['one', 'following']);

function hasValidLastDate({ isWeekly, date, lastDate }) {
  const dayCount = countDaysBetween(date, lastDate);
  return !isWeekly || (dayCount >= 0 && dayCount <= MAX_SERIES_DAY_COUNT);
}

function hasOccurrence({ isWeekly, date, lastDate, weekdays }) {
  if (!isWeekly || !v.is(localDateSchema, date)) {
    return true;
  }
  const firstClassDate = listDates(date, addLocalDays(date, 6)).find((day) => weekdays.includes(getWeekday(day)));
  // An invalid lastDate has its own issue.
  const isLastDateValid = hasValidLastDate({ isWeekly, date, lastDate });
  return firstClassDate !== undefined && (!isLastDateValid || firstClassDate <= lastDate);
}

export const newClassesSchema = v.pipe(
  v.object({
    ...classEntries,
    scheduleId: v.pipe(idSchema, v.regex(/^[A-Za-z0-9-]{1,60}$/)),
    batchId: idSchema,
    isWeekly: v.boolean(),
    weekdays: v.pipe(v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])), v.maxLength(7)),
    lastDate: v.nullable(localDateSchema),
  }),
  v.forward(
    v.partialCheck([['isWeekly'], ['date'], ['lastDate']], hasValidLastDate, 'liveClasses.form.lastDateInvalid'),
    ['lastDate'],
  ),
  v.forward(
    v.partialCheck(
      [['isWeekly'], ['date'], ['lastDate'], ['weekdays']],
      hasOccurrence,
      'liveClasses.form.weekdaysInvalid',
    ),
    ['weekdays'],
  ),
);

export const classUpdateSchema = v.object({ ...classEntries, sessionId: idSchema, scope: scopeSchema });

export const classCancellationSchema = v.object({ sessionId: idSchema, scope: scopeSchema });

/** Returns the start of each class that an output of `newClassesSchema` describes. */
export function listClassStarts({ isWeekly, date, lastDate, weekdays, localTime }, timeZone) {
  return isWeekly
    ? expandRecurrence({ firstDate: date, lastDate, weekdays, localTime, timeZone })
    : [getInstant(date, localTime, timeZone)];
}

export function buildTimeSlot(startAt, durationMin) {
  return { startAt, durationMin, endAt: new Date(startAt.getTime() + durationMin * MINUTE_MS) };
}

/** A class that starts at the instant another one ends does not overlap it. */
export function hasOverlap(firstSlot, secondSlot) {
  return firstSlot.startAt < secondSlot.endAt && secondSlot.startAt < firstSlot.endAt;
}

/** A class belongs to its teacher. After that teacher leaves the batch, any teacher of the batch can take it over. */
export function canManageSession(session, batch, userId) {
  const { teacherIds } = batch;
  return teacherIds.includes(userId) && (session.teacherId === userId || !teacherIds.includes(session.teacherId));
}
