import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSampleVideo } from '../../../dev/fakes/server/fakeRecorder.js';
import { putSeedFile } from '../../../dev/seed/mediaFiles.js';
import {
  deleteRecording,
  publishRecording,
  updateRecording,
} from '../../../functions/features/recordings/recordings.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatch, createBatchWithMembers, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createClassRecording, createRecording } from '../../support/recordingFactories.js';

const sampleVideo = await readSampleVideo();

/** Stores `bytes` as the teacher's upload and returns the input of `publishRecording`. */
async function uploadVideo({ teacher, batch }, bytes = sampleVideo) {
  const path = `users/${teacher.id}/recording/${batch.id}/video.mp4`;
  await putSeedFile(createContext(), { path, contentType: 'video/mp4', bytes });
  return { recordingId: 'torque', batchId: batch.id, title: 'Torque', subject: 'Physics', mediaUrl: path };
}

test("an uploaded recording is ready, with its file's duration and size", async () => {
  const members = await createBatchWithMembers(db);

  await publishRecording(createContext({ caller: members.teacher }), await uploadVideo(members));

  const { status, durationSec, size } = await getDocument(db, 'recordings', 'torque');
  assert.deepEqual({ status, durationSec, size }, { status: 'ready', durationSec: 120, size: sampleVideo.length });
});

test('publishing again keeps the first date', async () => {
  const members = await createBatchWithMembers(db);
  const input = await uploadVideo(members);
  const firstDate = new Date('2027-01-01');
  await publishRecording(createContext({ caller: members.teacher, now: firstDate }), input);

  await publishRecording(createContext({ caller: members.teacher }), input);

  assert.deepEqual((await getDocument(db, 'recordings', 'torque')).recordedAt, firstDate);
});

test('a file that is not an MP4 is refused', async () => {
  const members = await createBatchWithMembers(db);
  const input = await uploadVideo(members, Buffer.from('%PDF-1.7 with the wrong file extension'));

  await assertRejectsWithReason(
    publishRecording(createContext({ caller: members.teacher }), input),
    'recording-unplayable',
  );
});

test('a teacher cannot publish to a batch that they do not teach', async () => {
  const teacher = await createUser(db, 'teacher');
  const input = await uploadVideo({ teacher, batch: await createBatch(db) });

  await assertRejectsWithReason(publishRecording(createContext({ caller: teacher }), input), 'permission-denied');
});

test("an upload cannot replace another teacher's recording", async () => {
  const members = await createBatchWithMembers(db);
  await createRecording(db, { id: 'torque', batch: members.batch, teacher: await createUser(db, 'teacher') });

  const publication = publishRecording(createContext({ caller: members.teacher }), await uploadVideo(members));

  await assertRejectsWithReason(publication, 'permission-denied');
});

test("an upload cannot take the id of a class's recording", async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const { id: recordingId } = await createClassRecording(db, { batch, teacher });
  const input = { ...(await uploadVideo({ teacher, batch })), recordingId };

  await assertRejectsWithReason(publishRecording(createContext({ caller: teacher }), input), 'permission-denied');
});

test('a teacher renames their recording', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const { id: recordingId } = await createRecording(db, { batch, teacher });

  await updateRecording(createContext({ caller: teacher }), { recordingId, title: 'Inertia', subject: 'Physics' });

  assert.equal((await getDocument(db, 'recordings', recordingId)).title, 'Inertia');
});

for (const handler of [updateRecording, deleteRecording]) {
  test(`${handler.name} refuses another teacher of the same batch`, async () => {
    const [teacher, otherTeacher] = [await createUser(db, 'teacher'), await createUser(db, 'teacher')];
    const batch = await createBatch(db, { teachers: [teacher, otherTeacher] });
    const { id: recordingId } = await createRecording(db, { batch, teacher });

    const request = handler(createContext({ caller: otherTeacher }), { recordingId, title: 'Mine', subject: 'Maths' });

    await assertRejectsWithReason(request, 'permission-denied');
  });
}

test('an admin deletes a recording and its file', async () => {
  const members = await createBatchWithMembers(db);
  const input = await uploadVideo(members);
  await publishRecording(createContext({ caller: members.teacher }), input);
  const context = createContext({ caller: await createUser(db, 'admin') });

  await deleteRecording(context, input);

  assert.equal(await getDocument(db, 'recordings', input.recordingId), null);
  assert.equal(await context.mediaStore.getFileInfo(input.mediaUrl), null);
});
