import { deleteDoc, updateDoc } from 'firebase/firestore';
import {
  createClassMessage,
  createHandRaise,
  createParticipant,
  createPublisher,
  createSession,
  createVote,
} from '../support/liveClassFactories.js';
import {
  getRoomReference,
  OPEN_POLL,
  writeHandRaise,
  writeHeartbeat,
  writeMessage,
  writePublisher,
  writeVote,
} from '../support/liveClassWrites.js';
import { db, testAccess, waitForAnyWrite } from '../support/rules.js';

async function createDocuments({ batch, teacher, student }) {
  const session = await createSession(db, { batch, teacher, status: 'live', startedAt: new Date(), poll: OPEN_POLL });
  const [message] = await Promise.all([
    createClassMessage(db, { session, student }),
    createParticipant(db, { session, student }),
    createHandRaise(db, { session, student }),
    createVote(db, { session, student }, { pollId: OPEN_POLL.id, option: 'B' }),
    createPublisher(db, session),
  ]);
  return { session, message };
}

testAccess("updating the student's presence", { allowed: ['student'], createDocuments, sendRequest: writeHeartbeat });
testAccess("updating the student's hand", { allowed: ['student'], createDocuments, sendRequest: writeHandRaise });
testAccess("updating the student's vote", { allowed: ['student'], createDocuments, sendRequest: writeVote });
testAccess("updating the teacher's stream", { allowed: ['teacher'], createDocuments, sendRequest: writePublisher });

testAccess("updating the student's expired cooldown", {
  allowed: ['student'],
  async createDocuments(fixture) {
    const { session } = await createDocuments(fixture);
    await db.doc(`liveSessions/${session.id}/chatCooldowns/${fixture.student.id}`).set({ sentAt: new Date(0) });
    return { session };
  },
  sendRequest: writeMessage,
});

testAccess("updating the student's message", {
  allowed: [],
  createDocuments,
  sendRequest: (clientDb, { session, message }) =>
    updateDoc(getRoomReference(clientDb, session, 'messages', message.id), { text: 'Edited' }),
});

testAccess('deleting any document of a class', {
  allowed: [],
  createDocuments,
  sendRequest(clientDb, { session, student, teacher, message }) {
    const documentIdsByCollection = {
      participants: student.id,
      handRaises: student.id,
      votes: student.id,
      chatCooldowns: student.id,
      publishers: teacher.id,
      messages: message.id,
    };
    return waitForAnyWrite(
      Object.entries(documentIdsByCollection).map(([collectionName, documentId]) =>
        deleteDoc(getRoomReference(clientDb, session, collectionName, documentId)),
      ),
    );
  },
});
