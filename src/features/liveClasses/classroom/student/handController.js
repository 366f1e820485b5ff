import { getSpeakerStream } from '../../../../../functions/domain/liveClasses.js';

/**
 * Controls a student's hand during one visit to a class. `writeState(state)` stores 'raised' or 'lowered'.
 * `onChange(state)` receives 'lowered', 'raised' or 'speaking'.
 */
export function createHandController({ writeState, onChange }) {
  let state = 'lowered';
  let wasRaisedInVisit = false;

  // If this write fails, the server lowers the hand when the presence expires.
  function lowerHandSilently() {
    return writeState('lowered').catch(() => {});
  }

  return {
    /** Takes the state of the student's hand raise document whenever it changes. */
    async setStoredState(storedState) {
      state = wasRaisedInVisit ? storedState : 'lowered';
      onChange(state);
      // A hand that a killed app left up must not open the microphone on rejoining.
      if (state !== storedState) {
        await lowerHandSilently();
      }
    },

    toggleHand() {
      wasRaisedInVisit = true;
      return writeState(state === 'lowered' ? 'raised' : 'lowered');
    },

    async leaveClass() {
      if (state !== 'lowered') {
        await lowerHandSilently();
      }
    },
  };
}

/** Returns the stream on which the student must publish their microphone, or null. Lowering the hand ends it at once. */
export function getOwnSpeakerStream({ speaker }, studentId, handState) {
  return speaker?.studentId === studentId && handState === 'speaking' ? getSpeakerStream(speaker.grantId) : null;
}
