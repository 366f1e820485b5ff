import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Text } from 'react-native';
import { assertPickerPermission } from '../../../dev/fakes/app/fakePickerPermission.js';
import { createMemoryFileSystem } from './memoryFileSystem.js';

const PDF_PAGE_COUNT = 12;
const SAMPLE_FILES = {
  image: { name: 'photo.jpg', mimeType: 'image/jpeg', bytes: Buffer.from('sample photo') },
  pdf: { name: 'notes.pdf', mimeType: 'application/pdf', bytes: Buffer.from('%PDF sample notes') },
  video: { name: 'class.mp4', mimeType: 'video/mp4', bytes: readFileSync('dev/seed/assets/sampleClass.mp4') },
};

// Like a phone's disk, it outlives an app restart within a test.
let fileSystem;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
});

/** Returns what the picker reports for a sample file of `kind`. `overrides` sets `name`, `mimeType` or `bytes`. */
export function createPickedFile(kind, overrides = {}) {
  const { name, mimeType, bytes } = { ...SAMPLE_FILES[kind], ...overrides };
  return { name, mimeType, uri: fileSystem.writeTemporaryFile(bytes) };
}

async function pickFiles({ source, kinds }) {
  assertPickerPermission(source);
  const preferredKind = source === 'document' ? 'pdf' : 'image';
  return [createPickedFile(kinds.includes(preferredKind) ? preferredKind : kinds[0])];
}

async function encodeJpeg() {
  return { uri: fileSystem.writeTemporaryFile(Buffer.from('encoded JPEG')), width: 1500, height: 2000 };
}

/** Speaks the viewer page's protocol, and shows the start of the received file as text. */
function PdfWebView({ ref, onMessage }) {
  const sendEventRef = useRef((event) => onMessage(JSON.stringify(event)));
  const [content, setContent] = useState('');

  function postMessage(text) {
    const { type, base64, position, pageNumber } = JSON.parse(text);
    if (type === 'chunk' && position === 0) {
      setContent(Buffer.from(base64, 'base64').toString('latin1', 0, 80));
    } else if (type === 'open' || type === 'goToPage') {
      sendEventRef.current({ type: 'view', view: { pageNumber, pageCount: PDF_PAGE_COUNT } });
    }
  }

  useImperativeHandle(ref, () => ({ postMessage }));
  useEffect(() => {
    sendEventRef.current({ type: 'ready' });
  }, []);

  return <Text>{content}</Text>;
}

export function createMediaDeviceServices() {
  return {
    fileSystem,
    mediaPicker: { pickFiles: jest.fn(pickFiles), getPendingFiles: jest.fn(async () => []) },
    photoEncoder: { encodeJpeg: jest.fn(encodeJpeg) },
    PdfWebView,
  };
}
