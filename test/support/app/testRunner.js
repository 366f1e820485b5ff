import { screen } from '@testing-library/react-native';
import { createTest } from '../examFactories.js';
import { createBatchWithMembers } from '../factories.js';
import { db, renderApp } from './renderApp.js';
import { tapControl, tapControls } from './userActions.js';

/** From the student's home screen, starts the test and waits for its paper. */
export async function startTestFromHome(title) {
  await tapControl(title);
  await tapControl('Start test');
  await tapControl('Yes, start');
  await screen.findByLabelText('All questions');
}

/** Signs a new student in and starts a new test. Returns `{ teacher, batch, student, test }`. */
export async function startNewTest(testFields) {
  const members = await createBatchWithMembers(db);
  const test = await createTest(db, { batch: members.batch, ...testFields });
  await renderApp({ user: members.student });
  await startTestFromHome(test.title);
  return { ...members, test };
}

/** Chooses one option in each question, starting with the visible one. */
export async function chooseOptions(optionTexts) {
  for (const [questionIndex, optionText] of optionTexts.entries()) {
    if (questionIndex > 0) {
      await tapControl('Next');
    }
    await tapControl(optionText);
  }
}

/** Submits from the last question. */
export async function submitTest() {
  await tapControl('Submit test');
  await tapControl('Submit now');
}

/** Opens the test from the Tests tab. Without `student`, the app restarts with its stored sign-in. */
export async function openTestAsStudent({ student, batch, test }) {
  await renderApp({ user: student });
  await tapControls('Courses', batch.name, 'Tests', test.title);
}
