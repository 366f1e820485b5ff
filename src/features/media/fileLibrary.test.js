import { Buffer } from 'node:buffer';
import { createMemoryFileSystem } from '../../../test/support/app/memoryFileSystem.js';
import { getSessionStorage } from '../../services/storage.js';
import { createFileLibrary } from './fileLibrary.js';

const path = 'users/teacher/material/batch/notes.pdf';

let fileSystem;

function completeDownload({ fileName }) {
  return fileSystem.importFile(fileSystem.writeTemporaryFile(Buffer.from('%PDF')), fileName);
}

beforeEach(() => {
  fileSystem = { ...createMemoryFileSystem(), downloadFile: jest.fn(completeDownload) };
});

function openLibrary(userId) {
  return createFileLibrary({ userId, fileSystem, mediaStore: { getUrl: async () => 'unused' } });
}

async function listFileOwners() {
  return (await fileSystem.listFiles()).map(({ fileName }) => fileName.split('.')[0]);
}

test('concurrent requests for one path share a download', async () => {
  const library = openLibrary('asha');

  await Promise.all([library.saveFile({ path }), library.saveFile({ path })]);

  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

test('a failed download can be retried', async () => {
  const library = openLibrary('asha');
  fileSystem.downloadFile.mockRejectedValueOnce(new Error('Connection reset'));

  await expect(library.saveFile({ path })).rejects.toMatchObject({ details: { reason: 'download-failed' } });
  await expect(library.saveFile({ path })).resolves.toMatch(/notes\.pdf$/);
});

test('removing a file cancels its download', async () => {
  const library = openLibrary('asha');
  fileSystem.downloadFile.mockImplementationOnce(async (request) => {
    await library.removeFile(path);
    return request.signal.aborted ? Promise.reject(new Error('Aborted')) : completeDownload(request);
  });

  await expect(library.saveFile({ path })).rejects.toMatchObject({ details: { reason: 'download-cancelled' } });
});

test('viewing a listed file elsewhere keeps it listed', async () => {
  const library = openLibrary('asha');

  await Promise.all([library.saveFile({ path, isListed: true, title: 'Notes' }), library.saveFile({ path })]);

  expect((await library.getIndex()).savedFiles[path]).toMatchObject({ isListed: true, title: 'Notes' });
});

test("a profile does not see another profile's files", async () => {
  await openLibrary('asha').saveFile({ path });

  expect((await openLibrary('ravi').getIndex()).savedFiles).toEqual({});
});

test("switching to another profile keeps the first profile's files", async () => {
  await openLibrary('asha').saveFile({ path });

  await openLibrary('ravi').getIndex();

  expect(await listFileOwners()).toEqual(['asha']);
});

test('closing a library at sign-out deletes the files of every profile', async () => {
  await openLibrary('ravi').saveFile({ path });
  const library = openLibrary('asha');
  await library.saveFile({ path });

  await library.closeLibrary();

  expect(await listFileOwners()).toEqual([]);
});

test('a download that completes after sign-out leaves no file', async () => {
  const library = openLibrary('asha');
  fileSystem.downloadFile.mockImplementationOnce(async (request) => {
    await library.closeLibrary();
    return completeDownload(request);
  });

  await library.saveFile({ path });

  expect(await listFileOwners()).toEqual([]);
});

test('the next session deletes the files of a session that ended without closing its library', async () => {
  await openLibrary('asha').saveFile({ path });
  await getSessionStorage('asha').clearItems();

  await openLibrary('ravi').getIndex();

  expect(await listFileOwners()).toEqual([]);
});
