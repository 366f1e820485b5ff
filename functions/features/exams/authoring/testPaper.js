import { MINUTE_MS } from '../../../domain/durations.js';
import {
  DEFAULT_SOLUTIONS_DELAY_MIN,
  getTotalMarks,
  listQuestionTexts,
  QUESTION_DEFAULTS,
} from '../../../domain/testAuthoring.js';
import { countJsonBytes, createPaperSizeError, renderFormulaChunks } from './formulas.js';

const MAX_QUESTIONS_BYTES = 900_000;

function buildTestDocument({ id, paperPath, ...fields }, questions, now) {
  return {
    solutionsReleaseAt: new Date(fields.endAt.getTime() + DEFAULT_SOLUTIONS_DELAY_MIN * MINUTE_MS),
    mode: paperPath ? 'paper' : 'questions',
    published: true,
    publishedAt: now,
    hasAttempts: false,
    rankDueAt: fields.endAt,
    rankedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
    questionCount: questions.length,
    maxScore: getTotalMarks(questions),
    sections: [...new Set(questions.map(({ section }) => section).filter(Boolean))],
  };
}

async function buildDocumentsWithFormulas(path, fields, listTexts) {
  const byteCount = countJsonBytes(fields.questions);
  if (byteCount > MAX_QUESTIONS_BYTES) {
    throw createPaperSizeError(`questions of ${path} (${byteCount} bytes) exceeds ${MAX_QUESTIONS_BYTES} bytes`);
  }
  const chunks = await renderFormulaChunks(fields.questions, listTexts);
  return [[path, fields], ...chunks.map((formulas, chunkIndex) => [`${path}/formulas/${chunkIndex}`, { formulas }])];
}

/** Returns a Map from path to fields: the test, its questions without the key, the key, and their rendered formulas. */
export async function buildPaperDocuments({ test, questions: partialQuestions }, now) {
  const { id: testId, batchId, paperPath = null } = test;
  const questions = partialQuestions.map((question, questionIndex) => ({
    ...QUESTION_DEFAULTS,
    id: `q${questionIndex + 1}`,
    isBonus: false,
    ...question,
  }));
  const testDocument = buildTestDocument(test, questions, now);
  const paper = {
    batchId,
    paperPath,
    questions: questions.map(({ correct, solution, isBonus, ...visibleFields }) => visibleFields),
  };
  const answerKey = {
    batchId,
    solutionsReleaseAt: testDocument.solutionsReleaseAt,
    version: 1,
    questions: questions.map(({ text, imageUrl, options, ...keyFields }) => keyFields),
  };

  return new Map([
    [`tests/${testId}`, testDocument],
    ...(await buildDocumentsWithFormulas(`testQuestions/${testId}`, paper, listQuestionTexts)),
    ...(await buildDocumentsWithFormulas(`answerKeys/${testId}`, answerKey, ({ solution }) => [solution])),
  ]);
}

/** Replaces every stored document of a test with `documents`. An empty Map deletes the test. */
export async function replacePaperDocuments(db, transaction, testId, documents) {
  const storedPaths = [`tests/${testId}`];
  for (const parentPath of [`testQuestions/${testId}`, `answerKeys/${testId}`]) {
    const formulaChunks = await transaction.get(db.collection(`${parentPath}/formulas`).select());
    storedPaths.push(parentPath, ...formulaChunks.docs.map(({ ref }) => ref.path));
  }
  storedPaths.filter((path) => !documents.has(path)).forEach((path) => transaction.delete(db.doc(path)));
  documents.forEach((fields, path) => transaction.set(db.doc(path), fields));
}

/** Writes a published test without validation or authorization. Omitted question fields take `QUESTION_DEFAULTS`. */
export async function writeTestPaper({ db, now }, paper) {
  const documents = await buildPaperDocuments(paper, now);
  await db.runTransaction((transaction) => replacePaperDocuments(db, transaction, paper.test.id, documents));
  return { id: paper.test.id, ...documents.get(`tests/${paper.test.id}`) };
}
