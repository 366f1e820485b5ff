import express from 'express';

const MAX_MESSAGE_COUNT = 100;

export function createSmsRouter() {
  let messages = [];

  return express
    .Router()
    .post('/', express.json(), (request, response) => {
      const { phone, text } = request.body;
      messages = [{ phone, code: text.match(/\d{6}/)[0] }, ...messages].slice(0, MAX_MESSAGE_COUNT);
      response.json({});
    })
    .get('/latest', ({ query }, response) => {
      response.json(messages.find(({ phone }) => !query.phone || phone === query.phone) ?? null);
    });
}
