// Implements the server side of docs/checkout.md.
import { jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import { MINUTE_MS } from '../domain/durations.js';
import { PAYMENT_RETURN_URL } from '../domain/fees.js';
import { amountSchema, createTextSchema, idSchema } from '../domain/schemas.js';
import { getHttpsSetting, getRequiredSetting } from '../runtime/settings.js';

const ORDER_LIFETIME_MS = 30 * MINUTE_MS;
const MIN_KEY_LENGTH = 32;

const resultSchema = v.variant('status', [
  v.object({
    status: v.literal('paid'),
    orderId: idSchema,
    paymentId: createTextSchema(200),
    amount: amountSchema,
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  }),
  v.object({ status: v.picklist(['failed', 'cancelled']), orderId: idSchema }),
]);

/** Signs orders with `orderKey` and verifies results with `resultKey`. Both are HS256 JSON Web Tokens. */
export function createSignedCheckout({ checkoutUrl, orderKey, resultKey }) {
  return {
    async createCheckoutUrl({ id: orderId, amount, currency, allowCards }, now) {
      const signedOrder = await new SignJWT({ orderId, amount, currency, allowCards, returnUrl: PAYMENT_RETURN_URL })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience('marigold-checkout')
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ORDER_LIFETIME_MS))
        .sign(Buffer.from(orderKey));
      const url = new URL(checkoutUrl);
      url.searchParams.set('order', signedOrder);
      return url.href;
    },

    /** Resolves to the claims of `signedResult`. Rejects if its signature, audience or shape is wrong. */
    async verifyResult(signedResult) {
      const options = { algorithms: ['HS256'], audience: 'marigold' };
      const { payload } = await jwtVerify(signedResult, Buffer.from(resultKey), options);
      return v.parse(resultSchema, payload);
    },
  };
}

function getKeySetting(environment, name) {
  const key = getRequiredSetting(environment, name);
  if (key.length < MIN_KEY_LENGTH) {
    throw new Error(`Setting ${name} must have at least ${MIN_KEY_LENGTH} characters`);
  }
  return key;
}

/** Returns null without `CHECKOUT_URL`. Payers are then offered UPI only. */
export function createCheckout(environment) {
  if (!environment.CHECKOUT_URL?.trim()) {
    return null;
  }
  const orderKey = getKeySetting(environment, 'CHECKOUT_ORDER_KEY');
  const resultKey = getKeySetting(environment, 'CHECKOUT_RESULT_KEY');
  if (orderKey === resultKey) {
    throw new Error('Settings CHECKOUT_ORDER_KEY and CHECKOUT_RESULT_KEY must differ');
  }
  return createSignedCheckout({ checkoutUrl: getHttpsSetting(environment, 'CHECKOUT_URL'), orderKey, resultKey });
}
