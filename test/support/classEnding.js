// Triggers do not fire for handlers that run in-process.
import { endClass, finalizeEndedClass } from '../../functions/features/liveClasses/lifecycle.js';
import { getSession } from '../../functions/features/liveClasses/sessions.js';

/** Runs `changeSession`, passes the change to `finalizeEndedClass`, and resolves to that event. */
export async function runWithFinalization(context, sessionId, changeSession) {
  const before = await getSession(context.db, sessionId);
  await changeSession();
  const event = { before, after: await getSession(context.db, sessionId) };
  await finalizeEndedClass(context, event);
  return event;
}

export function endAndFinalizeClass(context, input) {
  return runWithFinalization(context, input.sessionId, () => endClass(context, input));
}
