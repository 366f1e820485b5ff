import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReferences, writeInBatches } from '../../../functions/runtime/documents.js';
import { createContext, db, projectId } from '../functions.js';
import { readDatabase, restoreDatabase } from './databaseSnapshot.js';
import { commitUnlessCrashed, runUntilCrash } from './processCrash.js';

// A UUID or an automatic Firestore id.
const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?<![A-Za-z\d-])[A-Za-z\d]{20}(?![A-Za-z\d-]|":)/g;

function sortKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
}

/** Returns one sorted line per document. An id that `initialDocuments` lacks is random, so it is masked. */
function describeDocuments(documents, initialDocuments) {
  const initialIds = new Set(JSON.stringify(initialDocuments).match(ID_PATTERN));
  return documents
    .map(({ path, fields }) => `${path} ${JSON.stringify(fields, sortKeys)}`)
    .map((line) => line.replace(ID_PATTERN, (id) => (initialIds.has(id) ? id : '<id>')))
    .sort();
}

/** Adds each push to the Set `shownPushes`. As on a phone, a repeated notification id replaces the earlier push. */
function createPushRecorder(shownPushes) {
  async function recordPush({ tokens, message }) {
    tokens.forEach((token) => shownPushes.add(`push ${token} ${message.data.notificationId}`));
    return { invalidTokens: [] };
  }
  return { sendPush: (push) => commitUnlessCrashed(() => recordPush(push)) };
}

async function registerPushTokens() {
  await writeInBatches(db, await listReferences(db.collection('users')), (writeBatch, reference) =>
    writeBatch.update(reference, { pushId: reference.id, pushPlatform: 'android' }),
  );
}

/**
 * Declares a test that crashes a task before each of its commits and pushes in turn, runs it again, and compares the
 * whole database and the pushes with one clean run. `createTask(context)` writes the documents and resolves to the task.
 */
export function testInterruption(taskName, createTask) {
  test(`${taskName} has the result of a clean run after a crash at any commit`, async ({ mock }) => {
    const shownPushes = new Set();
    const runTask = await createTask(createContext({ pushSender: createPushRecorder(shownPushes) }));
    await registerPushTokens();
    const initialDocuments = await readDatabase(projectId);
    const readState = async () => [
      ...describeDocuments(await readDatabase(projectId), initialDocuments),
      ...[...shownPushes].sort(),
    ];
    await runTask();
    const expectedState = await readState();
    assert.notDeepEqual(expectedState, describeDocuments(initialDocuments, initialDocuments));

    // Jobs log each refused commit.
    mock.method(process.stderr, 'write', () => true);
    // The last iteration has no crash, so it checks a repeated complete run.
    for (let commitLimit = 0, hasCrashed = true; hasCrashed; commitLimit += 1) {
      await restoreDatabase(projectId, initialDocuments);
      shownPushes.clear();
      hasCrashed = await runUntilCrash(runTask, commitLimit);
      await runTask();

      assert.ok(hasCrashed || commitLimit > 0, 'runUntilCrash intercepted no commit');
      assert.deepEqual({ commitLimit, state: await readState() }, { commitLimit, state: expectedState });
    }
  });
}
