import { HOUR_MS } from '../../functions/domain/durations.js';
import { buildMediaPath } from '../../functions/domain/mediaPaths.js';
import { parseQuestionText } from '../../functions/parsers/questions.js';
import { buildBlankQuestion, listImportedQuestions } from '../../src/features/exams/authoring/draftEdits.js';
import { serializeValue } from '../../src/utils/serialization.js';
import { buildSeedPdf, putSeedFile } from './mediaFiles.js';
import { writeDocuments } from './support.js';

const TEACHER_ID = 'teacher-ravi';

/** The last question has no answer, so the editor shows a validation error. */
export const DRAFT_PAPER_TEXT = String.raw`Revision Test
Section: Physics
Q1. A block of mass $m$ on a spring of constant $k$ has period $T$. What is the period for a mass of $4m$?
(a) $\frac{T}{2}$  (b) $T$  (c) $\sqrt{2}\,T$  (d) $2T$
Ans: (d)
Topic: Oscillations
Sol: $T' = 2\pi\sqrt{\frac{4m}{k}} = 2 \times 2\pi\sqrt{\frac{m}{k}} = 2T$

Section: Chemistry
Q2. How many moles of $\ce{O2}$ form when 4 mol of $\ce{KClO3}$ decompose by $\ce{2KClO3 ->[\Delta][MnO2] 2KCl + 3O2}$?
Ans: 6
Topic: Mole concept

Section: Maths
Q3. Let $A = \begin{pmatrix} 1 & 2 & 0 \\ 0 & 3 & 1 \\ 0 & 0 & 2 \end{pmatrix}$. Which of these are true?
(a) $|A| = 6$  (b) $A$ is singular  (c) $|2A| = 48$  (d) $A^T = A$
Ans: a, c
Topic: Matrices

Q4. Evaluate $$\int_0^{\pi/2} \sin^2 x\,dx$$
(a) $\pi$  (b) $\frac{\pi}{2}$  (c) $\frac{\pi}{4}$  (d) $1$`;

const PDF_QUESTIONS = [
  ['Which mirror always forms a diminished image?', 'Plane', 'Convex', 'Concave', 'None'],
  ['The SI unit of the power of a lens is the', 'watt', 'metre', 'dioptre', 'lux'],
  ['A mirror of radius 30 cm has a focal length of', '15 cm', '30 cm', '60 cm', '10 cm'],
  ['Light travels fastest in', 'water', 'glass', 'diamond', 'vacuum'],
  ['The magnification of a plane mirror is', '0', '+1', '-1', '+2'],
  ['A lens of focal length +50 cm has a power of', '+2 D', '+0.5 D', '-2 D', '+5 D'],
];
const PDF_PARTIAL_KEY = ['1', '2', '0', '3'];

async function buildPaperDraft(context) {
  const id = 'draft-foundation-light';
  const title = 'Light: Chapter Test';
  const paperPath = buildMediaPath({ authorId: TEACHER_ID, scope: 'question', parentId: id, fileName: 'paper.pdf' });
  const lines = PDF_QUESTIONS.flatMap(([text, ...options], questionIndex) => [
    `${questionIndex + 1}. ${text}`,
    options.map((option, optionIndex) => `(${'ABCD'[optionIndex]}) ${option}`).join('    '),
  ]);
  await putSeedFile(context, {
    path: paperPath,
    contentType: 'application/pdf',
    bytes: await buildSeedPdf({ title, pages: [lines] }),
  });

  const questions = PDF_QUESTIONS.map((_, index) => ({
    ...buildBlankQuestion(`q${index + 1}`),
    correct: PDF_PARTIAL_KEY[index] ?? '',
  }));
  return { id, batchId: 'batch-foundation', title, mode: 'paper', paperPath, questions };
}

export async function seedTestDrafts(context) {
  const typedDraft = {
    id: 'draft-jee-revision',
    batchId: 'batch-jee',
    title: 'Revision Test',
    mode: 'questions',
    paperPath: null,
    questions: listImportedQuestions(parseQuestionText(DRAFT_PAPER_TEXT)),
  };
  const documents = [typedDraft, await buildPaperDraft(context)].map((draft, draftIndex) => {
    const editedAt = new Date(context.now - (draftIndex + 2) * HOUR_MS);
    return {
      id: draft.id,
      batchId: draft.batchId,
      content: serializeValue({ ...draft, editedAt }),
      updatedAt: editedAt,
    };
  });
  await writeDocuments(context.db, `users/${TEACHER_ID}/testDrafts`, documents);
}
