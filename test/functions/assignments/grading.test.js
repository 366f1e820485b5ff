import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gradeSubmission, returnSubmission } from '../../../functions/features/assignments/grading.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAssignment, createSubmission } from '../../support/assignmentFactories.js';
import { createBatchWithMembers, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

async function createFixture(submissionFields) {
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const assignment = await createAssignment(db, { batch, teacher, maxMarks: 20 });
  const submission = await createSubmission(db, { assignment, student, ...submissionFields });
  return { caller: teacher, submissionId: submission.id };
}

async function reviewSubmission(handler, { caller, submissionId }, fields) {
  await handler(createContext({ caller }), {
    submissionId,
    version: 1,
    marks: 17.5,
    feedback: 'Add units.',
    ...fields,
  });
  return getDocument(db, 'submissions', submissionId);
}

test('stores the marks and feedback', async () => {
  const { status, marks, feedback } = await reviewSubmission(gradeSubmission, await createFixture());

  assert.deepEqual({ status, marks, feedback }, { status: 'graded', marks: 17.5, feedback: 'Add units.' });
});

test('corrects an earlier grade to 0', async () => {
  const fixture = await createFixture({ status: 'graded', marks: 12 });

  assert.equal((await reviewSubmission(gradeSubmission, fixture, { marks: 0 })).marks, 0);
});

test('a repeated request preserves gradedAt', async () => {
  const fixture = await createFixture();
  const { gradedAt } = await reviewSubmission(gradeSubmission, fixture);

  assert.deepEqual((await reviewSubmission(gradeSubmission, fixture)).gradedAt, gradedAt);
});

test('rejects marks above maxMarks', async () => {
  await assertRejectsWithReason(
    reviewSubmission(gradeSubmission, await createFixture(), { marks: 20.5 }),
    'marks-above-maximum',
  );
});

test('returning graded work removes its marks', async () => {
  const { status, marks } = await reviewSubmission(
    returnSubmission,
    await createFixture({ status: 'graded', marks: 12 }),
  );

  assert.deepEqual({ status, marks }, { status: 'returned', marks: null });
});

test('returning work requires feedback', async () => {
  await assertRejectsWithReason(
    reviewSubmission(returnSubmission, await createFixture(), { feedback: ' ' }),
    'invalid-input',
  );
});

for (const handler of [gradeSubmission, returnSubmission]) {
  test(`${handler.name} rejects a submission that was replaced`, async () => {
    await assertRejectsWithReason(
      reviewSubmission(handler, await createFixture({ version: 2 })),
      'submission-replaced',
    );
  });

  for (const role of ['student', 'teacher', 'admin']) {
    test(`${handler.name} rejects a caller with the role ${role} who does not teach the batch`, async () => {
      const fixture = { ...(await createFixture()), caller: await createUser(db, role) };

      await assertRejectsWithReason(reviewSubmission(handler, fixture), 'permission-denied');
    });
  }
}
