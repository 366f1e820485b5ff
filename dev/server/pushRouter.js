import express from 'express';

/** Logs each push and holds it until the dev app with its token polls. */
export function createPushRouter() {
  const queuesByToken = new Map();

  return express
    .Router()
    .post('/', express.json({ limit: '5mb' }), ({ body: { tokens, message } }, response) => {
      console.log(`Push to ${tokens.length} device(s): ${message.title}`);
      tokens.forEach((token) => queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), message]));
      response.json({});
    })
    .get('/:token', ({ params: { token } }, response) => {
      response.set('cache-control', 'no-store').json(queuesByToken.get(token) ?? []);
      queuesByToken.delete(token);
    });
}
