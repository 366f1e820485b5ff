import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../../functions/domain/institute.js';
import { deleteBatch, saveBatch } from '../../../functions/features/courses/batches.js';
import { deleteCourse, saveCourse } from '../../../functions/features/courses/courses.js';
import {
  getInstituteSettings,
  saveInstituteSettings,
} from '../../../functions/features/institute/instituteSettings.js';
import { countDocuments, getDocument } from '../../../functions/runtime/documents.js';
import {
  createBatch,
  createBatchWithMembers,
  createCourse,
  createDocument,
  createUser,
} from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const COURSE_INPUT = { courseId: 'course', title: 'NEET UG', description: '', active: true };
const BATCH_INPUT = {
  batchId: 'batch',
  courseId: 'course',
  name: 'Morning',
  feeAmount: 500_000,
  teacherIds: [],
  startDate: '2027-02-01',
  active: true,
};

async function callAs(role, handler, input) {
  return handler(createContext({ caller: await createUser(db, role) }), input);
}

test('creates one course for a repeated request', async () => {
  await callAs('admin', saveCourse, COURSE_INPUT);
  await callAs('admin', saveCourse, COURSE_INPUT);

  assert.equal(await countDocuments(db.collection('courses')), 1);
});

test('closes the batches of an archived course', async () => {
  const batch = await createBatch(db);

  await callAs('admin', saveCourse, { ...COURSE_INPUT, courseId: batch.courseId, active: false });

  assert.equal((await getDocument(db, 'batches', batch.id)).courseActive, false);
});

test('preserves studentCount when a batch is edited', async () => {
  const batch = await createBatch(db, { studentCount: 12 });

  await callAs('admin', saveBatch, { ...BATCH_INPUT, batchId: batch.id, courseId: batch.courseId, studentCount: 0 });

  assert.equal((await getDocument(db, 'batches', batch.id)).studentCount, 12);
});

for (const invalidFields of [{ feeAmount: 0 }, { feeAmount: 1.5 }, { startDate: '2027-02-30' }, { batchId: 'a/b' }]) {
  test(`refuses a batch with ${JSON.stringify(invalidFields)}`, () =>
    assertRejectsWithReason(callAs('admin', saveBatch, { ...BATCH_INPUT, ...invalidFields }), 'invalid-input'));
}

test('refuses a student in teacherIds', async () => {
  await createCourse(db, { id: 'course' });
  const student = await createUser(db, 'student');

  await assertRejectsWithReason(
    callAs('admin', saveBatch, { ...BATCH_INPUT, teacherIds: [student.id] }),
    'not-a-teacher',
  );
});

test('refuses to delete a batch with enrolments', async () => {
  const { batch } = await createBatchWithMembers(db);

  await assertRejectsWithReason(callAs('admin', deleteBatch, { batchId: batch.id }), 'batch-has-enrolments');
});

test("refuses to delete a batch with a teacher's test", async () => {
  const batch = await createBatch(db);
  await createDocument(db, 'tests', { batchId: batch.id });

  await assertRejectsWithReason(callAs('admin', deleteBatch, { batchId: batch.id }), 'batch-has-content');
});

test('refuses to delete a course with enrolments', async () => {
  const { batch } = await createBatchWithMembers(db);

  await assertRejectsWithReason(callAs('admin', deleteCourse, { courseId: batch.courseId }), 'batch-has-enrolments');
});

test('deletes the unused batches of a deleted course', async () => {
  const batch = await createBatch(db);

  await callAs('admin', deleteCourse, { courseId: batch.courseId });

  assert.equal(await getDocument(db, 'batches', batch.id), null);
});

test('changes the currency of an institute without batches', async () => {
  await callAs('admin', saveInstituteSettings, { ...DEFAULT_INSTITUTE_SETTINGS, currency: 'NPR' });

  assert.equal((await getInstituteSettings(db)).currency, 'NPR');
});

test('refuses a currency change once a batch exists', async () => {
  await createBatch(db);

  await assertRejectsWithReason(
    callAs('admin', saveInstituteSettings, { ...DEFAULT_INSTITUTE_SETTINGS, currency: 'NPR' }),
    'currency-in-use',
  );
});

const ADMIN_CALLS = [
  [saveCourse, COURSE_INPUT],
  [deleteCourse, COURSE_INPUT],
  [saveBatch, BATCH_INPUT],
  [deleteBatch, BATCH_INPUT],
  [saveInstituteSettings, DEFAULT_INSTITUTE_SETTINGS],
];

for (const [handler, input] of ADMIN_CALLS) {
  test(`denies a teacher calling ${handler.name}`, () =>
    assertRejectsWithReason(callAs('teacher', handler, input), 'permission-denied'));
}
