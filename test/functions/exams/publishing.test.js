import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putSeedFile } from '../../../dev/seed/mediaFiles.js';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { buildMediaPath } from '../../../functions/domain/mediaPaths.js';
import { previewFormulas } from '../../../functions/features/exams/authoring/formulas.js';
import { extendTest, publishTest, unpublishTest } from '../../../functions/features/exams/authoring/publishing.js';
import { parseQuestions } from '../../../functions/features/exams/authoring/questionImport.js';
import { copyTestFiles } from '../../../functions/features/exams/authoring/testFiles.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { buildQuestions } from '../../support/examFactories.js';
import {
  createBatch,
  createBatchWithMembers,
  createDocument,
  createUser,
  generateTestId,
} from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const NOW = new Date('2027-01-09T10:00:00Z');

function addHours(hourCount) {
  return new Date(NOW.getTime() + hourCount * HOUR_MS);
}

/** `callHandler(handler, changes, contextFields)` sends a valid test, with `changes`, as the batch's teacher. */
async function createFixture() {
  const [teacher, colleague] = await Promise.all([createUser(db, 'teacher'), createUser(db, 'teacher')]);
  const batch = await createBatch(db, { teachers: [teacher, colleague] });
  const testId = generateTestId();
  const input = {
    testId,
    batchId: batch.id,
    title: 'Weekly Test',
    startAt: NOW,
    endAt: addHours(3),
    durationMin: 60,
    solutionsDelayMin: 30,
    mode: 'questions',
    paperPath: null,
    questions: buildQuestions(3),
  };
  const callHandler = (handler, changes, contextFields) =>
    handler(createContext({ caller: teacher, now: NOW, ...contextFields }), { ...input, ...changes });
  return { teacher, colleague, testId, callHandler };
}

async function createStartedFixture() {
  const fixture = await createFixture();
  await fixture.callHandler(publishTest);
  await db.doc(`tests/${fixture.testId}`).update({ hasAttempts: true });
  return fixture;
}

async function uploadPaper(author, testId) {
  const path = buildMediaPath({ authorId: author.id, scope: 'question', parentId: testId, fileName: 'paper.pdf' });
  await putSeedFile(createContext(), { path, contentType: 'application/pdf', bytes: Buffer.from('%PDF-1.4') });
  return path;
}

async function listStoredLatex(parentPath) {
  const chunks = await listDocuments(db.collection(`${parentPath}/formulas`));
  return chunks.flatMap(({ formulas }) => formulas.map(({ latex }) => latex));
}

test('publishes a test with its totals and its ranking and solution times', async () => {
  const { testId, callHandler } = await createFixture();

  await callHandler(publishTest);

  const { published, questionCount, maxScore, rankDueAt, solutionsReleaseAt } = await getDocument(db, 'tests', testId);
  assert.deepEqual(
    [published, questionCount, maxScore, rankDueAt, solutionsReleaseAt],
    [true, 3, 12, addHours(3), addHours(3.5)],
  );
});

test('keeps the key, the solution and its formulas out of the question documents', async () => {
  const { testId, callHandler } = await createFixture();

  await callHandler(publishTest, { questions: buildQuestions(1, { text: 'Find $x$', solution: '$x = 7$' }) });

  const [question] = (await getDocument(db, 'testQuestions', testId)).questions;
  assert.deepEqual([question.correct, question.solution], [undefined, undefined]);
  assert.deepEqual(await listStoredLatex(`testQuestions/${testId}`), ['x']);
  assert.deepEqual(await listStoredLatex(`answerKeys/${testId}`), ['x = 7']);
});

test('stores the formulas of 300 questions, which exceed one document', async () => {
  const { testId, callHandler } = await createFixture();
  const questions = buildQuestions(300).map((question, index) => ({
    ...question,
    text: `$\\int_0^{${index}} \\frac{\\sin x}{x^2}\\,dx$`,
  }));

  await callHandler(publishTest, { questions });

  assert.equal((await listStoredLatex(`testQuestions/${testId}`)).length, 300);
});

test('removes the earlier formulas when a test is published again', async () => {
  const { testId, callHandler } = await createFixture();
  await callHandler(publishTest, { questions: buildQuestions(1, { text: '$x$' }) });

  await callHandler(publishTest, {}, { now: addHours(1) });

  assert.deepEqual(await listStoredLatex(`testQuestions/${testId}`), []);
});

test('keeps publishedAt when a test is published again', async () => {
  const { testId, callHandler } = await createFixture();
  await callHandler(publishTest);

  await callHandler(publishTest, {}, { now: addHours(1) });

  assert.deepEqual((await getDocument(db, 'tests', testId)).publishedAt, NOW);
});

test("removes the caller's draft of the test", async () => {
  const { teacher, testId, callHandler } = await createFixture();
  await createDocument(db, `users/${teacher.id}/testDrafts`, { id: testId, content: '{}' });

  await callHandler(publishTest);

  assert.equal(await getDocument(db, `users/${teacher.id}/testDrafts`, testId), null);
});

test('names the question that has an invalid formula', async () => {
  const { callHandler } = await createFixture();
  const [first, second] = buildQuestions(2);

  const publishPromise = callHandler(publishTest, { questions: [first, { ...second, solution: '$\\frac{1$' }] });

  await assert.rejects(publishPromise, { details: { reason: 'invalid-formula', questionNumber: 2 } });
});

const REJECTED_CHANGES = {
  'a question without a key': [{ questions: buildQuestions(1, { correct: '' }) }, 'invalid-input'],
  'repeated question ids': [{ questions: buildQuestions(2, { id: 'q1' }) }, 'invalid-input'],
  '301 questions': [{ questions: buildQuestions(301) }, 'invalid-input'],
  'paper mode without a PDF': [{ mode: 'paper' }, 'invalid-input'],
  'a window shorter than the duration': [{ durationMin: 181 }, 'invalid-input'],
  'a closing time in the past': [{ startAt: addHours(-3), endAt: addHours(-1) }, 'closing-time-passed'],
  'more text than a document holds': [
    { questions: buildQuestions(300, { text: 'x'.repeat(4000) }) },
    'paper-too-large',
  ],
};
for (const [caseName, [changes, expectedReason]] of Object.entries(REJECTED_CHANGES)) {
  test(`rejects ${caseName}`, async () => {
    const { callHandler } = await createFixture();

    await assertRejectsWithReason(callHandler(publishTest, changes), expectedReason);
  });
}

for (const handler of [publishTest, extendTest, unpublishTest]) {
  test(`${handler.name} denies the teacher of another batch`, async () => {
    const { callHandler } = await createFixture();
    const { teacher, batch } = await createBatchWithMembers(db);
    await callHandler(publishTest);

    await assertRejectsWithReason(
      callHandler(handler, { batchId: batch.id }, { caller: teacher }),
      'permission-denied',
    );
  });
}

for (const handler of [publishTest, previewFormulas, parseQuestions]) {
  test(`${handler.name} denies a student`, async () => {
    const { callHandler } = await createFixture();
    const input = { latexSources: ['x'], source: { text: '1. x' }, marks: 4, negative: 1 };

    await assertRejectsWithReason(
      callHandler(handler, input, { caller: await createUser(db, 'student') }),
      'permission-denied',
    );
  });
}

for (const handler of [publishTest, unpublishTest]) {
  test(`${handler.name} is refused after the first attempt`, async () => {
    const { callHandler } = await createStartedFixture();

    await assertRejectsWithReason(callHandler(handler), 'test-has-attempts');
  });
}

test("extending a started test moves its ranking and its key's release, but not its duration", async () => {
  const { testId, callHandler } = await createStartedFixture();

  await callHandler(extendTest, { endAt: addHours(5), durationMin: 90 });

  const { rankDueAt, durationMin } = await getDocument(db, 'tests', testId);
  const { solutionsReleaseAt } = await getDocument(db, 'answerKeys', testId);
  assert.deepEqual([rankDueAt, solutionsReleaseAt, durationMin], [addHours(5), addHours(5.5), 60]);
});

test('refuses to close a started test earlier', async () => {
  const { callHandler } = await createStartedFixture();

  await assertRejectsWithReason(callHandler(extendTest, { endAt: addHours(2) }), 'closing-time-earlier');
});

test('refuses to reopen a test that has ended', async () => {
  const { callHandler } = await createStartedFixture();

  await assertRejectsWithReason(
    callHandler(extendTest, { endAt: addHours(9) }, { now: addHours(4) }),
    'test-already-ended',
  );
});

test('unpublishing removes every document of the test', async () => {
  const { callHandler } = await createFixture();
  await callHandler(publishTest, { questions: buildQuestions(1, { text: '$x$', solution: '$y$' }) });

  await callHandler(unpublishTest);

  assert.deepEqual((await db.listCollections()).map(({ id }) => id).sort(), ['batches', 'courses', 'users']);
});

test('lets a colleague publish again with the PDF that the author uploaded', async () => {
  const { teacher, colleague, testId, callHandler } = await createFixture();
  const paperFields = { mode: 'paper', paperPath: await uploadPaper(teacher, testId) };
  await callHandler(publishTest, paperFields);

  await callHandler(publishTest, { ...paperFields, title: 'Renamed' }, { caller: colleague });

  const { title, mode, authorId } = await getDocument(db, 'tests', testId);
  assert.deepEqual([title, mode, authorId], ['Renamed', 'paper', teacher.id]);
});

test('rejects a file that was uploaded for another test', async () => {
  const { teacher, callHandler } = await createFixture();
  const paperPath = await uploadPaper(teacher, generateTestId());

  await assertRejectsWithReason(callHandler(publishTest, { mode: 'paper', paperPath }), 'permission-denied');
});

test("a duplicate can be published with the copy of a colleague's file", async () => {
  const { teacher, colleague, testId, callHandler } = await createFixture();
  const paperPath = await uploadPaper(teacher, testId);
  const targetTestId = generateTestId();
  await callHandler(publishTest, { mode: 'paper', paperPath });

  const { copiedPaths } = await callHandler(
    copyTestFiles,
    { sourceTestId: testId, targetTestId, paths: [paperPath] },
    { caller: colleague },
  );
  await callHandler(
    publishTest,
    { testId: targetTestId, mode: 'paper', paperPath: copiedPaths[paperPath] },
    { caller: colleague },
  );

  assert.equal(
    (await getDocument(db, 'testQuestions', targetTestId)).paperPath,
    `users/${colleague.id}/question/${targetTestId}/paper.pdf`,
  );
});

test("refuses to copy a file of another teacher's draft", async () => {
  const { colleague, testId, callHandler } = await createFixture();
  const input = { sourceTestId: testId, targetTestId: generateTestId(), paths: [await uploadPaper(colleague, testId)] };

  await assertRejectsWithReason(callHandler(copyTestFiles, input), 'permission-denied');
});
