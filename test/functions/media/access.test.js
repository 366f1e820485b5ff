import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinIds } from '../../../functions/domain/ids.js';
import { createDownloadUrl, createUploadUrl } from '../../../functions/features/media/mediaUrls.js';
import {
  createBatch,
  createDocument,
  createEnrolledStudent,
  createParentLink,
  createUser,
} from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { generateMediaPath } from '../../support/materialFactories.js';

const STAFF = ['teacher', 'colleague', 'admin'];

/** Returns `{ batchId, users }`, with one user for each relation to the batch and to `users.student`. */
async function createInstitute() {
  const roles = ['teacher', 'teacher', 'teacher', 'parent', 'parent', 'student', 'admin'];
  const [teacher, colleague, otherTeacher, parent, otherParent, unenrolledStudent, admin] = await Promise.all(
    roles.map((role) => createUser(db, role)),
  );
  const batch = await createBatch(db, { teachers: [teacher, colleague] });
  const [student, classmate, suspendedStudent] = await Promise.all(
    ['active', 'active', 'suspended'].map((status) => createEnrolledStudent(db, batch, { status })),
  );
  await createParentLink(db, { parent, student });
  const students = { student, classmate, suspendedStudent, unenrolledStudent };
  return { batchId: batch.id, users: { ...students, parent, otherParent, teacher, colleague, otherTeacher, admin } };
}

async function listAllowedUsers(users, sendRequest) {
  const allowedNames = [];
  for (const [name, caller] of Object.entries(users)) {
    await sendRequest(createContext({ caller })).then(
      () => allowedNames.push(name),
      (error) => assert.equal(error.code, 'permission-denied', error.stack),
    );
  }
  return allowedNames;
}

function listReaders(users, path) {
  return listAllowedUsers(users, (context) => createDownloadUrl(context, { path }));
}

function listWriters(users, scope, parentId, extension) {
  return listAllowedUsers(users, (context) =>
    createUploadUrl(context, { path: generateMediaPath(context.caller, scope, parentId, extension), size: 100 }),
  );
}

async function createSubmissionFile(batchId, student) {
  const path = generateMediaPath(student, 'submission', 'assignment');
  await createDocument(db, 'submissions', { id: joinIds('assignment', student.id), batchId, files: [path] });
  return path;
}

function createTest(batchId) {
  return createDocument(db, 'tests', { batchId, published: true });
}

test("one student cannot obtain a URL for another's file", async () => {
  const { batchId, users } = await createInstitute();
  const path = await createSubmissionFile(batchId, users.student);

  await assertRejectsWithReason(
    createDownloadUrl(createContext({ caller: users.classmate }), { path }),
    'permission-denied',
  );
});

test("nobody uploads under another user's prefix", async () => {
  const { batchId, users } = await createInstitute();
  const path = generateMediaPath(users.teacher, 'material', batchId);

  assert.deepEqual(await listAllowedUsers(users, (context) => createUploadUrl(context, { path, size: 1 })), [
    'teacher',
  ]);
});

for (const [scope, extension] of Object.entries({ material: 'pdf', assignment: 'pdf', recording: 'mp4' })) {
  test(`the batch's teachers upload ${scope} files`, async () => {
    const { batchId, users } = await createInstitute();

    assert.deepEqual(await listWriters(users, scope, batchId, extension), ['teacher', 'colleague']);
  });

  test(`the batch's members read ${scope} files`, async () => {
    const { batchId, users } = await createInstitute();
    const path = generateMediaPath(users.teacher, scope, batchId, extension);

    assert.deepEqual(await listReaders(users, path), ['student', 'classmate', ...STAFF]);
  });
}

test('active students upload submission files', async () => {
  const { batchId, users } = await createInstitute();
  const assignment = await createDocument(db, 'assignments', { batchId });

  assert.deepEqual(await listWriters(users, 'submission', assignment.id), ['student', 'classmate']);
});

test('the student, their parent and the staff read a submission file', async () => {
  const { batchId, users } = await createInstitute();
  const path = await createSubmissionFile(batchId, users.student);

  assert.deepEqual(await listReaders(users, path), ['student', 'parent', ...STAFF]);
});

test('active students upload the photos of a doubt that does not exist yet', async () => {
  const { users } = await createInstitute();

  assert.deepEqual(await listWriters(users, 'doubt', 'unsaved'), ['student', 'classmate']);
});

test("a doubt's student and teachers upload to its thread", async () => {
  const { batchId, users } = await createInstitute();
  const doubt = await createDocument(db, 'doubts', { batchId, studentId: users.student.id });

  assert.deepEqual(await listWriters(users, 'doubt', doubt.id), ['student', 'teacher', 'colleague']);
});

test("the student and the staff read a doubt's photo", async () => {
  const { batchId, users } = await createInstitute();
  const path = generateMediaPath(users.student, 'doubt', 'doubt');
  await createDocument(db, 'doubts', { id: 'doubt', batchId, studentId: users.student.id, images: [path] });

  assert.deepEqual(await listReaders(users, path), ['student', ...STAFF]);
});

test("the student and the staff read the photo of a teacher's reply", async () => {
  const { batchId, users } = await createInstitute();
  const doubt = await createDocument(db, 'doubts', { batchId, studentId: users.student.id, images: [] });
  const path = generateMediaPath(users.teacher, 'doubt', doubt.id);
  await createDocument(db, `doubts/${doubt.id}/replies`, { images: [path] });

  assert.deepEqual(await listReaders(users, path), ['student', ...STAFF]);
});

test("creating a doubt with the id of another student's unsent doubt does not expose its photo", async () => {
  const { batchId, users } = await createInstitute();
  const doubt = await createDocument(db, 'doubts', { batchId, studentId: users.classmate.id, images: [] });

  assert.deepEqual(await listReaders(users, generateMediaPath(users.student, 'doubt', doubt.id)), ['student', 'admin']);
});

test("the batch's teachers upload the question files of a test", async () => {
  const { batchId, users } = await createInstitute();
  const { id: testId } = await createTest(batchId);

  assert.deepEqual(await listWriters(users, 'question', testId), ['teacher', 'colleague']);
});

test('only the author and admins read a question file of an unsaved test', async () => {
  const { users } = await createInstitute();

  assert.deepEqual(await listReaders(users, generateMediaPath(users.teacher, 'question', 'unsaved')), [
    'teacher',
    'admin',
  ]);
});

test('a student reads a question file only after starting an attempt', async () => {
  const { batchId, users } = await createInstitute();
  const { id: testId } = await createTest(batchId);
  await createDocument(db, 'attempts', { id: joinIds(testId, users.student.id) });

  assert.deepEqual(await listReaders(users, generateMediaPath(users.teacher, 'question', testId)), [
    'student',
    ...STAFF,
  ]);
});
