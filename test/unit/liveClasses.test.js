import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { summarizeAttendance } from '../../functions/domain/attendance.js';
import { getMonthStart } from '../../functions/domain/calendar.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { canEnterSession, getChatIntervalSec, hasSessionExpired } from '../../functions/domain/liveClasses.js';
import { listMonthWeeks, listWeekDates } from '../../src/features/liveClasses/calendarGrid.js';

/** Returns the instant `minute` minutes after the scheduled start. */
function getClassInstant(minute) {
  return new Date(Date.UTC(2027, 0, 8, 12) + minute * MINUTE_MS);
}

const session = {
  status: 'scheduled',
  durationMin: 60,
  startAt: getClassInstant(0),
  endAt: getClassInstant(60),
  startedAt: getClassInstant(0),
  taughtUntil: getClassInstant(60),
};

function summarizeVisit({ fromMinute, toMinute, isConnected = false, earlierMinutes = 0 }, endedSession = session) {
  const participant = {
    joinedAt: getClassInstant(0),
    connectedAt: getClassInstant(fromMinute),
    lastSeenAt: getClassInstant(toMinute),
    earlierVisitsMs: earlierMinutes * MINUTE_MS,
    isConnected,
  };
  return summarizeAttendance(participant, endedSession);
}

for (const [role, minute, expected] of [
  ['student', -10.01, false],
  ['student', -10, true],
  ['student', 59, true],
  ['student', 60, false],
  ['teacher', -30.01, false],
  ['teacher', -30, true],
]) {
  test(`canEnterSession is ${expected} for a ${role} at minute ${minute} of a scheduled class`, () => {
    assert.equal(canEnterSession(session, role, getClassInstant(minute)), expected);
  });
}

test('a class that started late gets its full duration before it expires', () => {
  const lateSession = { ...session, startedAt: getClassInstant(40) };

  assert.equal(hasSessionExpired(lateSession, getClassInstant(45), getClassInstant(99)), false);
  assert.equal(hasSessionExpired(lateSession, getClassInstant(45), getClassInstant(100)), true);
});

test('the chat interval grows with the batch from 5 to 60 seconds', () => {
  assert.deepEqual([0, 25, 100, 300, 2000].map(getChatIntervalSec), [5, 5, 20, 60, 60]);
});

test('attendance adds earlier visits and omits the gap between them', () => {
  assert.equal(summarizeVisit({ earlierMinutes: 12, fromMinute: 30, toMinute: 45 }).minutes, 27);
});

test('a connected student is counted from the last heartbeat to the end', () => {
  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 58, isConnected: true }).minutes, 60);
});

test('a connected student whose heartbeats stopped is counted to the last one', () => {
  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 20, isConnected: true }).minutes, 20);
});

test('presence requires 10 minutes of a long class', () => {
  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 9 }).isPresent, false);
  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 10 }).isPresent, true);
});

test('a record that shows 10 minutes is present', () => {
  const { minutes, isPresent } = summarizeVisit({ fromMinute: 0, toMinute: 9.5 });

  assert.deepEqual({ minutes, isPresent }, { minutes: 10, isPresent: true });
});

test('presence requires a quarter of a short class', () => {
  const shortSession = { ...session, taughtUntil: getClassInstant(20) };

  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 4 }, shortSession).isPresent, false);
  assert.equal(summarizeVisit({ fromMinute: 0, toMinute: 5 }, shortSession).isPresent, true);
});

test('attendance minutes stay between 0 and the length of the class', () => {
  const property = fc.property(
    fc.nat(90),
    fc.nat(90),
    fc.nat(90),
    fc.boolean(),
    (fromMinute, durationMin, earlierMinutes, isConnected) => {
      const { minutes } = summarizeVisit({
        fromMinute,
        toMinute: fromMinute + durationMin,
        earlierMinutes,
        isConnected,
      });
      return minutes >= 0 && minutes <= 60;
    },
  );
  fc.assert(property, { seed: 4 });
});

test('a Sunday is the last day of its week', () => {
  const weekDates = listWeekDates('2027-01-03');

  assert.deepEqual([weekDates[0], weekDates.at(-1)], ['2026-12-28', '2027-01-03']);
});

test('the month before January is December of the previous year', () => {
  assert.equal(getMonthStart('2027-01-31', -1), '2026-12-01');
});

test('a month has only the weeks that contain its dates', () => {
  assert.deepEqual([listMonthWeeks('2027-02-10').length, listMonthWeeks('2027-05-10').length], [4, 6]);
});
