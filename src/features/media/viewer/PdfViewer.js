import { useEffect, useRef, useState } from 'react';
import { Column } from '../../../components/index.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { AppError } from '../../../services/errors.js';
import { getSessionStorage } from '../../../services/storage.js';
import { FileLoading } from './FileStates.js';
import { PdfToolbar } from './PdfToolbar.js';

const CHUNK_BYTES = 768 * 1024;

function sendCommand(webViewRef, command) {
  webViewRef.current?.postMessage(JSON.stringify(command));
}

/** The page has no file access, so the file is passed to it in chunks. */
async function sendFile(webViewRef, fileSystem, uri) {
  const size = await fileSystem.getSize(uri);
  for (let position = 0; position < size && webViewRef.current; position += CHUNK_BYTES) {
    const base64 = await fileSystem.readBase64(uri, { position, length: Math.min(CHUNK_BYTES, size - position) });
    sendCommand(webViewRef, { type: 'chunk', base64, position, size });
  }
}

/**
 * Shows the local PDF at `uri` in the page of scripts/pdfViewer/, starting at the last page read of `path`.
 * `onError` must keep its identity between renders.
 */
export function PdfViewer({ uri, path, label, rotation, onError }) {
  const { PdfWebView, fileSystem } = useServices();
  const { colors } = useTheme();
  const userId = useUser().id;
  const webViewRef = useRef(null);
  const [view, setView] = useState(null);
  const storageKey = `pdfPage:${path}`;
  const isOpen = view !== null;
  const pageNumber = view?.pageNumber;

  useEffect(() => {
    if (isOpen) {
      sendCommand(webViewRef, { type: 'rotate', rotation });
    }
  }, [isOpen, rotation]);

  useEffect(() => {
    if (pageNumber) {
      getSessionStorage(userId).setItem(storageKey, pageNumber).catch(console.warn);
    }
  }, [userId, storageKey, pageNumber]);

  async function openFile() {
    const storedPageNumber = await getSessionStorage(userId).getItem(storageKey);
    await sendFile(webViewRef, fileSystem, uri);
    sendCommand(webViewRef, { type: 'open', pageNumber: storedPageNumber ?? 1, rotation });
  }

  function handleMessage(text) {
    const event = JSON.parse(text);
    if (event.type === 'ready') {
      openFile().catch(onError);
    } else if (event.type === 'view') {
      setView(event.view);
    } else if (event.type === 'error') {
      onError(new AppError(event.reason, event.message));
    }
  }

  return (
    <Column isFlexible style={isOpen && { backgroundColor: colors.surfaceMuted }}>
      <PdfWebView ref={webViewRef} label={label} onMessage={handleMessage} onError={onError} />
      {isOpen ? (
        <PdfToolbar
          view={view}
          onZoom={(factor) => sendCommand(webViewRef, { type: 'zoom', factor })}
          onGoToPage={(targetPageNumber) => sendCommand(webViewRef, { type: 'goToPage', pageNumber: targetPageNumber })}
        />
      ) : (
        <FileLoading kind="pdf" />
      )}
    </Column>
  );
}
