import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import {
  callFromOtherPhone,
  enterClassAsStudent,
  findTeacherVideo,
  waitForRoomDocument,
} from '../support/app/classroom.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, typeText } from '../support/app/userActions.js';
import { generateTestId } from '../support/factories.js';
import {
  addMinutes,
  createHandRaise,
  createLiveClass,
  createParticipant,
  createPublisher,
  createScheduledClass,
} from '../support/liveClassFactories.js';

test('an unreachable room shows a retry message, and the student enters once it is reachable', async () => {
  const { session, student } = await createLiveClass(db);
  await chooseOutcome('liveRoom', 'unreachable');
  await renderApp({ user: student });
  await tapControl('Join');
  await screen.findByText('We can’t reach the class');
  await tapControl('Try again');

  await chooseOutcome('liveRoom', 'reachable');

  expect(await findTeacherVideo(session)).toBeOnTheScreen();
});

test('a student sees Reconnecting while the teacher is disconnected, then the video', async () => {
  const fixture = await createLiveClass(db);
  await enterClassAsStudent(fixture);

  await createPublisher(db, fixture.session, { connectionId: null });
  await screen.findByText('Reconnecting…');
  await createPublisher(db, fixture.session);

  expect(await findTeacherVideo(fixture.session)).toBeOnTheScreen();
});

test('a student who denied the microphone is told how to enable it', async () => {
  await chooseOutcome('microphone', 'denied');
  await enterClassAsStudent(await createLiveClass(db));

  await tapControl('Raise hand');

  expect(await screen.findByText(/^To speak, allow it in Settings/)).toBeOnTheScreen();
});

test('a student who denied the microphone can still chat', async () => {
  await chooseOutcome('microphone', 'denied');
  await enterClassAsStudent(await createLiveClass(db));
  await tapControl('Raise hand');

  await typeText('Message the class', 'Why is torque zero?');
  await tapControl('Send');

  expect(await screen.findByText('Why is torque zero?')).toBeOnTheScreen();
});

test('a message that the rate limit rejects returns to the input', async () => {
  const { session, student } = await createLiveClass(db, { chatIntervalSec: 60 });
  await enterClassAsStudent({ session, student });
  await db.doc(`liveSessions/${session.id}/chatCooldowns/${student.id}`).set({ messageId: 'a', sentAt: new Date() });

  await typeText('Message the class', 'Why is torque zero?');
  await tapControl('Send');

  await screen.findByText(/^Your message wasn’t sent/);
  expect(screen.getByDisplayValue('Why is torque zero?')).toBeOnTheScreen();
});

test('leaving lowers the hand and ends the visit', async () => {
  const { session, student } = await createLiveClass(db);
  await enterClassAsStudent({ session, student });
  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: true });
  await tapControl('Raise hand');
  await screen.findByText('You are 1st in line');

  await tapControl('Leave');

  await waitForRoomDocument(session, `handRaises/${student.id}`, { state: 'lowered' });
  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: false });
});

test('the end of the class returns a student to the batch without a confirmation', async () => {
  const { session, student } = await createLiveClass(db);
  await enterClassAsStudent({ session, student });

  await db.doc(`liveSessions/${session.id}`).update({ status: 'ended', endedAt: new Date() });

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  expect(screen.queryByText('Leave the class?')).toBeNull();
});

test('a speaker who rejoins after the app was killed is muted', async () => {
  const fixture = await createLiveClass(db);
  const { session, student, teacher } = fixture;
  await Promise.all([createParticipant(db, fixture), createHandRaise(db, fixture)]);
  await callFromOtherPhone(teacher, 'allowSpeaker', { sessionId: session.id, studentId: student.id });

  const { liveRoom } = await enterClassAsStudent(fixture);

  await waitForRoomDocument(session, `handRaises/${student.id}`, { state: 'lowered' });
  expect(liveRoom.isSendingAudio()).toBe(false);
});

test('a removed student is told and stops receiving the class', async () => {
  const { session, student, teacher } = await createLiveClass(db);
  const { liveRoom } = await enterClassAsStudent({ session, student });
  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: true });

  await callFromOtherPhone(teacher, 'removeClassStudent', { sessionId: session.id, studentId: student.id });

  await screen.findByText('You were removed from this class');
  await waitFor(() => expect(liveRoom.listSubscriptions()).toEqual([]));
});

test('a rejoin carries the minutes of the earlier visit', async () => {
  const { session, student } = await createLiveClass(db, { startedAt: addMinutes(new Date(), -30) });
  await createParticipant(db, { session, student }, { lastSeenAt: addMinutes(session.startedAt, 12) });

  await enterClassAsStudent({ session, student });

  await waitForRoomDocument(session, `participants/${student.id}`, { earlierVisitsMs: 12 * MINUTE_MS });
});

test('the data saver subscribes without video', async () => {
  const { liveRoom } = await enterClassAsStudent(await createLiveClass(db));

  await tapControl('Save data: audio only');

  await waitFor(() => expect(liveRoom.listSubscriptions()).toEqual([{ streamName: 'teacher', isAudioOnly: true }]));
});

test('a student in a class of 101 subscribes to 4 participants and no other hands', async () => {
  const { session, student } = await createLiveClass(db);
  const classmates = Array.from({ length: 100 }, () => ({ session, student: { id: generateTestId(), name: 'Om' } }));
  await Promise.all(classmates.flatMap((fixture) => [createParticipant(db, fixture), createHandRaise(db, fixture)]));

  const { backend } = await enterClassAsStudent({ session, student });
  await screen.findByText(/^10[01] attending/);

  const subscribedDocuments = [...backend.reader.openSubscriptions]
    .filter(({ source }) => /\/(participants|handRaises)/.test(source.path))
    .flatMap(({ data }) => data ?? []);
  expect(subscribedDocuments).toHaveLength(4);
});

test('a teacher who denied the camera starts the class with audio only', async () => {
  const { teacher } = await createScheduledClass(db);
  await chooseOutcome('camera', 'denied');
  const { liveRoom } = await renderApp({ user: teacher });
  await tapControl('Start');
  await screen.findByText('Camera is blocked');

  await tapControl('Start class');

  await waitFor(() => expect(liveRoom.isSendingAudio()).toBe(true));
});
