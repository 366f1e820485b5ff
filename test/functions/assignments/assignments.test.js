import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { deleteAssignment, propagateAssignmentChange } from '../../../functions/features/assignments/assignments.js';
import { recordMissingAssignments } from '../../../functions/features/assignments/missingAssignments.js';
import { submitAssignment } from '../../../functions/features/assignments/submissions.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAssignment, createSubmission, uploadSubmissionPage } from '../../support/assignmentFactories.js';
import { createBatchWithMembers, createEnrolment } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const DUE_AT = new Date(Date.now() + DAY_MS);
const NOW = new Date(Date.now() + 2 * DAY_MS);
const POSTPONED_DUE_AT = new Date(Date.now() + 3 * DAY_MS);

async function createFixture(assignmentFields) {
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const assignment = await createAssignment(db, { batch, teacher, dueAt: DUE_AT, ...assignmentFields });
  return { batch, teacher, student, assignment };
}

function runJob() {
  return recordMissingAssignments(createContext({ now: NOW }));
}

async function editAssignment(assignment, changes) {
  await db.doc(`assignments/${assignment.id}`).update(changes);
  await propagateAssignmentChange(createContext({ now: NOW }), {
    before: assignment,
    after: { ...assignment, ...changes },
  });
}

async function readMissingAssignments({ batchId }, student) {
  return (await getDocument(db, 'studentSummaries', joinIds(batchId, student.id)))?.missingAssignments ?? {};
}

async function readUnsubmittedIds({ batchId }, student) {
  return (await getDocument(db, 'enrolments', joinIds(batchId, student.id))).unsubmittedAssignmentIds;
}

function deleteAs(caller, assignment) {
  return deleteAssignment(createContext({ caller }), { assignmentId: assignment.id });
}

test('records an overdue assignment as missing', async () => {
  const { assignment, student } = await createFixture();

  await runJob();

  assert.deepEqual(await readMissingAssignments(assignment, student), {
    [assignment.id]: { title: assignment.title, dueAt: DUE_AT },
  });
});

test('removes a recorded assignment from the job queue', async () => {
  const { assignment } = await createFixture();

  await runJob();

  assert.equal((await getDocument(db, 'assignments', assignment.id)).missingCheckAt, null);
});

test('records nothing before dueAt', async () => {
  const { assignment, student } = await createFixture({ dueAt: POSTPONED_DUE_AT });

  await runJob();

  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('records nothing for a student who has submitted', async () => {
  const { assignment, student } = await createFixture();
  await createSubmission(db, { assignment, student });

  await runJob();

  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('records nothing for a student who enrolled after dueAt', async () => {
  const { assignment, batch, student } = await createFixture();
  await createEnrolment(db, { batch, student, createdAt: NOW });

  await runJob();

  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('a late submission removes only its own missing entry', async () => {
  const { assignment, batch, teacher, student } = await createFixture();
  const otherAssignment = await createAssignment(db, { batch, teacher, dueAt: DUE_AT });
  const files = [await uploadSubmissionPage({ assignment, student })];
  await runJob();

  await submitAssignment(createContext({ caller: student, now: NOW }), { assignmentId: assignment.id, files });

  assert.deepEqual(Object.keys(await readMissingAssignments(assignment, student)), [otherAssignment.id]);
});

test("marks a suspended student's enrolment but records nothing for the parents", async () => {
  const { assignment, batch, student } = await createFixture();
  await createEnrolment(db, { batch, student, status: 'suspended' });

  await runJob();

  assert.deepEqual(await readUnsubmittedIds(assignment, student), [assignment.id]);
  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('a late submission removes its mark from the enrolment', async () => {
  const { assignment, student } = await createFixture();
  const files = [await uploadSubmissionPage({ assignment, student })];
  await runJob();

  await submitAssignment(createContext({ caller: student, now: NOW }), { assignmentId: assignment.id, files });

  assert.deepEqual(await readUnsubmittedIds(assignment, student), []);
});

test('postponing dueAt removes the missing entries', async () => {
  const { assignment, student } = await createFixture();
  await runJob();

  await editAssignment(assignment, { dueAt: POSTPONED_DUE_AT });

  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('renaming an overdue assignment preserves the missing entries', async () => {
  const { assignment, student } = await createFixture();
  await runJob();

  await editAssignment(assignment, { title: 'Renamed' });

  assert.deepEqual(Object.keys(await readMissingAssignments(assignment, student)), [assignment.id]);
});

test('deleting an assignment removes the missing entries', async () => {
  const { assignment, student, teacher } = await createFixture();
  await runJob();

  await deleteAs(teacher, assignment);
  await propagateAssignmentChange(createContext({ now: NOW }), { before: assignment, after: null });

  assert.deepEqual(await readMissingAssignments(assignment, student), {});
});

test('postponing dueAt clears late on a submission made before the new date', async () => {
  const { assignment, student } = await createFixture();
  const submission = await createSubmission(db, { assignment, student, submittedAt: NOW });

  await editAssignment(assignment, { dueAt: POSTPONED_DUE_AT });

  assert.equal((await getDocument(db, 'submissions', submission.id)).late, false);
});

for (const [status, expectedMaxMarks] of [
  ['submitted', 10],
  ['graded', 20],
]) {
  test(`after maxMarks changes from 20 to 10, ${status} work is out of ${expectedMaxMarks}`, async () => {
    const { assignment, student } = await createFixture({ maxMarks: 20 });
    const submission = await createSubmission(db, { assignment, student, status });

    await editAssignment(assignment, { maxMarks: 10 });

    assert.equal((await getDocument(db, 'submissions', submission.id)).maxMarks, expectedMaxMarks);
  });
}

test('rejects deleting an assignment that has a submission', async () => {
  const { assignment, student, teacher } = await createFixture();
  await createSubmission(db, { assignment, student });

  await assertRejectsWithReason(deleteAs(teacher, assignment), 'assignment-has-submissions');
});

test("rejects deleting another teacher's assignment", async () => {
  const { assignment, teacher } = await createFixture({ authorId: 'other-teacher' });

  await assertRejectsWithReason(deleteAs(teacher, assignment), 'permission-denied');
});
