import { HttpsError } from 'firebase-functions/v2/https';
import { DEFAULT_INSTITUTE_SETTINGS, instituteSettingsSchema } from '../../domain/institute.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

export async function getInstituteSettings(db, transaction) {
  return { ...DEFAULT_INSTITUTE_SETTINGS, ...(await getDocument(db, 'settings', 'institute', transaction)) };
}

export async function saveInstituteSettings(context, input) {
  const { db, caller } = context;
  const settings = parseInput(instituteSettingsSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const storedSettings = await getInstituteSettings(db, transaction);
    const batches = await transaction.get(db.collection('batches').limit(1));

    // Totals add amounts across batches, so every batch must have the same currency.
    if (settings.currency !== storedSettings.currency && !batches.empty) {
      throw new HttpsError('failed-precondition', `currency must stay ${storedSettings.currency} while batches exist`, {
        reason: 'currency-in-use',
      });
    }
    transaction.set(db.doc('settings/institute'), settings);
    if (settings.upiId !== storedSettings.upiId) {
      addAuditEntry(transaction, context, {
        category: 'money',
        action: 'upiIdChanged',
        target: { id: 'institute', name: settings.name },
        details: { upiId: settings.upiId },
      });
    }
  });
}
