// Renders the picker without the route tree or the emulators.
import { Buffer } from 'node:buffer';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { Linking } from 'react-native';
import { createMediaStore } from '../../src/adapters/mediaStore.js';
import { Button } from '../../src/components/index.js';
import { ServicesContext } from '../../src/contexts/ServicesContext.js';
import { UserContext } from '../../src/contexts/UserContext.js';
import { AttachmentPicker, useAttachments } from '../../src/features/media/index.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useSession } from '../../src/services/session.js';
import { createMediaDeviceServices, createPickedFile } from '../support/app/mediaDeviceServices.js';
import { chooseOutcome, tapControl } from '../support/app/userActions.js';

const backend = {
  db: getFirestore(initializeApp({ projectId: 'demo-unused' })),
  callFunction: async (_name, { path }) => ({ url: path }),
};

afterEach(() => chooseOutcome('photos', 'granted'));

function SubmissionForm({ onSubmit }) {
  const attachments = useAttachments({ draftKey: 'work', scope: 'submission', kinds: ['image', 'pdf'] });
  const submitAction = useAction(async () => onSubmit(await attachments.uploadAll('assignment')));
  return (
    <>
      <AttachmentPicker attachments={attachments} />
      <Button label="Submit" isLoading={submitAction.isPending} onPress={submitAction.run} />
    </>
  );
}

/** Each call starts a new session on the same phone, like a restart. */
async function renderForm({ pendingFiles = [] } = {}) {
  const deviceServices = createMediaDeviceServices();
  deviceServices.mediaPicker.getPendingFiles.mockResolvedValue(pendingFiles);
  const uploadFile = jest.fn(async () => 200);
  const onSubmit = jest.fn();
  const mediaStore = createMediaStore({ backend, deviceServices: { fileSystem: { uploadFile } } });
  useSession.setState({ documentCache: {} });

  render(
    <ServicesContext value={{ ...deviceServices, backend, mediaStore }}>
      <UserContext value={{ id: 'asha' }}>
        <SubmissionForm onSubmit={onSubmit} />
      </UserContext>
    </ServicesContext>,
  );
  await act(async () => {});
  return { ...deviceServices, uploadFile, onSubmit };
}

async function pickDocuments({ mediaPicker }, files) {
  mediaPicker.pickFiles.mockResolvedValueOnce(files);
  await tapControl('Document');
  await waitFor(() => expect(screen.queryByLabelText('Preparing your file')).toBeNull());
}

function createPdfs(count) {
  return Array.from({ length: count }, () => createPickedFile('pdf'));
}

function countAttachments() {
  return screen.queryAllByLabelText(/^Remove /).length;
}

test('after file 7 of 10 fails, a retry sends only that file', async () => {
  const form = await renderForm();
  await pickDocuments(form, createPdfs(10));
  form.uploadFile.mockImplementation(async () => (form.uploadFile.mock.calls.length === 7 ? 503 : 200));
  await tapControl('Submit');
  await screen.findByText(/^1 file didn’t upload/);

  await tapControl('Submit');

  await waitFor(() => expect(form.onSubmit).toHaveBeenCalledTimes(1));
  const [paths] = form.onSubmit.mock.lastCall;
  expect(form.uploadFile.mock.calls.map(([{ url }]) => url)).toEqual([...paths, paths[6]]);
});

test('a file that is stored already, because a response was lost, counts as sent', async () => {
  const form = await renderForm();
  await pickDocuments(form, createPdfs(1));
  form.uploadFile.mockResolvedValue(412);

  await tapControl('Submit');

  await waitFor(() => expect(form.onSubmit).toHaveBeenCalledWith([expect.stringMatching(/\.pdf$/)]));
});

test('an 11th file is refused with the limit', async () => {
  await pickDocuments(await renderForm(), createPdfs(11));

  expect(screen.getByText('You can attach at most 10 files.')).toBeOnTheScreen();
  expect(countAttachments()).toBe(10);
});

test('20 MB plus one byte is refused with the limit, and 20 MB is accepted', async () => {
  const sizes = [20 * 1024 ** 2 + 1, 20 * 1024 ** 2];

  await pickDocuments(
    await renderForm(),
    sizes.map((size) => createPickedFile('pdf', { bytes: Buffer.alloc(size) })),
  );

  expect(screen.getByText('This file is too large. The limit is 20 MB.')).toBeOnTheScreen();
  expect(countAttachments()).toBe(1);
});

test('a type that the form does not take is refused', async () => {
  await pickDocuments(await renderForm(), [createPickedFile('video')]);

  expect(screen.getByText('That type of file can’t be attached here.')).toBeOnTheScreen();
});

test('a HEIC photo is uploaded as the encoded JPEG, never as the original', async () => {
  const form = await renderForm();
  await pickDocuments(form, [createPickedFile('image', { name: 'IMG_1.HEIC', mimeType: 'application/octet-stream' })]);

  await tapControl('Submit');

  await waitFor(() => expect(form.onSubmit).toHaveBeenCalledWith([expect.stringMatching(/\.jpg$/)]));
  const base64 = await form.fileSystem.readBase64(form.uploadFile.mock.lastCall[0].uri, { position: 0, length: 100 });
  expect(Buffer.from(base64, 'base64').toString()).toBe('encoded JPEG');
});

test('the draft and the new photo are restored after Android kills the app while the camera is open', async () => {
  const form = await renderForm();
  await pickDocuments(form, createPdfs(1));
  form.mediaPicker.pickFiles.mockReturnValueOnce(new Promise(() => {}));
  await tapControl('Camera');
  screen.unmount();

  await renderForm({ pendingFiles: [createPickedFile('image')] });

  expect(await screen.findByLabelText('Remove Photo 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove PDF 1')).toBeOnTheScreen();
});

test('removing an attachment deletes its file', async () => {
  const form = await renderForm();
  await pickDocuments(form, createPdfs(1));

  await tapControl('Remove PDF 1');

  expect(await form.fileSystem.listFiles()).toEqual([]);
});

test('denied photo access offers the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await chooseOutcome('photos', 'denied');
  await renderForm();

  await tapControl('Gallery');
  await tapControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('denied photo access leaves the camera working', async () => {
  await chooseOutcome('photos', 'denied');
  await renderForm();
  await tapControl('Gallery');

  await tapControl('Camera');

  expect(await screen.findByLabelText('Remove Photo 1')).toBeOnTheScreen();
});
