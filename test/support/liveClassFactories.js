import { buildTimeSlot } from '../../functions/domain/classSchedule.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { INITIAL_SESSION_STATE, TEACHER_STREAM } from '../../functions/domain/liveClasses.js';
import { createBatchWithMembers, createDocument, generateTestId, makeUnique } from './factories.js';

export function addMinutes(instant, minuteCount) {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

/** By default, a scheduled 60-minute class that starts in 5 minutes. */
export function createSession(db, { batch, teacher, startAt = addMinutes(new Date(), 5), ...fields }) {
  const id = generateTestId();
  return createDocument(db, 'liveSessions', {
    ...INITIAL_SESSION_STATE,
    ...buildTimeSlot(startAt, 60),
    id,
    roomId: id,
    seriesId: null,
    batchId: batch.id,
    batchName: batch.name,
    teacherId: teacher.id,
    teacherName: teacher.name,
    title: makeUnique('Torque'),
    subject: 'Physics',
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  });
}

/** Returns `{ teacher, batch, student, session }` with a scheduled session. */
export async function createScheduledClass(db, sessionFields = {}) {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  return { teacher, batch, student, session: await createSession(db, { batch, teacher, ...sessionFields }) };
}

/** By default, the teacher's report of an open stream. */
export function createPublisher(db, session, fields = {}) {
  return createDocument(db, `liveSessions/${session.id}/publishers`, {
    id: session.teacherId,
    streamName: TEACHER_STREAM,
    connectionId: generateTestId(),
    isCameraOn: true,
    isMicrophoneOn: true,
    lastSeenAt: new Date(),
    ...fields,
  });
}

/** Like `createScheduledClass`, with a session that has just started and a teacher who is publishing. */
export async function createLiveClass(db, sessionFields = {}) {
  const startAt = new Date();
  const fixture = await createScheduledClass(db, { status: 'live', startAt, startedAt: startAt, ...sessionFields });
  await createPublisher(db, fixture.session);
  return fixture;
}

/** By default, a student who connected at the start of the class and has sent no heartbeat since. */
export function createParticipant(db, { session, student }, fields = {}) {
  return createDocument(db, `liveSessions/${session.id}/participants`, {
    id: student.id,
    studentId: student.id,
    studentName: student.name,
    joinedAt: session.startedAt,
    connectedAt: session.startedAt,
    lastSeenAt: session.startedAt,
    isConnected: true,
    earlierVisitsMs: 0,
    ...fields,
  });
}

export function createHandRaise(db, { session, student }, fields = {}) {
  return createDocument(db, `liveSessions/${session.id}/handRaises`, {
    id: student.id,
    sessionId: session.id,
    studentId: student.id,
    studentName: student.name,
    raisedAt: new Date(),
    state: 'raised',
    ...fields,
  });
}

export function createClassMessage(db, { session, student }) {
  return createDocument(db, `liveSessions/${session.id}/messages`, {
    authorId: student.id,
    authorName: student.name,
    text: makeUnique('Please repeat'),
    createdAt: new Date(),
  });
}

export function createVote(db, { session, student }, vote) {
  return createDocument(db, `liveSessions/${session.id}/votes`, { id: student.id, ...vote });
}
