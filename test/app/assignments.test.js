import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText } from '../support/app/userActions.js';
import { createAssignment, createSubmission } from '../support/assignmentFactories.js';
import { createBatchWithMembers, createEnrolledStudent, createEnrolment } from '../support/factories.js';

async function createSubmittedWork(submissionFields) {
  const { batch, student, teacher } = await createBatchWithMembers(db);
  const assignment = await createAssignment(db, { batch, teacher });
  const submission = await createSubmission(db, { assignment, student, ...submissionFields });
  return { batch, student, teacher, assignment, submission };
}

test('a teacher posts an assignment with a question sheet', async () => {
  await renderApp({ user: (await createBatchWithMembers(db)).teacher });
  await tapControl('Console');
  await tapControl('Assignment');

  await typeText('Title', 'Mole Concept');
  await tapControl('Chemistry');
  await typeText('Maximum marks', '25');
  await tapControl('Document');
  await screen.findByLabelText('Remove PDF 1');
  await tapControl('Post assignment');

  expect(await screen.findByText('Chemistry · 25 marks')).toBeOnTheScreen();
  expect(screen.getByText('Question sheet')).toBeOnTheScreen();
});

test('a teacher edits the maximum marks', async () => {
  const { teacher, assignment } = await createSubmittedWork();
  await renderApp({ user: teacher, initialUrl: `/assignment/${assignment.id}` });
  await tapControl('More options');
  await tapControl('Edit');

  await typeText('Maximum marks', '30');
  await tapControl('Save');

  await screen.findByText('Assignment saved');
  expect(await screen.findByText('Physics · 30 marks')).toBeOnTheScreen();
});

test('leaving the edit form after changing only the attachments asks to discard them', async () => {
  const { teacher, assignment } = await createSubmittedWork();
  await renderApp({ user: teacher, initialUrl: `/assignment/${assignment.id}` });
  await tapControl('More options');
  await tapControl('Edit');
  await tapControl('Document');
  await screen.findByLabelText('Remove PDF 1');

  await tapControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Not submitted finds a student beyond the first page of the batch', async () => {
  const { batch, teacher, assignment } = await createSubmittedWork();
  const classmates = await Promise.all(Array.from({ length: 20 }, () => createEnrolledStudent(db, batch)));
  await Promise.all(classmates.map((student) => createSubmission(db, { assignment, student })));
  await createEnrolledStudent(db, batch, { name: 'Zoya Ansari' });
  await renderApp({ user: teacher, initialUrl: `/assignment/${assignment.id}` });

  await tapControl('Not submitted');

  expect(await screen.findByText('Zoya Ansari')).toBeOnTheScreen();
  expect(screen.queryByText(classmates[0].name)).toBeNull();
});

test('Not submitted lists the marked students of an overdue assignment and those who joined later', async () => {
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const dueAt = new Date(Date.now() - DAY_MS);
  const assignment = await createAssignment(db, { batch, teacher, dueAt, missingCheckAt: null });
  await createEnrolment(db, { batch, student, createdAt: dueAt, unsubmittedAssignmentIds: [assignment.id] });
  const lateJoiner = await createEnrolledStudent(db, batch);
  await renderApp({ user: teacher, initialUrl: `/assignment/${assignment.id}` });

  await tapControl('Not submitted');

  expect(await screen.findByText(student.name)).toBeOnTheScreen();
  expect(await screen.findByText(lateJoiner.name)).toBeOnTheScreen();
});

test('Save and next opens the next submission with an empty form', async () => {
  const { batch, teacher, assignment } = await createSubmittedWork();
  const nextStudent = await createEnrolledStudent(db, batch);
  await createSubmission(db, { assignment, student: nextStudent });
  await renderApp({ user: teacher, initialUrl: '/grading' });
  await tapControl('Start grading');

  await typeText('Marks', '12');
  await tapControl('Save and next');

  expect(await screen.findByRole('heading', { name: nextStudent.name })).toBeOnTheScreen();
  expect(screen.getByLabelText('Marks')).toHaveDisplayValue('');
});

test('a grade for work that was replaced meanwhile is refused', async () => {
  const { teacher, student, assignment, submission } = await createSubmittedWork();
  await renderApp({ user: teacher, initialUrl: `/grading/${submission.id}` });
  await typeText('Marks', '12');

  await createSubmission(db, { assignment, student, version: 2 });
  await screen.findByText('The student has replaced this work.');
  await tapControl('Save grade');

  expect(await screen.findByText('Not saved. Look at the student’s new pages first.')).toBeOnTheScreen();
});

test("returned work is on the student's Home with the teacher's reason", async () => {
  const { teacher, student, submission } = await createSubmittedWork();
  await renderApp({ user: teacher, initialUrl: `/grading/${submission.id}` });
  await typeText('Feedback', 'Page 2 is missing.');
  await tapControl('Return for redoing');
  await screen.findByText(/^Returned to/);

  await renderApp({ user: student });
  await tapControl('Redo');

  expect(await screen.findByText('Page 2 is missing.')).toBeOnTheScreen();
});

test('a student adds a page to work that is not graded yet', async () => {
  const { student, assignment } = await createSubmittedWork();
  await renderApp({ user: student, initialUrl: `/assignment/${assignment.id}` });

  await tapControl('Change and resubmit');
  await tapControl('Camera');
  await screen.findByLabelText('Remove Photo 2');
  await tapControl('Submit work');

  await screen.findByText('Change and resubmit');
  expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
});

test('Home shows a pending assignment that is due after two submitted ones', async () => {
  const { batch, teacher, student } = await createSubmittedWork();
  await createSubmission(db, { assignment: await createAssignment(db, { batch, teacher }), student });
  const pendingAssignment = await createAssignment(db, { batch, teacher, dueAt: new Date(Date.now() + 3 * DAY_MS) });

  await renderApp({ user: student });

  expect(await screen.findByText(pendingAssignment.title)).toBeOnTheScreen();
});
