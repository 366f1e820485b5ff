import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { publishTestFromConsole } from '../support/app/testEditor.js';
import { chooseOptions, startTestFromHome, submitTest } from '../support/app/testRunner.js';
import { OPTIONS } from '../support/examFactories.js';
import { createBatchWithMembers, makeUnique } from '../support/factories.js';

const QUESTIONS = [
  { text: 'Which planet is nearest to the Sun?', correctIndex: 0 },
  { text: 'Which planet is hottest?', correctIndex: 1 },
  { text: 'Which planet has two moons?', correctIndex: 3 },
].map((question) => ({ ...question, options: OPTIONS, marks: 4, negative: 1 }));

test("two right answers and one wrong answer in a teacher's new test score 7", async () => {
  const { teacher, student } = await createBatchWithMembers(db);
  const title = makeUnique('Planets');
  await renderApp({ user: teacher });
  await publishTestFromConsole({ title, questions: QUESTIONS });

  await renderApp({ user: student });
  await startTestFromHome(title);
  await chooseOptions(['Mercury', 'Venus', 'Earth']);
  await submitTest();

  expect(await screen.findByLabelText('Score 7 out of 12')).toBeOnTheScreen();
});
