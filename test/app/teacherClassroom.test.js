import { screen } from '@testing-library/react-native';
import { enterClassAsTeacher } from '../support/app/classroom.js';
import { db } from '../support/app/renderApp.js';
import { tapControl } from '../support/app/userActions.js';
import { createEnrolledStudent, generateTestId } from '../support/factories.js';
import { createLiveClass, createParticipant, createVote } from '../support/liveClassFactories.js';
import { OPEN_POLL } from '../support/liveClassWrites.js';

test("the teacher's roster counts the present students beyond its first page", async () => {
  const { session, teacher } = await createLiveClass(db);
  const students = Array.from({ length: 50 }, () => ({ id: generateTestId(), name: 'Om' }));
  await Promise.all(students.map((student) => createParticipant(db, { session, student })));
  await enterClassAsTeacher({ session, teacher });

  await tapControl('Students');

  expect(await screen.findByText('Present · 50')).toBeOnTheScreen();
});

test("the teacher's roster lists only the students who have not joined as absent", async () => {
  const fixture = await createLiveClass(db);
  await createParticipant(db, fixture);
  const absentStudent = await createEnrolledStudent(db, fixture.batch);
  await enterClassAsTeacher(fixture);

  await tapControl('Students');
  await tapControl(/^Absent/);

  expect(await screen.findByText(absentStudent.name)).toBeOnTheScreen();
  expect(screen.queryByText(fixture.student.name)).toBeNull();
});

test('a teacher lets a removed student back in from the roster', async () => {
  const fixture = await createLiveClass(db);
  await db.doc(`liveSessions/${fixture.session.id}`).update({ removedStudentIds: [fixture.student.id] });
  await enterClassAsTeacher(fixture);

  await tapControl('Students');
  await tapControl('Removed · 1');
  await tapControl('Let back in');

  expect(await screen.findByText('Nobody has been removed.')).toBeOnTheScreen();
});

test("the teacher's poll counts a vote that arrives while it is open", async () => {
  const fixture = await createLiveClass(db, { poll: OPEN_POLL });
  const vote = { pollId: OPEN_POLL.id, option: 'B' };
  await createVote(db, fixture, vote);
  await enterClassAsTeacher(fixture);
  await tapControl('Poll');
  await screen.findByRole('radio', { name: /B.*1 vote/ });

  await createVote(db, { ...fixture, student: { id: generateTestId() } }, vote);

  expect(await screen.findByRole('radio', { name: /B.*2 votes/ })).toBeOnTheScreen();
});
