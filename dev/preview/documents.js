import { assertFileSize } from '../../src/utils/fileSize.js';

/** Opens the browser's file chooser and resolves to the chosen File objects. */
export function chooseBrowserFiles({ accept = '', multiple = false } = {}) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function readBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A shared file is downloaded, and a PDF opens the browser's print dialog. */
export const documents = {
  async pickFile({ maxBytes }) {
    const [file] = await chooseBrowserFiles();
    if (!file) {
      return null;
    }
    assertFileSize(file.size, maxBytes);
    return { fileName: file.name, base64: await readBlobAsBase64(file) };
  },

  async shareText({ fileName, text, contentType }) {
    const href = URL.createObjectURL(new Blob([text], { type: contentType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  async sharePdf({ html }) {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    frame.addEventListener('load', () => frame.contentWindow.print());
    document.body.append(frame);
  },
};
