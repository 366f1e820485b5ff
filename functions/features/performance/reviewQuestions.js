import * as v from 'valibot';
import { listLatexSources } from '../../domain/richText.js';
import { idSchema } from '../../domain/schemas.js';
import { listQuestionTexts, MAX_QUESTION_COUNT } from '../../domain/testAuthoring.js';
import { assertActiveStudent, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

const requestSchema = v.object({
  testId: idSchema,
  questionIds: v.pipe(v.array(idSchema), v.maxLength(MAX_QUESTION_COUNT)),
});

/**
 * Returns `{ questions }` for the Mistake notebook, each with its key, solution and formulas.
 * The phone downloads only the student's mistakes instead of whole papers.
 */
export async function getReviewQuestions({ db, caller }, input) {
  const { testId, questionIds } = parseInput(requestSchema, input);
  // This document exists only after the solutions of a test that the caller submitted are released.
  const reviewCards = await getDocument(db, `users/${caller.id}/reviewCards`, testId);
  if (!reviewCards) {
    throw createPermissionError(`User ${caller.id} has no review cards for test ${testId}`);
  }
  await assertActiveStudent(db, caller, reviewCards.batchId);

  const [paper, answerKey, ...formulaChunks] = await Promise.all([
    getRequiredDocument(db, 'testQuestions', testId),
    getRequiredDocument(db, 'answerKeys', testId),
    listDocuments(db.collection(`testQuestions/${testId}/formulas`)),
    listDocuments(db.collection(`answerKeys/${testId}/formulas`)),
  ]);
  const formulas = formulaChunks.flat().flatMap((chunk) => chunk.formulas);
  const formulasByLatex = new Map(formulas.map((formula) => [formula.latex, formula]));

  const questions = paper.questions
    .map((question, questionIndex) => ({
      ...question,
      ...answerKey.questions[questionIndex],
      questionNumber: questionIndex + 1,
      paperPath: paper.paperPath,
      keyVersion: answerKey.version,
    }))
    .filter(({ id }) => questionIds.includes(id))
    .map((question) => ({
      ...question,
      formulas: listLatexSources([...listQuestionTexts(question), question.solution]).map((latex) =>
        formulasByLatex.get(latex),
      ),
    }));
  return { questions };
}
