import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, typeText } from '../support/app/userActions.js';
import { createBatchWithMembers } from '../support/factories.js';

async function denyCameraInNewDoubt() {
  await renderApp({ user: (await createBatchWithMembers(db)).student });
  await chooseOutcome('camera', 'denied');
  await tapControl('Doubts');
  await tapControl('Ask a doubt');
  await tapControl('Physics');
  await tapControl('Camera');
  await screen.findByText('Camera access is off');
}

test('a denied camera offers to open the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await denyCameraInNewDoubt();

  await tapControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('with the camera denied, a student sends a text doubt', async () => {
  await denyCameraInNewDoubt();

  await typeText('Your question', 'Why does friction do no work?');
  await tapControl('Send doubt');

  await screen.findByText('A teacher will reply here.');
  expect(screen.getByText('Why does friction do no work?')).toBeOnTheScreen();
});

test('with the camera denied, a student sends a photo from the gallery', async () => {
  await denyCameraInNewDoubt();

  await tapControl('Gallery');
  await screen.findByLabelText('Remove Photo 1');
  await tapControl('Send doubt');

  await screen.findByText('A teacher will reply here.');
  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});
