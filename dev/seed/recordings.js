import { buildClassRecording, markRecordingReady } from '../../functions/features/recordings/processing.js';
import { listDocuments } from '../../functions/runtime/documents.js';
import { SAMPLE_DURATION_SEC, storeSampleVideo } from '../fakes/server/fakeRecorder.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { getRelativeInstant, writeDocuments } from './support.js';

const RECORDED_CLASS_COUNT = 10;
// Indexed from the newest ended class of the JEE batch. Every other recording is ready.
const JEE_STATUS_BY_INDEX = { 0: 'processing', 5: 'failed' };
const WATCHED_RATIOS = [0.7, 1, 1];

const UPLOADS = [
  { id: 'recording-jee-method', batchId: 'batch-jee', title: 'How to solve any problem in five steps', dayOffset: -2 },
  { id: 'recording-neet-method', batchId: 'batch-neet', title: 'Solving NEET numericals quickly', dayOffset: -6 },
  {
    id: 'recording-foundation-method',
    batchId: 'batch-foundation',
    title: 'Writing a full-marks answer',
    dayOffset: -9,
  },
];

async function seedUpload(context, { id, dayOffset, ...fields }) {
  const teacher = getPerson('teacher-ravi');
  const recording = {
    ...fields,
    sessionId: null,
    teacherId: teacher.id,
    teacherName: teacher.name,
    subject: teacher.subject,
    status: 'ready',
    recordedAt: getRelativeInstant(context.now, dayOffset, '11:00'),
  };
  const file = await storeSampleVideo(context, { id, ...recording });
  await context.db.doc(`recordings/${id}`).set({ ...recording, ...file });
}

async function seedClassRecording(context, session, status = 'ready') {
  const { db, now } = context;
  const recording = { ...buildClassRecording(session, now), id: session.id, status };
  await writeDocuments(db, 'recordings', [recording]);
  if (status === 'ready') {
    await markRecordingReady(db, recording, await storeSampleVideo(context, recording));
  }
  return recording;
}

/** Returns the batch's class recordings, newest first. */
async function seedClassRecordings(context, batchId) {
  const sessions = await listDocuments(
    context.db
      .collection('liveSessions')
      .where('batchId', '==', batchId)
      .where('status', '==', 'ended')
      .orderBy('startAt'),
  );
  const statusByIndex = batchId === 'batch-jee' ? JEE_STATUS_BY_INDEX : {};
  const newestSessions = sessions.toReversed().slice(0, RECORDED_CLASS_COUNT);
  return Promise.all(
    newestSessions.map((session, index) => seedClassRecording(context, session, statusByIndex[index])),
  );
}

function buildPosition(recordingId, watchedRatio, now) {
  return {
    id: recordingId,
    recordingId,
    positionSec: watchedRatio * SAMPLE_DURATION_SEC,
    durationSec: SAMPLE_DURATION_SEC,
    watchedAtMs: now.getTime(),
    updatedAt: now,
  };
}

export async function seedRecordings(context) {
  const { db, now } = context;
  await Promise.all(UPLOADS.map((upload) => seedUpload(context, upload)));
  const recordings = (await Promise.all(BATCHES.map(({ id }) => seedClassRecordings(context, id)))).flat();

  const classPositions = recordings
    .filter(({ batchId, status }) => batchId === 'batch-jee' && status === 'ready')
    .slice(0, WATCHED_RATIOS.length)
    .map(({ id }, index) => buildPosition(id, WATCHED_RATIOS[index], now));
  await writeDocuments(db, 'users/student-ananya/playbackPositions', [
    buildPosition('recording-jee-method', 0.35, now),
    ...classPositions,
  ]);
}
