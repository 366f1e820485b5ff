import { act, screen, waitFor } from '@testing-library/react-native';
import { getCacheStorage } from '../../src/services/storage.js';
import { closeApp, db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, openDrawerLink, tapControl, typeText, waitForTextRemoval } from '../support/app/userActions.js';
import { createBatchWithMembers } from '../support/factories.js';
import { createMaterial, generateMediaPath } from '../support/materialFactories.js';
import { storeFile } from '../support/storedFiles.js';

async function storePdf({ teacher, batch }, content) {
  const path = generateMediaPath(teacher, 'material', batch.id, 'pdf');
  await storeFile(path, content);
  return path;
}

async function createBatchWithPdf() {
  const members = await createBatchWithMembers(db);
  const material = await createMaterial(db, members, { mediaUrl: await storePdf(members, '%PDF first version') });
  return { ...members, material };
}

async function openMaterialTab(user, batch) {
  const services = await renderApp({ user });
  await (user.role === 'student' ? tapControl('Courses') : openDrawerLink('Batches'));
  await tapControl(batch.name);
  await tapControl('Material');
  return services;
}

async function openPdfAsStudent() {
  const fixture = await createBatchWithPdf();
  const { fileSystem } = await openMaterialTab(fixture.student, fixture.batch);
  await tapControl(fixture.material.title);
  await screen.findByText('Page 1 of 12');
  return { ...fixture, fileSystem };
}

async function openVideoAsStudent() {
  const members = await createBatchWithMembers(db);
  const path = generateMediaPath(members.teacher, 'material', members.batch.id, 'mp4');
  await storeFile(path, 'video');
  const material = await createMaterial(db, members, { kind: 'video', mediaUrl: path });
  await openMaterialTab(members.student, members.batch);
  await tapControl(material.title);
  return material;
}

async function findPlayer() {
  return (await screen.findByTestId('video-view')).props.player;
}

async function openDownloadAfterOfflineStart(material) {
  await chooseOutcome('network', 'offline');
  await renderApp();
  await openDrawerLink('Downloads');
  await tapControl(new RegExp(`^${material.title}`));
}

test('an opened PDF opens again at its last page after a cold start with no network', async () => {
  const { material } = await openPdfAsStudent();
  await tapControl('Page 1 of 12');
  await typeText('Page number', '7');
  await tapControl('Go to page');
  await closeApp();

  await openDownloadAfterOfflineStart(material);

  expect(await screen.findByText('%PDF first version')).toBeOnTheScreen();
  expect(await screen.findByText('Page 7 of 12')).toBeOnTheScreen();
});

test('a saved PDF opens offline after its document has left the cache', async () => {
  const { material, student } = await openPdfAsStudent();
  await closeApp();
  await getCacheStorage(student.id).clearItems();

  await openDownloadAfterOfflineStart(material);

  expect(await screen.findByText('%PDF first version')).toBeOnTheScreen();
});

test('a replaced PDF shows the saved copy offline and the new version after reconnecting', async () => {
  const { material, fileSystem, ...members } = await openPdfAsStudent();
  await tapControl('Back');
  await db
    .doc(`materials/${material.id}`)
    .update({ version: 2, mediaUrl: await storePdf(members, '%PDF second version') });
  await screen.findByText('Updated');
  await chooseOutcome('network', 'offline');

  await tapControl(material.title);
  expect(await screen.findByText('%PDF first version')).toBeOnTheScreen();
  await chooseOutcome('network', 'online');

  expect(await screen.findByText('%PDF second version')).toBeOnTheScreen();
  expect(await fileSystem.listFiles()).toHaveLength(1);
});

test('removing a download deletes its file', async () => {
  const { material, fileSystem } = await openPdfAsStudent();
  await renderApp();
  await openDrawerLink('Downloads');

  await tapControl(`Remove ${material.title}`);
  await tapControl('Remove');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  expect(await fileSystem.listFiles()).toEqual([]);
});

test('a session that the server ends removes the saved files', async () => {
  const { student, fileSystem } = await openPdfAsStudent();

  await db.doc(`users/${student.id}`).update({ deletionRequestedAt: new Date() });

  await waitFor(async () => expect(await fileSystem.listFiles()).toEqual([]));
});

test('a search hides the material that does not match', async () => {
  const { material, ...members } = await createBatchWithPdf();
  const otherMaterial = await createMaterial(db, members, { chapter: 'Gravitation' });
  await openMaterialTab(members.student, members.batch);
  await screen.findByText(material.title);

  await typeText('Search titles and chapters', 'gravit');

  await waitForTextRemoval(material.title);
  expect(await screen.findByText(otherMaterial.title)).toBeOnTheScreen();
});

test("a teacher's upload, retried after a failure, reaches a student as New", async () => {
  const { teacher, student, batch } = await createBatchWithMembers(db);
  await openMaterialTab(teacher, batch);
  await screen.findByText('No material yet');
  await tapControl('Add material');
  await tapControl('Document');
  await typeText('Title', 'Optics notes');
  await tapControl('Physics');
  await typeText('Chapter', 'Optics');
  await chooseOutcome('upload', 'failure');
  await tapControl('Share with batch');
  await screen.findByText('Not sent');
  await chooseOutcome('upload', 'success');
  await tapControl('Share with batch');
  await screen.findByText('Shared with the batch');

  await openMaterialTab(student, batch);
  await tapControl('New');

  expect(await screen.findByText('%PDF sample notes')).toBeOnTheScreen();
});

test('a video resumes at the position where the student left it', async () => {
  const material = await openVideoAsStudent();
  const player = await findPlayer();
  await act(async () => player.emit('timeUpdate', { currentTime: 75 }));

  await tapControl('Back');
  await tapControl(material.title);

  expect((await findPlayer()).currentTime).toBe(75);
});

test('a downloaded video plays after a cold start with no network', async () => {
  const material = await openVideoAsStudent();
  await tapControl('Download');
  await screen.findByText('Downloaded');
  await closeApp();

  await openDownloadAfterOfflineStart(material);

  expect((await findPlayer()).uri).toMatch(/^file:/);
});

test('replacing the file raises the version', async () => {
  const { teacher, batch, material } = await createBatchWithPdf();
  await openMaterialTab(teacher, batch);
  await tapControl(`Manage ${material.title}`);
  await tapControl('Edit or replace the file');

  await tapControl('Gallery');
  await screen.findByLabelText('Remove Photo 1');
  await tapControl('Save changes');

  await screen.findByText('Material updated');
  expect((await db.doc(`materials/${material.id}`).get()).data()).toMatchObject({ version: 2, kind: 'image' });
});

test('a teacher deletes a material', async () => {
  const { teacher, batch, material } = await createBatchWithPdf();
  await openMaterialTab(teacher, batch);

  await tapControl(`Manage ${material.title}`);
  await tapControl('Delete');
  await tapControl('Delete material');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});
