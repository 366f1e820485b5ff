import { getSpeakerStream, getStreamPermissions } from '../../domain/liveClasses.js';
import { assertActiveStudent, assertBatchTeacher, createPermissionError } from '../../runtime/authorization.js';
import { parseInput } from '../../runtime/input.js';
import { getRequiredService } from '../../runtime/settings.js';
import { assertSessionStatus, getSession, sessionIdSchema } from './sessions.js';

function assertAdmitted(session, caller) {
  assertSessionStatus(session, 'live');
  if (session.removedStudentIds.includes(caller.id)) {
    throw createPermissionError(`User ${caller.id} was removed from session ${session.id}`, 'removed-from-class');
  }
}

/** Returns the media server's address and a short-lived token for the streams that the caller may publish and read. */
export async function getLiveAccess(context, input) {
  const { db, caller } = context;
  const { sessionId } = parseInput(sessionIdSchema, input);
  const session = await getSession(db, sessionId);
  const { batchId, roomId, speaker } = session;
  if (caller.id === session.teacherId) {
    await assertBatchTeacher(db, caller, batchId);
  } else {
    await assertActiveStudent(db, caller, batchId);
  }
  assertAdmitted(session, caller);

  const mediaServer = getRequiredService(context, 'mediaServer');
  const access = await mediaServer.createAccess({
    roomId,
    userId: caller.id,
    ...getStreamPermissions(session, caller.id),
  });

  // createAccess opens the streams, which undoes a concurrent mute or end of class. Those are applied again.
  const latestSession = await getSession(db, sessionId);
  if (latestSession.status !== 'live') {
    await mediaServer.closeRoom({ roomId });
  } else if (speaker && speaker.grantId !== latestSession.speaker?.grantId) {
    await mediaServer.closeStream({ roomId, stream: getSpeakerStream(speaker.grantId) });
  }
  assertAdmitted(latestSession, caller);
  return access;
}
