import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinIds } from '../../../functions/domain/ids.js';
import { deleteReplacedSubmissionFiles } from '../../../functions/features/assignments/replacedFiles.js';
import { submitAssignment } from '../../../functions/features/assignments/submissions.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAssignment, createSubmission, uploadSubmissionPage } from '../../support/assignmentFactories.js';
import { createBatchWithMembers, createEnrolledStudent } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const DUE_AT = new Date('2027-01-10T15:30:00Z');
const AFTER_DUE_AT = new Date(DUE_AT.getTime() + 1);

async function createFixture() {
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const assignment = await createAssignment(db, { batch, teacher, dueAt: DUE_AT });
  return { batch, assignment, student, files: [await uploadSubmissionPage({ assignment, student })] };
}

async function submitFiles({ assignment, student, files }, now = DUE_AT) {
  await submitAssignment(createContext({ caller: student, now }), { assignmentId: assignment.id, files });
  return getDocument(db, 'submissions', joinIds(assignment.id, student.id));
}

function uploadPages(fixture, pageCount) {
  return Promise.all(Array.from({ length: pageCount }, () => uploadSubmissionPage(fixture)));
}

test('a submission at dueAt is not late', async () => {
  assert.equal((await submitFiles(await createFixture(), DUE_AT)).late, false);
});

test('a submission 1 ms after dueAt is late', async () => {
  assert.equal((await submitFiles(await createFixture(), AFTER_DUE_AT)).late, true);
});

test('a request repeated after dueAt changes nothing', async () => {
  const fixture = await createFixture();
  const firstSubmission = await submitFiles(fixture, DUE_AT);

  assert.deepEqual(await submitFiles(fixture, AFTER_DUE_AT), firstSubmission);
});

test('a resubmission stores the new files as the next version', async () => {
  const fixture = await createFixture();
  await submitFiles(fixture);
  const newFiles = await uploadPages(fixture, 10);

  const { files, version } = await submitFiles({ ...fixture, files: newFiles });

  assert.deepEqual({ files, version }, { files: newFiles, version: 2 });
});

test('resubmitting returned work puts it back in the grading queue', async () => {
  const { assignment, student, files } = await createFixture();
  await createSubmission(db, { assignment, student, status: 'returned' });

  assert.equal((await submitFiles({ assignment, student, files })).status, 'submitted');
});

test('rejects returned work that is resubmitted unchanged', async () => {
  const { assignment, student } = await createFixture();
  const { files } = await createSubmission(db, { assignment, student, status: 'returned' });

  await assertRejectsWithReason(submitFiles({ assignment, student, files }), 'submission-unchanged');
});

test('rejects a resubmission after grading', async () => {
  const { assignment, student, files } = await createFixture();
  await createSubmission(db, { assignment, student, status: 'graded' });

  await assertRejectsWithReason(submitFiles({ assignment, student, files }), 'submission-graded');
});

for (const fileCount of [0, 11]) {
  test(`rejects ${fileCount} files`, async () => {
    const fixture = await createFixture();

    await assertRejectsWithReason(
      submitFiles({ ...fixture, files: await uploadPages(fixture, fileCount) }),
      'invalid-input',
    );
  });
}

test('rejects a file that was not uploaded', async () => {
  const fixture = await createFixture();
  await createContext().mediaStore.deleteFile(fixture.files[0]);

  await assertRejectsWithReason(submitFiles(fixture), 'file-not-uploaded');
});

test("rejects another student's file", async () => {
  const fixture = await createFixture();
  const student = await createEnrolledStudent(db, fixture.batch);

  await assertRejectsWithReason(submitFiles({ ...fixture, student }), 'permission-denied');
});

test('rejects a suspended student', async () => {
  const fixture = await createFixture();
  await db.doc(`enrolments/${joinIds(fixture.batch.id, fixture.student.id)}`).update({ status: 'suspended' });

  await assertRejectsWithReason(submitFiles(fixture), 'not-enrolled');
});

test('deletes only the stored files that a resubmission dropped', async () => {
  const fixture = await createFixture();
  const context = createContext();
  const keptPath = await uploadSubmissionPage(fixture);
  const before = await submitFiles({ ...fixture, files: [...fixture.files, keptPath] });
  const after = await submitFiles({ ...fixture, files: [keptPath] });

  await deleteReplacedSubmissionFiles(context, { before, after });

  assert.deepEqual(await context.mediaStore.listPaths(`users/${fixture.student.id}/`), [keptPath]);
});
