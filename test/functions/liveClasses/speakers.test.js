import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expireStaleParticipants } from '../../../functions/features/liveClasses/jobs.js';
import { endAndFinalizeClass } from '../../support/classEnding.js';
import { getLiveAccess } from '../../../functions/features/liveClasses/mediaAccess.js';
import { readmitClassStudent, removeClassStudent } from '../../../functions/features/liveClasses/moderation.js';
import { getSession } from '../../../functions/features/liveClasses/sessions.js';
import {
  allowSpeaker,
  lowerAllHands,
  muteSpeaker,
  revokeSpeakerGrant,
} from '../../../functions/features/liveClasses/speakers.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createEnrolledStudent, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { addMinutes, createHandRaise, createLiveClass, createParticipant } from '../../support/liveClassFactories.js';

/** A live class whose student has a raised hand. `context` is the teacher's and `input` names that student. */
async function createRoom() {
  const fixture = await createLiveClass(db);
  await Promise.all([createParticipant(db, fixture), createHandRaise(db, fixture)]);
  const input = { sessionId: fixture.session.id, studentId: fixture.student.id };
  return { ...fixture, context: createContext({ caller: fixture.teacher }), input };
}

function requestAccess({ context, input }, caller) {
  return getLiveAccess({ ...context, caller }, input);
}

async function createRoomWithSpeaker() {
  const room = await createRoom();
  await allowSpeaker(room.context, room.input);
  return { ...room, access: await requestAccess(room, room.student) };
}

async function addWaitingStudent({ batch, session }) {
  const student = await createEnrolledStudent(db, batch);
  await createHandRaise(db, { session, student });
  return student;
}

async function listHandIds({ session }, state) {
  const query = db.collection(`liveSessions/${session.id}/handRaises`).where('state', '==', state);
  return (await listDocuments(query)).map(({ id }) => id);
}

/** Runs `changeHand`, then the trigger of the student's hand. */
async function runWithHandTrigger({ context, session, student }, changeHand) {
  const getHandRaise = () => getDocument(db, `liveSessions/${session.id}/handRaises`, student.id);
  const before = await getHandRaise();
  await changeHand();
  await revokeSpeakerGrant(context, { before, after: await getHandRaise(), params: { sessionId: session.id } });
}

test('the allowed student can publish', async () => {
  const { context, access } = await createRoomWithSpeaker();

  assert.equal(context.mediaServer.canPublish(access), true);
});

test('another student can hear the speaker and cannot publish', async () => {
  const room = await createRoomWithSpeaker();

  const { token } = await requestAccess(room, await addWaitingStudent(room));

  const { publishStream, readStreams } = JSON.parse(token);
  assert.equal(publishStream, null);
  assert.deepEqual(readStreams, ['teacher', JSON.parse(room.access.token).publishStream]);
});

test('Allow mutes the previous speaker', async () => {
  const room = await createRoomWithSpeaker();
  const nextStudent = await addWaitingStudent(room);

  await allowSpeaker(room.context, { ...room.input, studentId: nextStudent.id });

  assert.deepEqual(await listHandIds(room, 'speaking'), [nextStudent.id]);
  assert.equal(room.context.mediaServer.canPublish(room.access), false);
});

test('20 concurrent Allow calls leave one speaker', async () => {
  const room = await createRoom();
  const students = await Promise.all(Array.from({ length: 20 }, () => addWaitingStudent(room)));

  await Promise.allSettled(students.map(({ id }) => allowSpeaker(room.context, { ...room.input, studentId: id })));

  const { speaker } = await getSession(db, room.session.id);
  assert.deepEqual(await listHandIds(room, 'speaking'), [speaker.studentId]);
});

test("a retried Allow keeps the speaker's stream", async () => {
  const { context, input, access } = await createRoomWithSpeaker();

  await allowSpeaker(context, input);

  assert.equal(context.mediaServer.canPublish(access), true);
});

test('Allow rejects a student whose hand is lowered', async () => {
  const room = await createRoom();
  await createHandRaise(db, room, { state: 'lowered' });

  await assertRejectsWithReason(allowSpeaker(room.context, room.input), 'hand-not-raised');
});

test("Mute invalidates the speaker's token", async () => {
  const { context, input, access } = await createRoomWithSpeaker();

  await muteSpeaker(context, input);

  assert.equal(context.mediaServer.canPublish(access), false);
});

test('a delayed Mute does not affect the next speaker', async () => {
  const room = await createRoomWithSpeaker();
  const nextStudent = await addWaitingStudent(room);
  await allowSpeaker(room.context, { ...room.input, studentId: nextStudent.id });

  await muteSpeaker(room.context, room.input);

  assert.deepEqual(await listHandIds(room, 'speaking'), [nextStudent.id]);
});

test('a token request that races with Mute does not reopen the stream', async () => {
  const { context, input, student } = await createRoomWithSpeaker();
  const createAccess = (request) => muteSpeaker(context, input).then(() => context.mediaServer.createAccess(request));
  const mediaServer = { ...context.mediaServer, createAccess };

  const access = await getLiveAccess({ ...context, caller: student, mediaServer }, input);

  assert.equal(mediaServer.canPublish(access), false);
});

test('Lower all empties the queue and keeps the speaker', async () => {
  const room = await createRoomWithSpeaker();
  await addWaitingStudent(room);

  await lowerAllHands(room.context, room.input);

  assert.deepEqual(await listHandIds(room, 'raised'), []);
  assert.deepEqual(await listHandIds(room, 'speaking'), [room.student.id]);
});

test('a speaker who lowers their hand loses the stream', async () => {
  const room = await createRoomWithSpeaker();

  await runWithHandTrigger(room, () => createHandRaise(db, room, { state: 'lowered' }));

  assert.equal((await getSession(db, room.session.id)).speaker, null);
  assert.equal(room.context.mediaServer.canPublish(room.access), false);
});

test('a late event for an earlier grant keeps the current speaker', async () => {
  const { context, input, student } = await createRoomWithSpeaker();
  const before = { state: 'speaking', grantId: 'earlier' };

  await revokeSpeakerGrant(context, { before, after: { state: 'lowered' }, params: input });

  assert.equal((await getSession(db, input.sessionId)).speaker.studentId, student.id);
});

test('a speaker whose app is killed has the hand lowered and loses the stream', async () => {
  const room = await createRoomWithSpeaker();
  const now = addMinutes(room.session.startedAt, 3);

  await runWithHandTrigger(room, () => expireStaleParticipants({ ...room.context, now }));

  assert.deepEqual(await listHandIds(room, 'lowered'), [room.student.id]);
  assert.equal(room.context.mediaServer.canPublish(room.access), false);
});

test('one lost heartbeat does not lower a hand', async () => {
  const room = await createRoom();

  await expireStaleParticipants({ ...room.context, now: addMinutes(room.session.startedAt, 2) });

  assert.deepEqual(await listHandIds(room, 'raised'), [room.student.id]);
});

for (const [description, createCaller, reason] of [
  ['an unenrolled student', () => createUser(db, 'student'), 'not-enrolled'],
  ['a suspended student', ({ batch }) => createEnrolledStudent(db, batch, { status: 'suspended' }), 'not-enrolled'],
  ['another teacher', () => createUser(db, 'teacher'), 'permission-denied'],
  ['a parent', () => createUser(db, 'parent'), 'permission-denied'],
]) {
  test(`${description} gets no token`, async () => {
    const room = await createRoom();

    await assertRejectsWithReason(requestAccess(room, await createCaller(room)), reason);
  });
}

test('ending the class disconnects a student and refuses a new token', async () => {
  const room = await createRoomWithSpeaker();

  await endAndFinalizeClass(room.context, room.input);

  assert.equal(room.context.mediaServer.isConnected(room.access), false);
  await assertRejectsWithReason(requestAccess(room, room.student), 'class-not-live');
});

test('a removed student is disconnected and gets no new token', async () => {
  const room = await createRoomWithSpeaker();

  await removeClassStudent(room.context, room.input);

  assert.equal(room.context.mediaServer.isConnected(room.access), false);
  await assertRejectsWithReason(requestAccess(room, room.student), 'removed-from-class');
});

test('a removed speaker loses the stream', async () => {
  const room = await createRoomWithSpeaker();

  await runWithHandTrigger(room, () => removeClassStudent(room.context, room.input));

  assert.equal(room.context.mediaServer.canPublish(room.access), false);
});

test('the job disconnects a removed student who reconnected with an unexpired token', async () => {
  const { context, input, session, student } = await createRoom();
  await removeClassStudent(context, input);
  const access = await context.mediaServer.createAccess({
    roomId: session.roomId,
    userId: student.id,
    readStreams: [],
  });

  await expireStaleParticipants(context);

  assert.equal(context.mediaServer.isConnected(access), false);
});

test('a readmitted student can connect', async () => {
  const room = await createRoom();
  await removeClassStudent(room.context, room.input);

  await readmitClassStudent(room.context, room.input);

  assert.equal(room.context.mediaServer.isConnected(await requestAccess(room, room.student)), true);
});
