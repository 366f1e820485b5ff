// A live class whose tokens come from the real handlers and whose media passes through MediaMTX.
import { after, afterEach } from 'node:test';
import { createHookRecorder } from '../../../functions/adapters/hookRecorder.js';
import { getSpeakerStream } from '../../../functions/domain/liveClasses.js';
import { getLiveAccess } from '../../../functions/features/liveClasses/mediaAccess.js';
import { allowSpeaker } from '../../../functions/features/liveClasses/speakers.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { endAndFinalizeClass } from '../classEnding.js';
import { createContext, db } from '../functions.js';
import { createHandRaise, createLiveClass } from '../liveClassFactories.js';
import { HOOK_SECRET } from '../recordingFactories.js';
import { startMediaMtx } from './mediaMtx.js';
import { startParticipantBrowser } from './participants.js';

export const mediaMtx = await startMediaMtx({ firstPort: 24100 });
after(() => mediaMtx.stopServer());

export const browser = await startParticipantBrowser();
afterEach(() => browser.closeParticipants());
after(() => browser.stopBrowser());

export function createMediaContext(overrides) {
  const recorder = createHookRecorder({ RECORDING_HOOK_SECRET: HOOK_SECRET });
  return createContext({ mediaServer: mediaMtx.mediaServer, recorder, ...overrides });
}

export async function createStreamedClass() {
  const { teacher, batch, student, session } = await createLiveClass(db);
  const sessionId = session.id;

  const callAsTeacher = (handler, input) => handler(createMediaContext({ caller: teacher }), { sessionId, ...input });
  const getAccess = (caller) => getLiveAccess(createMediaContext({ caller }), { sessionId });

  async function publishAs(user, options = {}) {
    const participant = await browser.openParticipant();
    const access = await getAccess(user);
    const defaultOptions = { access, streamName: 'teacher', hasVideo: user === teacher };
    return { ...(await participant.publish({ ...defaultOptions, ...options })), participant, access };
  }

  async function watchAs(user, options = {}) {
    const participant = await browser.openParticipant();
    return participant.watchStream({ access: await getAccess(user), streamName: 'teacher', ...options });
  }

  /** Raises the hand of `speaker`, allows it as the teacher, and returns the name of the speaker's stream. */
  async function allowStudent(speaker) {
    await createHandRaise(db, { session, student: speaker });
    await callAsTeacher(allowSpeaker, { studentId: speaker.id });
    return getSpeakerStream((await getDocument(db, 'liveSessions', sessionId)).speaker.grantId);
  }

  return {
    teacher,
    batch,
    student,
    session,
    callAsTeacher,
    getAccess,
    publishAs,
    watchAs,
    allowStudent,
    endClass: () => callAsTeacher(endAndFinalizeClass),
  };
}
