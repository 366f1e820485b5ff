// Each factory writes one document with a unique id and returns `{ id, ...fields }`.
import { randomInt, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { buildUserDocument } from '../../functions/domain/accounts.js';
import { joinIds } from '../../functions/domain/ids.js';

export function generateTestId() {
  return randomUUID();
}

export function generatePhoneNumber() {
  return `+9198${String(randomInt(1e8)).padStart(8, '0')}`;
}

/** Returns `text` with a random suffix. App tests share one database, so they find their rows by unique text. */
export function makeUnique(text) {
  return `${text} ${randomUUID().slice(0, 6)}`;
}

export async function createDocument(db, collectionPath, { id = generateTestId(), ...fields }) {
  await db.doc(`${collectionPath}/${id}`).set(fields);
  return { id, ...fields };
}

export function createUser(db, role, { name = makeUnique('Asha'), phone = generatePhoneNumber(), ...fields } = {}) {
  return createDocument(db, 'users', { ...buildUserDocument({ role, name, phone, now: new Date() }), ...fields });
}

export function createCourse(db, fields = {}) {
  return createDocument(db, 'courses', {
    title: makeUnique('Course'),
    description: '',
    active: true,
    createdAt: new Date(),
    ...fields,
  });
}

export async function createBatch(db, { teachers = [], course, ...fields } = {}) {
  const { id: courseId, title: courseTitle } = course ?? (await createCourse(db));
  return createDocument(db, 'batches', {
    courseId,
    courseTitle,
    courseActive: true,
    name: makeUnique('Batch'),
    teacherIds: teachers.map(({ id }) => id),
    teacherNames: Object.fromEntries(teachers.map(({ id, name }) => [id, name])),
    feeAmount: 500_000,
    currency: 'INR',
    startDate: '2026-07-01',
    active: true,
    studentCount: 0,
    createdAt: new Date(),
    ...fields,
  });
}

export function createEnrolment(db, { batch, student, status = 'active', ...fields }) {
  return createDocument(db, 'enrolments', {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    studentId: student.id,
    studentName: student.name,
    status,
    createdAt: new Date(),
    ...fields,
  });
}

export async function createEnrolledStudent(db, batch, { status, ...userFields } = {}) {
  const student = await createUser(db, 'student', userFields);
  await createEnrolment(db, { batch, student, status });
  return student;
}

export async function createParentLink(db, { parent, student, status = 'approved' }) {
  if (status === 'approved') {
    await db.doc(`users/${parent.id}`).update({ wardIds: FieldValue.arrayUnion(student.id) });
  }
  return createDocument(db, 'parentLinks', {
    id: joinIds(parent.id, student.id),
    parentId: parent.id,
    parentName: parent.name,
    studentId: student.id,
    studentName: student.name,
    status,
    createdAt: new Date(),
  });
}

/** Returns `{ teacher, batch, student }`: a batch with one teacher and one active student. */
export async function createBatchWithMembers(db) {
  const teacher = await createUser(db, 'teacher');
  const batch = await createBatch(db, { teachers: [teacher], studentCount: 1 });
  const student = await createEnrolledStudent(db, batch);
  return { teacher, batch, student };
}
