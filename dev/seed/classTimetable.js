import { buildTimeSlot } from '../../functions/domain/classSchedule.js';
import { DAY_MS } from '../../functions/domain/durations.js';
import { INITIAL_SESSION_STATE } from '../../functions/domain/liveClasses.js';
import { BATCHES, getPerson } from './demoInstitute.js';

/** Each batch's class time, and the weekdays of each of its teachers. Sunday is 0. */
export const TIMETABLES = {
  'batch-jee': {
    localTime: '18:00',
    weekdaysByTeacherId: { 'teacher-ravi': [1, 4], 'teacher-farah': [2, 5], 'teacher-sanjay': [3, 6] },
  },
  'batch-neet': {
    localTime: '07:00',
    weekdaysByTeacherId: { 'teacher-leela': [1, 3, 5], 'teacher-ravi': [2], 'teacher-sanjay': [4] },
  },
  'batch-foundation': { localTime: '10:00', weekdaysByTeacherId: { 'teacher-farah': [6], 'teacher-ravi': [0] } },
};

const CHAPTERS = {
  Physics: ['Laws of Motion', 'Work and Energy', 'Centre of Mass', 'Rotational Motion', 'Gravitation'],
  Maths: ['Quadratic Equations', 'Sequences and Series', 'Trigonometry', 'Coordinate Geometry', 'Probability'],
  Chemistry: ['Atomic Structure', 'Periodic Table', 'Chemical Bonding', 'Mole Concept', 'Thermodynamics'],
  Biology: ['Cell Structure', 'Biomolecules', 'Photosynthesis', 'Human Circulation', 'Genetics'],
};
const CLASS_KINDS = ['Key Ideas', 'Worked Examples', 'Problem Solving', 'Past Questions'];

/** Spreads the subject's chapters over the `classCount` classes of a series. */
export function getClassTitle(teacherId, classIndex, classCount) {
  const chapters = CHAPTERS[getPerson(teacherId).subject];
  const chapterProgress = (classIndex / classCount) * chapters.length;
  const kind = CLASS_KINDS[Math.floor((chapterProgress % 1) * CLASS_KINDS.length)];
  return `${chapters[Math.floor(chapterProgress)]}: ${kind}`;
}

/** Returns a scheduled 90-minute session with `fields` applied. */
export function buildSession({ id, batchId, teacherId, startAt, ...fields }, now) {
  const { name: teacherName, subject } = getPerson(teacherId);
  const createdAt = new Date(now - 65 * DAY_MS);
  return {
    ...INITIAL_SESSION_STATE,
    ...buildTimeSlot(startAt, 90),
    id,
    roomId: id,
    seriesId: null,
    batchId,
    batchName: BATCHES.find((batch) => batch.id === batchId).name,
    teacherId,
    teacherName,
    subject,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
