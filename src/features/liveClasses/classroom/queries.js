import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { HEARTBEAT_INTERVAL_MS } from '../../../../functions/domain/attendance.js';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { joinIds } from '../../../../functions/domain/ids.js';
import { POLL_OPTIONS } from '../../../../functions/domain/liveClasses.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { mapQuery, useCollection, useDocument, useDocuments, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregates } from '../../../hooks/useAggregates.js';
import { commitWrite, generateId } from '../../../services/backend.js';
import { useBatch, useBatchStudents } from '../../courses/queries.js';
import { useStudentsWithoutRecord } from '../../courses/useStudentsWithoutRecord.js';

export const TILE_COUNT = 4;

// Most students are present, and a further page reads the earlier ones again, so the first page is large.
const ABSENCE_PAGE_SIZE = 120;
const AUDIENCE_REFRESH_INTERVAL_MS = HEARTBEAT_INTERVAL_MS / 2;
const VOTE_REFRESH_INTERVAL_MS = 2 * SECOND_MS;

function getRoomPath(sessionId, ...segments) {
  return ['liveSessions', sessionId, ...segments].join('/');
}

function buildConnectedSource(sessionId) {
  return { path: getRoomPath(sessionId, 'participants'), where: [['isConnected', '==', true]] };
}

/** Returns the document count of each source. The next request follows `intervalMs` after a result. */
function usePolledCounts(sources, intervalMs) {
  return useAggregates(sources, { refreshIntervalMs: intervalMs }).data ?? [];
}

/**
 * Returns the first `TILE_COUNT` connected participants and the total. Later joins and other students' heartbeats
 * fall outside the subscription, so its cost does not depend on the class size.
 */
export function useAudience(sessionId) {
  const source = buildConnectedSource(sessionId);
  const participants = useCollection({ ...source, orderBy: [['joinedAt', 'asc']], limit: TILE_COUNT }).data ?? [];
  const [totalCount = 0] = usePolledCounts(
    participants.length === TILE_COUNT ? [source] : null,
    AUDIENCE_REFRESH_INTERVAL_MS,
  );
  return { participants, count: Math.max(participants.length, totalCount) };
}

/** Returns `{ counts, query }`: the size of each group, and the students in `group` ('present', 'absent' or 'removed'). */
export function useClassRoster({ id: sessionId, batchId, removedStudentIds }, group) {
  const connectedSource = buildConnectedSource(sessionId);
  const presentQuery = usePagedCollection({ ...connectedSource, orderBy: [['studentName', 'asc']] });
  const enrolments = useBatchStudents(group === 'absent' && batchId, ABSENCE_PAGE_SIZE);
  const unconnectedQuery = useStudentsWithoutRecord(enrolments, connectedSource);
  const removedQuery = useDocuments(removedStudentIds.map((studentId) => `enrolments/${joinIds(batchId, studentId)}`));
  const queries = {
    present: presentQuery,
    absent: mapQuery(unconnectedQuery, (rows) =>
      rows.filter(({ studentId }) => !removedStudentIds.includes(studentId)),
    ),
    removed: mapQuery(removedQuery, (rows) => rows.filter(Boolean)),
  };

  const [totalCount = 0] = usePolledCounts(
    presentQuery.hasMore ? [connectedSource] : null,
    AUDIENCE_REFRESH_INTERVAL_MS,
  );
  const presentCount = Math.max(presentQuery.data?.length ?? 0, totalCount);
  const studentCount = useBatch(batchId).data?.studentCount ?? 0;
  const counts = {
    present: presentCount,
    absent: Math.max(0, studentCount - presentCount - removedStudentIds.length),
    removed: removedStudentIds.length,
  };
  return { counts, query: queries[group] };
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

/** Returns the number of votes for each option. Until the reveal it counts them, which downloads no vote. */
export function useVoteCounts(sessionId, poll) {
  const sources = POLL_OPTIONS.map((option) => ({
    path: getRoomPath(sessionId, 'votes'),
    where: [
      ['pollId', '==', poll.id],
      ['option', '==', option],
    ],
  }));
  const counts = usePolledCounts(poll.voteCounts ? null : sources, VOTE_REFRESH_INTERVAL_MS);
  return poll.voteCounts ?? Object.fromEntries(POLL_OPTIONS.map((option, index) => [option, counts[index] ?? 0]));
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
