import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { useEffect } from 'react';
import { HEARTBEAT_INTERVAL_MS } from '../../../../functions/domain/attendance.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useCollection, useDocument, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregate } from '../../../hooks/useAggregates.js';
import { commitWrite, generateId } from '../../../services/backend.js';

export const TILE_COUNT = 4;

const MAX_BATCH_STUDENT_COUNT = 2000;

function getRoomPath(sessionId, ...segments) {
  return ['liveSessions', sessionId, ...segments].join('/');
}

function buildConnectedSource(sessionId) {
  return { path: getRoomPath(sessionId, 'participants'), where: [['isConnected', '==', true]] };
}

/**
 * Returns the first `TILE_COUNT` connected participants and the total. Later joins and other students' heartbeats
 * fall outside the subscription, so its cost does not depend on the class size.
 */
export function useAudience(sessionId) {
  const source = buildConnectedSource(sessionId);
  const participants = useCollection({ ...source, orderBy: [['joinedAt', 'asc']], limit: TILE_COUNT }).data ?? [];
  const { data: totalCount = 0, retry: refreshCount } = useAggregate(participants.length === TILE_COUNT && source);

  useEffect(() => {
    const timer = setInterval(refreshCount, HEARTBEAT_INTERVAL_MS / 2);
    return () => clearInterval(timer);
  }, [refreshCount]);

  return { participants, count: Math.max(participants.length, totalCount) };
}

/** For the teacher only: every heartbeat in the class is a read. */
export function useConnectedParticipants(sessionId) {
  return useCollection({ ...buildConnectedSource(sessionId), limit: MAX_BATCH_STUDENT_COUNT });
}

export function useClassRoster(batchId) {
  return useCollection({
    path: 'enrolments',
    where: [
      ['batchId', '==', batchId],
      ['status', '==', 'active'],
    ],
    orderBy: [['studentName', 'asc']],
    limit: MAX_BATCH_STUDENT_COUNT,
  });
}

/** The raised hands, longest wait first. */
export function useHandQueue(sessionId) {
  return usePagedCollection(
    sessionId && {
      path: getRoomPath(sessionId, 'handRaises'),
      where: [['state', '==', 'raised']],
      orderBy: [['raisedAt', 'asc']],
    },
  );
}

export function useOwnHandRaise(sessionId) {
  return useDocument(getRoomPath(sessionId, 'handRaises', useUser().id));
}

/** `state` is 'raised' or 'lowered'. */
export function writeHandState({ db }, sessionId, student, state) {
  const handRaise = { sessionId, studentId: student.id, studentName: student.name, state, raisedAt: serverTimestamp() };
  return commitWrite(() => setDoc(doc(db, getRoomPath(sessionId, 'handRaises', student.id)), handRaise));
}

export function useClassMessages(sessionId) {
  return usePagedCollection({ path: getRoomPath(sessionId, 'messages'), orderBy: [['createdAt', 'desc']] });
}

export function writeMessage({ db }, sessionId, author, text) {
  const messageId = generateId(db);
  const writes = writeBatch(db).set(doc(db, getRoomPath(sessionId, 'messages', messageId)), {
    authorId: author.id,
    authorName: author.name,
    text,
    createdAt: serverTimestamp(),
  });
  if (author.role === 'student') {
    writes.set(doc(db, getRoomPath(sessionId, 'chatCooldowns', author.id)), { messageId, sentAt: serverTimestamp() });
  }
  return commitWrite(() => writes.commit());
}

export function useOwnVote(sessionId) {
  return useDocument(getRoomPath(sessionId, 'votes', useUser().id));
}

export function usePollVotes(sessionId, pollId) {
  return useCollection({
    path: getRoomPath(sessionId, 'votes'),
    where: [['pollId', '==', pollId]],
    limit: MAX_BATCH_STUDENT_COUNT,
  });
}

/** `vote` is `{ pollId, option }`. */
export function writeVote({ db }, sessionId, studentId, vote) {
  return commitWrite(() => setDoc(doc(db, getRoomPath(sessionId, 'votes', studentId)), vote));
}

export function useTeacherActions(sessionId) {
  const { db, callFunction } = useBackend();
  return {
    startClass: () => callFunction('startClass', { sessionId }),
    endClass: () => callFunction('endClass', { sessionId }),
    allowSpeaker: (studentId) => callFunction('allowSpeaker', { sessionId, studentId }),
    muteSpeaker: (studentId) => callFunction('muteSpeaker', { sessionId, studentId }),
    lowerAllHands: () => callFunction('lowerAllHands', { sessionId }),
    setChatEnabled: (isChatEnabled) => callFunction('setClassChatEnabled', { sessionId, isChatEnabled }),
    pinMessage: (messageId) => callFunction('pinClassMessage', { sessionId, messageId }),
    removeMessage: (messageId) => callFunction('removeClassMessage', { sessionId, messageId }),
    removeStudent: (studentId) => callFunction('removeClassStudent', { sessionId, studentId }),
    readmitStudent: (studentId) => callFunction('readmitClassStudent', { sessionId, studentId }),
    startPoll: () => callFunction('startPoll', { sessionId, pollId: generateId(db) }),
    revealPoll: (pollId, correctOption) => callFunction('revealPoll', { sessionId, pollId, correctOption }),
    closePoll: (pollId) => callFunction('closePoll', { sessionId, pollId }),
  };
}
