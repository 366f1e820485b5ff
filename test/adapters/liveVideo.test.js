import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeClassStudent } from '../../functions/features/liveClasses/moderation.js';
import { muteSpeaker } from '../../functions/features/liveClasses/speakers.js';
import { createEnrolledStudent } from '../support/factories.js';
import { assertRejectsWithReason, db } from '../support/functions.js';
import { browser, createStreamedClass, mediaMtx } from '../support/liveVideo/liveClass.js';

const UNAUTHORIZED = { details: { reason: 'room-unreachable', status: 401 } };

const hasFrames = ({ video }) => video?.framesDecoded >= 5;
const hasSound = ({ audio }) => audio?.totalAudioEnergy > 0.001;
const isDisconnected = ({ state }) => state === 'disconnected';

async function subscribeOnce(access, streamName = 'teacher') {
  return (await browser.openParticipant()).subscribe({ access, streamName });
}

test("two students receive the teacher's H264 frames and sound", async () => {
  const { teacher, student, batch, publishAs, watchAs } = await createStreamedClass();
  await publishAs(teacher);

  const viewers = [await watchAs(student), await watchAs(await createEnrolledStudent(db, batch))];

  for (const viewer of viewers) {
    const status = await viewer.waitForStatus((latestStatus) => hasFrames(latestStatus) && hasSound(latestStatus));
    assert.equal(status.videoCodec, 'video/H264');
    assert.deepEqual(status.trackKinds.toSorted(), ['audio', 'video']);
  }
});

test('the data saver receives sound and no video', async () => {
  const { teacher, student, publishAs, watchAs } = await createStreamedClass();
  await publishAs(teacher);

  const viewer = await watchAs(student, { isAudioOnly: true });

  assert.equal((await viewer.waitForStatus(hasSound)).video, undefined);
});

test('a student hears a teacher who has no camera', async () => {
  const { teacher, student, publishAs, watchAs } = await createStreamedClass();
  await publishAs(teacher, { hasVideo: false });

  const viewer = await watchAs(student);

  assert.deepEqual((await viewer.waitForStatus(hasSound)).trackKinds, ['audio']);
});

test('turning on a camera that was off at connection asks for a new connection', async () => {
  const { teacher, publishAs } = await createStreamedClass();
  const publisher = await publishAs(teacher, { isCameraEnabled: false });

  await publisher.participant.setCameraEnabled(true);

  assert.equal((await publisher.getStatus()).state, 'disconnected');
});

test('a stream is not ready before the teacher has a token', async () => {
  const { student, getAccess } = await createStreamedClass();

  await assertRejectsWithReason(subscribeOnce(await getAccess(student)), 'stream-not-ready');
});

test('a stream is not ready before the teacher publishes', async () => {
  const { teacher, student, getAccess } = await createStreamedClass();
  await getAccess(teacher);

  await assertRejectsWithReason(subscribeOnce(await getAccess(student)), 'stream-not-ready');
});

test("the allowed student's sound reaches the teacher", async () => {
  const { teacher, student, allowStudent, publishAs, watchAs } = await createStreamedClass();
  const streamName = await allowStudent(student);

  await publishAs(student, { streamName });

  const listener = await watchAs(teacher, { streamName, isAudioOnly: true });
  assert.equal((await listener.waitForStatus(hasSound)).state, 'connected');
});

test("another student cannot publish on the speaker's stream", async () => {
  const { student, batch, allowStudent, publishAs } = await createStreamedClass();
  const streamName = await allowStudent(student);
  await publishAs(student, { streamName });

  await assert.rejects(publishAs(await createEnrolledStudent(db, batch), { streamName }), UNAUTHORIZED);
});

test("the speaker cannot publish on the teacher's stream", async () => {
  const { teacher, student, allowStudent, getAccess, publishAs } = await createStreamedClass();
  await getAccess(teacher);
  await allowStudent(student);

  await assert.rejects(publishAs(student, { streamName: 'teacher' }), UNAUTHORIZED);
});

test('a muted speaker is disconnected and cannot reuse their token', async () => {
  const { student, allowStudent, publishAs, callAsTeacher } = await createStreamedClass();
  const streamName = await allowStudent(student);
  const speaker = await publishAs(student, { streamName });

  await callAsTeacher(muteSpeaker, { studentId: student.id });

  await assertRejectsWithReason(publishAs(student, { streamName, access: speaker.access }), 'stream-not-ready');
  await assert.doesNotReject(speaker.waitForStatus(isDisconnected));
});

test('an unenrolled user cannot watch with the token of their own class', async () => {
  const { teacher, session, publishAs } = await createStreamedClass();
  await publishAs(teacher);
  const otherClass = await createStreamedClass();

  const access = { ...(await otherClass.getAccess(otherClass.student)), roomId: session.roomId };

  await assert.rejects(subscribeOnce(access), UNAUTHORIZED);
});

test("a teacher's token does not open the control API", async () => {
  const { teacher, getAccess } = await createStreamedClass();
  const headers = { authorization: `Bearer ${(await getAccess(teacher)).token}` };

  const response = await fetch(`${mediaMtx.settings.apiUrl}/v3/config/paths/list`, { headers });

  assert.equal(response.status, 401);
});

test('removing a student disconnects only that student', async () => {
  const { teacher, student, batch, publishAs, watchAs, callAsTeacher } = await createStreamedClass();
  await publishAs(teacher, { hasVideo: false });
  const removedViewer = await watchAs(student);
  const otherViewer = await watchAs(await createEnrolledStudent(db, batch));

  await callAsTeacher(removeClassStudent, { studentId: student.id });

  await removedViewer.waitForStatus(isDisconnected);
  assert.equal((await otherViewer.getStatus()).state, 'connected');
});

test('ending the class disconnects everyone in it, and nobody in another class', async () => {
  const { teacher, student, allowStudent, publishAs, watchAs, endClass } = await createStreamedClass();
  const otherClass = await createStreamedClass();
  const otherPublisher = await otherClass.publishAs(otherClass.teacher, { hasVideo: false });
  const streamName = await allowStudent(student);
  const connections = [
    await publishAs(teacher),
    await publishAs(student, { streamName }),
    await watchAs(student),
    await watchAs(teacher, { streamName, isAudioOnly: true }),
  ];

  await endClass();

  await Promise.all(connections.map((connection) => connection.waitForStatus(isDisconnected)));
  assert.equal((await otherPublisher.getStatus()).state, 'connected');
});

test('a stopped media server is reported as unreachable', async (testContext) => {
  const { teacher, student, getAccess } = await createStreamedClass();
  testContext.after(mediaMtx.startProcess);

  await mediaMtx.killProcess();

  await assertRejectsWithReason(getAccess(teacher), 'room-unreachable');
  await assertRejectsWithReason(subscribeOnce(await getAccess(student)), 'room-unreachable');
});

test('a class continues after the media server restarts', async () => {
  const { teacher, student, publishAs, watchAs } = await createStreamedClass();
  await publishAs(teacher, { hasVideo: false });

  await mediaMtx.killProcess();
  await mediaMtx.startProcess();

  await publishAs(teacher);
  const viewer = await watchAs(student);
  assert.equal((await viewer.waitForStatus(hasFrames)).state, 'connected');
});
