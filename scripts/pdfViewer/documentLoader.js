// Runs in the WebView. It receives the file and the commands from PdfViewer.js as JSON messages.
const resources = JSON.parse(document.getElementById('resources').textContent);

let fileBytes = null;
let pageList = null;

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function decodeBase64(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

function createScriptUrl(source) {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

class InlineFileFactory {
  async fetch({ filename }) {
    if (!resources.binaryFiles[filename]) {
      throw new Error(`filename (${filename}) is not inlined in the page`);
    }
    return decodeBase64(resources.binaryFiles[filename]);
  }
}

async function openDocument(pdfjs, initialView) {
  try {
    const pdf = await pdfjs.getDocument({
      data: fileBytes,
      isEvalSupported: false,
      useSystemFonts: false,
      useWorkerFetch: false,
      StandardFontDataFactory: InlineFileFactory,
      WasmFactory: InlineFileFactory,
    }).promise;
    pageList = new window.PageList(pdf, (view) => sendMessage({ type: 'view', view }));
    await pageList.showPages(initialView);
  } catch (error) {
    const reason = error.name === 'PasswordException' ? 'pdf-protected' : 'pdf-corrupt';
    sendMessage({ type: 'error', reason, message: error.message });
  }
}

function listenForCommands(pdfjs) {
  const commandHandlers = {
    chunk({ base64, position, size }) {
      if (position === 0) {
        fileBytes = new Uint8Array(size);
      }
      fileBytes.set(decodeBase64(base64), position);
    },
    open: (initialView) => openDocument(pdfjs, initialView),
    goToPage: ({ pageNumber }) => pageList.scrollToPage(pageNumber),
    rotate: ({ rotation }) => rotation !== pageList.rotation && pageList.setRotation(rotation),
    zoom: ({ factor }) => pageList.setZoom(pageList.zoom * factor),
  };

  function handleMessage({ data }) {
    const command = JSON.parse(data);
    commandHandlers[command.type]?.(command);
  }

  // Android dispatches the event on `document` and iOS on `window`. A capturing listener receives both.
  window.addEventListener('message', handleMessage, { capture: true });
}

import(createScriptUrl(resources.librarySource)).then(
  (pdfjs) => {
    pdfjs.GlobalWorkerOptions.workerSrc = createScriptUrl(resources.workerSource);
    listenForCommands(pdfjs);
    sendMessage({ type: 'ready' });
  },
  (error) => sendMessage({ type: 'error', reason: 'web-view-outdated', message: error.message }),
);
