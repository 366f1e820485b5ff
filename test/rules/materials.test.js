import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { MAX_FILE_BYTES, MAX_VIDEO_BYTES } from '../../functions/domain/mediaPaths.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';
import { buildMaterial, createMaterial, generateMediaPath } from '../support/materialFactories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';

const READERS = ['student', 'otherStudent', 'teacher', 'admin'];

async function createStoredMaterial(members) {
  return { material: await createMaterial(db, members) };
}

function addMaterial(clientDb, members, fields) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(doc(collection(clientDb, 'materials')), buildMaterial(members, { ...timestamps, ...fields }));
}

function updateMaterial(clientDb, material, fields) {
  return updateDoc(doc(clientDb, 'materials', material.id), { updatedAt: serverTimestamp(), ...fields });
}

function generateOwnPath({ teacher, batch }, extension = 'pdf') {
  return generateMediaPath(teacher, 'material', batch.id, extension);
}

testAccess('reading a material', {
  allowed: READERS,
  createDocuments: createStoredMaterial,
  sendRequest: (clientDb, { material }) => getDoc(doc(clientDb, 'materials', material.id)),
});

testAccess("listing a batch's material", {
  allowed: READERS,
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'materials', { batchId: batch.id }),
});

testAccess('creating a material', {
  allowed: ['teacher'],
  sendRequest: (clientDb, { batch, teacher, user }) => addMaterial(clientDb, { batch, teacher: user ?? teacher }),
});

testAccess('renaming a material', {
  allowed: ['teacher'],
  createDocuments: createStoredMaterial,
  sendRequest: (clientDb, { material }) => updateMaterial(clientDb, material, { title: 'Renamed' }),
});

testAccess('deleting a material without the function', {
  allowed: [],
  createDocuments: createStoredMaterial,
  sendRequest: (clientDb, { material }) => deleteDoc(doc(clientDb, 'materials', material.id)),
});

const NOTE_FIELDS = { kind: 'note', mediaUrl: null, size: 0 };
const CREATE_CASES = [
  ['a note', true, () => ({ ...NOTE_FIELDS, text: 'Revise torque.' })],
  ['a blank note', false, () => ({ ...NOTE_FIELDS, text: ' ' })],
  ['a PDF of 20 MB', true, () => ({ size: MAX_FILE_BYTES })],
  ['a PDF of 20 MB plus one byte', false, () => ({ size: MAX_FILE_BYTES + 1 })],
  [
    'a video of 2 GB',
    true,
    (members) => ({ kind: 'video', mediaUrl: generateOwnPath(members, 'mp4'), size: MAX_VIDEO_BYTES }),
  ],
  ['a video whose file is a PDF', false, () => ({ kind: 'video' })],
  [
    "material with another user's file",
    false,
    ({ batch, student }) => ({ mediaUrl: generateMediaPath(student, 'material', batch.id, 'pdf') }),
  ],
  [
    "material with another batch's file",
    false,
    ({ teacher }) => ({ mediaUrl: generateMediaPath(teacher, 'material', 'other', 'pdf') }),
  ],
  [
    'material with two joined paths',
    false,
    (members) => ({ mediaUrl: `${generateOwnPath(members)},${generateOwnPath(members)}` }),
  ],
  ['material under another name', false, () => ({ authorName: 'The Principal' })],
  ['material at version 2', false, () => ({ version: 2 })],
  ['material with a client timestamp', false, () => ({ createdAt: new Date(0) })],
  ['material with an unknown field', false, () => ({ isPinned: true })],
];

for (const [description, isAllowed, buildFields] of CREATE_CASES) {
  test(`${isAllowed ? 'allows' : 'denies'} a teacher creating ${description}`, async () => {
    const members = await createBatchWithMembers(db);

    const writePromise = addMaterial(getClientDb(members.teacher), members, buildFields(members));

    await (isAllowed ? assertSucceeds : assertFails)(writePromise);
  });
}

const UPDATE_CASES = [
  ['replacing the file with the next version', true, (members) => ({ mediaUrl: generateOwnPath(members), version: 2 })],
  ['replacing the file with the same version', false, (members) => ({ mediaUrl: generateOwnPath(members) })],
  ['raising the version of the same file', false, () => ({ version: 2 })],
  ['changing createdAt', false, () => ({ createdAt: serverTimestamp() })],
  ['turning a file into a note', true, () => ({ ...NOTE_FIELDS, text: 'Revise.', version: 2 })],
  ['moving a note to another batch', false, () => ({ ...NOTE_FIELDS, text: 'Revise.', version: 2, batchId: 'other' })],
];

for (const [description, isAllowed, buildFields] of UPDATE_CASES) {
  test(`${isAllowed ? 'allows' : 'denies'} the author ${description}`, async () => {
    const members = await createBatchWithMembers(db);
    const material = await createMaterial(db, members);

    const writePromise = updateMaterial(getClientDb(members.teacher), material, buildFields(members));

    await (isAllowed ? assertSucceeds : assertFails)(writePromise);
  });
}

test("denies another teacher of the batch taking over the author's note", async () => {
  const { batch, teacher } = await createBatchWithMembers(db);
  const author = await createUser(db, 'teacher');
  const note = await createMaterial(db, { batch, teacher: author }, { ...NOTE_FIELDS, text: 'Revise.' });

  await assertFails(updateMaterial(getClientDb(teacher), note, { authorId: teacher.id, authorName: teacher.name }));
});
