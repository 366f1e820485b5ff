import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs } from 'firebase/firestore';
import { MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { addMinutes, createLiveClass, createParticipant } from '../support/liveClassFactories.js';
import {
  OPEN_POLL,
  writeHandRaise,
  writeHeartbeat,
  writeJoin,
  writeMessage,
  writePublisher,
  writeRejoin,
  writeVote,
} from '../support/liveClassWrites.js';
import { db, getClientDb } from '../support/rules.js';

const PAST_INSTANT = new Date('2026-01-01');

/** Declares a test in which the student of a live class with an open poll runs `sendRequest` after `createDocuments`. */
function testStudentRequest(verdict, description, sendRequest, { fields, createDocuments } = {}) {
  test(`${verdict} ${description}`, async () => {
    const fixture = await createLiveClass(db, { poll: OPEN_POLL });
    await createDocuments?.(fixture);

    const requestPromise = sendRequest(getClientDb(fixture.student), fixture, fields);

    await (verdict === 'allows' ? assertSucceeds : assertFails)(requestPromise);
  });
}

function updateSession({ session }, changes) {
  return db.doc(`liveSessions/${session.id}`).update(changes);
}

function removeStudent(fixture) {
  return updateSession(fixture, { removedStudentIds: [fixture.student.id] });
}

function disableChat(fixture) {
  return updateSession(fixture, { isChatEnabled: false });
}

function createTenMinuteVisit(fixture) {
  const { startedAt } = fixture.session;
  return createParticipant(db, fixture, {
    connectedAt: addMinutes(startedAt, -30),
    lastSeenAt: addMinutes(startedAt, -20),
  });
}

function createCooldown({ session, student }, ageSec) {
  const cooldown = { messageId: 'earlier', sentAt: new Date(Date.now() - ageSec * SECOND_MS) };
  return Promise.all([
    updateSession({ session }, { chatIntervalSec: 60 }),
    db.doc(`liveSessions/${session.id}/chatCooldowns/${student.id}`).set(cooldown),
  ]);
}

function writeStudentPublisher(clientDb, { session, student }) {
  return writePublisher(clientDb, { session, publisher: student });
}

for (const write of [writeJoin, writeHandRaise, writeMessage, writeVote]) {
  testStudentRequest('allows', `${write.name} in a live class`, write);
  testStudentRequest('denies', `${write.name} with an unknown field`, write, { fields: { minutes: 90 } });
  testStudentRequest('denies', `${write.name} by a removed student`, write, { createDocuments: removeStudent });
  for (const status of ['scheduled', 'ended']) {
    const setStatus = (fixture) => updateSession(fixture, { status });
    testStudentRequest('denies', `${write.name} in a class that is ${status}`, write, { createDocuments: setStatus });
  }
}

testStudentRequest(
  'denies',
  'a removed student reading the chat',
  (clientDb, { session }) => getDocs(collection(clientDb, 'liveSessions', session.id, 'messages')),
  { createDocuments: removeStudent },
);

testStudentRequest('allows', 'lowering a hand', writeHandRaise, { fields: { state: 'lowered' } });
testStudentRequest('denies', 'the speaking state', writeHandRaise, { fields: { state: 'speaking' } });
testStudentRequest('denies', 'a backdated hand', writeHandRaise, { fields: { raisedAt: PAST_INSTANT } });
testStudentRequest('denies', 'a hand with another name', writeHandRaise, { fields: { studentName: 'Ravi' } });

testStudentRequest('denies', 'a backdated join', writeJoin, { fields: { connectedAt: PAST_INSTANT } });
testStudentRequest('denies', 'a first join with earlier time', writeJoin, { fields: { earlierVisitsMs: 1 } });
testStudentRequest('allows', 'a rejoin that carries the previous visit', writeRejoin, {
  createDocuments: createTenMinuteVisit,
  fields: { earlierVisitsMs: 10 * MINUTE_MS },
});
testStudentRequest('denies', 'a rejoin that claims more than the previous visit', writeRejoin, {
  createDocuments: createTenMinuteVisit,
  fields: { earlierVisitsMs: 10 * MINUTE_MS + 1 },
});
testStudentRequest('allows', 'a heartbeat', writeHeartbeat, {
  createDocuments: (fixture) => createParticipant(db, fixture),
});
testStudentRequest('denies', 'a heartbeat after the presence timeout', writeHeartbeat, {
  createDocuments: createTenMinuteVisit,
});
testStudentRequest('denies', 'a heartbeat after leaving', writeHeartbeat, {
  createDocuments: (fixture) => createParticipant(db, fixture, { isConnected: false }),
});
testStudentRequest('denies', 'a heartbeat with a future time', writeHeartbeat, {
  createDocuments: (fixture) => createParticipant(db, fixture),
  fields: { lastSeenAt: addMinutes(new Date(), 60) },
});

testStudentRequest('allows', 'a message of 300 characters', writeMessage, { fields: { text: 'क'.repeat(300) } });
testStudentRequest('denies', 'a message of 301 characters', writeMessage, { fields: { text: 'क'.repeat(301) } });
testStudentRequest('denies', 'a blank message', writeMessage, { fields: { text: '  ' } });
testStudentRequest('denies', 'a message with another name', writeMessage, { fields: { authorName: 'Ravi' } });
testStudentRequest('denies', 'a message while chat is off', writeMessage, { createDocuments: disableChat });
testStudentRequest('denies', 'a message without a cooldown', writeMessage, { fields: { hasCooldown: false } });
testStudentRequest('denies', 'two messages with one cooldown', writeMessage, { fields: { messageIds: ['a', 'b'] } });
testStudentRequest('denies', 'a message id that a callable rejects', writeMessage, { fields: { messageIds: ['a b'] } });
testStudentRequest('allows', 'a message after the cooldown', writeMessage, {
  createDocuments: (fixture) => createCooldown(fixture, 61),
});
testStudentRequest('denies', 'a message during the cooldown', writeMessage, {
  createDocuments: (fixture) => createCooldown(fixture, 10),
});

testStudentRequest('denies', 'a vote for option E', writeVote, { fields: { option: 'E' } });
testStudentRequest('denies', 'a vote in another poll', writeVote, { fields: { pollId: 'poll2' } });
testStudentRequest('denies', 'a vote after the reveal', writeVote, {
  createDocuments: (fixture) => updateSession(fixture, { 'poll.correctOption': 'A' }),
});

testStudentRequest('denies', 'a stream report by a student who is not the speaker', writeStudentPublisher);
testStudentRequest('allows', 'a stream report by the speaker', writeStudentPublisher, {
  createDocuments: (fixture) => updateSession(fixture, { speaker: { studentId: fixture.student.id } }),
});

test("allows the teacher's message while chat is off", async () => {
  const { session, teacher } = await createLiveClass(db, { isChatEnabled: false });

  await assertSucceeds(writeMessage(getClientDb(teacher), { session, author: teacher }));
});
