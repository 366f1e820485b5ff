import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endClass, startClass } from '../../../functions/features/liveClasses/lifecycle.js';
import * as moderation from '../../../functions/features/liveClasses/moderation.js';
import * as polls from '../../../functions/features/liveClasses/polls.js';
import { getSession } from '../../../functions/features/liveClasses/sessions.js';
import { allowSpeaker, lowerAllHands, muteSpeaker } from '../../../functions/features/liveClasses/speakers.js';
import { createEnrolledStudent } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createClassMessage, createLiveClass, createVote } from '../../support/liveClassFactories.js';

function callAsTeacher(handler, { teacher, session }, input) {
  return handler(createContext({ caller: teacher }), { sessionId: session.id, ...input });
}

const teacherHandlers = { ...moderation, ...polls, startClass, endClass, allowSpeaker, muteSpeaker, lowerAllHands };
for (const [handlerName, handler] of Object.entries(teacherHandlers)) {
  test(`${handlerName} rejects a student`, async () => {
    const { session, student } = await createLiveClass(db);
    const ids = { sessionId: session.id, studentId: student.id, messageId: 'message', pollId: 'poll' };

    const callPromise = handler(createContext({ caller: student }), {
      ...ids,
      correctOption: 'A',
      isChatEnabled: true,
    });

    await assertRejectsWithReason(callPromise, 'permission-denied');
  });
}

test('pinning copies the message to the session', async () => {
  const fixture = await createLiveClass(db);
  const { id, text } = await createClassMessage(db, fixture);

  await callAsTeacher(moderation.pinClassMessage, fixture, { messageId: id });

  assert.deepEqual((await getSession(db, fixture.session.id)).pinnedMessage, { id, text });
});

test('removing the pinned message also unpins it', async () => {
  const fixture = await createLiveClass(db);
  const { id: messageId } = await createClassMessage(db, fixture);
  await callAsTeacher(moderation.pinClassMessage, fixture, { messageId });

  await callAsTeacher(moderation.removeClassMessage, fixture, { messageId });

  assert.equal((await db.collection(`liveSessions/${fixture.session.id}/messages`).get()).size, 0);
  assert.equal((await getSession(db, fixture.session.id)).pinnedMessage, null);
});

test('a retried removal of a student is audited once', async () => {
  const fixture = await createLiveClass(db);

  await callAsTeacher(moderation.removeClassStudent, fixture, { studentId: fixture.student.id });
  await callAsTeacher(moderation.removeClassStudent, fixture, { studentId: fixture.student.id });

  assert.equal((await db.collection('auditLog').get()).size, 1);
});

test('revealing a poll counts only the votes for that poll', async () => {
  const fixture = await createLiveClass(db);
  const otherStudent = await createEnrolledStudent(db, fixture.batch);
  await createVote(db, { ...fixture, student: otherStudent }, { pollId: 'first', option: 'A' });
  await callAsTeacher(polls.startPoll, fixture, { pollId: 'second' });
  await createVote(db, fixture, { pollId: 'second', option: 'C' });

  await callAsTeacher(polls.revealPoll, fixture, { pollId: 'second', correctOption: 'B' });

  const { poll } = await getSession(db, fixture.session.id);
  assert.deepEqual(poll, { id: 'second', correctOption: 'B', voteCounts: { A: 0, B: 0, C: 1, D: 0 } });
});

test('a delayed close does not affect the next poll', async () => {
  const fixture = await createLiveClass(db);
  await callAsTeacher(polls.startPoll, fixture, { pollId: 'second' });

  await callAsTeacher(polls.closePoll, fixture, { pollId: 'first' });

  assert.equal((await getSession(db, fixture.session.id)).poll.id, 'second');
});

test('a poll cannot start after the class', async () => {
  const fixture = await createLiveClass(db, { status: 'ended' });

  await assertRejectsWithReason(callAsTeacher(polls.startPoll, fixture, { pollId: 'poll' }), 'class-not-live');
});
