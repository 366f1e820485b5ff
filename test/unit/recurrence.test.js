import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addLocalDays } from '../../functions/domain/calendar.js';
import { TIME_ZONES } from '../../functions/domain/institute.js';
import { expandRecurrence } from '../../functions/domain/recurrence.js';

function expandToIsoStrings(recurrence) {
  const starts = expandRecurrence({ localTime: '18:00', timeZone: 'Asia/Kolkata', ...recurrence });
  return starts.map((startAt) => startAt.toISOString());
}

test('includes the first and the last date', () => {
  const starts = expandToIsoStrings({ firstDate: '2027-01-04', lastDate: '2027-01-11', weekdays: [4, 1] });

  assert.deepEqual(starts, ['2027-01-04T12:30:00.000Z', '2027-01-07T12:30:00.000Z', '2027-01-11T12:30:00.000Z']);
});

test('uses the local weekday when the UTC date differs', () => {
  const starts = expandToIsoStrings({
    firstDate: '2027-01-01',
    lastDate: '2027-01-07',
    weekdays: [0],
    localTime: '05:00',
  });

  assert.deepEqual(starts, ['2027-01-02T23:30:00.000Z']);
});

test('keeps the local time across a daylight saving change', () => {
  const period = { firstDate: '2027-03-07', lastDate: '2027-03-14' };

  const starts = expandToIsoStrings({ ...period, weekdays: [0], timeZone: 'America/New_York' });

  assert.deepEqual(starts, ['2027-03-07T23:00:00.000Z', '2027-03-14T22:00:00.000Z']);
});

test('returns nothing when lastDate is before firstDate', () => {
  assert.deepEqual(expandToIsoStrings({ firstDate: '2027-01-11', lastDate: '2027-01-04', weekdays: [1] }), []);
});

test('yields each weekday once a week at the local time, in every time zone', () => {
  const weekdayNames = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
  const scheduleArbitrary = fc.record({
    dayOffset: fc.nat(1500),
    weekCount: fc.integer({ min: 1, max: 30 }),
    weekdays: fc.uniqueArray(fc.nat(6)),
    localTime: fc.constantFrom('06:15', '12:00', '23:45'),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });

  const property = fc.property(scheduleArbitrary, ({ dayOffset, weekCount, weekdays, localTime, timeZone }) => {
    const firstDate = addLocalDays('2027-01-01', dayOffset);
    const lastDate = addLocalDays(firstDate, weekCount * 7 - 1);
    const { format } = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });

    const starts = expandRecurrence({ firstDate, lastDate, weekdays, localTime, timeZone });

    const expected = weekdays.flatMap((weekday) => Array(weekCount).fill(`${weekdayNames[weekday]} ${localTime}`));
    assert.deepEqual(starts.map(format).sort(), expected.sort());
  });
  fc.assert(property, { seed: 4 });
});
