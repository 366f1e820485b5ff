// Requests go through the exported endpoints, so they include the wrapper's authentication.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { ENVIRONMENTS } from '../../../dev/environments.js';
import { createFakeServerServices } from '../../../dev/fakes/server/index.js';
import * as endpoints from '../../../functions/endpoints.js';
import { configureServices } from '../../../functions/runtime/context.js';
import {
  clearDatabase,
  readDatabase,
  readUpdateTimes,
  restoreDatabase,
} from '../../support/faults/databaseSnapshot.js';
import { projectId as fixtureProjectId } from '../../support/functions.js';
import { ALL_USERS, CALLABLE_REQUESTS } from './callableRequests.js';
import { createInstitute } from './institute.js';
import { listInvalidInputs } from './invalidInputs.js';

// `__endpoint` is the manifest from which the Firebase CLI deploys a function.
const CALLABLES = new Map(Object.entries(endpoints).filter(([, endpoint]) => endpoint.__endpoint.callableTrigger));
const DENIAL_REASONS = ['unauthenticated', 'permission-denied', 'not-enrolled'];
const INVALID_INPUT_REASONS = ['invalid-input', 'file-above-limit'];

// The fixture's project is emptied before each test. The endpoints use a copy, which a test restores if it writes.
const projectId = `${fixtureProjectId}-copy`;
const defaultApp = initializeApp({ projectId });
configureServices({ ...createFakeServerServices(ENVIRONMENTS.test), smsSender: { sendSms: async () => {} } });

let institute;
let instituteDocuments;

before(async () => {
  institute = await createInstitute();
  instituteDocuments = await readDatabase(fixtureProjectId);
  await restoreInstitute();
});

after(async () => {
  await clearDatabase(projectId);
  await deleteApp(defaultApp);
});

function restoreInstitute() {
  return restoreDatabase(projectId, instituteDocuments);
}

function getToken(personaName) {
  if (personaName === 'signedOut') {
    return null;
  }
  if (personaName === 'newUser') {
    return { uid: 'new-user', verifiedPhone: institute.unusedPhone };
  }
  return { uid: institute[personaName].id, role: institute[personaName].role, lastRevocationMs: 0 };
}

function callEndpoint(name, token, data) {
  return CALLABLES.get(name).run({ data, auth: token && { token }, rawRequest: new Headers() });
}

/** Sends each `{ description, token, input }`, and asserts that it fails with one of `reasons` and that none writes. */
async function assertRefused(name, requests, reasons) {
  const initialUpdateTimes = await readUpdateTimes(projectId);
  const unexpectedOutcomes = [];
  for (const { description, token, input } of requests) {
    const outcome = await callEndpoint(name, token, input).then(
      () => 'accepted',
      (error) => error.details?.reason ?? error.stack.slice(0, 500),
    );
    if (!reasons.includes(outcome)) {
      unexpectedOutcomes.push(`${description}: ${outcome}`);
    }
  }
  assert.deepEqual(unexpectedOutcomes, []);
  assert.deepEqual(await readUpdateTimes(projectId), initialUpdateTimes);
}

test('every callable has an entry in CALLABLE_REQUESTS', () => {
  assert.deepEqual(Object.keys(CALLABLE_REQUESTS).sort(), [...CALLABLES.keys()].sort());
});

test('readUpdateTimes detects the update of an existing document', async (testContext) => {
  testContext.after(restoreInstitute);
  const initialUpdateTimes = await readUpdateTimes(projectId);

  await callEndpoint('takeDoubt', getToken('teacher'), { doubtId: institute.doubt.id });

  assert.notDeepEqual(await readUpdateTimes(projectId), initialUpdateTimes);
});

for (const [name, [allowedPersonas, buildInput]] of Object.entries(CALLABLE_REQUESTS)) {
  const [senderName] = allowedPersonas;
  const deniedPersonas = ['signedOut', 'newUser', ...ALL_USERS].filter((persona) => !allowedPersonas.includes(persona));
  const getValidInput = () => JSON.parse(JSON.stringify(buildInput?.(institute) ?? {}));

  test(`${name} accepts a valid request from ${senderName}`, async (testContext) => {
    testContext.after(restoreInstitute);

    await assert.doesNotReject(async () => callEndpoint(name, getToken(senderName), getValidInput()));
  });

  if (deniedPersonas.length > 0) {
    test(`${name} denies every other role and user without a write`, () => {
      const input = getValidInput();
      const requests = deniedPersonas.map((persona) => ({ description: persona, token: getToken(persona), input }));
      return assertRefused(name, requests, DENIAL_REASONS);
    });
  }

  if (ALL_USERS.includes(senderName)) {
    test(`${name} denies a token that predates a role change, a revocation or a deletion request`, async (testContext) => {
      const { id, ...user } = institute[senderName];
      const userReference = getFirestore().doc(`users/${id}`);
      testContext.after(() => userReference.set(user));
      const otherRole = user.role === 'student' ? 'parent' : 'student';

      for (const changes of [
        { role: otherRole },
        { sessionsRevokedAt: new Date() },
        { deletionRequestedAt: new Date() },
      ]) {
        await userReference.set({ ...user, ...changes });
        const request = { description: Object.keys(changes)[0], token: getToken(senderName), input: getValidInput() };
        await assertRefused(name, [request], ['permission-denied']);
      }
    });
  }

  if (buildInput) {
    test(`${name} refuses wrong types and oversized values without a write`, () => {
      const token = getToken(senderName);
      const requests = listInvalidInputs(getValidInput()).map(([description, input]) => ({
        description,
        token,
        input,
      }));
      return assertRefused(name, requests, INVALID_INPUT_REASONS);
    });
  }
}

test("chooseProfile denies a ticket for another number's profile without a write", () => {
  const input = { ticket: institute.ticket, userId: institute.classmate.id };
  return assertRefused('chooseProfile', [{ description: 'classmate', token: null, input }], DENIAL_REASONS);
});
