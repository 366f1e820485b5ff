import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { ATTEMPT_KEY_PREFIX } from '../../src/features/exams/offline/attemptSession.js';
import { getDurableStorage } from '../../src/services/storage.js';
import { closeApp, renderApp } from '../support/app/renderApp.js';
import { startNewTest } from '../support/app/testRunner.js';
import { chooseOutcome, tapControl } from '../support/app/userActions.js';

const storeItem = AsyncStorage.setItem.getMockImplementation();

afterEach(() => {
  AsyncStorage.setItem.mockImplementation(storeItem);
});

function fillStorage() {
  AsyncStorage.setItem.mockImplementation((key, text) =>
    key.includes(':durable:') ? Promise.reject(new Error('database or disk is full')) : storeItem(key, text),
  );
}

/** An earlier wall time in the checkpoint is equivalent to a later wall clock, and leaves the SDK's clock alone. */
async function moveClockForwards({ student, test }, durationMs) {
  const storage = getDurableStorage(student.id);
  const record = await storage.getItem(ATTEMPT_KEY_PREFIX + test.id);
  record.checkpoint.wallTimeMs -= durationMs;
  await storage.setItem(ATTEMPT_KEY_PREFIX + test.id, record);
}

test('an answer shows as unsaved while the storage is full, until the phone is online', async () => {
  await startNewTest();
  await chooseOutcome('network', 'offline');
  fillStorage();

  await tapControl('Venus');
  await screen.findByText('1 answer isn’t saved');
  await chooseOutcome('network', 'online');

  expect(await screen.findByText(/Saved online only/)).toBeOnTheScreen();
});

test('a test that a clock jump ended offline continues on reconnect', async () => {
  const fixture = await startNewTest();
  await chooseOutcome('network', 'offline');
  await tapControl('Venus');
  await closeApp();
  await moveClockForwards(fixture, 5 * HOUR_MS);
  await renderApp();
  await tapControl(`${fixture.test.title} is waiting to upload`);
  await screen.findByText(/If that clock is wrong/);

  await chooseOutcome('network', 'online');

  expect(await screen.findByRole('radio', { name: 'Venus' })).toBeChecked();
});
