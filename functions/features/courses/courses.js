import { courseIdSchema, courseSchema } from '../../domain/courses.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { assertBatchUnused } from './batches.js';

/** Creates or updates a course. The client generates `courseId`, so a retried request creates no duplicate. */
export async function saveCourse({ db, caller, now }, input) {
  const { courseId, ...course } = parseInput(courseSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const storedCourse = await getDocument(db, 'courses', courseId, transaction);
    const batches = await transaction.get(db.collection('batches').where('courseId', '==', courseId));

    transaction.set(db.doc(`courses/${courseId}`), { ...course, createdAt: storedCourse?.createdAt ?? now });
    batches.forEach(({ ref }) => transaction.update(ref, { courseTitle: course.title, courseActive: course.active }));
  });
}

/** Deletes a course with its batches. */
export async function deleteCourse({ db, caller }, input) {
  const { courseId } = parseInput(courseIdSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const batches = await transaction.get(db.collection('batches').where('courseId', '==', courseId));
    for (const batch of batches.docs) {
      await assertBatchUnused(db, batch.id, transaction);
    }

    batches.forEach(({ ref }) => transaction.delete(ref));
    transaction.delete(db.doc(`courses/${courseId}`));
  });
}
