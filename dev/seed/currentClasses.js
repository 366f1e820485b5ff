import { MINUTE_MS, SECOND_MS } from '../../functions/domain/durations.js';
import { getSpeakerStream, TEACHER_STREAM } from '../../functions/domain/liveClasses.js';
import { buildSession } from './classTimetable.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { writeDocuments } from './support.js';

export const NEXT_SESSION_ID = 'class-jee-next';

const MESSAGES = [
  ['student-mohit', 'Good to go, the board is clear.'],
  ['student-diya', 'Is the pulmonary artery the only one with deoxygenated blood?'],
  ['student-sana', 'Why is the wall of the left ventricle thicker?'],
  ['teacher-leela', 'It pumps to the whole body, so it needs more pressure.'],
  ['student-imran', 'Please repeat the last step'],
];

/** Writes a JEE class that starts about 8 minutes after `now`. */
export function seedNextClass({ db, now }) {
  const fields = {
    id: NEXT_SESSION_ID,
    batchId: 'batch-jee',
    teacherId: 'teacher-ravi',
    title: 'Rotational Motion: Torque',
    startAt: new Date((Math.floor(now / MINUTE_MS) + 8) * MINUTE_MS),
  };
  return writeDocuments(db, 'liveSessions', [buildSession(fields, now)]);
}

/** The seeded people send no heartbeats, so their `lastSeenAt` is the end of the class and they do not expire. */
function buildRoomDocuments({ id: sessionId, teacherId, startedAt, endAt, speaker, poll }, students, now) {
  const publication = { connectionId: 'seeded', isMicrophoneOn: true, lastSeenAt: endAt };
  return {
    publishers: [
      { ...publication, id: teacherId, streamName: TEACHER_STREAM, isCameraOn: true },
      { ...publication, id: speaker.studentId, streamName: getSpeakerStream(speaker.grantId), isCameraOn: false },
    ],
    participants: students.map(({ id, name }, studentIndex) => {
      const joinedAt = new Date(startedAt.getTime() + studentIndex * 20 * SECOND_MS);
      const visit = { connectedAt: joinedAt, lastSeenAt: endAt, isConnected: true, earlierVisitsMs: 0 };
      return { id, studentId: id, studentName: name, joinedAt, ...visit };
    }),
    handRaises: students.slice(1, 5).map(({ id, name }, handIndex) => ({
      id,
      sessionId,
      studentId: id,
      studentName: name,
      raisedAt: new Date(now - (4.2 - handIndex) * MINUTE_MS),
      ...(id === speaker.studentId ? { state: 'speaking', grantId: speaker.grantId } : { state: 'raised' }),
    })),
    messages: MESSAGES.map(([authorId, text], messageIndex) => ({
      id: `message${messageIndex}`,
      authorId,
      authorName: getPerson(authorId).name,
      text,
      createdAt: new Date(now - (MESSAGES.length - messageIndex) * MINUTE_MS),
    })),
    votes: poll
      ? students.slice(1).map(({ id }, index) => ({ id, pollId: poll.id, option: 'BBACBDB'[index % 7] }))
      : [],
  };
}

/** Writes a NEET class that has been live for half an hour, with a speaker, raised hands, chat and an optional poll. */
export async function seedRunningClass({ db, now }, { sessionId = 'class-neet-live', poll = null } = {}) {
  const students = BATCHES.find(({ id }) => id === 'batch-neet').students.slice(0, 17);
  const startAt = new Date((Math.floor(now / (5 * MINUTE_MS)) - 6) * 5 * MINUTE_MS);
  const since = new Date(now - 40 * SECOND_MS);
  const fields = {
    id: sessionId,
    batchId: 'batch-neet',
    teacherId: 'teacher-leela',
    title: 'The Human Heart',
    status: 'live',
    startAt,
    startedAt: startAt,
    speaker: { studentId: students[1].id, studentName: students[1].name, grantId: 'seeded', since },
    poll,
  };
  const session = buildSession(fields, now);

  for (const [collectionName, documents] of Object.entries(buildRoomDocuments(session, students, now))) {
    await writeDocuments(db, `liveSessions/${session.id}/${collectionName}`, documents);
  }
  await writeDocuments(db, 'liveSessions', [session]);
}
