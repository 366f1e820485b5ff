import { jwtVerify, SignJWT } from 'jose';
import { createSignedCheckout } from '../../../functions/adapters/checkout.js';

export const DEV_CHECKOUT_SETTINGS = {
  // The app's stand-in never opens this address. It passes it to `completeFakeCheckout`.
  checkoutUrl: 'https://checkout.invalid/pay',
  orderKey: 'development-checkout-order-key-0001',
  resultKey: 'development-checkout-result-key-0002',
};

/** The production signer and verifier, with development keys. */
export function createFakeCheckout() {
  return createSignedCheckout(DEV_CHECKOUT_SETTINGS);
}

/** Verifies the order in `checkoutUrl` as a checkout must, and returns its claims. */
export async function readSignedOrder(checkoutUrl) {
  const signedOrder = new URL(checkoutUrl).searchParams.get('order');
  const options = { algorithms: ['HS256'], audience: 'marigold-checkout' };
  return (await jwtVerify(signedOrder, Buffer.from(DEV_CHECKOUT_SETTINGS.orderKey), options)).payload;
}

export function signResult(claims, key = DEV_CHECKOUT_SETTINGS.resultKey) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience('marigold').sign(Buffer.from(key));
}

/** Acts as the checkout for the order in `checkoutUrl`. `overrides` replaces claims of the paid result. */
export async function completeCheckout(checkoutUrl, overrides = {}) {
  const { orderId, amount, currency, returnUrl } = await readSignedOrder(checkoutUrl);
  const paidResult = { status: 'paid', orderId, paymentId: `pay_${orderId.slice(0, 14)}`, amount, currency };
  const signedResult = await signResult({ ...paidResult, ...overrides });
  return { signedResult, redirectUrl: `${returnUrl}?result=${signedResult}` };
}
