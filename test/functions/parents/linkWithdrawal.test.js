import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withdrawLinkRequest } from '../../../functions/features/parents/linkRequests.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createDocument, createUser } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';

/** Resolves to the request as stored after the withdrawal, or null. */
async function createAndWithdrawRequest(status) {
  const parent = await createUser(db, 'parent');
  const { id: requestId } = await createDocument(db, 'parentLinkRequests', { parentId: parent.id, status });
  await withdrawLinkRequest(createContext({ caller: parent }), { requestId });
  return getDocument(db, 'parentLinkRequests', requestId);
}

for (const status of ['requested', 'rejected']) {
  test(`withdrawing deletes a request with status ${status}`, async () => {
    assert.equal(await createAndWithdrawRequest(status), null);
  });
}

test('withdrawing keeps an approved request', async () => {
  assert.equal((await createAndWithdrawRequest('approved')).status, 'approved');
});
