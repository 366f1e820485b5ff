import { defineCallable } from '../../functions/runtime/defineEndpoint.js';
import { completeCheckout } from '../fakes/server/fakeCheckout.js';

/** Replaces the checkout's web page: it signs a result with the requested `status`. */
export const completeFakeCheckout = defineCallable((_context, { checkoutUrl, status }) =>
  completeCheckout(checkoutUrl, { status }),
);
