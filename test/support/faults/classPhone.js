import {
  createHandController,
  getOwnSpeakerStream,
} from '../../../src/features/liveClasses/classroom/student/handController.js';
import { createHandRaise } from '../liveClassFactories.js';
import { ignoreExpectedError } from './faultyNetwork.js';

/** Runs the app's hand controller and speaker rule for `student`. Its snapshots arrive when the scenario decides. */
export function createClassPhone({ db, session, student, sendRequest, callFunction }) {
  const accessTokens = [];
  let controller;
  let handState;
  let knownSession;
  let publishedStream;

  function launchApp() {
    handState = 'lowered';
    knownSession = session;
    publishedStream = null;
    controller = createHandController({
      writeState: (state) => sendRequest(() => createHandRaise(db, { session, student }, { state })),
      onChange(state) {
        handState = state;
      },
    });
  }

  /** Like `usePublication`, it requests a token for each new stream, and again after a failure. */
  async function updatePublication() {
    const stream = getOwnSpeakerStream(knownSession, student.id, handState);
    if (stream && stream !== publishedStream) {
      accessTokens.push(await callFunction('getLiveAccess', { sessionId: session.id }));
    }
    publishedStream = stream;
  }

  launchApp();
  return {
    studentId: student.id,
    /** Every token that the phone has received, including those of earlier launches. */
    accessTokens,
    launchApp,
    toggleHand: () => controller.toggleHand(),

    async rejoinClass() {
      await controller.leaveClass();
      launchApp();
    },

    async receiveHandSnapshot(handRaise) {
      await controller.setStoredState(handRaise.state);
      await updatePublication().catch(ignoreExpectedError);
    },

    async receiveSessionSnapshot(storedSession) {
      knownSession = storedSession;
      await updatePublication().catch(ignoreExpectedError);
    },
  };
}
