import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createHandController,
  getOwnSpeakerStream,
} from '../../src/features/liveClasses/classroom/student/handController.js';

const SESSION = { speaker: { studentId: 'om', grantId: 'grant' } };

function joinClass() {
  const visit = { state: 'lowered', writtenStates: [] };
  const controller = createHandController({
    writeState: async (state) => visit.writtenStates.push(state),
    onChange: (state) => Object.assign(visit, { state }),
  });
  return Object.assign(visit, controller);
}

async function joinAndSpeak() {
  const visit = joinClass();
  await visit.toggleHand();
  await visit.setStoredState('speaking');
  return visit;
}

test('lowers a speaking hand from an earlier visit without showing it', async () => {
  const visit = joinClass();

  await visit.setStoredState('speaking');

  assert.equal(visit.state, 'lowered');
  assert.deepEqual(visit.writtenStates, ['lowered']);
});

test('lowers the hand of a speaker who leaves', async () => {
  const visit = await joinAndSpeak();

  await visit.leaveClass();

  assert.deepEqual(visit.writtenStates, ['raised', 'lowered']);
});

test('writes nothing when a student leaves with a lowered hand', async () => {
  const visit = joinClass();

  await visit.leaveClass();

  assert.deepEqual(visit.writtenStates, []);
});

test('publishes when both the session and the hand name the student as the speaker', async () => {
  const { state } = await joinAndSpeak();

  assert.match(getOwnSpeakerStream(SESSION, 'om', state), /grant/);
});

test('does not publish with a lowered hand while the session still names the student', () => {
  assert.equal(getOwnSpeakerStream(SESSION, 'om', 'lowered'), null);
});

test('does not publish with a speaking hand once the session names another student', () => {
  assert.equal(getOwnSpeakerStream(SESSION, 'asha', 'speaking'), null);
});
