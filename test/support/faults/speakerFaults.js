// Students raise hands, restart and rejoin while the teacher allows and mutes them. Triggers run late, twice and out of order.
import { createFakeMediaServer } from '../../../dev/fakes/server/fakeMediaServer.js';
import { getLiveAccess } from '../../../functions/features/liveClasses/mediaAccess.js';
import * as speakers from '../../../functions/features/liveClasses/speakers.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers, createEnrolledStudent } from '../factories.js';
import { createSession } from '../liveClassFactories.js';
import { createClassPhone } from './classPhone.js';
import { connectCallables, createFaultyNetwork, ignoreExpectedError, retryUntilAnswered } from './faultyNetwork.js';
import { createRandom } from './random.js';

const STEP_COUNT = 12;
const SNAPSHOT_PROBABILITY = 0.75;

/** Resolves to the largest number of students who were speaking, or held a token that could publish, at one time. */
async function holdClass({ db, now }, handlers, { batch, teacher, students }, random) {
  const mediaServer = createFakeMediaServer();
  const context = { db, now, mediaServer };
  const network = createFaultyNetwork(random);
  const session = await createSession(db, { batch, teacher, status: 'live', startedAt: now });
  const sessionId = session.id;
  const handsById = new Map();
  const triggerEvents = [];
  let maxSpeakerCount = 0;

  const connectAs = (caller) => connectCallables({ sendRequest }, handlers, () => ({ ...context, caller }));
  const phones = students.map((student) =>
    createClassPhone({ db, session, student, sendRequest, callFunction: connectAs(student) }),
  );

  /** A token counts for as long as the media server accepts it, because a modified app would keep using it. */
  function countSpeakers() {
    const speakerPhones = phones.filter(
      ({ studentId, accessTokens }) =>
        handsById.get(studentId)?.state === 'speaking' || accessTokens.some(mediaServer.canPublish),
    );
    maxSpeakerCount = Math.max(maxSpeakerCount, speakerPhones.length);
  }

  async function queueTriggerEvents() {
    for (const after of await listDocuments(db.collection(`liveSessions/${sessionId}/handRaises`))) {
      const before = handsById.get(after.id) ?? null;
      if (before?.state !== after.state) {
        triggerEvents.push({ before, after, params: { sessionId } });
      }
      handsById.set(after.id, after);
    }
  }

  function sendRequest(request) {
    return network.sendRequest(async () => {
      const response = await request();
      await queueTriggerEvents();
      countSpeakers();
      return response;
    });
  }

  /** Each listener can lag by any number of steps, so a phone can see its hand and the session in either order. */
  async function deliverSnapshots() {
    const storedSession = await getDocument(db, 'liveSessions', sessionId);
    for (const phone of phones) {
      if (random.drawBoolean(SNAPSHOT_PROBABILITY)) {
        await phone.receiveSessionSnapshot(storedSession);
      }
      if (random.drawBoolean(SNAPSHOT_PROBABILITY)) {
        await phone.receiveHandSnapshot(handsById.get(phone.studentId));
      }
    }
    countSpeakers();
  }

  function callAsTeacher(name) {
    return connectAs(teacher)(name, { sessionId, studentId: random.drawItem(students).id }).catch(ignoreExpectedError);
  }

  const steps = [
    ...Array(5).fill(() => callAsTeacher('allowSpeaker')),
    () => callAsTeacher('muteSpeaker'),
    ...Array(4).fill(() => random.drawItem(phones).toggleHand().catch(ignoreExpectedError)),
    () => random.drawItem(phones).launchApp(),
    () => random.drawItem(phones).rejoinClass(),
    ...Array(2).fill(() => handlers.revokeSpeakerGrant(context, random.drawItem(triggerEvents))),
    network.deliverDelayedRequest,
  ];
  for (const phone of phones) {
    await retryUntilAnswered(phone.toggleHand);
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.drawItem(steps)();
    await deliverSnapshots();
  }
  await network.repairNetwork();
  return maxSpeakerCount;
}

/** Holds one class per seed and resolves to `[{ seed, multipleSpeakerCount }]`. `handlerOverrides` replaces handlers by name. */
export async function runSpeakerFaults(context, seeds, handlerOverrides = {}) {
  const { db } = context;
  const handlers = { ...speakers, getLiveAccess, ...handlerOverrides };
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const students = [student, await createEnrolledStudent(db, batch), await createEnrolledStudent(db, batch)];

  const results = [];
  for (const seed of seeds) {
    const maxSpeakerCount = await holdClass(context, handlers, { batch, teacher, students }, createRandom(seed));
    results.push({ seed, multipleSpeakerCount: Number(maxSpeakerCount > 1) });
  }
  return results;
}
