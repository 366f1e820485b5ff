// A ticket proves that a shared number was verified, while its owner chooses a profile.
import { HttpsError } from 'firebase-functions/v2/https';
import { jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS } from '../../domain/durations.js';
import { computeHmac } from './otpChallenges.js';

const TICKET_LIFETIME_MS = 10 * MINUTE_MS;
const ALGORITHM = 'HS256';

function deriveSigningKey(context) {
  return Buffer.from(computeHmac(context, 'sign-in-ticket'), 'hex');
}

export function issueTicket(context, phone) {
  return new SignJWT({ phone })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(new Date(context.now.getTime() + TICKET_LIFETIME_MS))
    .sign(deriveSigningKey(context));
}

/** Resolves to the phone for which `ticket` was issued. */
export async function verifyTicket(context, ticket) {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: context.now };
    return (await jwtVerify(ticket, deriveSigningKey(context), options)).payload.phone;
  } catch (error) {
    throw new HttpsError('unauthenticated', `ticket is not valid (${error.code})`, { reason: 'ticket-expired' });
  }
}
