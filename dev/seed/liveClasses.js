import { groupByKey } from '../../functions/domain/arrays.js';
import { summarizeAttendance } from '../../functions/domain/attendance.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../functions/domain/institute.js';
import { expandRecurrence } from '../../functions/domain/recurrence.js';
import { writeInBatches } from '../../functions/runtime/documents.js';
import { createRandomGenerator } from '../random.js';
import { buildSession, getClassTitle, TIMETABLES } from './classTimetable.js';
import { seedNextClass, seedRunningClass } from './currentClasses.js';
import { BATCHES } from './demoInstitute.js';
import { getRelativeDate, writeDocuments } from './support.js';

/** Returns the batch's classes from two months ago to four weeks ahead, except those close to the current classes. */
function listTimetableSlots(batchId, now) {
  const { localTime, weekdaysByTeacherId } = TIMETABLES[batchId];
  const period = { firstDate: getRelativeDate(now, -61), lastDate: getRelativeDate(now, 28) };

  return Object.entries(weekdaysByTeacherId)
    .flatMap(([teacherId, weekdays]) => {
      const startTimes = expandRecurrence({
        ...period,
        weekdays,
        localTime,
        timeZone: DEFAULT_INSTITUTE_SETTINGS.timeZone,
      });
      return startTimes.map((startAt, classIndex) => ({
        batchId,
        teacherId,
        startAt,
        seriesId: `series-${batchId}-${teacherId}`,
        title: getClassTitle(teacherId, classIndex, startTimes.length),
      }));
    })
    .filter(({ startAt }) => Math.abs(startAt - now) > 2 * HOUR_MS)
    .sort((first, second) => first.startAt - second.startAt);
}

function buildAttendanceRecord(session, student, studentIndex) {
  const id = joinIds(session.id, student.id);
  const generateRandom = createRandomGenerator(id);
  const attendanceRate = 0.92 - (studentIndex % 5) * 0.03;
  const joinedAt = new Date(session.startAt.getTime() + generateRandom() * 6 * MINUTE_MS);
  const lastSeenAt = new Date(session.endAt - generateRandom() ** 4 * 40 * MINUTE_MS);
  const participant = { joinedAt, connectedAt: joinedAt, lastSeenAt, isConnected: false, earlierVisitsMs: 0 };

  return {
    id,
    sessionId: session.id,
    sessionTitle: session.title,
    startAt: session.startAt,
    batchId: session.batchId,
    studentId: student.id,
    studentName: student.name,
    ...summarizeAttendance(generateRandom() < attendanceRate ? participant : undefined, session),
  };
}

function buildEndedClass(scheduledSession, students) {
  const { startAt: startedAt, endAt: endedAt } = scheduledSession;
  const session = { ...scheduledSession, status: 'ended', startedAt, endedAt, taughtUntil: endedAt };
  const records = students.map((student, studentIndex) => buildAttendanceRecord(session, student, studentIndex));
  const presentCount = records.filter(({ isPresent }) => isPresent).length;
  return { session: { ...session, presentCount, studentCount: students.length }, records };
}

function writeSummaries(db, batchId, records) {
  const recordsByStudentId = groupByKey(records, ({ studentId }) => studentId);
  return writeInBatches(db, [...recordsByStudentId], (writeBatch, [studentId, studentRecords]) => {
    const summary = {
      batchId,
      studentId,
      heldClassCount: studentRecords.length,
      attendedClassCount: studentRecords.filter(({ isPresent }) => isPresent).length,
    };
    writeBatch.set(db.doc(`studentSummaries/${joinIds(batchId, studentId)}`), summary, { merge: true });
  });
}

/** In `batch-jee`, the latest ended class is `class-jee-past-1`, and Ravi's next is `class-jee-teacher-ravi-1`. */
async function seedBatchClasses({ db, now }, batch) {
  const slots = listTimetableSlots(batch.id, now);
  const idPrefix = batch.id.replace('batch', 'class');
  const upcomingSessions = batch.teacherIds.flatMap((teacherId) =>
    slots
      .filter((slot) => slot.teacherId === teacherId && slot.startAt > now)
      .map((slot, slotIndex) => buildSession({ ...slot, id: `${idPrefix}-${teacherId}-${slotIndex + 1}` }, now)),
  );
  const endedClasses = slots
    .filter(({ startAt }) => startAt < now)
    .reverse()
    .map((slot, slotIndex) => buildSession({ ...slot, id: `${idPrefix}-past-${slotIndex + 1}` }, now))
    .map((session) => buildEndedClass(session, batch.students));
  const records = endedClasses.flatMap((endedClass) => endedClass.records);

  await Promise.all([
    writeDocuments(db, 'liveSessions', [...upcomingSessions, ...endedClasses.map(({ session }) => session)]),
    writeDocuments(db, 'attendance', records),
    writeSummaries(db, batch.id, records),
  ]);
}

export async function seedLiveClasses(context) {
  await Promise.all(BATCHES.map((batch) => seedBatchClasses(context, batch)));
  await seedNextClass(context);
  await seedRunningClass(context);
}
