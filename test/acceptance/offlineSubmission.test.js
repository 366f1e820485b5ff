import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/renderApp.js';
import { chooseOptions, openTestAsStudent, startNewTest, submitTest } from '../support/app/testRunner.js';
import { chooseOutcome, waitForTextRemoval } from '../support/app/userActions.js';

async function submitInAirplaneMode() {
  const fixture = await startNewTest();
  await chooseOutcome('network', 'offline');
  await chooseOptions(['Venus', 'Venus', 'Mars']);
  await submitTest();
  await screen.findByText('Saved, waiting to upload');
  return fixture;
}

test('a test submitted in airplane mode is queued, and scored once back online', async () => {
  await submitInAirplaneMode();

  await chooseOutcome('network', 'online');

  expect(await screen.findByLabelText('Score 7 out of 12')).toBeOnTheScreen();
});

test('a queued test shows on Home after a restart and uploads from there', async () => {
  const fixture = await submitInAirplaneMode();
  const noticeText = `${fixture.test.title} is waiting to upload`;
  await renderApp();
  await screen.findByText(noticeText);

  await chooseOutcome('network', 'online');
  await waitForTextRemoval(noticeText);

  await openTestAsStudent(fixture);
  expect(await screen.findByLabelText('Score 7 out of 12')).toBeOnTheScreen();
});
