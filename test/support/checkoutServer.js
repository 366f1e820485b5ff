// A checkout that follows docs/checkout.md. It signs with node:crypto, so it shares no code with the adapter.
import { createHmac } from 'node:crypto';
import express from 'express';

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function computeSignature(signedText, key) {
  return createHmac('sha256', key).update(signedText).digest('base64url');
}

function readOrder(token, orderKey) {
  const [header, payload, signature] = token.split('.');
  if (signature !== computeSignature(`${header}.${payload}`, orderKey)) {
    return null;
  }
  const order = JSON.parse(Buffer.from(payload, 'base64url'));
  return order.aud === 'marigold-checkout' && order.exp > Date.now() / 1000 ? order : null;
}

export function buildResultToken(claims, resultKey, algorithm = 'HS256') {
  const signedText = `${encodeSegment({ alg: algorithm })}.${encodeSegment({ ...claims, aud: 'marigold' })}`;
  return `${signedText}.${algorithm === 'none' ? '' : computeSignature(signedText, resultKey)}`;
}

export function postResult(webhookUrl, result) {
  const headers = { 'content-type': 'application/json' };
  return fetch(webhookUrl, { method: 'POST', headers, body: JSON.stringify({ result }) });
}

/** `GET /pay` ends every valid order with `status`, posts the result to `webhookUrl` if given, and redirects. */
export function createCheckoutApp({ orderKey, resultKey, webhookUrl, status }) {
  return express().get('/pay', async (request, response) => {
    const order = readOrder(request.query.order, orderKey);
    if (!order) {
      response.sendStatus(401);
      return;
    }
    const { orderId, amount, currency, returnUrl } = order;
    const result = buildResultToken({ status, orderId, paymentId: `txn/${orderId}`, amount, currency }, resultKey);
    if (webhookUrl) {
      await postResult(webhookUrl, result);
    }
    response.redirect(`${returnUrl}?result=${result}`);
  });
}
