import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOptions, startNewTest, submitTest } from '../support/app/testRunner.js';
import { chooseOutcome, tapControl, tapControls } from '../support/app/userActions.js';
import { buildQuestions } from '../support/examFactories.js';

// React Native's Jest preset defines performance.now as a mock of Date.now.
afterEach(() => {
  performance.now.mockImplementation(Date.now);
});

function advanceMonotonicClock(durationMs) {
  performance.now.mockImplementation(() => Date.now() + durationMs);
}

test('a killed app resumes offline at the same question with its answer and time', async () => {
  await startNewTest();
  await chooseOutcome('network', 'offline');
  await chooseOptions(['Venus', 'Mars']);

  await renderApp();
  await tapControl('Your timer is running');

  expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mars' })).toBeChecked();
  expect(screen.getByLabelText(/^Time left: (30:00|2[89]:\d\d)$/)).toBeOnTheScreen();
});

test('a test whose time runs out offline is scored on reconnect', async () => {
  await startNewTest();
  await chooseOutcome('network', 'offline');
  await chooseOptions(['Venus', 'Venus', 'Mars']);

  advanceMonotonicClock(HOUR_MS);
  await screen.findByText('Saved, waiting to upload');
  await chooseOutcome('network', 'online');

  expect(await screen.findByLabelText('Score 7 out of 12')).toBeOnTheScreen();
});

test("the app's keypad enters −2.5", async () => {
  await startNewTest({ questions: buildQuestions(1, { type: 'numeric', options: [], correct: '-2.5' }) });

  await tapControls('Minus sign', '2', 'Decimal point', '5');
  await submitTest();

  expect(await screen.findByLabelText('Score 4 out of 4')).toBeOnTheScreen();
});

test('the palette shows the five states', async () => {
  await startNewTest({ questions: buildQuestions(5) });

  await tapControls(
    'Venus',
    'Next',
    'Mars',
    'Clear answer',
    'Next',
    'Mark for review',
    'Next',
    'Earth',
    'Mark for review',
    'All questions',
  );

  ['answered', 'not answered', 'marked', 'answered, marked', 'not visited'].forEach((state, questionIndex) => {
    expect(screen.getByLabelText(`Question ${questionIndex + 1}, ${state}`)).toBeOnTheScreen();
  });
});

test('a swipe to the left shows the next question', async () => {
  await startNewTest();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('question-swipe'), [{ state: State.END, translationX: -120 }]),
  );

  expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
});

test('a timer tick does not render the question again', async () => {
  await startNewTest();
  const getHeadingProps = () => screen.getByText('Question 1 of 3').props;
  const headingProps = getHeadingProps();

  advanceMonotonicClock(HOUR_MS / 6);
  await screen.findByLabelText(/^Time left: 1\d:\d\d$/);

  expect(getHeadingProps() === headingProps).toBe(true);
});

test('a paper-mode test is answered on the grid', async () => {
  await startNewTest({
    paperPath: 'users/teacher/question/exam/paper.pdf',
    questions: buildQuestions(3, { text: '', options: ['', '', '', ''] }),
  });

  await tapControls('Answer sheet', 'Question 1, option B', 'Question 3, option B');
  await submitTest();

  expect(await screen.findByLabelText('Score 8 out of 12')).toBeOnTheScreen();
});

test('a rejected submission says why and shows the kept answers', async () => {
  const { batch, student } = await startNewTest({ questions: buildQuestions(1) });
  await tapControl('Venus');
  await db.doc(`enrolments/${batch.id}_${student.id}`).update({ status: 'suspended' });

  await submitTest();

  expect(await screen.findByText('You need an active enrolment in this batch.')).toBeOnTheScreen();
  expect(await screen.findByText('1: B')).toBeOnTheScreen();
});
