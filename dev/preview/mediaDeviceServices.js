import { createPhotoEncoder } from '../../src/adapters/photoEncoder.js';
import { assertPickerPermission } from '../fakes/app/fakePickerPermission.js';
import { chooseBrowserFiles } from './documents.js';
import { fileSystem } from './fileSystem.js';
import { PdfWebView } from './PdfWebView.js';

const ACCEPTED_TYPES = { camera: 'image/*', gallery: 'image/*,video/mp4', document: '' };

/** Every source opens the browser's file chooser. */
const mediaPicker = {
  async pickFiles({ source, maxCount }) {
    assertPickerPermission(source);
    const files = await chooseBrowserFiles({ accept: ACCEPTED_TYPES[source], multiple: maxCount > 1 });
    return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, mimeType: file.type }));
  },
  getPendingFiles: async () => [],
};

export function createMediaDeviceServices() {
  return { fileSystem, mediaPicker, photoEncoder: createPhotoEncoder(fileSystem), PdfWebView };
}
