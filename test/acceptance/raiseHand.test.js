import { screen } from '@testing-library/react-native';
import {
  callFromOtherPhone,
  enterClassAsStudent,
  enterClassAsTeacher,
  waitForRoomDocument,
} from '../support/app/classroom.js';
import { db } from '../support/app/renderApp.js';
import { tapControl } from '../support/app/userActions.js';
import { createHandRaise, createLiveClass, createParticipant } from '../support/liveClassFactories.js';

// Jest renders one app at a time. test/browser/liveClass.test.js runs both sides at once.

test('a student who raises a hand is unmuted when the teacher allows it', async () => {
  const { session, student, teacher } = await createLiveClass(db);
  const { liveRoom } = await enterClassAsStudent({ session, student });

  await tapControl('Raise hand');
  await screen.findByText('You are 1st in line');
  await waitForRoomDocument(session, `handRaises/${student.id}`, { state: 'raised' });
  expect(liveRoom.isSendingAudio()).toBe(false);
  await callFromOtherPhone(teacher, 'allowSpeaker', { sessionId: session.id, studentId: student.id });

  expect(await screen.findByText('Your mic is on')).toBeOnTheScreen();
  expect(liveRoom.isSendingAudio()).toBe(true);
});

test("the teacher's queue shows the student, and Allow makes them the speaker", async () => {
  const fixture = await createLiveClass(db);
  const { session, student } = fixture;
  await enterClassAsTeacher(fixture);
  await tapControl('Hands');

  await createParticipant(db, fixture, { lastSeenAt: new Date() });
  await createHandRaise(db, fixture);
  await tapControl(`Allow ${student.name}`);

  expect(await screen.findByLabelText(`Mute ${student.name}`)).toBeOnTheScreen();
  await waitForRoomDocument(session, `handRaises/${student.id}`, { state: 'speaking' });
});
