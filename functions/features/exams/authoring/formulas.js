import { HttpsError } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import { listLatexSources } from '../../../domain/richText.js';
import { MAX_FORMULAS_PER_REQUEST, MAX_QUESTION_TEXT_LENGTH } from '../../../domain/testAuthoring.js';
import { assertRole } from '../../../runtime/authorization.js';
import { parseInput } from '../../../runtime/input.js';

// Firestore allows 1 MiB per document and 10 MiB per commit. A commit holds the questions, the key and their formulas.
const MAX_CHUNK_BYTES = 400_000;
const MAX_CHUNK_COUNT = 9;

const previewSchema = v.object({
  latexSources: v.pipe(
    v.array(v.pipe(v.string(), v.maxLength(MAX_QUESTION_TEXT_LENGTH))),
    v.maxLength(MAX_FORMULAS_PER_REQUEST),
  ),
});

export function countJsonBytes(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

export function createPaperSizeError(message) {
  return new HttpsError('out-of-range', message, { reason: 'paper-too-large' });
}

async function renderFormula(latex) {
  const { typesetFormula } = await import('./typesetter.js');
  return typesetFormula(latex);
}

/** Renders the formulas in `listTexts(question)` of each question. Returns arrays that each fit in one document. */
export async function renderFormulaChunks(questions, listTexts) {
  const sourcesByQuestion = questions.map((question) => listLatexSources(listTexts(question)));
  const chunks = [];
  let freeBytes = 0;

  for (const latex of new Set(sourcesByQuestion.flat())) {
    const formula = await renderFormula(latex);
    if (!formula) {
      const questionNumber = sourcesByQuestion.findIndex((sources) => sources.includes(latex)) + 1;
      throw new HttpsError('invalid-argument', `Question ${questionNumber} has an invalid formula`, {
        reason: 'invalid-formula',
        questionNumber,
      });
    }
    const byteCount = countJsonBytes(formula);
    if (byteCount > freeBytes) {
      chunks.push([]);
      freeBytes = MAX_CHUNK_BYTES;
    }
    if (chunks.length > MAX_CHUNK_COUNT || byteCount > MAX_CHUNK_BYTES) {
      throw createPaperSizeError(`The formulas exceed ${MAX_CHUNK_COUNT} documents of ${MAX_CHUNK_BYTES} bytes`);
    }
    chunks.at(-1).push(formula);
    freeBytes -= byteCount;
  }
  return chunks;
}

/** Renders formulas for the editor. `formulas` has one entry per source, which is null for an invalid formula. */
export async function previewFormulas({ caller }, input) {
  const { latexSources } = parseInput(previewSchema, input);
  assertRole(caller, 'teacher');

  return { formulas: await Promise.all(latexSources.map(renderFormula)) };
}
