// The writes that a client makes in a live class. Each takes `(clientDb, { session, student, teacher }, fields)`.
import { doc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';

export const OPEN_POLL = { id: 'poll1', correctOption: null, voteCounts: null };

export function getRoomReference(clientDb, session, collectionName, documentId) {
  return doc(clientDb, 'liveSessions', session.id, collectionName, documentId);
}

export function writeRejoin(clientDb, { session, student }, fields) {
  const visit = {
    studentId: student.id,
    studentName: student.name,
    connectedAt: serverTimestamp(),
    lastSeenAt: serverTimestamp(),
    isConnected: true,
    earlierVisitsMs: 0,
    ...fields,
  };
  return setDoc(getRoomReference(clientDb, session, 'participants', student.id), visit, { merge: true });
}

export function writeJoin(clientDb, fixture, fields) {
  return writeRejoin(clientDb, fixture, { joinedAt: serverTimestamp(), ...fields });
}

export function writeHeartbeat(clientDb, { session, student }, fields) {
  const reference = getRoomReference(clientDb, session, 'participants', student.id);
  return updateDoc(reference, { lastSeenAt: serverTimestamp(), ...fields });
}

export function writeHandRaise(clientDb, { session, student }, fields) {
  return setDoc(getRoomReference(clientDb, session, 'handRaises', student.id), {
    sessionId: session.id,
    studentId: student.id,
    studentName: student.name,
    raisedAt: serverTimestamp(),
    state: 'raised',
    ...fields,
  });
}

export function writeVote(clientDb, { session, student }, fields) {
  const vote = { pollId: OPEN_POLL.id, option: 'A', ...fields };
  return setDoc(getRoomReference(clientDb, session, 'votes', student.id), vote);
}

export function writePublisher(clientDb, { session, teacher, publisher = teacher }, fields) {
  return setDoc(getRoomReference(clientDb, session, 'publishers', publisher.id), {
    streamName: 'teacher',
    connectionId: 'connection1',
    isCameraOn: true,
    isMicrophoneOn: true,
    lastSeenAt: serverTimestamp(),
    ...fields,
  });
}

/** Commits one message for each of `messageIds`. With `hasCooldown`, the cooldown names the first. */
export function writeMessage(clientDb, { session, student, author = student }, options = {}) {
  const { messageIds = ['message1'], hasCooldown = author.role === 'student', ...fields } = options;
  const message = {
    authorId: author.id,
    authorName: author.name,
    text: 'Why?',
    createdAt: serverTimestamp(),
    ...fields,
  };
  const writes = writeBatch(clientDb);

  messageIds.forEach((messageId) => writes.set(getRoomReference(clientDb, session, 'messages', messageId), message));
  if (hasCooldown) {
    const cooldown = { messageId: messageIds[0], sentAt: serverTimestamp() };
    writes.set(getRoomReference(clientDb, session, 'chatCooldowns', author.id), cooldown);
  }
  return writes.commit();
}
