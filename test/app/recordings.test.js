import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { closeApp, db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, openDrawerLink, tapControl, typeText } from '../support/app/userActions.js';
import { createBatchWithMembers } from '../support/factories.js';
import { createClassRecording, createPlaybackPosition, createRecording } from '../support/recordingFactories.js';
import { storeFile } from '../support/storedFiles.js';

async function openRecordingsTab(user, batch) {
  await renderApp({ user });
  await (user.role === 'teacher' ? openDrawerLink('Batches') : tapControl('Courses'));
  await tapControl(batch.name);
  await tapControl('Recordings');
}

async function createStoredRecording() {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  const recording = await createRecording(db, { batch, teacher });
  await storeFile(recording.mediaUrl, 'video');
  return { teacher, batch, student, recording };
}

async function findPlayer() {
  return (await screen.findByTestId('video-view')).props.player;
}

async function openRecording({ student, batch, recording }) {
  await openRecordingsTab(student, batch);
  await tapControl(recording.title);
  return findPlayer();
}

function playUntil(player, currentTime) {
  return act(async () => player.emit('timeUpdate', { currentTime }));
}

function waitForServerPosition({ student, recording }, expectedSec) {
  const reference = db.doc(`users/${student.id}/playbackPositions/${recording.id}`);
  return waitFor(async () => expect((await reference.get()).get('positionSec')).toBe(expectedSec));
}

test('a class recording shows Processing, then its duration', async () => {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  const recording = await createClassRecording(db, { batch, teacher });
  await openRecordingsTab(student, batch);
  await screen.findByText('Processing');

  await db.doc(`recordings/${recording.id}`).update({ status: 'ready', durationSec: 5130 });

  expect(await screen.findByText('1:25:30')).toBeOnTheScreen();
});

test('the skip buttons move 10 s and stop at the start', async () => {
  const player = await openRecording(await createStoredRecording());
  await playUntil(player, 4);

  await tapControl('Back 10 seconds');
  await tapControl('Forward 10 seconds');

  expect(player.currentTime).toBe(10);
});

test('a chosen speed also applies the next time', async () => {
  const fixture = await createStoredRecording();
  await openRecording(fixture);
  await tapControl(/^Playback speed/);
  await tapControl('2×');

  await tapControl('Back');
  await tapControl(fixture.recording.title);

  const player = await findPlayer();
  await waitFor(() => expect(player.playbackRate).toBe(2));
});

test('full screen is landscape until it is closed', async () => {
  await openRecording(await createStoredRecording());

  await tapControl('Full screen');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);

  await tapControl('Exit full screen');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

test('a position that was reached offline follows the student to another phone', async () => {
  const fixture = await createStoredRecording();
  const player = await openRecording(fixture);
  await chooseOutcome('network', 'offline');
  await playUntil(player, 75);
  await tapControl('Back');
  await chooseOutcome('network', 'online');
  await waitForServerPosition(fixture, 75);

  await closeApp();
  await AsyncStorage.clear();

  expect((await openRecording(fixture)).currentTime).toBe(75);
});

test('a recording that plays to its end is marked Watched', async () => {
  const player = await openRecording(await createStoredRecording());

  await act(async () => player.emit('playToEnd'));
  await tapControl('Back');

  expect(await screen.findByText('Watched')).toBeOnTheScreen();
});

test('Try again continues a failed stream from the same position', async () => {
  const player = await openRecording(await createStoredRecording());
  await playUntil(player, 50);
  await act(async () => player.emit('statusChange', { status: 'error' }));

  await tapControl('Try again');

  await waitFor(() => expect(player.currentTime).toBe(50));
});

test('a downloaded recording plays from the phone after an offline restart', async () => {
  const fixture = await createStoredRecording();
  await createPlaybackPosition(db, { user: fixture.student, recording: fixture.recording, positionSec: 45 });
  await openRecording(fixture);
  await tapControl('Download');
  await screen.findByText('Saved on this phone');
  await chooseOutcome('network', 'offline');

  await renderApp();
  await openDrawerLink('Downloads');
  await tapControl(fixture.recording.title);

  expect(await findPlayer()).toMatchObject({ uri: expect.stringMatching(/^file:/), currentTime: 45 });
});

test('a doubt from the player names the recording and the moment', async () => {
  const fixture = await createStoredRecording();
  await playUntil(await openRecording(fixture), 75);

  await tapControl('Ask a doubt');

  expect(await screen.findByDisplayValue(`At 1:15 in the recording “${fixture.recording.title}”:`)).toBeOnTheScreen();
});

test('a teacher publishes a recording after a failed upload without entering it again', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  await openRecordingsTab(teacher, batch);
  await tapControl('Upload recording');
  await tapControl('Gallery');
  await typeText('Title', 'Moment of inertia');
  await tapControl('Physics');
  await chooseOutcome('upload', 'failure');
  await tapControl('Publish recording');
  await screen.findAllByRole('alert');

  await chooseOutcome('upload', 'success');
  await tapControl('Publish recording');

  expect(await screen.findByText('Moment of inertia')).toBeOnTheScreen();
  expect(screen.getByText('2:00')).toBeOnTheScreen();
});

test('a teacher processes a failed recording again', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  const recording = await createClassRecording(db, { batch, teacher, status: 'failed' });
  await openRecordingsTab(teacher, batch);

  await tapControl(`Manage ${recording.title}`);
  await tapControl('Process again');

  expect(await screen.findByText('2:00')).toBeOnTheScreen();
});

test('a teacher deletes a recording', async () => {
  const { teacher, batch, recording } = await createStoredRecording();
  await openRecordingsTab(teacher, batch);

  await tapControl(`Manage ${recording.title}`);
  await tapControl('Delete');
  await tapControl('Delete recording');

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});
