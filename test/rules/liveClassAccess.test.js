import { collection, getDoc, getDocs } from 'firebase/firestore';
import { createSession } from '../support/liveClassFactories.js';
import {
  getRoomReference,
  OPEN_POLL,
  writeHandRaise,
  writeJoin,
  writeMessage,
  writePublisher,
  writeVote,
} from '../support/liveClassWrites.js';
import { db, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const BATCH_READERS = ['student', 'otherStudent', 'teacher', 'admin'];
const SHARED_COLLECTIONS = ['participants', 'handRaises', 'publishers', 'messages'];

async function createStoredLiveClass({ batch, teacher }) {
  return { session: await createSession(db, { batch, teacher, status: 'live', poll: OPEN_POLL }) };
}

testServerOwnedDocument('a live session', {
  readers: BATCH_READERS,
  buildDocument: ({ batch, teacher }) => ({
    path: 'liveSessions/session1',
    fields: { batchId: batch.id, teacherId: teacher.id, status: 'live' },
  }),
});

testServerOwnedDocument('an attendance record', {
  readers: ['student', 'suspendedStudent', 'linkedParent', 'teacher', 'admin'],
  buildDocument: ({ batch, student }) => ({
    path: `attendance/session1_${student.id}`,
    fields: { batchId: batch.id, studentId: student.id, minutes: 60 },
  }),
});

testAccess("listing a student's attendance in every batch", {
  allowed: ['student', 'suspendedStudent', 'linkedParent', 'admin'],
  sendRequest: (clientDb, { student }) => listWhere(clientDb, 'attendance', { studentId: student.id }),
});

for (const [collectionName, allowed] of [
  ...SHARED_COLLECTIONS.map((name) => [name, BATCH_READERS]),
  ['votes', ['teacher']],
  ['chatCooldowns', []],
]) {
  testAccess(`listing the ${collectionName} of a class`, {
    allowed,
    createDocuments: createStoredLiveClass,
    sendRequest: (clientDb, { session }) => getDocs(collection(clientDb, 'liveSessions', session.id, collectionName)),
  });
}

testAccess("reading the student's vote", {
  allowed: ['student', 'teacher'],
  createDocuments: createStoredLiveClass,
  sendRequest: (clientDb, { session, student }) => getDoc(getRoomReference(clientDb, session, 'votes', student.id)),
});

testAccess("writing the student's presence", {
  allowed: ['student'],
  createDocuments: createStoredLiveClass,
  sendRequest: writeJoin,
});
testAccess("raising the student's hand", {
  allowed: ['student'],
  createDocuments: createStoredLiveClass,
  sendRequest: writeHandRaise,
});
testAccess("casting the student's vote", {
  allowed: ['student'],
  createDocuments: createStoredLiveClass,
  sendRequest: writeVote,
});
testAccess("sending the student's message", {
  allowed: ['student'],
  createDocuments: createStoredLiveClass,
  sendRequest: writeMessage,
});
testAccess("reporting the teacher's stream", {
  allowed: ['teacher'],
  createDocuments: createStoredLiveClass,
  sendRequest: writePublisher,
});

testAccess("sending the teacher's message", {
  allowed: ['teacher'],
  createDocuments: createStoredLiveClass,
  sendRequest: (clientDb, { session, teacher }) => writeMessage(clientDb, { session, author: teacher }),
});
