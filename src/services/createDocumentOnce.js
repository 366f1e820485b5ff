import { doc, setDoc } from 'firebase/firestore';
import { commitWrite } from './backend.js';
import { getErrorReason } from './errors.js';

/**
 * Creates the document at `path`, and is safe to retry. An attempt that timed out can still commit, and the rules then
 * deny the retry as an update. Resolves to the document of such an earlier attempt, or to null if this call created it.
 */
export async function createDocumentOnce({ db, reader }, path, fields) {
  try {
    await commitWrite(() => setDoc(doc(db, path), fields));
    return null;
  } catch (error) {
    const storedDocument = getErrorReason(error) === 'permission-denied' && (await reader.fetchData({ path }));
    if (!storedDocument || storedDocument.hasPendingWrites) {
      throw error;
    }
    return storedDocument;
  }
}
