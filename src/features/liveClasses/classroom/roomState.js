import { canEnterSession, wasSessionMissed } from '../../../../functions/domain/liveClasses.js';

/** Returns 'open' if `user` can enter the class, and otherwise the reason why not. */
export function getRoomState(session, user, now) {
  if (wasSessionMissed(session, now)) {
    return 'missed';
  }
  if (session.status === 'ended' || session.status === 'cancelled') {
    return session.status;
  }
  if (session.removedStudentIds.includes(user.id)) {
    return 'removed';
  }
  // The server decides whether a teacher can start a scheduled class of a colleague who has left the batch.
  const canTeach = user.role === 'teacher' && (session.status === 'scheduled' || session.teacherId === user.id);
  if (user.role !== 'student' && !canTeach) {
    return 'notInvited';
  }
  return canEnterSession(session, user.role, now) ? 'open' : 'early';
}
