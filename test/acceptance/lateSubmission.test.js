import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { openDrawerLink, tapControl, typeText } from '../support/app/userActions.js';
import { createAssignment } from '../support/assignmentFactories.js';
import { createBatchWithMembers } from '../support/factories.js';

const FEEDBACK = 'Good work. Write the units next time.';

async function submitPhoto(student, assignment) {
  await renderApp({ user: student });
  await tapControl(assignment.title);
  await tapControl('Camera');
  await tapControl('Submit work');
  await screen.findByText('Work submitted');
}

async function gradeFromQueue(teacher, student) {
  await renderApp({ user: teacher });
  await tapControl('Console');
  await tapControl('Grading queue');
  await tapControl(student.name);
  await typeText('Marks', '17.5');
  await typeText('Feedback', FEEDBACK);
  await tapControl('Save grade');
  await screen.findByText(/work graded$/);
}

test('work submitted a day after its due date is marked late, and shows marks and feedback once graded', async () => {
  const { batch, student, teacher } = await createBatchWithMembers(db);
  const assignment = await createAssignment(db, { batch, teacher, dueAt: new Date(Date.now() - DAY_MS), maxMarks: 20 });

  await submitPhoto(student, assignment);
  expect(await screen.findByText('Late')).toBeOnTheScreen();

  await gradeFromQueue(teacher, student);
  await renderApp({ user: student });
  await openDrawerLink('Assignments');
  await tapControl('17.5 / 20');
  expect(await screen.findByText(FEEDBACK)).toBeOnTheScreen();
  expect(screen.getByText('17.5 / 20')).toBeOnTheScreen();
});
