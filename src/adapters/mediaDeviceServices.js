import { fileSystem } from './fileSystem.js';
import { mediaPicker } from './mediaPicker.js';
import { PdfWebView } from './PdfWebView.js';
import { createPhotoEncoder } from './photoEncoder.js';

export function createMediaDeviceServices() {
  return { fileSystem, mediaPicker, photoEncoder: createPhotoEncoder(fileSystem), PdfWebView };
}
