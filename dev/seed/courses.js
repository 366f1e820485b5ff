import { joinIds } from '../../functions/domain/ids.js';
import { BATCHES, COURSES, getPerson } from './demoInstitute.js';
import { getRelativeDate, getRelativeInstant, writeDocuments } from './support.js';

function buildBatch({ students, startDayOffset, ...batch }, now) {
  return {
    ...batch,
    courseTitle: COURSES.find(({ id }) => id === batch.courseId).title,
    courseActive: true,
    teacherNames: Object.fromEntries(batch.teacherIds.map((teacherId) => [teacherId, getPerson(teacherId).name])),
    currency: 'INR',
    startDate: getRelativeDate(now, startDayOffset),
    active: true,
    studentCount: students.length,
    createdAt: getRelativeInstant(now, startDayOffset - 20, '10:00'),
  };
}

function buildEnrolments(batch, now) {
  return batch.students.map((student) => ({
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    studentId: student.id,
    studentName: student.name,
    status: 'active',
    createdAt: getRelativeInstant(now, batch.startDayOffset - 3, '12:00'),
  }));
}

export async function seedCourses({ db, now }) {
  const createdAt = getRelativeInstant(now, -220, '10:00');
  const courses = COURSES.map((course) => ({ ...course, active: true, createdAt }));
  const batches = BATCHES.map((batch) => buildBatch(batch, now));
  const enrolments = BATCHES.flatMap((batch) => buildEnrolments(batch, now));

  await writeDocuments(db, 'courses', courses);
  await writeDocuments(db, 'batches', batches);
  await writeDocuments(db, 'enrolments', enrolments);
}
