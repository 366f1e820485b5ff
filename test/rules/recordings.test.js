import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { createBatchWithMembers } from '../support/factories.js';
import { createPlaybackPosition, createRecording } from '../support/recordingFactories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const BATCH_READERS = ['student', 'otherStudent', 'teacher', 'admin'];

function getPositionReference(clientDb, { student, recording }) {
  return doc(clientDb, `users/${student.id}/playbackPositions/${recording.id}`);
}

function writePosition(clientDb, fixture, overrides) {
  return setDoc(getPositionReference(clientDb, fixture), {
    recordingId: fixture.recording.id,
    positionSec: 61.5,
    durationSec: 120,
    watchedAtMs: Date.now(),
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

async function createStoredRecording({ batch, teacher }) {
  return { recording: await createRecording(db, { batch, teacher }) };
}

async function createStoredPosition({ batch, teacher, student }) {
  const recording = await createRecording(db, { batch, teacher });
  await createPlaybackPosition(db, { user: student, recording, watchedAtMs: Date.now() - HOUR_MS });
  return { recording };
}

/** Replaces a position that the student saved an hour ago. */
async function updateOwnPosition(overrides) {
  const members = await createBatchWithMembers(db);
  const fixture = { ...members, ...(await createStoredPosition(members)) };
  return writePosition(getClientDb(members.student), fixture, overrides);
}

testServerOwnedDocument('a recording', {
  readers: BATCH_READERS,
  buildDocument: ({ batch, teacher }) => ({
    path: 'recordings/torque',
    fields: { batchId: batch.id, teacherId: teacher.id, status: 'ready' },
  }),
});

testAccess("listing a batch's recordings", {
  allowed: BATCH_READERS,
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'recordings', { batchId: batch.id }),
});

testAccess("listing a student's playback positions", {
  allowed: ['student', 'suspendedStudent'],
  sendRequest: (clientDb, { student }) => getDocs(collection(clientDb, `users/${student.id}/playbackPositions`)),
});

testAccess("creating a student's playback position", {
  allowed: ['student'],
  createDocuments: createStoredRecording,
  sendRequest: writePosition,
});

testAccess("updating a student's playback position", {
  allowed: ['student'],
  createDocuments: createStoredPosition,
  sendRequest: writePosition,
});

testAccess("deleting a student's playback position", {
  allowed: [],
  createDocuments: createStoredPosition,
  sendRequest: (clientDb, fixture) => deleteDoc(getPositionReference(clientDb, fixture)),
});

test('allows a student updating their playback position', async () => {
  await assertSucceeds(updateOwnPosition({}));
});

const INVALID_POSITIONS = {
  'an unknown field': { note: 'text' },
  "another recording's id": { recordingId: 'other' },
  'a negative positionSec': { positionSec: -1 },
  'a positionSec after the end': { positionSec: 121 },
  'a durationSec of 0': { positionSec: 0, durationSec: 0 },
  'a watchedAtMs before the stored one': { watchedAtMs: Date.now() - 2 * HOUR_MS },
  'a watchedAtMs in the future': { watchedAtMs: Date.now() + 2 * HOUR_MS },
  "the client's time as updatedAt": { updatedAt: new Date(0) },
};

for (const [description, overrides] of Object.entries(INVALID_POSITIONS)) {
  test(`denies a playback position with ${description}`, async () => {
    await assertFails(updateOwnPosition(overrides));
  });
}
