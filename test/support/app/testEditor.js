// Drives the test editor by taps and typing. The teacher must have exactly one batch, which is then preselected.
import { screen } from '@testing-library/react-native';
import { getOptionLetter } from '../../../src/features/exams/answerInput.js';
import { tapControl, typeText, waitForTextRemoval } from './userActions.js';

/** From the teacher's home screen, opens the editor on an empty draft. */
export async function startDraftFromConsole(title) {
  await tapControl('Console');
  await tapControl('Create test');
  await typeText('Test name', title);
  await waitForTextRemoval('Choose');
  await tapControl('Continue');
}

/** Fills in the open question form with a single-answer question that has four options. */
export async function fillQuestionForm({ text, options, correctIndex, marks = 4, negative = 1 }) {
  await typeText('Question', text);
  for (const [optionIndex, option] of options.entries()) {
    await typeText(`Option ${getOptionLetter(optionIndex)}`, option);
  }
  await tapControl(`${getOptionLetter(correctIndex)} is correct`);
  await typeText('Marks', String(marks));
  await typeText('Negative marks', String(negative));
}

/** From the editor of an empty draft, types `questions` and returns to the editor. */
export async function typeQuestions(questions) {
  await tapControl('Type a question');
  for (const [questionIndex, question] of questions.entries()) {
    await screen.findByRole('heading', { name: `Question ${questionIndex + 1}` });
    await fillQuestionForm(question);
    await tapControl(questionIndex < questions.length - 1 ? 'Add another' : 'Done');
  }
}

/** From the editor, publishes the draft with the suggested schedule, which opens it now. */
export async function publishOpenDraft() {
  await tapControl('Publish');
  await tapControl('Publish test');
  await screen.findByText('Test published');
}

export async function publishTestFromConsole({ title, questions }) {
  await startDraftFromConsole(title);
  await typeQuestions(questions);
  await publishOpenDraft();
}
