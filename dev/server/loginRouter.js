import express from 'express';
import { createSignInToken } from '../../functions/features/accounts/authUsers.js';
import { getRequiredDocument, listDocuments } from '../../functions/runtime/documents.js';

const MAX_LOGIN_COUNT = 200;

/** Lists the test logins and issues their Auth emulator tokens. */
export function createLoginRouter({ db, auth }) {
  return express
    .Router()
    .get('/', async (_request, response) => {
      const query = db.collection('users').orderBy('createdAt').select('name', 'role').limit(MAX_LOGIN_COUNT);
      response.json(await listDocuments(query));
    })
    .post('/token', express.json(), async (request, response) => {
      const user = await getRequiredDocument(db, 'users', request.body.userId);
      response.json({ token: await createSignInToken(auth, user) });
    });
}
