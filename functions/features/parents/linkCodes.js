import { randomInt } from 'node:crypto';
import { LINK_CODE_LENGTH } from '../../domain/parents.js';
import { assertRole } from '../../runtime/authorization.js';
import { listDocuments } from '../../runtime/documents.js';

// Excludes 0, O, 1, I and L, which are easy to confuse.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Returns the calling student's link code, and creates it on the first call. */
export async function getLinkCode({ db, caller }) {
  assertRole(caller, 'student');

  return db.runTransaction(async (transaction) => {
    const [storedCode] = await listDocuments(
      db.collection('linkCodes').where('studentId', '==', caller.id),
      transaction,
    );
    if (storedCode) {
      return { code: storedCode.id };
    }
    const code = Array.from({ length: LINK_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
      '',
    );
    transaction.create(db.doc(`linkCodes/${code}`), { studentId: caller.id });
    return { code };
  });
}
