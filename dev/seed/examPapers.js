import { splitIntoChunks } from '../../functions/domain/arrays.js';
import { buildMediaPath } from '../../functions/domain/mediaPaths.js';
import { QUESTION_DEFAULTS } from '../../functions/domain/testAuthoring.js';
import { writeTestPaper } from '../../functions/features/exams/authoring/testPaper.js';
import { buildSeedPdf, putSeedFile, readSeedAsset } from './mediaFiles.js';

const QUESTIONS_PER_SECTION = 4;

/** The open test takes the first questions of each bank. The other tests rotate through the rest. */
function selectSectionQuestions(bank, { isOpen, number }) {
  if (isOpen) {
    return bank.slice(0, QUESTIONS_PER_SECTION);
  }
  const pool = bank.slice(QUESTIONS_PER_SECTION);
  return Array.from({ length: QUESTIONS_PER_SECTION }, (_, offset) => pool[(3 * number + offset) % pool.length]);
}

async function putQuestionFile(context, test, { fileName, ...file }) {
  const path = buildMediaPath({ authorId: test.authorId, scope: 'question', parentId: test.id, fileName });
  await putSeedFile(context, { path, ...file });
  return path;
}

async function attachFigure(context, test, { figureName, ...question }) {
  if (!figureName) {
    return question;
  }
  const bytes = await readSeedAsset(figureName);
  return {
    ...question,
    imageUrl: await putQuestionFile(context, test, { fileName: figureName, contentType: 'image/png', bytes }),
  };
}

async function convertToPaperMode(context, test, questions) {
  const printedQuestions = questions.map(({ text, options }, questionIndex) => [
    `${questionIndex + 1}. ${text}`,
    options.map((option, optionIndex) => `    (${'ABCD'[optionIndex]}) ${option}`).join(''),
    '',
  ]);
  const pages = splitIntoChunks(printedQuestions, QUESTIONS_PER_SECTION).map((chunk) => chunk.flat());
  const bytes = await buildSeedPdf({ title: test.title, pages });
  const paperPath = await putQuestionFile(context, test, {
    fileName: 'paper.pdf',
    contentType: 'application/pdf',
    bytes,
  });

  return {
    test: { ...test, paperPath },
    questions: questions.map((question) => ({ ...question, text: '', options: question.options.map(() => '') })),
  };
}

/** Publishes `test` with questions from `banksBySection`. Returns `{ test, questions }`. */
export async function publishSeedTest(context, { test, banksBySection, number, isOpen, isPaperMode }) {
  const selectedQuestions = Object.entries(banksBySection)
    .flatMap(([section, bank]) =>
      selectSectionQuestions(bank, { isOpen, number }).map((question) => ({ ...question, section })),
    )
    .map((question, questionIndex) => ({ ...QUESTION_DEFAULTS, ...question, id: `q${questionIndex + 1}` }));
  const questions = await Promise.all(selectedQuestions.map((question) => attachFigure(context, test, question)));
  const paper = isPaperMode ? await convertToPaperMode(context, test, questions) : { test, questions };

  return { test: await writeTestPaper(context, paper), questions };
}
