import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { buildQuestions, createAttempt, createAttemptDraft, createTest } from '../support/examFactories.js';
import { createBatchWithMembers } from '../support/factories.js';
import { db, getClientDb, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

const STAFF = ['teacher', 'admin'];
const MEMBERS = ['student', 'otherStudent', ...STAFF];
const KEY_PATHS = ['answerKeys/exam', 'answerKeys/exam/formulas/0', 'answerKeys/exam/statistics/questions'];

async function createStartedTest({ batch, student }, testFields, attemptFields) {
  const exam = await createTest(db, { id: 'exam', batch, ...testFields });
  await createAttempt(db, { test: exam, student, ...attemptFields });
  return { test: exam };
}

function testDocumentOfRunningTest(path, access) {
  async function buildDocument(fixture) {
    await createStartedTest(fixture);
    return { path: path.replace('STUDENT', fixture.student.id), fields: { batchId: fixture.batch.id } };
  }
  testServerOwnedDocument(`${path} during the test`, { ...access, buildDocument });
}

testDocumentOfRunningTest('tests/exam', { readers: MEMBERS });
testDocumentOfRunningTest('testResults/exam', { readers: MEMBERS });
testDocumentOfRunningTest('testQuestions/exam', { readers: ['student', ...STAFF], listers: [] });
testDocumentOfRunningTest('testQuestions/exam/formulas/0', {
  readers: ['student', ...STAFF],
  listers: ['student', ...STAFF],
});
testDocumentOfRunningTest('attempts/exam_STUDENT', {
  readers: ['student', 'suspendedStudent', 'linkedParent', ...STAFF],
});

for (const path of KEY_PATHS) {
  testDocumentOfRunningTest(path, { readers: STAFF, listers: path.includes('formulas') ? STAFF : [] });

  async function createEndedTest(fixture, releaseOffsetMs) {
    const testFields = {
      endAt: new Date(Date.now() - 2 * HOUR_MS),
      solutionsReleaseAt: new Date(Date.now() + releaseOffsetMs),
    };
    await createStartedTest(fixture, testFields, { submittedAt: testFields.endAt, rank: 1 });
    await db.doc(path).set({ batchId: fixture.batch.id }, { merge: true });
  }

  testAccess(`reading ${path} after solutionsReleaseAt`, {
    allowed: MEMBERS,
    createDocuments: (fixture) => createEndedTest(fixture, -HOUR_MS),
    sendRequest: (clientDb) => getDoc(doc(clientDb, path)),
  });

  test(`denies a ranked student reading ${path} between endAt and solutionsReleaseAt`, async () => {
    const fixture = await createBatchWithMembers(db);
    await createEndedTest(fixture, HOUR_MS);

    await assertFails(getDoc(doc(getClientDb(fixture.student), path)));
  });
}

testAccess('reading an unpublished test', {
  allowed: STAFF,
  createDocuments: ({ batch }) => createTest(db, { id: 'exam', batch, published: false }),
  sendRequest: (clientDb) => getDoc(doc(clientDb, 'tests/exam')),
});

testAccess('reading a missing test', {
  allowed: ['otherTeacher', ...STAFF],
  sendRequest: (clientDb) => getDoc(doc(clientDb, 'tests/exam')),
});

testAccess("listing a batch's published tests", {
  allowed: MEMBERS,
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'tests', { batchId: batch.id, published: true }),
});

testAccess("listing a test's attempts", {
  allowed: STAFF,
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'attempts', { batchId: batch.id, testId: 'exam' }),
});

testAccess("reading a student's missing attempt", {
  allowed: ['student', 'suspendedStudent', 'linkedParent', ...STAFF],
  createDocuments: ({ batch }) => createTest(db, { id: 'exam', batch }),
  sendRequest: (clientDb, { student }) => getDoc(doc(clientDb, `attempts/exam_${student.id}`)),
});

function getDraftReference(clientDb, student) {
  return doc(clientDb, `attemptDrafts/exam_${student.id}`);
}

function writeDraft(clientDb, student, fields) {
  const draft = {
    studentId: student.id,
    phoneId: 'phone',
    answers: { q1: '1' },
    changedAtMs: { q1: Date.now() },
    storedChangedAtMs: {},
    updatedAt: serverTimestamp(),
  };
  return setDoc(getDraftReference(clientDb, student), { ...draft, ...fields });
}

async function createStoredDraft(fixture) {
  await createAttemptDraft(db, { ...fixture, ...(await createStartedTest(fixture)), answers: { q1: '0' } });
}

async function writeOwnDraft({ draftFields, attemptFields }) {
  const fixture = await createBatchWithMembers(db);
  await createStartedTest(fixture, {}, attemptFields);
  return writeDraft(getClientDb(fixture.student), fixture.student, draftFields);
}

function buildQuestionMap(count, value) {
  return Object.fromEntries(buildQuestions(count).map(({ id }) => [id.padEnd(36, 'x'), value]));
}

testAccess('creating a draft', {
  allowed: ['student'],
  createDocuments: (fixture) => createStartedTest(fixture),
  sendRequest: (clientDb, { student }) => writeDraft(clientDb, student),
});

testAccess('updating a draft', {
  allowed: ['student'],
  createDocuments: createStoredDraft,
  sendRequest: (clientDb, { student, user }) => writeDraft(clientDb, student, { studentId: user?.id ?? student.id }),
});

testAccess('reading a draft', {
  allowed: ['student', 'suspendedStudent'],
  createDocuments: createStoredDraft,
  sendRequest: (clientDb, { student }) => getDoc(getDraftReference(clientDb, student)),
});

testAccess('deleting a draft', {
  allowed: [],
  createDocuments: createStoredDraft,
  sendRequest: (clientDb, { student }) => deleteDoc(getDraftReference(clientDb, student)),
});

testAccess('listing drafts', { allowed: [], sendRequest: (clientDb) => listWhere(clientDb, 'attemptDrafts') });

test('allows a draft with 300 answers', async () => {
  const draftFields = {
    answers: buildQuestionMap(300, '-1234567.12345'),
    changedAtMs: buildQuestionMap(300, Date.now()),
    storedChangedAtMs: buildQuestionMap(300, Date.now()),
  };

  await assertSucceeds(writeOwnDraft({ draftFields }));
});

test('denies a draft without a started attempt', async () => {
  const { student } = await createBatchWithMembers(db);

  await assertFails(writeDraft(getClientDb(student), student));
});

const DENIED_DRAFTS = {
  'after the deadline': { attemptFields: { deadline: new Date(Date.now() - HOUR_MS) } },
  'after the submission': { attemptFields: { submittedAt: new Date() } },
  'with 301 answers': { draftFields: { answers: buildQuestionMap(301, '1') } },
  'with an oversized answer': { draftFields: { answers: { q1: '1'.repeat(12_001) } } },
  'with answers that are not a map': { draftFields: { answers: ['1'] } },
  'with an oversized phoneId': { draftFields: { phoneId: 'x'.repeat(61) } },
  'with 301 stored change times': { draftFields: { storedChangedAtMs: buildQuestionMap(301, 0) } },
  'with a score': { draftFields: { score: 12 } },
  'with a client timestamp': { draftFields: { updatedAt: new Date(0) } },
  "with another student's id": { draftFields: { studentId: 'another-student' } },
};

for (const [description, options] of Object.entries(DENIED_DRAFTS)) {
  test(`denies a draft ${description}`, () => assertFails(writeOwnDraft(options)));
}
