import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { fillQuestionForm, publishOpenDraft, startDraftFromConsole, typeQuestions } from '../support/app/testEditor.js';
import { chooseOutcome, tapControl, typeText } from '../support/app/userActions.js';
import { createTest, OPTIONS } from '../support/examFactories.js';
import { createBatch, createBatchWithMembers } from '../support/factories.js';

const QUESTION = { text: 'Which planet is hottest?', options: OPTIONS, correctIndex: 1 };

async function startDraft() {
  const members = await createBatchWithMembers(db);
  const services = await renderApp({ user: members.teacher });
  await startDraftFromConsole('Weekly Test');
  return { ...members, services };
}

async function pastePaper(text) {
  await tapControl('Paste a paper');
  await typeText('Question paper', text);
  await tapControl('Check questions');
}

/** Resolves to the questions of the batch's only test, with their keys. */
async function getPublishedQuestions(batch) {
  const { docs } = await db.collection('tests').where('batchId', '==', batch.id).get();
  expect(docs).toHaveLength(1);
  const [paper, answerKey] = await db.getAll(db.doc(`testQuestions/${docs[0].id}`), db.doc(`answerKeys/${docs[0].id}`));
  return paper.get('questions').map((question, index) => ({ ...question, ...answerKey.get('questions')[index] }));
}

test('a teacher pastes and publishes a 75-question paper, and returns to the console', async () => {
  const { batch } = await startDraft();
  const questionTexts = Array.from(
    { length: 75 },
    (_, index) => `${index + 1}. Sum ${index}?\n(a) w (b) x (c) y (d) z\nAns: c`,
  );

  await pastePaper(questionTexts.join('\n'));
  await tapControl('Add 75 questions');
  await publishOpenDraft();

  expect(await getPublishedQuestions(batch)).toHaveLength(75);
  expect(await screen.findByText('Create test')).toBeOnTheScreen();
});

test('a pasted question without a key is reported with its line and completed in the editor', async () => {
  const { batch } = await startDraft();
  await pastePaper(readFileSync('test/fixtures/questions/key-at-end.txt', 'utf8'));
  await screen.findByText('Line 6 · Question 4');
  await tapControl('Add 4 questions');
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();

  await tapControl('Fix');
  await tapControl('A is correct');
  await tapControl('Done');
  await publishOpenDraft();

  expect((await getPublishedQuestions(batch)).map(({ correct }) => correct)).toEqual(['0', '2', '2', '0']);
});

test('a teacher imports a CSV file and sees its formulas drawn', async () => {
  const { services } = await startDraft();
  const base64 = readFileSync('test/fixtures/questions/question-bank.csv', 'base64');
  services.documents.pickFile.mockResolvedValue({ fileName: 'question-bank.csv', base64 });

  await tapControl('Import a file');
  await tapControl('Choose a file');

  expect(await screen.findByRole('img', { name: 'Solve 2x + 5 = 0.' })).toBeOnTheScreen();
});

test('a teacher types a numeric range and moves it before an earlier question', async () => {
  const { batch } = await startDraft();
  await tapControl('Type a question');
  await fillQuestionForm({ ...QUESTION, marks: 3, negative: 0.5 });
  await tapControl('Add another');
  await screen.findByRole('heading', { name: 'Question 2' });
  await tapControl('Number');
  await typeText('Question', 'Estimate g.');
  await typeText('Answer', '9.7');
  await typeText('Up to (optional)', '9.9');
  await tapControl('Done');

  await tapControl('Options for question 2');
  await tapControl('Move up');
  await publishOpenDraft();

  expect(await getPublishedQuestions(batch)).toMatchObject([
    { type: 'numeric', correct: '9.7..9.9', options: [], marks: 3, negative: 0.5 },
    { type: 'mcq', correct: '1', options: OPTIONS },
  ]);
});

test('a question is published with a figure, several correct options and partial marks', async () => {
  const { batch } = await startDraft();
  await tapControl('Type a question');
  await fillQuestionForm(QUESTION);

  await tapControl('Multi-correct');
  await tapControl('C is correct');
  await tapControl('Remove option D');
  await typeText('Partial marks (optional)', '1');
  await tapControl('Gallery');
  await screen.findByLabelText('Remove Photo 1');
  await tapControl('Done');
  await publishOpenDraft();

  expect(await getPublishedQuestions(batch)).toMatchObject([
    {
      correct: '1,2',
      options: OPTIONS.slice(0, 3),
      marksPerCorrectOption: 1,
      imageUrl: expect.stringContaining('/question/'),
    },
  ]);
});

test('a draft typed offline survives a restart and uploads on reconnect', async () => {
  const { teacher } = await startDraft();
  await chooseOutcome('network', 'offline');
  await typeQuestions([QUESTION]);

  await renderApp();
  await tapControl('Console');
  await tapControl('Create test');
  await tapControl('Weekly Test');
  await screen.findByText('Draft saved on this phone');
  await chooseOutcome('network', 'online');
  await screen.findByText('Draft saved');

  const { docs } = await db.collection(`users/${teacher.id}/testDrafts`).get();
  expect(docs[0].get('content')).toContain(QUESTION.text);
});

test('a teacher publishes a PDF paper with an answer-key grid', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  await renderApp({ user: teacher, initialUrl: `/test-editor?batchId=${batch.id}` });
  await typeText('Test name', 'Mock Paper');
  await tapControl('In a PDF');
  await typeText('Number of questions', '2');
  await tapControl('Continue');

  await tapControl('Document');
  await tapControl('Question 1, option B');
  await tapControl('Question 2, option D');
  await publishOpenDraft();

  expect(await getPublishedQuestions(batch)).toMatchObject([
    { text: '', correct: '1' },
    { text: '', correct: '3' },
  ]);
});

test('a teacher copies a started test to another batch', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const otherBatch = await createBatch(db, { teachers: [teacher] });
  const { id, questions } = await createTest(db, { batch, hasAttempts: true });
  await renderApp({ user: teacher, initialUrl: `/test-editor?testId=${id}` });

  await tapControl('More options');
  await tapControl('Copy to a batch');
  await tapControl(otherBatch.name);
  await publishOpenDraft();

  expect(await getPublishedQuestions(otherBatch)).toEqual(questions);
});

test('an unpublished test returns to the drafts', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const { id } = await createTest(db, { batch });
  await renderApp({ user: teacher, initialUrl: `/test-editor?testId=${id}` });

  await tapControl('More options');
  await tapControl('Unpublish');
  await tapControl('Unpublish');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeEnabled();
  expect((await db.doc(`tests/${id}`).get()).exists).toBe(false);
});

test('a change of marks for a range of questions shows in the preview', async () => {
  await startDraft();
  await pastePaper('1. One?\nAns: 1\n2. Two?\nAns: 2\nSol: Count them.');
  await tapControl('Add 2 questions');

  await tapControl('More options');
  await tapControl('Change several questions');
  await typeText('From question', '2');
  await typeText('Marks', '6');
  await tapControl('Apply');
  await screen.findByText('10 marks');
  await tapControl('Preview');
  await tapControl('Next');
  await tapControl('Show answer');

  expect(await screen.findByText('Count them.')).toBeOnTheScreen();
  expect(screen.getByText('+6')).toBeOnTheScreen();
});

test('a teacher delays the solutions of a started test', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const { id, endAt } = await createTest(db, { batch, hasAttempts: true });
  await renderApp({ user: teacher, initialUrl: `/test-editor?testId=${id}` });

  await tapControl('Change closing time');
  await tapControl('2 hours');
  await tapControl('Update test');
  await screen.findByText('Test updated');

  const answerKey = await db.doc(`answerKeys/${id}`).get();
  expect(answerKey.get('solutionsReleaseAt').toDate() - endAt).toBe(2 * HOUR_MS);
});
