// An element keeps its props object until its parent renders again.
import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { enterClassAsStudent, waitForRoomDocument } from '../support/app/classroom.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { createTest } from '../support/examFactories.js';
import { createBatchWithMembers } from '../support/factories.js';
import { addMinutes, createLiveClass, createScheduledClass } from '../support/liveClassFactories.js';

const getRealTimeMs = Date.now;

afterEach(() => {
  Date.now = getRealTimeMs;
});

function advanceDeviceClock(minuteCount) {
  Date.now = () => getRealTimeMs() + minuteCount * MINUTE_MS;
}

async function waitForTick(timerPattern) {
  const initialText = (await screen.findByText(timerPattern)).props.children;
  await waitFor(() => expect(screen.getByText(timerPattern).props.children).not.toBe(initialText));
}

/** Resolves to whether the element with `text` rendered again while `runSteps` was pending. */
async function isRenderedDuring(text, runSteps) {
  const initialProps = screen.getByText(text).props;
  await runSteps();
  return screen.getByText(text).props !== initialProps;
}

async function openTestInstructions(testFields) {
  const { batch, student } = await createBatchWithMembers(db);
  const { id } = await createTest(db, { batch, ...testFields });
  await renderApp({ user: student, initialUrl: `/tests/${id}` });
  await screen.findByText(batch.name);
}

test('a tick of the class timer does not render the classroom again', async () => {
  const { session, student } = await createLiveClass(db);
  await enterClassAsStudent({ session, student });
  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: true });
  await waitForTick(/^1 attending/);
  await waitForTick(/^1 attending/);

  expect(await isRenderedDuring('Raise hand', () => waitForTick(/^1 attending/))).toBe(false);
});

test('a tick of the countdown does not render the waiting room again', async () => {
  const { session, student } = await createScheduledClass(db);
  await renderApp({ user: student, initialUrl: `/live/${session.id}` });
  await waitForTick(/^Starts in/);

  expect(await isRenderedDuring(session.title, () => waitForTick(/^Starts in/))).toBe(false);
});

test('a change of the time left does not render the test instructions again', async () => {
  await openTestInstructions({ endAt: addMinutes(new Date(), 20) });

  const isRendered = await isRenderedDuring('Questions', () => {
    advanceDeviceClock(10);
    return screen.findByText(/\b(9|10) min/);
  });

  expect(isRendered).toBe(false);
});

test('the instructions enable the start when the test opens', async () => {
  await openTestInstructions({ startAt: addMinutes(new Date(), 5) });

  advanceDeviceClock(6);

  expect(await screen.findByRole('button', { name: 'Start test', disabled: false })).toBeOnTheScreen();
});
