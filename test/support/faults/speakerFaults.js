// Students raise and lower their hands while the teacher allows and mutes them. Triggers run late, twice and out of order.
import { createFakeMediaServer } from '../../../dev/fakes/server/fakeMediaServer.js';
import { getLiveAccess } from '../../../functions/features/liveClasses/mediaAccess.js';
import * as speakers from '../../../functions/features/liveClasses/speakers.js';
import { listDocuments } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers, createEnrolledStudent } from '../factories.js';
import { createHandRaise, createSession } from '../liveClassFactories.js';
import { createFaultyNetwork, ignoreExpectedError } from './faultyNetwork.js';
import { createRandom } from './random.js';

const STEP_COUNT = 8;

/** Resolves to the largest number of students who were speaking, or held a token that could publish, at one time. */
async function holdClass({ db, now }, handlers, { batch, teacher, students }, random) {
  const mediaServer = createFakeMediaServer();
  const context = { db, now, mediaServer };
  const network = createFaultyNetwork(random);
  const session = await createSession(db, { batch, teacher, status: 'live', startedAt: now });
  const sessionId = session.id;
  const triggerEvents = [];
  const grants = [];
  let hands = await Promise.all(students.map((student) => createHandRaise(db, { session, student })));
  let maxSpeakerCount = 0;

  /** Queues a trigger event for each changed hand. A new speaker requests a token and never stops using it. */
  async function observeHands() {
    const storedHands = await listDocuments(db.collection(`liveSessions/${sessionId}/handRaises`));
    const changes = hands.map((before) => ({ before, after: storedHands.find(({ id }) => id === before.id) }));
    hands = changes.map(({ after }) => after);

    for (const { before, after } of changes.filter((change) => change.before.state !== change.after.state)) {
      triggerEvents.push({ before, after, params: { sessionId } });
      if (after.state === 'speaking') {
        const caller = students.find(({ id }) => id === after.id);
        grants.push({ id: caller.id, access: await handlers.getLiveAccess({ ...context, caller }, { sessionId }) });
      }
    }
    const currentSpeakers = [
      ...hands.filter(({ state }) => state === 'speaking'),
      ...grants.filter(({ access }) => mediaServer.canPublish(access)),
    ];
    maxSpeakerCount = Math.max(maxSpeakerCount, new Set(currentSpeakers.map(({ id }) => id)).size);
  }

  function sendObservedRequest(request) {
    return network.sendRequest(() => request().then(observeHands)).catch(ignoreExpectedError);
  }

  function callAsTeacher(name) {
    const input = { sessionId, studentId: random.drawItem(students).id };
    return sendObservedRequest(() => handlers[name]({ ...context, caller: teacher }, input));
  }

  function writeHandState(state) {
    const student = random.drawItem(students);
    return sendObservedRequest(() => createHandRaise(db, { session, student }, { state }));
  }

  const steps = [
    ...Array(4).fill(() => callAsTeacher('allowSpeaker')),
    () => callAsTeacher('muteSpeaker'),
    ...Array(2).fill(() => writeHandState('raised')),
    () => writeHandState('lowered'),
    () => triggerEvents.length > 0 && handlers.revokeSpeakerGrant(context, random.drawItem(triggerEvents)),
    network.deliverDelayedRequest,
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.drawItem(steps)();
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
