import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { assertFileSize } from '../utils/fileSize.js';

const A4_PAGE_POINTS = { width: 595, height: 842 };

/** Returns a File in an emptied directory, so that only the latest shared document stays on the phone. */
function createShareTarget(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName.replace(/[\\/:*?"<>|#%[\]{}^`\s]+/g, '-'));
}

/** Imports and exports documents through the phone's picker and share sheet. */
export const documents = {
  /** Resolves to `{ fileName, base64 }`, or to null if the user cancels. Android reports no reliable type for CSV. */
  async pickFile({ maxBytes }) {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    try {
      assertFileSize(file.size, maxBytes);
      return { fileName: assets[0].name, base64: await file.base64() };
    } finally {
      file.delete();
    }
  },

  async shareText({ fileName, text, contentType }) {
    const file = createShareTarget(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: contentType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_POINTS });
    const file = createShareTarget(fileName);
    new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
